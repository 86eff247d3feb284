import type { Booking } from '@home-saree/domain/contract';
import { formatRupees, parseRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { tagAndPrice } from '@/features/sarees';
import { useOnline } from '@/lib/connection';
import { shopQuery } from '@/lib/queries';
import { useUser } from '@/lib/session-state';
import { noToast, useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { ChoiceRow } from '@/ui/choice-row';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Field } from '@/ui/field';
import { Stack } from '@/ui/stack';

function Discount({ visit, mostPaise, disabled }: { visit: Booking; mostPaise: number; disabled: boolean }) {
  const [form, setForm] = useState<{ amount: string; reason: string }>();
  const close = () => setForm(undefined);
  const give = useAction('POST /bookings/:id/discount', { onSuccess: close, onError: noToast });
  const amountPaise = parseRupees(form?.amount ?? '') ?? 0;
  const isReady = amountPaise > 0 && amountPaise <= mostPaise && form?.reason.trim();
  const label = t('visits.discount.action');
  const most = formatRupees(mostPaise);
  return (
    <>
      <Button
        variant="secondary"
        label={label}
        disabled={disabled}
        onPress={() => {
          give.reset();
          setForm({ amount: '', reason: '' });
        }}
      />
      {form && (
        <ConfirmDialog
          open
          onClose={close}
          title={label}
          confirmLabel={t('visits.discount.confirm', { amount: formatRupees(amountPaise) })}
          disabledReason={isReady ? undefined : t('visits.discount.need', { most })}
          busy={give.isPending}
          error={give.error?.message}
          onConfirm={() =>
            give.mutate({ params: { id: visit.id }, body: { amountPaise, reason: form.reason } })
          }
        >
          <Field
            label={t('orders.discount')}
            prefix="₹"
            inputMode="decimal"
            value={form.amount}
            onChangeText={(amount) => setForm({ ...form, amount })}
          />
          <Field
            label={t('visits.discount.reason')}
            value={form.reason}
            onChangeText={(reason) => setForm({ ...form, reason })}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

function TakeBack({ visit, disabled }: { visit: Booking; disabled: boolean }) {
  const [sareeId, setSareeId] = useState<string>();
  const close = () => setSareeId(undefined);
  const take = useAction('POST /bookings/:id/take-back', { onSuccess: close, onError: noToast });
  const label = t('visits.takeBack.action');
  return (
    <>
      <Button
        variant="secondary"
        label={label}
        disabled={disabled}
        onPress={() => {
          take.reset();
          setSareeId('');
        }}
      />
      <ConfirmDialog
        open={sareeId !== undefined}
        onClose={close}
        title={label}
        message={t('visits.takeBack.help')}
        confirmLabel={t('visits.takeBack.confirm')}
        disabledReason={sareeId ? undefined : t('visits.takeBack.need')}
        busy={take.isPending}
        error={take.error?.message}
        onConfirm={() => sareeId && take.mutate({ params: { id: visit.id }, body: { sareeId } })}
      >
        <Stack gap="sm" role="radiogroup" aria-label={label}>
          {visit.pieces
            .filter((piece) => piece.kept)
            .map((piece) => (
              <ChoiceRow
                key={piece.sareeId}
                title={piece.name}
                detail={tagAndPrice(piece)}
                selected={piece.sareeId === sareeId}
                onPress={() => setSareeId(piece.sareeId)}
              />
            ))}
        </Stack>
      </ConfirmDialog>
    </>
  );
}

/** Both need the shop's answer, so neither is offered without signal. */
export function ChangeBill({ visit }: { visit: Booking }) {
  const disabled = !useOnline();
  const capPaise = useQuery(shopQuery).data?.discountCapPaise ?? 0;
  const mostPaise = Math.min(
    visit.duePaise,
    useUser()?.role === 'operator' ? Infinity : capPaise - visit.discountPaise,
  );
  return (
    <>
      {mostPaise > 0 && <Discount visit={visit} mostPaise={mostPaise} disabled={disabled} />}
      <TakeBack visit={visit} disabled={disabled} />
    </>
  );
}
