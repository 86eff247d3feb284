import type { Booking } from '@home-saree/domain/contract';
import { bookingAllows, type BookingEvent } from '@home-saree/domain/rules/booking-status';
import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { td } from '@home-saree/domain/text/desk';
import { ReturnDialog, StepButton, StepDialog } from '@/features/desk';
import { ChangeBill, RecordPayment } from '@/features/visits';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Assign, Cancel, Move } from './booking-dialogs';

/** Only the steps that the rules allow from this status. */
export function BookingSteps({ booking }: { booking: Booking }) {
  const allows = (event: BookingEvent) => bookingAllows(booking.status, event);
  const params = { id: booking.id };
  const withReason = ({ reason }: { reason: string }) => ({ params, body: { reason } });
  return (
    <Row wrap gap="sm">
      {allows('assign') && <Assign booking={booking} />}
      {allows('unassign') && (
        <StepButton label={td('bookings.unassign')} route="POST /bookings/:id/unassign" input={{ params }} />
      )}
      {allows('move') && <Move booking={booking} />}
      {allows('arrive') && (
        <StepDialog
          label={td('bookings.arrive')}
          message={td('bookings.arriveHelp')}
          route="POST /bookings/:id/arrive"
          input={() => ({ params })}
        />
      )}
      {allows('recall') && (
        <StepDialog
          label={td('bookings.recall')}
          message={td('bookings.recallHelp')}
          reason="required"
          route="POST /bookings/:id/recall"
          input={withReason}
        />
      )}
      {allows('finish') && (
        <Button
          variant="secondary"
          label={td('bookings.finish')}
          href={screenPaths.finishVisit(booking.id)}
        />
      )}
      {(allows('arrive') || allows('finish')) && (
        <StepDialog
          variant="quiet"
          destructive
          label={td('bookings.noShow')}
          message={td('bookings.noShowHelp')}
          route="POST /bookings/:id/no-show"
          input={() => ({ params })}
        />
      )}
      {allows('return') && <ReturnDialog record={booking} />}
      {allows('pay_balance') && <RecordPayment visit={booking} method="cash" />}
      {allows('pay_balance') && <RecordPayment visit={booking} method="external" />}
      {allows('discount') && <ChangeBill visit={booking} />}
      {allows('write_off') && (
        <StepDialog
          variant="quiet"
          destructive
          label={td('bookings.writeOff')}
          message={td('bookings.writeOffHelp', { amount: formatRupees(booking.duePaise) })}
          reason="required"
          route="POST /bookings/:id/write-off"
          input={withReason}
        />
      )}
      {allows('cancel') && <Cancel booking={booking} />}
    </Row>
  );
}
