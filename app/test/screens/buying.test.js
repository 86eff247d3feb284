import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { device, reportNetwork } from '../setup/device';
import { fill, goOffline, goTo, openApp, press, withShop } from '../support/app';

const shop = withShop();
let lastDay = 2;

/** The file shares one shop, so each test fills the slot that it uses and gets a day of its own. */
async function atSlotPick() {
  const [her, saree] = [await shop.shopper(), await shop.saree()];
  for (const old of (await her.get('/slots')).items)
    await (await shop.operator()).patch(`/slots/${old.id}`, { closed: true });
  const slot = await shop.slot({ kind: 'delivery', capacity: 1, inDays: (lastDay += 1) });
  await openApp(`/sarees/${saree.id}`, { as: her });
  for (const name of ['Add to cart', 'View cart', 'Checkout', 'Choose a slot']) await press(name);
  return { her, saree, slot };
}

async function atPayment() {
  const scene = await atSlotPick();
  await press(/1 place left/);
  await press('Continue to payment');
  return scene;
}

test('acceptance check 2: the operator’s silk wedding saree appears under those filters', async () => {
  await shop.saree({ name: 'Office cotton', fabric: 'cotton', occasions: ['office'] });
  await openApp('/desk/sarees?open=new', { as: await shop.operator() });
  for (const [label, text] of Object.entries({
    Name: 'Rani Kanjivaram',
    Price: '18,500',
    Stock: '2',
    Colour: 'Pink',
  }))
    await fill(label, text);
  for (const name of ['Silks', 'Wedding', 'Add saree']) await press(name);
  await screen.findByRole('heading', { name: '2 in stock' });

  await openApp('/catalog', { as: await shop.shopper() });
  await screen.findByText('Office cotton');
  for (const name of [/^Filters/, 'Silk', 'Wedding', 'Show sarees']) await press(name);
  await waitFor(() => expect(screen.queryByText('Office cotton')).toBeNull());
  expect(screen.getByText('Rani Kanjivaram')).toBeOnTheScreen();
});

test('with no match she is told, and can clear the filters', async () => {
  const saree = await shop.saree();
  await openApp('/catalog?fabric=linen', { as: await shop.shopper() });
  await screen.findByText('No sarees match these filters');
  await press('Clear filters');
  await screen.findByText(saree.name);
});

test('acceptance check 4: a ₹4,000 cart totals ₹4,099 at checkout', async () => {
  await atSlotPick();
  expect(await screen.findByText('Total ₹4,099')).toBeOnTheScreen();
});

test('acceptance check 5: an installed UPI app is listed first, and paying drops the stock', async () => {
  device.schemes.push('phonepe', 'upi');
  const { her, saree } = await atPayment();
  await screen.findByText('Card');
  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^PhonePe/);
  await press('Pay ₹4,099');
  await waitFor(() =>
    expect(device.openedLinks).toEqual([expect.stringMatching(/^phonepe:\/\/pay\?.*am=4099\.00/)]),
  );
  // Phones often claim to be offline on coming back from another app.
  reportNetwork(false);
  await press('Succeed');
  await press('View order');
  await screen.findByText('₹4,099 paid');
  expect((await her.get(`/sarees/${saree.id}`)).stock).toBe(0);
  expect(device.notificationsGranted).toBe(true);
});

