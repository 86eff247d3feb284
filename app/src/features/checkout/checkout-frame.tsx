import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useCart, usePricedCart, type PricedCart } from '@/features/cart';
import { OrderAmounts, OrderLines } from '@/features/records';
import { Button, type ButtonProps } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';

interface CheckoutFrameProps {
  title: string;
  step: number;
  children: ReactNode;
  next: (cart: PricedCart) => ButtonProps;
}

/** A step of checkout, with the order beside it. Whatever blocks the cart blocks every step. */
export function CheckoutFrame({ title, step, children, next }: CheckoutFrameProps) {
  const { wide } = useLayout();
  const { count } = useCart();
  const query = usePricedCart();
  const cart = query.data;

  if (count === 0) {
    return (
      <Screen title={title} back>
        <EmptyState
          icon={ShoppingBag}
          title={t('cart.empty')}
          action={{ label: t('catalog.browse'), href: '/catalog' }}
        />
      </Screen>
    );
  }
  const action = cart && next(cart);
  return (
    <Screen
      title={title}
      subtitle={t('checkout.step', { step })}
      back
      aside={
        <Section title={t('checkout.summary')}>
          <QueryView query={query}>
            {({ lines, totals }) => (
              <>
                <OrderLines lines={lines} />
                <OrderAmounts totals={totals} />
              </>
            )}
          </QueryView>
        </Section>
      }
      footer={
        cart &&
        action && (
          <>
            {!wide && (
              <Text variant="strong" align="center">
                {t('checkout.total', { amount: formatRupees(cart.totals.totalPaise) })}
              </Text>
            )}
            <Button {...action} disabledReason={cart.blockedReason ?? action.disabledReason} />
            {cart.lines.some((line) => line.problem) && (
              <Button label={t('checkout.backToCart')} variant="quiet" href="/cart" />
            )}
          </>
        )
      }
    >
      {children}
    </Screen>
  );
}
