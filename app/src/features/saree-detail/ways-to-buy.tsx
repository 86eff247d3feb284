import type { ListedSaree } from '@home-saree/domain/contract';
import { formatRupees, orderTotals } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Truck from 'lucide-react-native/icons/truck';
import { shopQuery } from '@/lib/queries';
import { Icon, type IconComponent } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function WaysToBuy({ saree }: { saree: ListedSaree }) {
  const { data: shop } = useQuery(shopQuery);
  if (!shop) return null;
  const { deliveryPaise } = orderTotals([{ pricePaise: saree.pricePaise, qty: 1 }], shop);
  const delivery = t(deliveryPaise > 0 ? 'catalog.saree.paidDelivery' : 'catalog.saree.freeDelivery', {
    fee: formatRupees(deliveryPaise),
    from: formatRupees(shop.freeDeliveryFromPaise),
  });
  return (
    <Stack gap="sm">
      <Way icon={Briefcase} words={t('catalog.saree.tryAtHome')} />
      <Way icon={Truck} words={delivery} />
    </Stack>
  );
}

function Way({ icon, words }: { icon: IconComponent; words: string }) {
  return (
    <Row align="flex-start">
      <Icon icon={icon} size={20} tone="gold" />
      <Text variant="small" tone="muted">
        {words}
      </Text>
    </Row>
  );
}
