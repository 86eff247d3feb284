import type { Booking } from '@home-saree/domain/contract';
import { indiaDate } from '@home-saree/domain/rules/india-time';
import { homePaths } from '@home-saree/domain/rules/screen-paths';
import { formatDay, t } from '@home-saree/domain/text';
import Briefcase from 'lucide-react-native/icons/briefcase';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import UserRound from 'lucide-react-native/icons/user-round';
import { NotificationsButton } from '@/features/notifications';
import { useNow } from '@/lib/clock';
import { useUser } from '@/lib/session-state';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { useVisits } from './use-visits';
import { VisitCard } from './visit-card';

const groups = ['now', 'overdue', 'today', 'upcoming', 'unpaid', 'done'] as const;

function groupOf({ status, slot }: Booking, today: string): (typeof groups)[number] {
  if (status === 'completed') return 'done';
  if (status === 'awaiting_balance') return slot.date < today ? 'unpaid' : 'now';
  if (status !== 'assigned') return 'now';
  if (slot.date === today) return 'today';
  return slot.date < today ? 'overdue' : 'upcoming';
}

export function TodayScreen() {
  const today = indiaDate(useNow());
  const query = useVisits();
  const isOperator = useUser()?.role === 'operator';
  return (
    <Screen
      title={t('visits.title')}
      subtitle={formatDay(today, 'dddd D MMMM')}
      onRefresh={query.refetch}
      actions={
        <>
          {isOperator && (
            <IconButton icon={LayoutDashboard} label={t('visits.desk')} href={homePaths.operator} />
          )}
          <NotificationsButton />
          <IconButton icon={UserRound} label={t('visits.account')} href="/staff-account" />
        </>
      }
    >
      <QueryView
        query={query}
        empty={<EmptyState icon={Briefcase} title={t('visits.none')} message={t('visits.noneHelp')} />}
      >
        {(visits) =>
          groups.map((group) => {
            const members = visits.filter((visit) => groupOf(visit, today) === group);
            return (
              members.length > 0 && (
                <Section key={group} title={t(`visits.groups.${group}`)}>
                  {members.map((visit) => (
                    <VisitCard key={visit.id} visit={visit} withMap={group !== 'upcoming'} />
                  ))}
                </Section>
              )
            );
          })
        }
      </QueryView>
    </Screen>
  );
}
