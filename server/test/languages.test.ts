import { pagePaths } from '@home-saree/domain/rules/screen-paths';
import { expect, test } from 'vitest';
import { outcomeOf, testShop } from './support/test-shop';

const inDevanagari = (text) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);
const inTamil = (text) => text.replace(/\d/g, (digit) => '௦௧௨௩௪௫௬௭௮௯'[digit]);
const pushesTo = ({ events }) => events.filter(({ type }) => type === 'push').map(({ push }) => push);

async function speaking(shop, person, language) {
  await person.patch('/me', { language, pushToken: `local:${language}` });
  return shop.listen(person.token);
}

test('one event reaches the shopper in Hindi and her stylist in Tamil, dates included', async () => {
  const shop = await testShop();
  const [her, stylist] = [await shop.shopper(), await shop.stylist()];
  const sockets = [await speaking(shop, her, 'hi'), await speaking(shop, stylist, 'ta')];
  const { number } = await shop.assignedBooking(her);
  await shop.catchUp();

  await expect
    .poll(() => pushesTo(sockets[0]).find(({ title }) => title === `विज़िट ${number} पक्की हो गई`)?.body)
    .toBe('आपका सूटकेस गुरु 14 जनवरी, सुबह 10 बजे से दोपहर 12 बजे के बीच आएगा।');
  await expect
    .poll(() => pushesTo(sockets[1]))
    .toMatchObject([
      { title: `விசிட் ${number} உங்களுக்கு`, body: 'வியாழன் 14 ஜன., காலை 10 மணி – மதியம் 12 மணி.' },
    ]);

  await shop.wait({ hours: 58 });
  const [reminder] = (await her.get('/notifications')).items;
  expect(reminder.body).toBe('प्लान बदल गया? गुरु 14 जनवरी, सुबह 4 बजे तक समय बदलें या रद्द करें।');
});

test('her notifications follow a change of language, and an offer stays as it was written', async () => {
  const shop = await testShop();
  const her = await shop.shopper();
  await her.patch('/me', { offersOptIn: true });
  const { number } = await shop.paidOrder(her);
  await (await shop.operator()).post('/offers', { title: 'Pongal silks', body: 'Just in' });
  await shop.catchUp();
  expect(await shop.titlesFor(her)).toEqual(['Pongal silks', `Order ${number} is confirmed`]);

  expect(await her.patch('/me', { language: 'ta' })).toMatchObject({ language: 'ta' });
  expect(await shop.titlesFor(her)).toEqual(['Pongal silks', `ஆர்டர் ${number} உறுதியானது`]);
  expect(await outcomeOf(her.try('PATCH', '/me', { language: 'fr' }))).toBe('invalid');
});

test('refusals at the same moment are each in their own Accept-Language', async () => {
  const shop = await testShop();
  const her = await shop.shopper();
  const { number } = await shop.paidOrder(her);
  const asked = ['hi-IN,en;q=0.5', 'fr,en;q=0.4,ta;q=0.8', 'kn', ';;q=,'];
  const replies = await Promise.all(
    asked.map((language) => her.try('DELETE', '/me', undefined, { 'accept-language': language })),
  );
  expect(replies.map(({ body }) => body.error.message)).toEqual(
    [`ऑर्डर ${number} का काम`, `ஆர்டர் ${number} முடிந்து`, `once Order ${number}`, `once Order ${number}`].map(
      (words) => expect.stringContaining(words),
    ),
  );

  const { error } = (await her.try('PATCH', '/me', { name: '' }, { 'accept-language': 'hi' })).body;
  expect(error.message).not.toMatch(/[a-z]/i);
  expect(error.values).toEqual({ field: 'name', problem: 'must not be empty' });
});

test('a shared page follows the browser until its switch is used, and remembers that', async () => {
  const shop = await testShop();
  const her = await shop.shopper();
  const saree = await shop.saree();
  await her.patch('/shortlist', { sareeIds: [saree.id] });
  const { path } = await her.post('/shortlist/link');
  const read = (link, cookie = '') => shop.http.get(link).set({ 'accept-language': 'hi-IN', cookie });

  const hindi = await read(`${path}?again`);
  expect(hindi.text).toMatch(/<html lang="hi">.*साड़ी चुनने में Lakshmi की मदद करें/);
  expect(hindi.text).toContain('href="?again=&amp;lang=ta"');
  expect(hindi.headers.vary).toContain('accept-language');
  expect(hindi.headers['set-cookie']).toBeUndefined();

  const [cookie] = (await read(`${path}?lang=ta`)).headers['set-cookie'][0].split(';');
  for (const [link, words] of [
    [path, 'இன்னும் ஓட்டு இல்லை'],
    ['/', 'வீட்டிலேயே கட்டிப் பார்த்து வாங்கலாம்'],
    [pagePaths.saree(saree.id), 'பட்டு'],
    [pagePaths.policy('terms'), '<h1>விதிகள்</h1><div lang="en">'],
    [pagePaths.shortlist('gone'), 'இந்த லிங்க் இனி வேலை செய்யாது'],
  ]) {
    expect((await read(link, cookie)).text).toMatch(new RegExp(`<html lang="ta">[^]*${words}`));
  }
  expect((await read(`${path}?lang="><b>`, 'lang=constructor')).text).toContain('<html lang="hi">');
});

test('a relative pays a bill in Tamil, in Tamil digits', async () => {
  const shop = await testShop();
  const [her, sarees] = [await shop.shopper(), [await shop.saree()]];
  const { id } = await shop.visitInProgress(her, { sarees });
  await (await shop.stylist()).post(`/bookings/${id}/finish`, { keptSareeIds: [sarees[0].id] });
  const { payPath } = await her.get(`/bookings/${id}`);
  const send = (path, form) => shop.http.post(path).set('accept-language', 'ta').type('form').send(form);
  const pay = (amount) =>
    send(payPath, { amount: inTamil(amount), phone: inTamil('9845012345'), method: 'upi' });

  expect((await pay('9,000')).text).toContain('பாக்கி ₹3,501 மட்டுமே.');
  const attempt = (await pay('1,500')).headers.location;
  await send(attempt, { outcome: 'success' });
  expect((await shop.http.get(`${attempt}?lang=ta`)).text).toMatch(
    /உங்கள் ₹1,500 கிடைத்தது.*இன்னும் ₹2,001 பாக்கி/,
  );
});

test('a phone, a code and a PIN may be typed in Indic digits', async () => {
  const shop = await testShop();
  const { demoCode } = await shop.anyone.post('/auth/otp', { phone: inDevanagari('+91 98450 12345') });
  const { token, user } = await shop.anyone.post('/auth/verify', {
    phone: inTamil('9845012345'),
    code: inDevanagari(demoCode),
  });
  const address = await shop.caller(token).post('/addresses', {
    label: 'घर',
    recipient: 'सीता',
    line1: '१४, इंदिरानगर',
    city: 'बेंगलुरु',
    phone: inDevanagari('9845054321'),
    pin: inTamil('560038'),
  });
  expect([user.phone, address.phone, address.pin]).toEqual(['9845012345', '9845054321', '560038']);
});