test('acceptance check 6: a full slot is greyed out and cannot be chosen', async () => {
  const { slot } = await atSlotPick();
  await shop.paidOrder(await shop.shopper(), { slotId: slot.id });
  expect(await screen.findByRole('radio', { name: /Full/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Continue to payment' })).toBeDisabled();
});

test('acceptance check 12: in airplane mode checkout is blocked, and the catalogue still shows', async () => {
  const saree = await shop.saree();
  await openApp('/catalog', { as: await shop.shopper() });
  await press(new RegExp(`^${saree.name}`), 'link');
  await press('Add to cart');
  await goOffline();
  await press('View cart');
  await screen.findByText("You're offline. Connect to the internet to do this.");
  expect(screen.getByRole('link', { name: 'Checkout' })).toBeDisabled();
  await goTo('/catalog');
  expect(await screen.findByText(saree.name)).toBeOnTheScreen();
});

test('a cold start in airplane mode still shows the catalogue and her bookings', async () => {
  const [her, saree] = [await shop.shopper(), await shop.saree()];
  const visit = await shop.confirmedBooking(her);
  await openApp('/activity', { as: her });
  await screen.findByText(`Visit ${visit.number}`);
  await goTo('/catalog');
  await waitFor(async () => expect(await AsyncStorage.getItem(`cache:${her.user.id}`)).toContain(saree.name));
  await goOffline();
  await openApp('/catalog');
  await screen.findByText(saree.name);
  await goTo('/activity');
  expect(await screen.findByText(`Visit ${visit.number}`)).toBeOnTheScreen();
});

test('killed while she is in her UPI app, it reopens on checking and never on Retry', async () => {
  const { her } = await atPayment();
  await press('Pay ₹4,099');
  await screen.findByRole('button', { name: 'Succeed' });
  // A killed app runs no clean-up, so its storage stays as it is now.
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await cleanupAsync();
  await AsyncStorage.multiSet(stored);

  await openApp('/');
  await screen.findByText('Checking your payment');
  expect(screen.queryByRole('button', { name: /^(Retry|Pay ₹)/ })).toBeNull();
  const [order] = (await her.get('/orders')).items;
  await her.post(`/payments/${order.payments[0].id}/result`, { outcome: 'success' });
  await screen.findByText('Your order is confirmed');
  await goTo('/cart');
  await screen.findByText('Your cart is empty');
});

test('a failed payment says so, keeps the order and offers a retry', async () => {
  const { her } = await atPayment();
  await press('Pay ₹4,099');
  await press('Fail');
  await screen.findByText('Payment not completed');
  expect((await her.get('/orders')).items).toMatchObject([{ status: 'awaiting_payment' }]);
  await press('Retry: pay ₹4,099');
  await press('Succeed');
  await screen.findByText('Your order is confirmed');
});

test('going back from Payment keeps her unpaid order, unless she has changed who receives it', async () => {
  const { her } = await atPayment();
  const unpaid = async () => (await her.get('/orders?status=awaiting_payment')).items;
  await screen.findByText('Card');
  const [first] = await unpaid();
  for (const name of ['Back', 'Continue to payment']) await press(name);
  await screen.findByText('Card');
  expect(await unpaid()).toMatchObject([{ id: first.id }]);

  await her.patch(`/addresses/${her.address.id}`, { recipient: 'Radha Rao' });
  for (const name of ['Back', 'Back', /Radha Rao/, 'Choose a slot', /1 place left/, 'Continue to payment'])
    await press(name);
  await waitFor(async () =>
    expect(await unpaid()).toMatchObject([{ addressSnapshot: { recipient: 'Radha Rao' } }]),
  );
});

test('the cart’s quantity stops at the stock, and a sold-out saree cannot be added', async () => {
  const saree = await shop.saree({ stock: 2 });
  await openApp(`/sarees/${saree.id}`, { as: await shop.shopper() });
  await press('Add to cart');
  await press(/^Increase/);
  expect(screen.getByRole('button', { name: /^Increase/ })).toBeDisabled();
  await (await shop.operator()).post(`/sarees/${saree.id}/stock`, { delta: -2, reason: 'Damaged' });
  await screen.findByText('This saree is sold out.');
  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
});

test('her cart takes a 100th saree and her wish list a 200th, and each says why it takes no more', async () => {
  const [her, last, extra] = [await shop.shopper(), await shop.saree(), await shop.saree()];
  const copies = Array.from({ length: 199 }, (_, index) => ({ ...last, id: `earlier-${index}` }));
  const cart = copies.slice(0, 99).map((copy) => ({ sareeId: copy.id, qty: 1, copy }));
  await AsyncStorage.setItem(`device:${her.user.id}`, JSON.stringify({ cart, wishes: copies }));
  await openApp(`/sarees/${last.id}`, { as: her });
  for (const name of ['Add to cart', 'Add to suitcase wish list']) await press(name);
  await screen.findByRole('button', { name: 'View cart' });
  await screen.findByRole('button', { name: 'Remove from wish list' });

  await openApp(`/sarees/${extra.id}`);
  await screen.findByText('Your cart holds up to 100 different sarees. Remove one first.');
  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
  await press('Add to suitcase wish list');
  await screen.findByText('Your wish list holds up to 200 sarees. Remove one first.');
});
