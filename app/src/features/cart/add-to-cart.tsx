import type { ListedSaree } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Stepper } from '@/ui/stepper';
import { useCart } from './use-cart';

/** Once the saree is in the cart, the same button leads there, with the quantity beside it. */
export function AddToCart({ saree }: { saree: ListedSaree }) {
  const { lines, setQty } = useCart();
  const qty = lines.find((line) => line.sareeId === saree.id)?.qty ?? 0;
  const added = qty > 0 && saree.stock > 0;

  function refusal() {
    if (saree.stock === 0) return t('cart.soldOut');
    if (!added && lines.length >= limits.cartLines) return t('cart.full', { limit: limits.cartLines });
    return undefined;
  }

  return (
    <Row>
      {added && (
        <Stepper
          label={t('cart.quantityOf', { name: saree.name })}
          value={qty}
          max={saree.stock}
          onChange={(wanted) => setQty(saree, wanted)}
        />
      )}
      <Button
        grow
        icon={ShoppingBag}
        label={t(added ? 'cart.view' : 'cart.add')}
        disabledReason={refusal()}
        onPress={() => (added ? router.navigate('/cart') : setQty(saree, 1))}
      />
    </Row>
  );
}
