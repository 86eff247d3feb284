import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

test('the public pages show the collection and fill in the shop’s settings, as text', async () => {
  const shop = await testShop();
  const desk = await shop.operator();
  await shop.saree({ name: 'On sale <b>' });
  await shop.saree({ name: 'Withdrawn', active: false });
  const page = async (path) => (await shop.http.get(path)).text;
  expect(await page('/')).toMatch(/^(?!.*Withdrawn).*On sale &lt;b>.*₹4,000.*href="\/delete-account"/);
  expect(await page('/contact')).toMatch(
    /GSTIN: 29AAAAA0000A1ZY.*Grievance officer: Kavitha Reddy, Proprietor/s,
  );

  await desk.patch('/shop', { depositPaise: 750_00, gstin: null });
  for (const path of ['/contact', '/terms', '/refunds', '/privacy', '/delete-account'])
    expect(await page(path)).not.toMatch(/\{\w+\}|GSTIN/);
  await desk.post('/shop/policies', {
    name: 'refunds',
    text: '# Ours\r\n<script>x</script> {deposit} {constructor}',
  });
  expect(await page('/refunds')).toContain(
    '<h2> Ours</h2><p>&lt;script>x&lt;/script> ₹750 {constructor}</p>',
  );
  await desk.post('/shop/policies', { name: 'refunds', text: null });
  expect(await page('/refunds')).toContain('the ₹750 deposit is refunded in full');
});

test('a complaint gets a number, reaches the desk, and is answered once', async () => {
  const shop = await testShop();
  const [desk, her] = [await shop.operator(), await shop.shopper()];
  const { id: ownerId } = await shop.order(her);
  const complain = () => her.try('POST', '/complaints', { ownerId, message: 'Wrong colour' });
  const { id, number } = (await complain()).body;
  expect((await desk.get('/desk/attention')).groups).toMatchObject([
    { concern: 'complaint', first: [{ id: ownerId }] },
  ]);

  await desk.post(`/complaints/${id}/reply`, { reply: 'We will change it' });
  expect(await outcomeOf(desk.try('POST', `/complaints/${id}/reply`, { reply: 'Again' }))).toBe(
    'wrong_status',
  );
  expect((await her.get(`/complaints?ownerId=${ownerId}`)).items).toMatchObject([
    { number, reply: 'We will change it' },
  ]);
  expect(await shop.titlesFor(her)).toEqual([
    `We have replied to complaint ${number}`,
    `We have your complaint, number ${number}`,
  ]);
  expect(await outcomeOf((await shop.shopper()).try('GET', `/complaints?ownerId=${ownerId}`))).toBe(
    'not_found',
  );

  for (let more = 0; more < 5; more++) await complain();
  expect(await outcomeOf(complain())).toBe('complaint_limit');
});

test('deleting an account waits for dues and refunds, then leaves her details only on the papers', async () => {
  const shop = await testShop();
  const [desk, stylist] = [await shop.operator(), await shop.stylist()];
  const her = await shop.shopper({ name: 'Zarina Quadri', phone: '9876501234' });
  const saree = await shop.saree();
  await her.patch('/me', { pushToken: 'zarina-phone' });
  await her.patch('/shortlist', { sareeIds: [saree.id] });
  const visit = await shop.visitInProgress(her, { sarees: [saree], note: 'Zarina’s gate is green' });
  await stylist.try(
    'POST',
    `/bookings/${visit.id}/finish`,
    { keptSareeIds: [saree.id] },
    { 'idempotency-key': 'finish' },
  );
  await her.post('/complaints', { ownerId: visit.id, message: 'Call Zarina' });
  const leave = () => outcomeOf(her.try('DELETE', '/me'));

  expect(await leave()).toBe('account_in_use');
  await stylist.post('/payments', { ownerType: 'booking_balance', ownerId: visit.id, method: 'cash' });
  const { refunds } = await desk.post(`/bookings/${visit.id}/return`, {
    sareeIds: [saree.id],
    restock: true,
    reason: 'Tear',
  });
  await her.post(`/orders/${(await shop.order(her)).id}/cancel`, { reason: 'Zarina changed her mind' });
  await shop.catchUp();
  expect(await leave()).toBe('account_in_use');
  await desk.post(`/refunds/${refunds[0].id}/paid-by-hand`, { note: 'Till' });

  const data = JSON.parse(
    (await shop.http.get('/me/data').auth(her.token, { type: 'bearer' }).responseType('blob')).body,
  );
  expect(data).toMatchObject({
    profile: { name: 'Zarina Quadri' },
    addresses: [{ pin: '560038' }],
    visits: [{ id: visit.id }],
    complaints: [{ message: 'Call Zarina' }],
  });
  expect([data.orders.length, data.papers.length]).toEqual([1, 4]);

  expect([await leave(), await leave()]).toEqual([200, 'signed_out']);
  const holders = [];
  for (const { name } of await shop.database.writes.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(shop.database.writes);
    if (/zarina|9876501234|4th Cross/i.test(JSON.stringify(rows))) holders.push(name);
  }
  expect(holders).toEqual(['documents']);
  expect(await desk.get(`/bookings/${visit.id}`)).toMatchObject({ shopper: null, addressSnapshot: null });
  expect((await desk.get(`/desk/board?date=${visit.slot.date}`)).visits).toMatchObject([{ name: '' }]);
  expect((await (await shop.signIn('9876501234')).get('/bookings')).items).toEqual([]);
});

test('an address always has a state', async () => {
  const shop = await testShop();
  const her = await shop.shopper();
  await (await shop.operator()).post('/service-areas', { pins: ['999999'], delivers: true, visits: true });
  const save = (fields) => her.try('POST', '/addresses', { ...her.address, state: undefined, ...fields });
  expect((await save({ pin: '560014' })).body.state).toBe('Karnataka');
  expect(await outcomeOf(save({ pin: '999999', state: 'TN' }))).toBe('state_needed');
  expect((await save({ pin: '999999', state: 'tamilnadu' })).body.state).toBe('Tamil Nadu');
});
