import type { Booking } from '@home-saree/domain/contract';
import { cashBarPaise, formatRupees, parseRupees, sumOf, typedRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { useState } from 'react';
import { useUnsentSteps } from '@/features/step-queue';
import { useOfflineReason } from '@/lib/connection';
import { noToast, useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Field } from '@/ui/field';
import { useTakeStep } from './use-visits';

interface RecordPaymentProps {
  visit: Booking;
  method: 'cash' | 'external';
  /** On the stylist's own screen, cash is queued, so that it needs no signal. */
  atDoor?: boolean;
}

/** Money that staff took against a balance. */
export function RecordPayment({ visit, method, atDoor }: RecordPaymentProps) {
  const { id, duePaise } = visit;
  const offline = useOfflineReason();
  const [typed, setTyped] = useState<string>();
  const [reference, setReference] = useState('');
  const close = () => setTyped(undefined);
  const step = useTakeStep(close);
  const unsent = useUnsentSteps();
  const direct = useAction('POST /payments', {
    alsoRefetch: ['bookings'],
    onSuccess: close,
    onError: noToast,
  });

  const due = formatRupees(duePaise);
  const amountPaise = parseRupees(typed ?? '') ?? 0;
  const record = atDoor ? step : direct;
  const cashPaise =
    sumOf(visit.payments, (payment) => (payment.method === 'cash' ? payment.amountPaise : 0)) +
    sumOf(unsent, (each) => (each.kind === 'cash' && each.bookingId === id ? each.amountPaise : 0));
  const isBarred = method === 'cash' && cashPaise + amountPaise >= cashBarPaise;
  const problem =
    amountPaise > duePaise
      ? t('refusals.more_than_due', { due })
      : isBarred
        ? t('refusals.cash_limit')
        : undefined;
  const body = {
    ownerType: 'booking_balance',
    ownerId: id,
    method,
    amountPaise,
    reference: reference.trim() || undefined,
  } as const;
  return (
    <>
      <Button
        size={atDoor ? 'big' : undefined}
        variant="secondary"
        label={t(`visits.record.${method}`)}
        disabledReason={atDoor ? undefined : offline}
        onPress={() => setTyped(typedRupees(duePaise))}
      />
      <ConfirmDialog
        open={typed !== undefined}
        onClose={close}
        title={t(`visits.record.${method}`)}
        message={t('visits.record.due', { due })}
        confirmLabel={t('visits.record.confirm', { amount: formatRupees(amountPaise) })}
        disabledReason={problem ?? (amountPaise > 0 ? undefined : t('visits.record.needAmount'))}
        busy={record.isPending}
        error={record.error?.message}
        onConfirm={() =>
          atDoor
            ? step.mutate({ kind: 'cash', bookingId: id, amountPaise, dueBeforePaise: duePaise })
            : direct.mutate({ body })
        }
      >
        <Field
          label={t('visits.record.amount')}
          prefix="₹"
          inputMode="decimal"
          value={typed}
          onChangeText={setTyped}
        />
        {method === 'external' && (
          <Field label={t('visits.record.reference')} value={reference} onChangeText={setReference} />
        )}
      </ConfirmDialog>
    </>
  );
}
