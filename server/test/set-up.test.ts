import { readPinList } from '@home-saree/domain/rules/pin-list';
import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

test('new charges apply to new records and leave earlier ones alone', async () => {
  const shop = await testShop();
  const [her, desk] = [await shop.shopper(), await shop.operator()];
  const [order, booking] = [await shop.order(her), await shop.booking(her)];
  await desk.patch('/shop', { deliveryFeePaise: 150_00, depositPaise: 999_00 });
  expect((await shop.pay(her, 'order', order.id)).amountPaise).toBe(4_099_00);
  expect((await shop.pay(her, 'booking_deposit', booking.id)).amountPaise).toBe(499_00);
  expect((await shop.booking(her)).depositPaise).toBe(999_00);
  await expect(shop.order(her)).rejects.toThrow('₹4,150');
});

test('the shop’s state, which papers print, must be a real one', async () => {
  const desk = await (await testShop()).operator();
  expect((await desk.try('PATCH', '/shop', { state: 'Karnatka' })).status).toBe(400);
  expect((await desk.patch('/shop', { state: 'tamilnadu' })).state).toBe('Tamil Nadu');
});

test('a change of role signs her out, and she signs in to the new one', async () => {
  const shop = await testShop();
  const [her, desk] = [await shop.shopper(), await shop.operator()];
  const { closed } = await shop.listen(her.token);
  await desk.post('/staff', { phone: her.user.phone, name: 'Lakshmi Rao', role: 'stylist' });
  expect([await closed, await outcomeOf(her.try('GET', '/me'))]).toEqual([4401, 'signed_out']);
  expect((await shop.signIn(her.user.phone)).user.role).toBe('stylist');
  await desk.delete(`/staff/${her.user.id}`);
  expect((await shop.signIn(her.user.phone)).user.role).toBe('shopper');
});

test('no change of role strands a purchase or the shop', async () => {
  const shop = await testShop();
  const [her, desk] = [await shop.shopper(), await shop.operator()];
  await shop.confirmedBooking(her);
  expect(await outcomeOf(desk.try('POST', '/staff', { ...her.user, role: 'stylist' }))).toBe(
    'shopper_has_records',
  );
  expect(await outcomeOf(desk.try('POST', '/staff', { ...desk.user, role: 'stylist' }))).toBe(
    'last_operator',
  );
});

test('of two operators who remove each other at once, one remains', async () => {
  const shop = await testShop();
  const first = await shop.operator();
  await first.post('/staff', { phone: '9845012345', name: 'Second', role: 'operator' });
  const second = await shop.signIn('9845012345');
  const outcomes = await Promise.all([
    first.try('DELETE', `/staff/${second.user.id}`),
    second.try('DELETE', `/staff/${first.user.id}`),
  ]);
  expect(outcomes.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('a city is served for deliveries alone, and a corrected centre outlasts adding it again', async () => {
  const shop = await testShop();
  const [her, desk] = [await shop.shopper(), await shop.operator()];
  const added = await desk.post('/service-areas', {
    pins: ['999999'],
    cityOfPin: '600001',
    delivers: true,
    visits: false,
  });
  expect([added.count > 50, added.unknownPins]).toEqual([true, ['999999']]);
  const inChennai = { ...her, address: await her.post('/addresses', { ...her.address, pin: '600017' }) };
  expect((await shop.order(inChennai)).addressSnapshot.state).toBe('Tamil Nadu');
  await expect(shop.booking(inChennai)).rejects.toThrow('pin_no_visits');

  const centre = { lat: 13.04, lng: 80.23 };
  await desk.patch('/service-areas/600017', { centre });
  await desk.post('/service-areas', { pins: ['600017'], delivers: false, visits: true });
  expect((await shop.booking(inChennai)).addressSnapshot.pinCentre).toEqual(centre);
  await desk.patch('/service-areas/600017', { delivers: false });
  await expect(shop.order(inChennai)).rejects.toThrow('pin_no_deliveries');
});

test('a pasted list of PINs is read whatever its separators, and the rest is named', () => {
  expect(readPinList('600001, 600 002;"600003"\r\n\r\n600001\t60004 600005-600009')).toEqual({
    pins: ['600001', '600002', '600003'],
    unreadable: ['60004', '600005-600009'],
  });
});
