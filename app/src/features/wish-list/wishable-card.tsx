import type { ListedSaree } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import { SareeCard } from '@/features/sarees';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { makeStyles } from '@/ui/theme';
import { touchTarget } from '@/ui/tokens';
import { useWishList } from './use-wish-list';

interface WishableCardProps {
  saree: ListedSaree;
  onRemoved?: () => void;
}

/** A saree's card, with a heart on its picture. */
export function WishableCard({ saree, onRemoved }: WishableCardProps) {
  const styles = useStyles();
  const { has, toggle } = useWishList();
  const wished = has(saree.id);
  const heart = (
    <Pressable
      aria-label={t(wished ? 'catalog.wishes.removeNamed' : 'catalog.wishes.addNamed', { name: saree.name })}
      feedback="fade"
      style={styles.target}
      onPress={() => {
        toggle(saree);
        if (wished) onRemoved?.();
      }}
    >
      <View style={styles.disc}>
        <Icon icon={Heart} size={18} tone="primary" filled={wished} />
      </View>
    </Pressable>
  );
  return <SareeCard saree={saree} corner={heart} />;
}

const useStyles = makeStyles(({ colours }) => ({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: 7, borderRadius: touchTarget, backgroundColor: colours.surface },
}));
