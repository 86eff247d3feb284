import type { Parsed } from '@home-saree/domain/contract';
import { indiaInstant } from '@home-saree/domain/rules/india-time';
import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import { setImmediate } from 'node:timers/promises';
import { countRows } from '../../core/db/count-rows';
import type { Db } from '../../core/db/database';
import { printed } from '../../core/pages/printed';
import { Qr } from '../../core/pages/qr';
import { Refusal } from '../../core/refusal';
import { isPublished } from '../catalog';
import { shopSettings } from '../shop';

// The common A4 sheet of 24 labels, each 63.5 by 33.9 mm.
const style = `
@page { margin: 12.9mm 7.2mm 12mm }
body { display: grid; grid-template-columns: repeat(3, 63.5mm); grid-auto-rows: 33.9mm; column-gap: 2.5mm }
article { display: flex; align-items: center; padding-right: 2mm; overflow: hidden; break-inside: avoid; font-size: 8pt; line-height: 1.25 }
svg { flex: none; width: 27mm }
b { display: block; font-size: 11pt }
p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden }`;

export async function labelSheet(
  db: Db,
  { sareeId, category, addedFrom }: Parsed<'GET /tags/labels', 'query'>,
) {
  let sarees = db.selectFrom('sarees').where(isPublished);
  sarees = sareeId
    ? sarees.where('id', '=', sareeId)
    : sarees.where('inStock', '=', 1).where('active', '=', 1);
  if (category) sarees = sarees.where('categoryId', '=', category);
  if (addedFrom) sarees = sarees.where('createdAt', '>=', indiaInstant(addedFrom));
  const count = await countRows(sarees);
  if (count === 0 || count > limits.labelsAtOnce)
    throw new Refusal('label_count', { count, limit: limits.labelsAtOnce });

  const shop = await shopSettings.read(db);
  const labels = [];
  for (const { sku, name, pricePaise } of await sarees
    .select(['sku', 'name', 'pricePaise'])
    .orderBy('skuKey')
    .execute()) {
    labels.push(
      <article>
        {Qr({ text: sku, label: sku })}
        <div>
          <p>{shop.name}</p>
          <b>{sku}</b>
          <p>{name}</p>
          <b>{formatRupees(pricePaise)}</b>
        </div>
      </article>,
    );
    // Each code is drawn here and now, so that shoppers are served between two.
    await setImmediate();
  }
  return printed(td('tags.labels.title'), labels, style);
}
