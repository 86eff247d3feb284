import type { ListedSaree } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { Button } from '@/ui/button';
import { useWishList } from './use-wish-list';

export function WishButton({ saree }: { saree: ListedSaree }) {
  const { has, toggle } = useWishList();
  const wished = has(saree.id);
  return (
    <Button
      variant="secondary"
      icon={wished ? HeartOff : Heart}
      label={t(wished ? 'catalog.wishes.remove' : 'catalog.wishes.add')}
      onPress={() => toggle(saree)}
    />
  );
}
