import type { Order } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { AmountRows } from '@/ui/amount-rows';

type Totals = Pick<Order, 'subtotalPaise' | 'deliveryPaise' | 'totalPaise'>;

export function OrderAmounts({ totals: { subtotalPaise, deliveryPaise, totalPaise } }: { totals: Totals }) {
  return (
    <AmountRows
      rows={[
        { label: t('cart.subtotal'), paise: subtotalPaise },
        { label: t('cart.delivery'), paise: deliveryPaise, text: deliveryPaise ? undefined : t('cart.free') },
      ]}
      total={{ label: t('cart.total'), paise: totalPaise }}
    />
  );
}
