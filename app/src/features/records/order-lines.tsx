import type { SareeLine } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { SareeRow } from '@/features/sarees';
import { Stack } from '@/ui/stack';
import { ReturnedBadge } from './status-badges';

export function OrderLines({
  lines,
  linked,
}: {
  lines: (SareeLine & { qty: number; returnedQty?: number })[];
  linked?: boolean;
}) {
  return (
    <Stack gap="none">
      {lines.map((line) => (
        <SareeRow
          key={line.sareeId}
          line={line}
          detail={
            line.qty > 1
              ? t('orders.qtyAtPrice', { qty: line.qty, price: formatRupees(line.pricePaise) })
              : undefined
          }
          href={linked ? screenPaths.saree(line.sareeId) : undefined}
        >
          <ReturnedBadge count={line.returnedQty} />
        </SareeRow>
      ))}
    </Stack>
  );
}
