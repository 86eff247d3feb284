import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import Truck from 'lucide-react-native/icons/truck';
import { AmountRows } from '@/ui/amount-rows';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import type { PricedCart } from './use-priced-cart';

export function CartSummary({ cart: { totals, toFreeDeliveryPaise } }: { cart: PricedCart }) {
  const { subtotalPaise, deliveryPaise, totalPaise } = totals;
  if (subtotalPaise === 0) return null;
  return (
    <Section title={t('cart.summary')}>
      <AmountRows
        rows={[
          { label: t('cart.subtotal'), paise: subtotalPaise },
          {
            label: t('cart.delivery'),
            paise: deliveryPaise,
            text: deliveryPaise ? undefined : t('cart.free'),
          },
        ]}
        total={{ label: t('cart.total'), paise: totalPaise }}
      />
      <Text variant="small" tone="muted">
        {t('cart.includesGst')}
      </Text>
      {toFreeDeliveryPaise > 0 && (
        <Notice
          icon={Truck}
          message={t('cart.toFreeDelivery', { amount: formatRupees(toFreeDeliveryPaise) })}
        />
      )}
    </Section>
  );
}
