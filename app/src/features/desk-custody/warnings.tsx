import type { PieceOut, RefusedStep } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { formatMoment } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { StepDialog } from '@/features/desk';
import { apiQuery } from '@/lib/queries';
import { Notice } from '@/ui/notice';
import { Panel } from '@/ui/panel';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

export const custodyQuery = apiQuery('GET /desk/custody');

const holderOf = ({ stylistName, visitNumber }: PieceOut) => ({ name: stylistName, number: visitNumber });

/** Beneath a saree that someone is about to pack or ship. */
export function StillOut({ sareeId }: { sareeId: string }) {
  const pieces = useQuery(custodyQuery).data?.pieces ?? [];
  return pieces
    .filter((piece) => piece.sareeId === sareeId && piece.state === 'out' && piece.isLast)
    .map((piece) => (
      <Text key={piece.id} variant="label" tone="warning">
        {td('custody.stillOut', holderOf(piece))}
      </Text>
    ));
}

function contentsOf({ kind, kept, amountPaise }: RefusedStep): string {
  if (kind === 'finish' && kept.length === 0) return td('custody.refused.finishEmpty');
  return td(`custody.refused.${kind}`, {
    sarees: kept.map(({ sku, name }) => `${sku} ${name}`).join(', '),
    amount: formatRupees(amountPaise ?? 0),
  });
}

export function RefusedStepPanel({ step }: { step: RefusedStep }) {
  const { id, stylistName: name, visitNumber: number, takenAt, problem } = step;
  return (
    <Panel tone="sunken" gap="xs">
      <Text variant="small" tone="muted">
        {td('custody.refused.title', { name, number, moment: formatMoment(takenAt) })}
      </Text>
      <Text variant="strong">{contentsOf(step)}</Text>
      <Text tone="danger">{td('custody.refused.why', { problem })}</Text>
      <Row>
        <StepDialog
          label={td('custody.refused.settle')}
          reason="required"
          route="POST /desk/refused-steps/:id/settle"
          input={({ reason }) => ({ params: { id }, body: { note: reason } })}
        />
      </Row>
    </Panel>
  );
}

/** What has gone wrong with one order or visit. */
export function RecordWarnings({ id }: { id: string }) {
  const { pieces = [], refusedSteps = [] } = useQuery(custodyQuery).data ?? {};
  return (
    <>
      {pieces
        .filter((piece) => piece.ownerId === id)
        .map((piece) => (
          <Notice
            key={piece.id}
            tone="danger"
            title={`${piece.sku} ${piece.name}`}
            message={`${td(`custody.places.${piece.state === 'damaged' ? 'damaged' : 'missing'}`, holderOf(piece))}. ${td('custody.lostHelp')}`}
          />
        ))}
      {refusedSteps
        .filter((step) => step.bookingId === id)
        .map((step) => (
          <RefusedStepPanel key={step.id} step={step} />
        ))}
    </>
  );
}

export function Whereabouts({ sareeId }: { sareeId: string }) {
  const query = useQuery({
    ...apiQuery('GET /desk/whereabouts/:id', { params: { id: sareeId } }),
    select: ({ places }) => places,
  });
  return (
    <Section title={td('custody.where')} gap="xs">
      <QueryView query={query} empty={<Text tone="muted">{td('custody.nowhere')}</Text>}>
        {(places) =>
          places.map(({ place, qty, stylistName, number }, index) => (
            <Text key={index}>
              {td(`custody.places.${place}`, { qty, name: stylistName ?? '', number: number ?? '' })}
            </Text>
          ))
        }
      </QueryView>
    </Section>
  );
}
