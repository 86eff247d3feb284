export { AddressMap } from './address-map';
export { AddressPicker } from './address-picker';
export { AddressSummary } from './address-summary';
export { addressesQuery } from './queries';
export { AreaMap } from './area-map';
export { PlaceFields } from './address-fields';
export { addressSchema, startingValues } from './address-schema';
export { usePinArea } from './use-pin-area';
