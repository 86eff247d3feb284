import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

async function staffScene() {
  const shop = await testShop();
  const [desk, stylist] = [await shop.operator(), await shop.stylist()];
  const [slot, saree] = [await shop.slot(), await shop.saree({ stock: 9 })];
  const assigned = async () =>
    shop.assignedBooking(await shop.shopper(), { slotId: slot.id, sarees: [saree] });
  async function take(person, { id }, ...steps) {
    for (const step of steps) await person.post(`/bookings/${id}/${step}`);
  }
  const standing = async ({ id }) => {
    const { status, stylistId } = await desk.get(`/bookings/${id}`);
    return [status, stylistId];
  };
  return { shop, desk, stylist, slot, saree, assigned, take, standing };
}

test('a stylist is cut off in the middle of her day, and what she holds can still be closed', async () => {
  const { shop, desk, stylist, slot, saree, assigned, take, standing } = await staffScene();
  const visits = [await assigned(), await assigned(), await assigned(), await assigned()];
  const [unpaid, atHome, onTheWay] = visits;
  const cash = (person, amountPaise) =>
    person.post('/payments', {
      ownerType: 'booking_balance',
      ownerId: unpaid.id,
      method: 'cash',
      amountPaise,
    });
  await shop.clockTo(slot, 1);
  await take(stylist, unpaid, 'start-trip', 'arrive');
  await stylist.post(`/bookings/${unpaid.id}/finish`, { keptSareeIds: [saree.id] });
  await cash(stylist, 1_000_00);
  await take(stylist, atHome, 'start-trip', 'arrive');
  await take(stylist, onTheWay, 'start-trip');
  await stylist.post(`/bookings/${onTheWay.id}/position`, { lat: 12.97, lng: 77.59 });

  const { closed } = await shop.listen(stylist.token);
  await desk.delete(`/staff/${stylist.user.id}`);
  expect([await closed, await outcomeOf(stylist.try('GET', '/visits'))]).toEqual([4401, 'signed_out']);
  expect(await Promise.all(visits.map(standing))).toEqual([
    ['awaiting_balance', desk.user.id],
    ['in_progress', desk.user.id],
    ['on_the_way', desk.user.id],
    ['confirmed', null],
  ]);
  expect((await desk.get(`/bookings/${onTheWay.id}`)).stylistLat).toBeNull();
  const former = await shop.signIn(stylist.user.phone);
  expect(await outcomeOf(former.try('GET', `/bookings/${unpaid.id}`))).toBe('not_found');

  await cash(desk, 2_501_00);
  for (const visit of [atHome, onTheWay]) await take(desk, visit, 'no-show');
  const custody = await desk.get('/desk/custody');
  const hers = { stylistId: stylist.user.id };
  expect(custody).toMatchObject({ cash: [{ ...hers, amountPaise: 1_000_00 }], pieces: [hers, hers] });
  expect((await desk.get('/reports/overview')).stylists).toMatchObject([{ id: stylist.user.id, sales: 1 }]);
  expect(await outcomeOf(former.try('DELETE', '/me'))).toBe('account_in_use');

  const pieces = custody.pieces.map(({ id }) => ({ id, state: 'back' }));
  await desk.post('/desk/closings', { ...hers, pieces, recordedPaise: 1_000_00, countedPaise: 1_000_00 });
  expect(await desk.get('/desk/custody')).toMatchObject({ cash: [], pieces: [] });
  expect(await outcomeOf(former.try('DELETE', '/me'))).toBe(200);
});

test('an operator on a trip gets no second one, and her own passes on when she leaves', async () => {
  const { shop, desk, stylist, slot, assigned, take, standing } = await staffScene();
  const [own, other] = [await assigned(), await assigned()];
  const { id, phone } = await desk.post('/staff', {
    phone: shop.newPhone(),
    name: 'Padma',
    role: 'operator',
  });
  const padma = await shop.signIn(phone);
  await desk.post(`/bookings/${own.id}/assign`, { stylistId: id });
  await shop.clockTo(slot, 1);
  await take(padma, own, 'start-trip');
  await take(stylist, other, 'start-trip');

  await padma.delete(`/staff/${stylist.user.id}`);
  await padma.delete(`/staff/${id}`);
  expect([await standing(own), await standing(other)]).toEqual([
    ['on_the_way', desk.user.id],
    ['confirmed', null],
  ]);
});
