import { formatSlot } from '@home-saree/domain/text';
import { BookingBill, BookingBrief, bookingTitle, isFinished, SuitcaseContents } from '@/features/bookings';
import { Papers } from '@/features/papers';
import { BookingBadge, MoneyHistory } from '@/features/records';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { ChangeBill } from './change-bill';
import { NextStep } from './next-step';
import { isYetToArrive, ReachHer } from './reach-her';
import { StillDue } from './still-due';
import { useVisit } from './use-visits';

export function VisitScreen() {
  const query = useVisit();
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
            {visit.status === 'awaiting_balance' && <StillDue visit={visit} />}
            {isFinished(visit) && <BookingBill booking={visit} />}
            {visit.payPath && (
              <Row wrap gap="sm">
                <ChangeBill visit={visit} />
              </Row>
            )}
            {visit.addressSnapshot && (
              <ReachHer address={visit.addressSnapshot} withMap={isYetToArrive(visit)} />
            )}
            <BookingBrief booking={visit} />
            {isFinished(visit) ? (
              <MoneyHistory payments={visit.payments} refunds={visit.refunds} />
            ) : (
              <SuitcaseContents booking={visit} forStaff />
            )}
            <Papers ownerId={visit.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
