import type { AddressSnapshot, BillTo } from '@home-saree/domain/contract';
import { Refusal } from '../../core/refusal';

/** Kept on the order as a delivery address is, though it is in nobody's address book. */
export function billingAddress(
  { state, ...billTo }: BillTo,
  shopper: { id: string; phone: string } | undefined,
): AddressSnapshot {
  if (!state) throw new Refusal('state_needed');
  const unknown = { id: '', label: '', line2: null, lat: null, lng: null, pinCentre: null, isDefault: false };
  return { ...unknown, ...billTo, state, userId: shopper?.id ?? '', phone: shopper?.phone ?? '' };
}
