import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useUser } from '@/lib/session-state';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { AddressForm } from './address-form';
import { addressesQuery, type Purpose } from './queries';

/** Adds an address, or edits the one in the path. */
export function AddressScreen() {
  const { id, purpose } = useLocalSearchParams<{ id?: string; purpose?: Purpose }>();
  const user = useUser();
  const query = useQuery(addressesQuery);
  const address = query.data?.find((saved) => saved.id === id);
  const title = t(id ? 'addresses.editTitle' : 'addresses.addTitle');
  if (user && query.data && (address || !id)) {
    return (
      <AddressForm
        title={title}
        user={user}
        address={address}
        isFirst={query.data.length === 0}
        purpose={purpose}
      />
    );
  }
  return (
    <Screen title={title} back>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={MapPinOff}
            title={t('addresses.gone')}
            action={{ label: t('addresses.seeAll'), href: '/addresses' }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
