import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { CartLine } from './cart-line';
import { CartSummary } from './cart-summary';
import { useCart } from './use-cart';
import { usePricedCart } from './use-priced-cart';

export function CartScreen() {
  const { count } = useCart();
  const query = usePricedCart();
  const cart = query.data;

  if (count === 0) {
    return (
      <Screen title={t('cart.title')} back width="wide">
        <EmptyState
          icon={ShoppingBag}
          title={t('cart.empty')}
          message={t('cart.emptyHelp')}
          action={{ label: t('catalog.browse'), href: screenPaths.catalog() }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('cart.title')}
      subtitle={t('cart.count', { count })}
      back
      width="wide"
      onRefresh={query.refetch}
      aside={cart && <CartSummary cart={cart} />}
      footer={
        cart && (
          <Button label={t('cart.checkout')} href="/checkout/address" disabledReason={cart.blockedReason} />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonRows photo />}>
        {({ lines }) => (
          <Stack gap="lg">
            {lines.map((line) => (
              <CartLine key={line.sareeId} line={line} />
            ))}
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
