import type { Order } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { AmountRows } from '@/ui/amount-rows';

type Totals = Pick<Order, 'subtotalPaise' | 'discountPaise' | 'deliveryPaise' | 'totalPaise'>;

export function OrderAmounts({ totals, isDelivered = true }: { totals: Totals; isDelivered?: boolean }) {
  const { subtotalPaise, discountPaise, deliveryPaise, totalPaise } = totals;
  const delivery = {
    label: t('cart.delivery'),
    paise: deliveryPaise,
    text: deliveryPaise ? undefined : t('cart.free'),
  };
  return (
    <AmountRows
      rows={[
        { label: t('cart.subtotal'), paise: subtotalPaise },
        ...(discountPaise > 0 ? [{ label: t('orders.discount'), paise: -discountPaise }] : []),
        ...(isDelivered ? [delivery] : []),
      ]}
      total={{ label: t('cart.total'), paise: totalPaise }}
    />
  );
}
