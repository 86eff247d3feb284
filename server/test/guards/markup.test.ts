import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { guardedShop } from './support/guarded-shop';
import { household } from './support/household';
import { send, wireOf } from './support/send';

/** A formula, the end of an attribute, a tag, an entity and a template, short enough for a voter's name. */
const marked = (label) => `="'><mark>&lt;{{x}}$&${label}`;
const asHtml = (text) => text.replaceAll('&', '&amp;').replaceAll('"', '&quot;').replaceAll('<', '&lt;');

/** The labels that a page shows. It fails if any part of one is there in another form. */
function labelsIn(html: string): string {
  const labels = new Set<string>();
  const [start, ...pieces] = html.split(asHtml(marked('')));
  for (const piece of pieces) labels.add(/^[a-z]*/.exec(piece)[0]);
  expect([start, ...pieces].join('')).not.toMatch(/mark>|\{\{/);
  return [...labels].sort().join(' ');
}
const markAll = (...names) =>
  Object.fromEntries(names.map((name) => [name, marked(name.toLowerCase().slice(0, 7).replace(/\d/, ''))]));

/** A shop in which every piece of text that anyone can type is marked with its field's name. */
async function markedShop() {
  const shop = await guardedShop();
  const home = household(shop);
  const [desk, her, saree] = [await shop.operator(), await home.her(), await home.saree()];
  await desk.patch('/shop', {
    ...markAll('legalName', 'address', 'grievanceOfficer'),
    name: marked('shop'),
    email: `${marked('email')}@a`,
  });
  await desk.post('/shop/policies', { name: 'terms', text: `# ${marked('heading')}\n${marked('policy')}` });
  await desk.patch(`/categories/${saree.categoryId}`, { name: marked('group') });
  await desk.patch(`/sarees/${saree.id}`, {
    ...markAll('sku', 'weave', 'colour', 'description'),
    name: marked('saree'),
  });
  await home.photo();
  await her.patch('/me', { name: marked('her') });
  await her.patch(`/addresses/${her.address.id}`, markAll('label', 'recipient', 'line1', 'line2', 'city'));

  const order = await home.paidOrder();
  await desk.post(`/orders/${order.id}/ship`, markAll('courier', 'trackingNumber'));
  await desk.post(`/orders/${order.id}/return`, {
    lines: await home.lines(),
    restock: true,
    ...markAll('reason'),
  });
  await her.post('/complaints', { ownerId: order.id, ...markAll('message') });
  const forHer = { userId: her.user.id, addressId: her.address.id, slotId: (await home.newSlot()).id };
  const booking = await desk.post('/desk/bookings', {
    ...forHer,
    method: 'external',
    ...markAll('reference', 'note'),
  });
  const visit = await home.finished();

  async function get(path, { token } = desk, headers = {}) {
    const reply = await send(shop, wireOf(`GET ${path}`, { headers }, token));
    expect(JSON.stringify(reply.headers), path).not.toContain('mark>');
    return reply;
  }
  return { shop, home, desk, her, saree, order, booking, visit, get };
}

test('markup stays text on every public page', async () => {
  const { shop, home, her, saree, get } = await markedShop();
  const [shortlist, bill] = [`/s/${await home.shortlistToken()}`, `/b/${await home.billToken()}`];
  const vote = await shop.http
    .post(shortlist)
    .type('form')
    .send({ name: marked('voter'), like: saree.id });
  const cookie = vote.headers['set-cookie'][0].split(';')[0];
  const pages = {
    '/': 'group saree shop',
    [`/p/${saree.id}`]: 'colour descrip saree shop weave',
    [shortlist]: 'her saree shop voter',
    [bill]: 'shop',
    [`${bill}/${(await home.balancePayment()).id}`]: 'shop',
    '/contact': 'address email grievan legalna shop',
    '/terms': 'heading policy shop',
    '/privacy': 'email grievan legalna shop',
    '/refunds': 'shop',
    '/delete-account': 'shop',
    [`/p/${encodeURIComponent(marked('path'))}`]: 'shop',
  };
  for (const [path, labels] of Object.entries(pages)) {
    const { text, headers } = await get(path, her, { cookie });
    expect(labelsIn(text), path).toBe(labels);
    expect(headers['content-security-policy']).toMatch(/^default-src 'none'; (?!.*script-src)/);
  }

  // What a visitor sent comes back to her in the form, and in the address of the page's picture.
  const typed = await shop.http
    .post(bill)
    .type('form')
    .send({ ...markAll('amount', 'phone'), method: 'upi' });
  expect(labelsIn(typed.text)).toBe('amount phone shop');
  expect(labelsIn((await get('/', her, { 'x-forwarded-host': marked('host') })).text)).toContain('host');
});

test('markup stays text on papers, packing slips and labels', async () => {
  const { saree, order, booking, visit, get } = await markedShop();
  const printed = async (path) => labelsIn((await get(path)).body.html);
  const kinds = new Set();
  for (const { id } of [order, booking, visit]) {
    for (const paper of (await get(`/documents?ownerId=${id}`)).body.items) {
      const more = paper.kind !== 'receipt' ? 'saree shop sku' : id === booking.id ? 'referen shop' : 'shop';
      expect(await printed(`/documents/${paper.id}`), paper.kind).toBe(
        `address city her legalna line ${more}`,
      );
      kinds.add(paper.kind);
    }
  }
  expect(kinds.size).toBe(4);
  expect(await printed(`/orders/${order.id}/packing-slip`)).toBe(
    'address city courier line recipie saree shop sku trackin',
  );
  expect(await printed(`/tags/labels?sareeId=${saree.id}`)).toBe('saree shop sku');
});

async function cellsOfWorkbook(bytes: Buffer) {
  for (const [name, part] of Object.entries(unzipSync(bytes))) {
    // No formula, no stray tag, and no character that XML forbids, for which Excel refuses the whole file.
    expect(strFromU8(part), name).not.toMatch(/<f[ >]|<mark|[^\t\n\r -\ufffd]/);
  }
  return (await readWorkbook(bytes)).flatMap(({ data }) => data.flat());
}

test('formulas stay text in the month’s workbook, the export and her data', async () => {
  const { shop, her, get } = await markedShop();
  const starts = ['+', '-', '@', '＝', '\u0001\uffff'];
  for (const start of starts) await shop.saree({ name: `${start}SUM(1)` });

  const month = await cellsOfWorkbook((await get('/reports/month?month=2027-01')).bytes);
  expect(month).toEqual(expect.arrayContaining(['her', 'saree', 'sku', 'referen'].map(marked)));

  const guarded = ['saree', 'sku', 'group', 'weave', 'colour', 'descrip'].map((label) => `'${marked(label)}`);
  const exports = [
    await cellsOfWorkbook((await get('/imports/export?format=xlsx')).bytes),
    parse((await get('/imports/export?format=csv')).bytes, { bom: true }).flat(),
  ];
  for (const cells of exports) {
    expect(cells).toEqual(expect.arrayContaining(guarded));
    expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
  }

  const { text, headers } = await get('/me/data', her);
  expect(headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment; filename="my-data.json"',
    'x-content-type-options': 'nosniff',
  });
  expect(JSON.parse(text)).toMatchObject({
    profile: { name: marked('her') },
    addresses: [markAll('label', 'line1')],
    visits: [{}, markAll('note')],
    complaints: [markAll('message')],
  });
});

test('a name that looks like one of a sentence’s own blanks stays as it is', async () => {
  const shop = await guardedShop();
  const [home, desk] = [household(shop), await shop.operator()];
  const [{ slotId, number }, { user }] = [await home.booking(), await home.stylist()];
  const name = '{{number}} {{slot}} $t(words.noon)';
  await desk.post('/staff', { ...user, name });
  const { id } = await shop.confirmedBooking(await home.her(), { slotId });
  const { body } = await desk.try('POST', `/bookings/${id}/assign`, { stylistId: user.id });
  expect(body.error.message).toBe(`${name} already has visit ${number} on Thu 14 Jan, 10 am to 12 noon.`);
});
