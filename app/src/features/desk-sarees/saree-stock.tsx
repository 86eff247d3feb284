import type { Saree, StockMove } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { formatMoment } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MoreButton, StepDialog, wholeNumber } from '@/features/desk';
import { apiPages } from '@/lib/queries';
import { Field } from '@/ui/field';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

function ChangeStock({ saree, way }: { saree: Saree; way: 'receive' | 'writeOff' }) {
  const [typed, setTyped] = useState('1');
  const max = way === 'receive' ? limits.stock : saree.stock;
  const delta = Number(typed) * (way === 'receive' ? 1 : -1);
  return (
    <StepDialog
      label={td(`sarees.stock.${way}`)}
      reason="required"
      route="POST /sarees/:id/stock"
      input={({ reason }) => ({ params: { id: saree.id }, body: { delta, reason } })}
      disabledReason={
        wholeNumber(1, max).isValidSync(typed) ? undefined : td('shell.wholeNumber', { min: 1, max })
      }
    >
      <Field label={td('sarees.stock.howMany')} inputMode="numeric" value={typed} onChangeText={setTyped} />
    </StepDialog>
  );
}

function describe({ at, qty, fromPlace, toPlace, reason, by }: StockMove): string {
  const move = td('sarees.stock.move', {
    qty,
    from: td(`sarees.stock.places.${fromPlace}`),
    to: td(`sarees.stock.places.${toPlace}`),
  });
  return [formatMoment(at), move, reason, by].filter(Boolean).join(' · ');
}

export function SareeStock({ saree }: { saree: Saree }) {
  const moves = useInfiniteQuery(apiPages('GET /sarees/:id/stock', { params: { id: saree.id } }));
  return (
    <Section title={td('sarees.stock.title', { count: saree.stock })} gap="sm">
      <Row wrap gap="sm">
        <ChangeStock saree={saree} way="receive" />
        {saree.stock > 0 && <ChangeStock saree={saree} way="writeOff" />}
      </Row>
      {moves.data?.map((move) => (
        <Text key={move.id} variant="small" tone="muted">
          {describe(move)}
        </Text>
      ))}
      <MoreButton label={td('sarees.stock.earlier')} query={moves} />
    </Section>
  );
}
