import type { Address, AddressFields, AddressSnapshot } from '@home-saree/domain/contract';
import { pointOf } from '@home-saree/domain/rules/eta';
import { limits } from '@home-saree/domain/rules/limits';
import type { SlotKind } from '@home-saree/domain/rules/slots';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import { lockUser } from '../accounts';
import { requireServed } from './service-areas';

const selectAddresses = prepared((db: Db, userId: string) =>
  db
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('id', 'desc'),
);

/** The default first, then the newest. */
export async function addressesOf(db: Db, userId: string): Promise<Address[]> {
  return (await selectAddresses(db, userId)).map((row) => ({ ...row, isDefault: row.isDefault === 1 }));
}

async function ownAddress(db: Db, userId: string, id: string): Promise<Address> {
  return found((await addressesOf(db, userId)).find((address) => address.id === id));
}

async function makeDefault(tx: Tx, userId: string, id: string): Promise<void> {
  await tx.updateTable('addresses').set({ isDefault: 0 }).where('userId', '=', userId).execute();
  await tx.updateTable('addresses').set({ isDefault: 1 }).where('id', '=', id).execute();
}

async function openBook(tx: Tx, userId: string): Promise<Address[]> {
  found(await lockUser(tx, userId));
  tx.changed('addresses', { userIds: [userId] });
  return addressesOf(tx, userId);
}

function checkPoint({ lat, lng }: Partial<AddressFields>): void {
  if (typeof lat !== typeof lng && (typeof lat === 'number' || typeof lng === 'number'))
    throw new Refusal('half_a_point');
}

export async function addAddress(
  tx: Tx,
  userId: string,
  { isDefault, ...fields }: AddressFields,
): Promise<Address> {
  const book = await openBook(tx, userId);
  if (book.length >= limits.addresses) throw new Refusal('address_limit', { limit: limits.addresses });
  checkPoint(fields);
  await requireServed(tx, fields.pin);
  if (!fields.state) throw new Refusal('state_needed');

  const id = newId();
  await tx
    .insertInto('addresses')
    .values({ ...fields, id, userId, line2: fields.line2 || null, state: fields.state, isDefault: 0 })
    .execute();
  if (isDefault || book.length === 0) await makeDefault(tx, userId, id);
  return ownAddress(tx, userId, id);
}

export async function editAddress(
  tx: Tx,
  userId: string,
  id: string,
  { isDefault, ...changes }: Partial<AddressFields>,
) {
  const before = found((await openBook(tx, userId)).find((address) => address.id === id));
  // A map pin that was set for another PIN code would send the stylist to the old home.
  const stalePoint = changes.pin && changes.pin !== before.pin ? { lat: null, lng: null } : {};
  const fields = { lat: before.lat, lng: before.lng, ...stalePoint, ...changes };
  checkPoint(fields);
  if (changes.pin) await requireServed(tx, changes.pin);
  if (changes.state === '') throw new Refusal('state_needed');

  await tx.updateTable('addresses').set(fields).where('id', '=', id).execute();
  if (isDefault) await makeDefault(tx, userId, id);
  return ownAddress(tx, userId, id);
}

export async function removeAddress(tx: Tx, userId: string, id: string): Promise<void> {
  const book = await openBook(tx, userId);
  const removed = found(book.find((address) => address.id === id));
  await tx.deleteFrom('addresses').where('id', '=', id).execute();
  const heir = book.find((address) => address !== removed);
  if (removed.isDefault && heir) await makeDefault(tx, userId, heir.id);
}

/** A copy for an order or a booking, which later edits do not reach. */
export async function snapshotAddress(
  db: Db,
  userId: string,
  id: string,
  kind: SlotKind,
): Promise<AddressSnapshot> {
  const address = await ownAddress(db, userId, id);
  return { pinCentre: pointOf(await requireServed(db, address.pin, kind)), ...address };
}
