import type { NewSaree, Parsed, Saree } from '@home-saree/domain/contract';
import { nextNumber } from '../../core/db/counters';
import { bit } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import { showPhotoFirst } from '../photos';
import { indexSarees, unindexSarees } from '../search';
import { lockSarees, moveStock } from '../stock';
import { requireCategory } from './categories';
import { occasionsColumn } from './occasions';
import { sareeById } from './read-sarees';

export const skuKeyOf = (sku: string) => sku.toLowerCase();
const optionalBit = (value: boolean | undefined) => (value === undefined ? undefined : bit(value));

/** The given tag code if no other saree has it, or else the shop's next free one. */
async function claimTag(tx: Tx, sareeId: string, wanted: string | undefined) {
  for (;;) {
    // Taken for a given code too, so that two editors cannot claim it at once.
    const serial = await nextNumber(tx, 'tag');
    const sku = wanted ?? `S${String(serial).padStart(4, '0')}`;
    const skuKey = skuKeyOf(sku);
    const holder = await tx
      .selectFrom('sarees')
      .select(['id', 'name'])
      .where('skuKey', '=', skuKey)
      .executeTakeFirst();
    if (!holder || holder.id === sareeId) return { sku, skuKey };
    if (wanted) throw new Refusal('sku_taken', { sku, name: holder.name });
  }
}

async function announce(tx: Tx, id: string): Promise<Saree> {
  const saree = await sareeById(tx, id);
  await unindexSarees(tx, [id]);
  await indexSarees(tx, [saree]);
  tx.changed('sarees', 'everyone');
  return saree;
}

export async function addSaree(tx: Tx, { occasions, stock, ...fields }: NewSaree): Promise<Saree> {
  const id = newId();
  await requireCategory(tx, fields.categoryId);
  await tx
    .insertInto('sarees')
    .values({
      ...fields,
      ...(await claimTag(tx, id, fields.sku)),
      id,
      weave: fields.weave ?? '',
      occasions: occasionsColumn(occasions),
      description: fields.description ?? '',
      blouseIncluded: bit(fields.blouseIncluded ?? false),
      active: bit(fields.active ?? true),
      createdAt: tx.now,
    })
    .execute();
  if (stock > 0) {
    await moveStock(tx, [{ sareeId: id, qty: stock }], {
      from: 'supplier',
      to: 'rack',
      reason: 'Opening stock',
    });
  }
  return announce(tx, id);
}

export async function editSaree(
  tx: Tx,
  id: string,
  changes: Parsed<'PATCH /sarees/:id', 'body'>,
): Promise<Saree> {
  const { occasions, firstPhotoId, ...fields } = changes;
  const before = found((await lockSarees(tx, [id]))[0]);
  if (fields.categoryId) await requireCategory(tx, fields.categoryId);
  await tx
    .updateTable('sarees')
    .set({
      ...fields,
      ...(fields.sku && fields.sku !== before.sku && (await claimTag(tx, id, fields.sku))),
      occasions: occasions && occasionsColumn(occasions),
      blouseIncluded: optionalBit(fields.blouseIncluded),
      active: optionalBit(fields.active) ?? before.active,
    })
    .where('id', '=', id)
    .execute();
  if (firstPhotoId) await showPhotoFirst(tx, id, firstPhotoId);
  tx.changed('categories', 'everyone');
  return announce(tx, id);
}
