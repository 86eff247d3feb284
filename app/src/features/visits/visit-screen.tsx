import { formatSlot, t } from '@home-saree/domain/text';
import {
  BookingBill,
  BookingBrief,
  bookingTitle,
  isFinished,
  SuitcaseContents,
  useBooking,
} from '@/features/bookings';
import { BookingBadge, MoneyHistory } from '@/features/records';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { NextStep } from './next-step';
import { ReachHer } from './reach-her';

export function VisitScreen() {
  const query = useBooking();
  return (
    <Screen
      title={bookingTitle(query.data)}
      subtitle={query.data && formatSlot(query.data.slot)}
      back
      onRefresh={query.refetch}
      footer={query.data && <NextStep visit={query.data} />}
    >
      <QueryView query={query}>
        {(visit) => (
          <>
            <Row>
              <BookingBadge status={visit.status} />
            </Row>
            {visit.status === 'awaiting_balance' && (
              <Notice tone="warning" message={t('visits.requestSent')} />
            )}
            {isFinished(visit) && <BookingBill booking={visit} />}
            {visit.addressSnapshot && (
              <ReachHer address={visit.addressSnapshot} withMap={!isFinished(visit)} />
            )}
            <BookingBrief booking={visit} />
            {isFinished(visit) ? (
              <MoneyHistory payments={visit.payments} refunds={visit.refunds} />
            ) : (
              <SuitcaseContents booking={visit} forStaff />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
