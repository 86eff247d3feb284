// The numbers are written out, and not imported, so that a changed limit fails here.
import Sqlite from 'better-sqlite3';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { listenAt, outcomeOf } from '../support/test-shop';
import { cappedShop, untilRefused } from './support/capped-shop';
import { openSocket } from './support/open-socket';

const phone = '9845012345';
const [hour, day] = [3_600, 86_400];
const sendCode = (shop, to = phone) => shop.anyone.try('POST', '/auth/otp', { phone: to });

test('codes go 30 s apart, 10 an hour and 20 a day to a phone, 300 an hour to an address, and 20,000 a day', async () => {
  const shop = await cappedShop();
  const spaced = () => shop.wait(30).then(() => sendCode(shop));
  expect(await untilRefused(() => sendCode(shop))).toEqual([1, 'code_too_soon']);
  expect(await untilRefused(spaced)).toEqual([9, 'code_send_limit']);
  await shop.wait(hour);
  expect(await untilRefused(spaced)).toEqual([10, 'code_send_limit']);
  await shop.wait(hour);
  expect(await untilRefused(spaced)).toEqual([0, 'code_send_limit']);

  const toAnother = (first) => (count) => sendCode(shop, String(first + count));
  expect(await untilRefused(toAnother(96_0000_0000))).toEqual([300, 'code_send_limit']);
  await shop.wait(hour);
  // The rest of the day's sends, but one, as if from other addresses.
  const database = new Sqlite(join(shop.dataDir, 'shop.sqlite'));
  database
    .prepare(
      `with recursive sends (n) as (select 1 union all select n + 1 from sends where n < ?)
       insert into sign_in_events (kind, phone, ip, at) select 'send', n, n, ? from sends`,
    )
    .run(20_000 - 320 - 1, new Date(await shop.now()).toISOString());
  database.close();
  // By now they go only to accounts.
  const desk = await shop.operator();
  for (const to of ['9500000000', '9500000001'])
    await desk.post('/desk/shoppers', { phone: to, name: 'Asha' });
  expect(await untilRefused(toAnother(95_0000_0000))).toEqual([1, 'code_send_limit']);
});

test('guesses stop at 5 a code and 20 a day, which leaves her session alone and an operator can undo', async () => {
  const shop = await cappedShop();
  const her = await shop.signIn(phone);
  async function rightAfter(wrongGuesses) {
    await shop.wait(30);
    const { demoCode } = (await sendCode(shop)).body;
    const guess = (code) => outcomeOf(shop.anyone.try('POST', '/auth/verify', { phone, code }));
    for (let made = 0; made < wrongGuesses; made += 1)
      expect(await guess(demoCode === '000000' ? '111111' : '000000')).toBe('code_incorrect');
    return guess(demoCode);
  }
  const outcomes = [];
  for (const wrongGuesses of [5, 5, 5, 4, 1]) outcomes.push(await rightAfter(wrongGuesses));
  expect(outcomes).toEqual([...Array(3).fill('code_guess_limit'), 200, 'sign_in_locked']);
  await her.get('/me');
  await (await shop.operator()).post(`/desk/shoppers/${her.user.id}/unlock`);
  expect(await rightAfter(0)).toBe(200);
});

test('a person may make 600 requests a minute, and her session lasts 90 days, or 30 for staff', async () => {
  const shop = await cappedShop({ env: { REQUESTS_PER_MINUTE: undefined } });
  const [eager, her, stylist] = [
    await shop.signIn('9845000001'),
    await shop.signIn(phone),
    await shop.stylist(),
  ];
  const stateOf = (person) => outcomeOf(person.try('GET', '/me'));
  const states = async () => [await stateOf(her), await stateOf(stylist)];
  const startedAt = await shop.now();
  expect(await untilRefused(() => eager.try('GET', '/me'))).toEqual([600, 'too_many_requests']);

  const statesAfter = async (seconds) => {
    await shop.leapTo(new Date(startedAt + seconds * 1000).toISOString());
    return states();
  };
  expect(await statesAfter(30 * day - 60)).toEqual([200, 200]);
  expect(await statesAfter(30 * day)).toEqual([200, 'signed_out']);
  expect(await statesAfter(90 * day - 60)).toEqual([200, 'signed_out']);
  expect(await statesAfter(90 * day)).toEqual(['signed_out', 'signed_out']);
});

test('a socket takes 4 KB, waits 5 s for its token, and is one of 10 for a person', async () => {
  const shop = await cappedShop();
  const { token } = await shop.signIn(phone);
  const openedAt = performance.now();
  const mute = await openSocket(shop);

  const [fitting, large] = [await openSocket(shop), await openSocket(shop)];
  fitting.socket.send(JSON.stringify({ token }).padEnd(4_096));
  expect(JSON.parse((await once(fitting.socket, 'message'))[0])).toMatchObject({ type: 'resync' });
  large.socket.send(JSON.stringify({ token }).padEnd(4_097));
  expect(await large.closed).toBe(1009);

  for (let count = 2; count <= 10; count += 1)
    expect((await listenAt(shop.url, token)).events).toHaveLength(1);
  expect(await (await listenAt(shop.url, token)).closed).toBe(1008);

  expect(await mute.closed).toBe(1008);
  expect(performance.now() - openedAt).toBeGreaterThan(4_900);
});
