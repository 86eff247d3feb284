import { expect } from 'vitest';
import { testShop } from './test-shop';

export const csv = (...lines) => lines.join('\n');

/** A test shop with the steps of an import, each waiting for the background work that it starts. */
export async function importingShop() {
  const shop = await testShop();
  const desk = await shop.operator();
  const asDesk = (request) => request.set('authorization', `Bearer ${desk.token}`);
  const upload = (content, name = 'sarees.csv') =>
    asDesk(shop.http.post('/imports')).attach('file', Buffer.from(content), name);
  const download = async (path) => (await asDesk(shop.http.get(path)).responseType('blob')).body;

  async function settled(id) {
    await shop.catchUp();
    const record = await desk.get(`/imports/${id}`);
    const { items: rows } = await desk.get(`/imports/${id}/rows?limit=100`);
    const sarees = rows.flatMap(({ saree }) => saree ?? []);
    const skipped = rows
      .filter(({ outcome }) => outcome === 'skipped')
      .map(({ row, notes }) => [row, notes.join(' ')]);
    return { ...record, rows, sarees, skipped, outcomes: rows.map(({ outcome }) => outcome) };
  }
  async function preview(content, name) {
    const { status, body } = await upload(content, name);
    expect(status, JSON.stringify(body)).toBe(200);
    return settled(body.id);
  }
  async function apply({ id }) {
    await desk.post(`/imports/${id}/apply`);
    return settled(id);
  }
  const importFile = async (content) => apply(await preview(content));
  const catalogue = async () => (await desk.get('/sarees?limit=100&includeInactive=true')).items;
  const tagged = async (sku) =>
    desk.get(`/sarees/${(await catalogue()).find((saree) => saree.sku === sku).id}`);
  async function sell(saree) {
    const her = await shop.shopper();
    await shop.pay(her, 'order', (await shop.order(her, { sarees: [saree] })).id, { method: 'card' });
  }

  return { ...shop, desk, upload, download, settled, preview, apply, importFile, catalogue, tagged, sell };
}
