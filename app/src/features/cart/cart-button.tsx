import { t } from '@home-saree/domain/text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { IconButton } from '@/ui/icon-button';
import { useCart } from './use-cart';

export function CartButton() {
  return <IconButton icon={ShoppingBag} label={t('cart.title')} count={useCart().count} href="/cart" />;
}
