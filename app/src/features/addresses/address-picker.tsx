import type { Address } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ChoiceRow } from '@/ui/choice-row';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { addedAddressAtom } from './added-address';
import { AddressSummary } from './address-summary';
import { NoAddresses } from './no-addresses';
import { addressesQuery, pinQuery, whyNotServed, type Purpose } from './queries';

interface AddressPickerProps {
  value: string | undefined;
  onChange: (id: string) => void;
  purpose: Purpose;
}

export function AddressPicker({ value, onChange, purpose }: AddressPickerProps) {
  const query = useQuery(addressesQuery);
  const addresses = query.data ?? [];
  const pins = [...new Set(addresses.map(({ pin }) => pin))];
  const areas = useQueries({ queries: pins.map(pinQuery) });
  const whyNot = ({ pin }: Address) => whyNotServed(areas[pins.indexOf(pin)]?.data, purpose);

  const [added, setAdded] = useAtom(addedAddressAtom);
  const usable = addresses.filter((address) => !whyNot(address));
  const withId = (id: string | undefined) => usable.find((address) => address.id === id);
  const chosen = (withId(added) ?? withId(value) ?? usable.find(({ isDefault }) => isDefault) ?? usable[0])
    ?.id;
  useEffect(() => {
    if (!chosen) return;
    if (chosen !== value) onChange(chosen);
    else if (chosen === added) setAdded(undefined);
  }, [added, chosen, onChange, setAdded, value]);

  const add = { label: t('addresses.add'), icon: Plus, href: `/addresses/new?purpose=${purpose}` };
  return (
    <QueryView query={query} skeleton={<SkeletonRows count={2} />} empty={<NoAddresses action={add} />}>
      {() => (
        <Stack gap="sm">
          <Stack gap="sm" role="radiogroup" aria-label={t('addresses.choose')}>
            {addresses.map((address) => (
              <ChoiceRow
                key={address.id}
                selected={address.id === chosen}
                disabledReason={whyNot(address)}
                onPress={() => onChange(address.id)}
              >
                <Row gap="sm" wrap>
                  <Text variant="strong">{address.label}</Text>
                  {address.isDefault && <Badge label={t('addresses.default')} tone="neutral" />}
                </Row>
                <AddressSummary address={address} />
              </ChoiceRow>
            ))}
          </Stack>
          <Row>
            <Button variant="quiet" {...add} />
          </Row>
        </Stack>
      )}
    </QueryView>
  );
}
