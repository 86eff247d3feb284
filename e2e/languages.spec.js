import { button, field, heading, link, radio } from './support/find.js';
import { clippedText, enlargeText, smallPhone } from './support/large-text.js';
import { expect, expectAccessible, shown, test } from './support/test.js';

const inDigitsFrom = (zero) => (text) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)));
const [inDevanagari, inTamil] = [inDigitsFrom('०'), inDigitsFrom('௦')];

async function expectWhole(page, landmark) {
  await expect(landmark).toBeVisible();
  expect(await clippedText(page), page.url()).toEqual([]);
}

test('she switches to Hindi before signing in, and buys in Devanagari digits with large text', async ({
  shop,
  open,
}) => {
  const [saree] = [await shop.saree(), await shop.slot({ kind: 'delivery' })];
  const page = await open(`/sarees/${saree.id}`, smallPhone);
  await enlargeText(page);
  await page.getByLabel('Mobile number').fill(inDevanagari(shop.newPhone()));
  await radio(page, 'हिन्दी').click();
  await expectWhole(page, heading(page, 'साइन इन'));
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi-IN');
  await button(page, 'OTP भेजें').click();
  const code = (await page.getByText('आपका OTP है').textContent()).slice(-6);
  await page.getByLabel('6 अंकों का OTP').fill(inDevanagari(code));

  await button(page, 'कार्ट में डालें').click();
  await button(page, 'कार्ट देखें').click();
  await expectWhole(page, link(page, 'ऑर्डर करें'));
  await link(page, 'ऑर्डर करें').click();
  await link(page, 'पता जोड़ें').click();
  await button(page, 'पता सेव करें').click();
  await expectWhole(page, shown(page, '6 अंकों का पिन कोड डालें।'));
  await page.getByLabel('पिन कोड').fill(inDevanagari('560038'));
  await expect(page.getByLabel('राज्य')).toHaveValue('Karnataka');
  await page.getByLabel('मकान, बिल्डिंग और गली').fill('14, इंदिरानगर');
  await field(page, 'आपका नाम').fill('सीता');
  await button(page, 'पता सेव करें').click();
  await link(page, 'समय चुनें').click();
  await radio(page, /सुबह 10 बजे से दोपहर 12 बजे.*5 जगहें बची हैं/).click();
  await button(page, 'पेमेंट के लिए आगे बढ़ें').click();
  await expectWhole(page, button(page, '₹4,099 का पेमेंट करें'));
  await button(page, '₹4,099 का पेमेंट करें').click();
  await button(page, 'सफल').click();
  await expectWhole(page, heading(page, 'आपका ऑर्डर पक्का हो गया'));

  await page.goto('/app/notifications');
  await expectWhole(page, shown(page, /ऑर्डर \d+ पक्का हो गया/));
  await page.goto('/app/account');
  await radio(page, 'தமிழ்').click();
  await expectWhole(page, heading(page, 'கணக்கு'));
  await link(page, 'முகப்பு').click();
  await link(page, /^தகவல்கள்/).click();
  await expectWhole(page, shown(page, /ஆர்டர் \d+ உறுதியானது/));
});

test('a stylist whose phone is in Tamil finishes a visit, and a relative reads the bill in Tamil', async ({
  shop,
  open,
}) => {
  const her = await shop.shopper();
  const visit = await shop.visitInProgress(her);
  const page = await open('/stylist', { as: await shop.stylist(), locale: 'ta-IN', ...smallPhone });
  await enlargeText(page);
  await expectWhole(page, link(page, 'முடிக்கவும்'));
  await link(page, 'முடிக்கவும்').click();
  await page.getByRole('checkbox').click();
  await button(page, 'விசிட்டை முடிக்கவும்').click();
  await expectWhole(page, button(page, 'பணம் கேட்டு அனுப்பு'));
  await button(page, 'பணம் கேட்டு அனுப்பு').click();
  await button(page, 'ரொக்கம் பதிவு செய்').click();
  await page.getByLabel('பெற்ற தொகை').fill(inTamil('1,000'));
  await button(page, '₹1,000 பெற்றேன்').click();
  await expectWhole(page, shown(page, 'இன்னும் ₹1,501 பாக்கி').first());

  await page.goto((await her.get(`/bookings/${visit.id}`)).payPath);
  await expectWhole(page, button(page, 'UPI மூலம் செலுத்து'));
  await expectAccessible(page);
  await link(page, 'English').click();
  await expect(shown(page, '₹1,501 is still due')).toBeVisible();
});

test('a language is downloaded only once she picks it, and then starts with no connection', async ({
  shop,
  open,
  allow,
}) => {
  allow.offline();
  const page = await open('/account', { as: await shop.shopper(), serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const fetched = () =>
    page.evaluate(async () => {
      const kept = await Promise.all(
        (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
      );
      const urls = [
        ...kept.flat().map(({ url }) => url),
        ...performance.getEntries().map(({ name }) => name),
      ];
      return [
        ...new Set(urls.flatMap((url) => /\/(hi|ta)-.*\.(js|ttf)/.exec(url)?.slice(1).join('.') ?? [])),
      ].sort();
    });
  await expect(radio(page, 'हिन्दी')).toBeVisible();
  expect(await fetched()).toEqual([]);
  await radio(page, 'हिन्दी').click();
  await expect.poll(fetched).toEqual(['hi.js', 'hi.ttf']);

  await shop.stop();
  await page.reload();
  await radio(page, 'தமிழ்').click();
  await expect(shown(page, 'अभी दुकान से संपर्क नहीं हो रहा।')).toBeVisible();
  await expect(radio(page, 'हिन्दी')).toBeChecked();
});

test('the desk stays in English on a Hindi device', async ({ shop, open }) => {
  const page = await open('/desk/orders', { as: await shop.operator(), locale: 'hi-IN', size: 'laptop' });
  await expect(link(page, 'Orders')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/[\u0900-\u097f]/);
});
