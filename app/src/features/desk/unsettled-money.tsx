import type { Payment, Refund } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { formatMoment } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { Panel } from '@/ui/panel';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { StepButton, StepDialog } from './desk-action';

const alsoRefetch = ['orders', 'bookings'];

function UnpaidRefund({
  refund: { id, paymentId, state, byHand, amountPaise, providerNote },
}: {
  refund: Refund;
}) {
  const isWithProvider = state === 'pending' && !byHand;
  return (
    <Panel tone="sunken">
      <Text variant="strong">
        {td(isWithProvider ? 'records.refundWaiting' : 'records.refundOwed', {
          amount: formatRupees(amountPaise),
        })}
      </Text>
      {providerNote && <Text variant="small">{td('records.providerSaid', { note: providerNote })}</Text>}
      {!byHand && (
        <Text variant="small" tone="muted">
          {td(isWithProvider ? 'records.refundWaitingHelp' : 'records.checkFirst', { id: paymentId })}
        </Text>
      )}
      {!isWithProvider && (
        <Row wrap>
          {state === 'failed' && (
            <StepButton
              label={td('records.retryRefund')}
              route="POST /refunds/:id/retry"
              input={{ params: { id } }}
              alsoRefetch={alsoRefetch}
            />
          )}
          <StepDialog
            label={td('records.paidByHand')}
            route="POST /refunds/:id/paid-by-hand"
            reason="required"
            input={({ reason }) => ({ params: { id }, body: { note: reason } })}
            alsoRefetch={alsoRefetch}
          />
        </Row>
      )}
    </Panel>
  );
}

/** Payments whose fate is not known, and refunds that have not reached her. */
export function UnsettledMoney({ payments, refunds }: { payments: Payment[]; refunds: Refund[] }) {
  return (
    <>
      {payments.map(
        ({ id, amountPaise, unansweredSince }) =>
          unansweredSince && (
            <Panel key={id} tone="sunken">
              <Text variant="strong">{td('records.unanswered', { amount: formatRupees(amountPaise) })}</Text>
              <Text variant="small" tone="muted">
                {td('records.unansweredHelp', { id, moment: formatMoment(unansweredSince) })}
              </Text>
            </Panel>
          ),
      )}
      {refunds.map(
        (refund) => refund.state !== 'succeeded' && <UnpaidRefund key={refund.id} refund={refund} />,
      )}
    </>
  );
}
