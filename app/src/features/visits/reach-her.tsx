import type { AddressSnapshot, Booking } from '@home-saree/domain/contract';
import { pointOf } from '@home-saree/domain/rules/eta';
import { addressLine, t } from '@home-saree/domain/text';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { AddressMap, AddressSummary } from '@/features/addresses';
import { callPhone, navigateTo } from '@/platform/links';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';

export const isYetToArrive = ({ status }: Booking) => status === 'assigned' || status === 'on_the_way';

export function ReachHer({ address, withMap }: { address: AddressSnapshot; withMap: boolean }) {
  return (
    <Stack>
      <AddressSummary address={address} />
      {withMap && <AddressMap address={address} height={160} />}
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon={Phone}
          label={t('visits.call')}
          onPress={() => callPhone(address.phone)}
        />
        <Button
          grow
          variant="secondary"
          icon={Navigation}
          label={t('visits.navigate')}
          // The centre of a PIN code is not her door, so without her own pin the maps app gets the words.
          onPress={() => navigateTo(pointOf(address) ?? addressLine(address))}
        />
      </Row>
    </Stack>
  );
}
