import type { SareeLine } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import type { Dispatch, SetStateAction } from 'react';
import { SareeFinder } from '@/features/desk';
import { StillOut } from '@/features/desk-custody';
import { SareeRow, tagAndPrice } from '@/features/sarees';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';

export type SaleLine = SareeLine & { stock: number; qty: number };

export function SaleLines({
  lines,
  setLines,
}: {
  lines: SaleLine[];
  setLines: Dispatch<SetStateAction<SaleLine[]>>;
}) {
  const setQty = (sareeId: string, qty: number) =>
    setLines(
      lines
        .map((line) => (line.sareeId === sareeId ? { ...line, qty } : line))
        .filter((line) => line.qty > 0),
    );

  // Scanning a tag again takes its present price, and one more piece if there is one.
  const add = (saree: Omit<SaleLine, 'qty'>) =>
    setLines((all) => {
      const had = all.find((line) => line.sareeId === saree.sareeId);
      const next = { ...saree, qty: Math.max(1, Math.min(saree.stock, (had?.qty ?? 0) + 1)) };
      return had ? all.map((line) => (line === had ? next : line)) : [...all, next];
    });

  return (
    <Section title={t('orders.sarees')}>
      <SareeFinder verb={td('counter.add')} excludeIds={lines.map((line) => line.sareeId)} onPick={add} />
      <Stack gap="none">
        {lines.map((line) => (
          <SareeRow
            key={line.sareeId}
            line={line}
            detail={tagAndPrice(line)}
            right={
              <Stepper
                label={td('counter.pieces', { name: line.name })}
                value={line.qty}
                max={line.stock}
                onChange={(qty) => setQty(line.sareeId, qty)}
              />
            }
          >
            <StillOut sareeId={line.sareeId} />
            {line.stock === 0 && (
              <Text variant="small" tone="danger">
                {td('counter.notOnRack')}
              </Text>
            )}
          </SareeRow>
        ))}
      </Stack>
    </Section>
  );
}
