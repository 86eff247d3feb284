import type { Custody } from '@home-saree/domain/contract';
import { formatRupees, parseRupees, sumOf } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useState } from 'react';
import { useOfflineReason } from '@/lib/connection';
import { useAction } from '@/lib/use-action';
import { toast } from '@/platform/toast';
import { AmountRows } from '@/ui/amount-rows';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Section } from '@/ui/section';
import { PiecesBack, type Fates } from './pieces-back';
import { RefusedStepPanel } from './warnings';

export function CloseDayForm({
  stylistId,
  holdings,
  onClosed,
}: {
  stylistId: string;
  holdings: Custody;
  onClosed: () => void;
}) {
  const { pieces, cash, refusedSteps } = holdings;
  const [fates, setFates] = useState<Fates>({});
  const [counted, setCounted] = useState('');
  const [note, setNote] = useState('');
  const offline = useOfflineReason();
  const close = useAction('POST /desk/closings', {
    alsoRefetch: ['sarees'],
    onSuccess: () => {
      toast.success(td('custody.closed'));
      onClosed();
    },
  });

  const recordedPaise = sumOf(cash, (payment) => payment.amountPaise);
  const countedPaise = counted.trim() === '' && recordedPaise === 0 ? 0 : parseRupees(counted);
  const gapPaise = (countedPaise ?? recordedPaise) - recordedPaise;
  const missing =
    countedPaise === undefined
      ? td('custody.needCount')
      : gapPaise !== 0 && !note.trim()
        ? t('refusals.cash_differs')
        : offline;
  const marked = pieces.flatMap(({ id }) => (fates[id] ? [{ id, state: fates[id] }] : []));

  return (
    <>
      {refusedSteps.map((step) => (
        <RefusedStepPanel key={step.id} step={step} />
      ))}
      {pieces.length > 0 && (
        <PiecesBack
          pieces={pieces}
          fates={fates}
          mark={(more) => setFates((earlier) => ({ ...earlier, ...more }))}
        />
      )}
      <Section title={td('custody.cash')}>
        <AmountRows
          rows={[...new Set(cash.map(({ visitNumber }) => visitNumber))].map((number) => ({
            label: t('words.visitNumber', { number }),
            paise: sumOf(cash, (payment) => (payment.visitNumber === number ? payment.amountPaise : 0)),
          }))}
          total={{ label: td('custody.recorded'), paise: recordedPaise }}
        />
        <Field
          label={td('custody.counted')}
          prefix="₹"
          inputMode="decimal"
          value={counted}
          onChangeText={setCounted}
          error={gapWords(gapPaise)}
        />
        <Field label={td('custody.note')} value={note} onChangeText={setNote} />
      </Section>
      <Button
        label={td('custody.close')}
        busy={close.isPending}
        disabledReason={missing}
        onPress={() =>
          close.mutate({
            body: { stylistId, pieces: marked, recordedPaise, countedPaise: recordedPaise + gapPaise, note },
          })
        }
      />
    </>
  );
}

export function gapWords(gapPaise: number): string | undefined {
  return gapPaise === 0
    ? undefined
    : td(gapPaise < 0 ? 'custody.short' : 'custody.over', { amount: formatRupees(Math.abs(gapPaise)) });
}
