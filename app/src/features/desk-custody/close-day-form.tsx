import type { Custody } from '@home-saree/domain/contract';
import { formatRupees, parseRupees, sumOf } from '@home-saree/domain/rules/money';
import { pieceFates, type PieceFate } from '@home-saree/domain/rules/sarees';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useState } from 'react';
import { ScanButton, useOfflineReason } from '@/features/desk';
import { SareeRow } from '@/features/sarees';
import { useAction } from '@/lib/use-action';
import { toast } from '@/platform/toast';
import { AmountRows } from '@/ui/amount-rows';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';
import { FieldMessage } from '@/ui/field-message';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { RefusedStepPanel } from './warnings';

type Fates = Record<string, PieceFate>;

function Pieces({
  pieces,
  fates,
  mark,
}: {
  pieces: Custody['pieces'];
  fates: Fates;
  mark: (fates: Fates) => void;
}) {
  const [code, setCode] = useState('');
  const [stranger, setStranger] = useState<string>();
  const unmarked = pieces.filter(({ id }) => !fates[id]);

  function tick(typed: string) {
    const piece = unmarked.find(({ sku }) => sku.toLowerCase() === typed.trim().toLowerCase());
    if (piece) mark({ [piece.id]: 'back' });
    setStranger(piece ? undefined : td('custody.notHers', { code: typed }));
    setCode('');
  }
  const allBack = () => mark(Object.fromEntries(unmarked.map(({ id }) => [id, 'back'])));
  return (
    <Section
      title={td('custody.pieces')}
      detail={td('custody.ticked', { done: pieces.length - unmarked.length, total: pieces.length })}
      action={
        unmarked.length > 0
          ? {
              label: td(unmarked.length < pieces.length ? 'custody.restBack' : 'custody.allBack'),
              onPress: allBack,
            }
          : undefined
      }
      gap="xs"
    >
      <Row gap="xs" align="flex-end">
        <Field
          grow
          label={td('tags.code')}
          autoCorrect={false}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => tick(code)}
          submitBehavior="submit"
          blurOnSubmit={false}
        />
        <ScanButton onScan={tick} />
      </Row>
      <FieldMessage error={stranger} />
      <Stack gap="none">
        {pieces.map((piece) => (
          <SareeRow
            key={piece.id}
            line={piece}
            detail={`${piece.sku} · ${t('words.visitNumber', { number: piece.visitNumber })}`}
          >
            <Stack grow>
              <ChipGroup
                label={piece.name}
                hideLabel
                options={pieceFates.map((value) => ({ value, label: td(`custody.fates.${value}`) }))}
                value={fates[piece.id]}
                onChange={(fate) => mark({ [piece.id]: fate })}
              />
            </Stack>
          </SareeRow>
        ))}
      </Stack>
    </Section>
  );
}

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
    onSuccess: () => (toast.success(td('custody.closed')), onClosed()),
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
        <Pieces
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
