import type { Category } from '@home-saree/domain/contract';
import { sql } from 'kysely';
import { nextNumber } from '../../core/db/counters';
import type { Db } from '../../core/db/database';
import { paged, type PageRequest } from '../../core/db/paged';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import { photosOf } from '../photos';
import { isPublished } from './published';

// Bounded, so that a large category with no photos yet is not read to its end.
const coverCandidates = 100;

function selectCategories(db: Db) {
  const newest = db
    .selectFrom('sarees')
    .select(['id', 'inStock'])
    .where('categoryId', '=', sql.ref<string>('categories.id'))
    .where(isPublished)
    .where('active', '=', 1)
    .orderBy('inStock', 'desc')
    .orderBy('id', 'desc')
    .limit(coverCandidates);
  const cover = db
    .selectFrom(newest.as('newest'))
    .select('newest.id')
    .where((eb) =>
      eb.exists(eb.selectFrom('saree_photos').select('sareeId').whereRef('sareeId', '=', 'newest.id')),
    )
    .orderBy('inStock', 'desc')
    .orderBy('newest.id', 'desc')
    .limit(1);
  return db.selectFrom('categories').select(['id', 'name', 'sort']).select(cover.as('coverSareeId'));
}

async function withCovers(db: Db, rows: (Omit<Category, 'photo'> & { coverSareeId: string | null })[]) {
  const photos = await photosOf(
    db,
    rows.flatMap((row) => row.coverSareeId ?? []),
  );
  return rows.map((row): Category => ({ ...row, photo: photos(row.coverSareeId ?? '')[0] ?? null }));
}

export async function listCategories(db: Db, request: PageRequest) {
  const page = await paged(
    selectCategories(db).where(isPublished),
    { by: { sort: 'number', id: 'string' }, direction: 'asc' },
    request,
  );
  return { ...page, items: await withCovers(db, page.items) };
}

async function categoryWhere(db: Db, column: 'id' | 'nameKey', value: string): Promise<Category | undefined> {
  return (await withCovers(db, await selectCategories(db).where(column, '=', value).execute()))[0];
}

/** Holds the category against deletion while a saree is put in it. */
export async function requireCategory(tx: Tx, id: string): Promise<void> {
  const category = await tx
    .selectFrom('categories')
    .select('id')
    .where('id', '=', id)
    .forKeyShare()
    .executeTakeFirst();
  if (!category)
    throw new Refusal('invalid', { field: 'categoryId', problem: 'must be the id of a category' });
}

/** A name that is already there gives that category, not a twin. With `importNo`, a new one is hidden as its sarees are. */
export async function ensureCategory(
  tx: Tx,
  { name, sort, importNo = 0 }: { name: string; sort?: number; importNo?: number },
): Promise<Category> {
  const last = await nextNumber(tx, 'category');
  const nameKey = name.toLowerCase();
  const existing = await categoryWhere(tx, 'nameKey', nameKey);
  tx.changed('categories', 'everyone');
  if (existing) {
    // One that is asked for by hand no longer waits for the import that made it.
    if (!importNo)
      await tx.updateTable('categories').set({ importNo }).where('id', '=', existing.id).execute();
    return existing;
  }
  const highest = await tx
    .selectFrom('categories')
    .select('sort')
    .orderBy('sort', 'desc')
    .limit(1)
    .executeTakeFirst();
  const category = { id: newId(), name, sort: sort ?? Math.max(last, (highest?.sort ?? 0) + 1) };
  await tx
    .insertInto('categories')
    .values({ ...category, nameKey, importNo })
    .execute();
  return { ...category, photo: null };
}

export async function editCategory(
  tx: Tx,
  id: string,
  changes: { name?: string; sort?: number },
): Promise<Category> {
  await nextNumber(tx, 'category');
  const category = { ...found(await categoryWhere(tx, 'id', id)), ...changes };
  const nameKey = category.name.toLowerCase();
  const twin = await categoryWhere(tx, 'nameKey', nameKey);
  if (twin && twin.id !== id) throw new Refusal('category_exists', { name: twin.name });
  await tx
    .updateTable('categories')
    .set({ ...changes, nameKey })
    .where('id', '=', id)
    .execute();
  tx.changed('categories', 'everyone');
  return category;
}

export async function removeCategory(tx: Tx, id: string): Promise<void> {
  found(await tx.selectFrom('categories').select('id').where('id', '=', id).forUpdate().executeTakeFirst());
  const member = await tx
    .selectFrom('sarees')
    .select('id')
    .where('categoryId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (member) throw new Refusal('category_in_use');
  await tx.deleteFrom('categories').where('id', '=', id).execute();
  tx.changed('categories', 'everyone');
}
