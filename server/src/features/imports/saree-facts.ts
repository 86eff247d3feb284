import { setImmediate } from 'node:timers/promises';
import type { Db } from '../../core/db/database';
import { groupBy } from '../../core/group-by';
import { isPublished, occasionsIn } from '../catalog';
import type { SareeFacts } from './reading/read-listing';

const pageRows = 300;

/** The whole catalogue, oldest first, in pages with a pause between them. */
export async function* catalogPages(db: Db) {
  for (let after = ''; ; await setImmediate()) {
    const page = await db
      .selectFrom('sarees')
      .select(['id', 'skuKey', 'importKey', 'name', 'colour', 'pricePaise', 'description'])
      .where(isPublished)
      .where('id', '>', after)
      .orderBy('id')
      .limit(pageRows)
      .execute();
    const last = page.at(-1);
    if (!last) return;
    yield page;
    after = last.id;
  }
}

export interface ShopSaree extends SareeFacts {
  id: string;
  importedStock: number | null;
}

/** Sarees as a file would state them, in id order. */
export async function sareeFacts(db: Db, ids: string[]): Promise<ShopSaree[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('sarees')
    .innerJoin('categories', 'categories.id', 'sarees.categoryId')
    .select(['sarees.id', 'sku', 'sarees.name', 'categories.name as category', 'fabric', 'weave', 'colour'])
    .select(['lengthM', 'blouseIncluded', 'active', 'description', 'pricePaise', 'stock', 'importedStock'])
    .select(['occasions', 'hsn', 'gstRate'])
    .where('sarees.id', 'in', ids)
    .orderBy('sarees.id')
    .execute();
  const photos = groupBy(
    await db.selectFrom('photo_names').selectAll().where('sareeId', 'in', ids).orderBy('position').execute(),
    (photo) => photo.sareeId,
  );
  return rows.map((row) => ({
    ...row,
    active: row.active === 1,
    blouseIncluded: row.blouseIncluded === 1,
    occasions: occasionsIn(row.occasions),
    photoNames: photos(row.id).map(({ name }) => name),
  }));
}
