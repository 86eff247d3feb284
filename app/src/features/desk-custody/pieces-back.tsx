import type { Custody } from '@home-saree/domain/contract';
import { pieceFates, type PieceFate } from '@home-saree/domain/rules/sarees';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useState } from 'react';
import { ScanButton } from '@/features/desk';
import { SareeRow } from '@/features/sarees';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';
import { FieldMessage } from '@/ui/field-message';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';

export type Fates = Record<string, PieceFate>;

export function PiecesBack({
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
