import type { Booking } from '@home-saree/domain/contract';
import { formatRupees, parseRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { useState } from 'react';
import { useOnline } from '@/lib/connection';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Field } from '@/ui/field';

interface RecordPaymentProps {
  visit: Booking;
  method: 'cash' | 'external';
  size?: 'big';
}

/** Money that staff took against a balance. */
export function RecordPayment({ visit: { id, duePaise }, method, size }: RecordPaymentProps) {
  const online = useOnline();
  const [typed, setTyped] = useState<string>();
  const [reference, setReference] = useState('');
  const close = () => setTyped(undefined);
  const record = useAction('POST /payments', {
    alsoRefetch: ['bookings'],
    onSuccess: close,
    onError: () => undefined,
  });

  const due = formatRupees(duePaise);
  const amountPaise = parseRupees(typed ?? '') ?? 0;
  const problem = amountPaise > duePaise ? t('refusals.more_than_due', { due }) : undefined;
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
        size={size}
        variant="secondary"
        label={t(`visits.record.${method}`)}
        disabledReason={online ? undefined : t('words.offline')}
        onPress={() => setTyped(due.slice(1))}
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
        onConfirm={() => record.mutate({ body })}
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
