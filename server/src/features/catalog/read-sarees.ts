import type { ListedSaree, Saree } from '@home-saree/domain/contract';
import { photoPath } from '@home-saree/domain/rules/sarees';
import { countRows } from '../../core/db/count-rows';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Row } from '../../core/db/tables';
import { found, Refusal } from '../../core/refusal';
import { photosOf } from '../photos';
import { occasionsIn } from './occasions';
import { isPublished } from './published';

const listedColumns = [
  'id',
  'sku',
  'name',
  'categoryId',
  'fabric',
  'weave',
  'colour',
  'occasions',
  'lengthM',
  'blouseIncluded',
  'pricePaise',
  'stock',
  'inStock',
  'soldOut',
  'active',
  'createdAt',
] as const;

export const selectListed = (db: Db) => db.selectFrom('sarees').select(listedColumns).where(isPublished);

const selectWhole = prepared((db: Db, id: string) =>
  selectListed(db).select(['description', 'hsn', 'gstRate']).where('id', '=', id),
);

export async function toListed(
  db: Db,
  rows: Pick<Row<'sarees'>, (typeof listedColumns)[number]>[],
): Promise<ListedSaree[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const photos = await photosOf(db, ids);
  return rows.map((row) => ({
    // Node 20 is several times slower at adding fields to an object that begins with a spread.
    photos: photos(row.id),
    ...row,
    active: row.active === 1,
    blouseIncluded: row.blouseIncluded === 1,
    occasions: occasionsIn(row.occasions),
    images: photos(row.id).map((photo) => photoPath(photo.id, 'page')),
  }));
}

export async function sareeById(db: Db, id: string): Promise<Saree> {
  const row = found((await selectWhole(db, id))[0]);
  return { ...row, ...found((await toListed(db, [row]))[0]) };
}

/** Refuses unless each of these different ids is a saree's, on sale or not. */
export async function requireSarees(db: Db, ids: string[]): Promise<void> {
  if (ids.length > 0 && (await countRows(db.selectFrom('sarees').where('id', 'in', ids))) < ids.length)
    throw new Refusal('not_found');
}
