import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import Truck from 'lucide-react-native/icons/truck';
import { OrderAmounts } from '@/features/records';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import type { PricedCart } from './use-priced-cart';

export function CartSummary({ cart: { totals, toFreeDeliveryPaise } }: { cart: PricedCart }) {
  if (totals.subtotalPaise === 0) return null;
  return (
    <Section title={t('cart.summary')}>
      <OrderAmounts totals={totals} />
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
