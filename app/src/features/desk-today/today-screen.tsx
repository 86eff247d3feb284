import { indiaDate } from '@home-saree/domain/rules/india-time';
import { formatDay } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQueryClient } from '@tanstack/react-query';
import { NotificationsButton } from '@/features/notifications';
import { useNow } from '@/lib/clock';
import { refetchTopics } from '@/lib/query-client';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { useLayout } from '@/ui/use-layout';
import { Attention } from './attention';
import { Board } from './board';
import { Checklist } from './checklist';

export function DeskTodayScreen() {
  const today = indiaDate(useNow());
  const client = useQueryClient();
  const { wide } = useLayout();
  return (
    <Screen
      title={td('shell.sections.today')}
      subtitle={formatDay(today, 'dddd D MMMM')}
      width="full"
      actions={<NotificationsButton />}
      onRefresh={() => refetchTopics(client, ['desk'])}
    >
      <Checklist />
      <Row wrap gap="sm">
        <Button label={td('counter.sale')} href="/desk/sale" />
        <Button variant="secondary" label={td('bookings.forCaller')} href="/desk/book" />
      </Row>
      {wide ? (
        <Columns aside={<Attention />} asideWidth={340}>
          <Board today={today} />
        </Columns>
      ) : (
        <>
          <Attention />
          <Board today={today} />
        </>
      )}
    </Screen>
  );
}
