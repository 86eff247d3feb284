import type { AddressSnapshot } from '@home-saree/domain/contract';
import { destinationOf, type Point } from '@home-saree/domain/rules/eta';
import { addressLine, t } from '@home-saree/domain/text';
import type { MapPin } from '@/platform/map';
import { AreaMap } from './area-map';

interface AddressMapProps {
  address: AddressSnapshot;
  stylist?: Point | null;
  height?: number;
}

/** Draws nothing for an address whose place is unknown. */
export function AddressMap({ address, stylist, height }: AddressMapProps) {
  const home = destinationOf(address);
  if (!home) return null;
  const pins: MapPin[] = [{ ...home, id: 'home', kind: 'home', label: address.label }];
  if (stylist) pins.push({ ...stylist, id: 'stylist', kind: 'stylist', label: t('addresses.map.stylist') });
  const label = t('addresses.map.label', { address: addressLine(address) });
  return <AreaMap centre={home} pins={pins} label={label} height={height} />;
}
