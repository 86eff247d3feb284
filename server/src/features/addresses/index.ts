export { addAddress, addressesOf, snapshotAddress } from './address-book';
export { addressHandlers, withState } from './handlers';
