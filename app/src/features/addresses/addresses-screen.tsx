import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { AddressCard } from './address-card';
import { NoAddresses } from './no-addresses';
import { addressesQuery } from './queries';

export function AddressesScreen() {
  const { wide } = useLayout();
  const query = useQuery(addressesQuery);
  const add = <Button label={t('addresses.add')} icon={Plus} href="/addresses/new" />;
  return (
    <Screen
      title={t('addresses.title')}
      back
      width="wide"
      actions={wide && add}
      footer={!wide && add}
      onRefresh={query.refetch}
    >
      <QueryView query={query} empty={<NoAddresses />}>
        {(addresses) => (
          <View style={styles.grid}>
            {addresses.map((address) => (
              <View key={address.id} style={[styles.cell, wide && styles.third]}>
                <AddressCard address={address} />
              </View>
            ))}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  cell: { width: '100%', padding: space.sm },
  third: { width: '33.33%' },
});
