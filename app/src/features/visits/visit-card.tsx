import type { Booking } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { formatSlot, t } from '@home-saree/domain/text';
import { bookingTitle } from '@/features/bookings';
import { BookingBadge } from '@/features/records';
import { ListRow } from '@/ui/list-row';
import { Panel } from '@/ui/panel';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { NextStep } from './next-step';
import { isYetToArrive, ReachHer } from './reach-her';

export function VisitCard({ visit, withMap }: { visit: Booking; withMap: boolean }) {
  const { addressSnapshot, duePaise } = visit;
  return (
    <Panel role="group" aria-label={bookingTitle(visit)} style={{ paddingTop: 0 }}>
      <ListRow
        href={screenPaths.visit(visit.id)}
        title={formatSlot(visit.slot)}
        detail={`${bookingTitle(visit)} · ${t('visits.packed', { count: visit.pieces.length })}`}
      >
        <Row wrap gap="sm">
          <BookingBadge status={visit.status} />
          {duePaise > 0 && (
            <Text variant="label">{t('orders.activity.due', { amount: formatRupees(duePaise) })}</Text>
          )}
        </Row>
      </ListRow>
      {addressSnapshot && <ReachHer address={addressSnapshot} withMap={withMap && isYetToArrive(visit)} />}
      <NextStep visit={visit} />
    </Panel>
  );
}
