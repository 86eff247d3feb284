import { agree } from '../agree';
import { all, day } from '../model/basics';
import { importCount, newSaree } from '../model/pieces';
import { somePrice } from './catalogue';

const boundary = 'simulation';

function asUpload(rows) {
  const lines = rows.map(({ sku, name, pricePaise, stock }) => [
    sku,
    name,
    (pricePaise / 100).toFixed(2),
    stock,
  ]);
  const heading = 'Content-Disposition: form-data; name="file"; filename="sarees.csv"';
  return {
    headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
    body: [`--${boundary}`, heading, '', 'SKU,Name,Price,Stock', ...lines, `--${boundary}--`, ''].join(
      '\r\n',
    ),
  };
}

/** A recount of the shop's sarees, and one new one. Each upload starts a thread, so there are few. */
function upload(ledger, dice) {
  const isAnyOut = all(ledger.sarees).some(({ out }) => out.length > 0);
  if (ledger.preview || !dice.chance(isAnyOut ? 1 : 0.2)) return undefined;
  const rows = all(ledger.sarees).map(({ id, sku, name, pricePaise, stock, received }) => {
    const newPricePaise = dice.chance(0.3) ? somePrice(dice) : pricePaise;
    return {
      id,
      sku,
      name,
      pricePaise: newPricePaise,
      isRepriced: newPricePaise !== pricePaise,
      stock: dice.oneOf([0, stock, stock + 1, received, received + 2]),
    };
  });
  const addition = { sku: `N${dice.seed}`, name: `New ${dice.seed}`, pricePaise: somePrice(dice), stock: 2 };
  return {
    isSolo: true,
    note: rows.map(({ id, stock }) => `${id}×${stock}`).join(' '),
    send: (world, { by }) =>
      world.request({ route: 'POST /imports', by, ...asUpload([...rows, addition]) }).finally(world.catchUp),
    effect: (at, { id }) =>
      (at.preview = { id, rows, addition: { ...addition, born: dice.seed }, at: at.now }),
  };
}

/** Often long after its preview, so that sales have come between. */
function apply({ preview }) {
  if (!preview) return undefined;
  const { id, rows, addition } = preview;
  return {
    id,
    isOnePerRace: true,
    async send(world, { by }) {
      const reply = await world.request({ route: 'POST /imports/:id/apply', id, by });
      if (reply.status !== 200) return reply;
      await world.catchUp();
      agree('the import', await world.must('GET /imports/:id', { id }), { status: 'done' });
      const sarees = await world.list('GET /sarees');
      return { status: 200, body: { id: sarees.find(({ sku }) => sku === addition.sku)?.id } };
    },
    allowed: (at) => at.now < preview.at + 7 * day,
    effect(at, added) {
      at.preview = undefined;
      at.sarees[added.id] = newSaree({ ...addition, id: added.id });
      at.sarees[added.id].importedCount = addition.stock;
      for (const row of rows) {
        if (row.isRepriced) at.sarees[row.id].pricePaise = row.pricePaise;
        importCount(at, at.sarees[row.id], row.stock);
      }
    },
  };
}

export const importActions = {
  'upload a catalogue': { weight: 1, plan: upload },
  'apply an import': { weight: 10, plan: apply },
};
