import type { Booking, Order } from '@home-saree/domain/contract';
import { formatRupees, netPaise, returnPaise, sumOf } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import { useState } from 'react';
import { SareeRow } from '@/features/sarees';
import { Stack } from '@/ui/stack';
import { Stepper } from '@/ui/stepper';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { StepDialog } from './desk-action';

function returnableOf(record: Order | Booking) {
  if ('lines' in record) {
    return record.lines
      .map((line) => ({
        line,
        most: line.qty - line.returnedQty,
        worth: (qty: number) => returnPaise(line, qty),
      }))
      .filter(({ most }) => most > 0);
  }
  return record.pieces
    .filter(({ kept, returned }) => kept && !returned)
    .map((line) => ({
      line,
      most: 1,
      worth: (qty: number) => qty * (netPaise(line) - line.writtenOffPaise),
    }));
}

export function ReturnDialog({ record }: { record: Order | Booking }) {
  const [counts, setCounts] = useState<Record<string, number>>({});
  const [restock, setRestock] = useState(true);
  const rows = returnableOf(record).map((row) => ({
    ...row,
    qty: Math.min(row.most, counts[row.line.sareeId] ?? 0),
  }));
  if (rows.length === 0) return null;

  const lines = rows.filter(({ qty }) => qty > 0).map(({ line, qty }) => ({ sareeId: line.sareeId, qty }));
  const params = { id: record.id };
  const dialog = {
    label: td('records.returns.action'),
    reason: 'required',
    disabledReason: lines.length > 0 ? undefined : td('records.returns.need'),
    onDone: () => {
      setCounts({});
      setRestock(true);
    },
    children: (
      <>
        <Stack gap="none">
          {rows.map(({ line, most, qty }) => (
            <SareeRow
              key={line.sareeId}
              line={line}
              detail={line.sku}
              right={
                <Stepper
                  label={td('records.returns.howMany', { name: line.name })}
                  value={qty}
                  max={most}
                  onChange={(next) => setCounts({ ...counts, [line.sareeId]: next })}
                />
              }
            />
          ))}
        </Stack>
        <Text variant="strong">
          {td('records.returns.refund', {
            amount: formatRupees(sumOf(rows, ({ worth, qty }) => worth(qty))),
          })}
        </Text>
        <SwitchRow
          label={td('records.returns.restock')}
          detail={td('records.returns.restockHelp')}
          value={restock}
          onChange={setRestock}
        />
      </>
    ),
  } as const;

  return 'lines' in record ? (
    <StepDialog
      {...dialog}
      route="POST /orders/:id/return"
      input={({ reason }) => ({ params, body: { lines, restock, reason } })}
    />
  ) : (
    <StepDialog
      {...dialog}
      route="POST /bookings/:id/return"
      input={({ reason }) => ({
        params,
        body: { sareeIds: lines.map(({ sareeId }) => sareeId), restock, reason },
      })}
    />
  );
}
