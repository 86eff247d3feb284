export { AddressMap } from './address-map';
export { AddressPicker } from './address-picker';
export { addressLine, AddressSummary } from './address-summary';
export { addressesQuery } from './queries';
export { AreaMap } from './area-map';
