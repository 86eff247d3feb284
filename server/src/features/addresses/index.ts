export { addAddress, addressesOf, snapshotAddress } from './address-book';
export { addressHandlers } from './handlers';
export { withState } from './with-state';
