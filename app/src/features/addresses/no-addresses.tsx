import { t } from '@home-saree/domain/text';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import type { ButtonProps } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

export function NoAddresses({ action }: { action?: ButtonProps }) {
  return (
    <EmptyState
      icon={MapPinHouse}
      title={t('addresses.emptyTitle')}
      message={t('addresses.emptyMessage')}
      action={action}
    />
  );
}
