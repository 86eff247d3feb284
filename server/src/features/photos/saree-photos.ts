import type { Photo } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { photoPath, photoWidths, type PhotoSize } from '@home-saree/domain/rules/sarees';
import { basename } from 'node:path/posix';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Tx } from '../../core/db/transact';
import { groupBy } from '../../core/group-by';
import { newId } from '../../core/ids';
import { enqueue, type JobRunners } from '../../core/outbox/jobs';
import { outageOf } from '../../core/outage';
import type { ImageStore } from '../../core/ports';
import { found, Refusal } from '../../core/refusal';
import type { Shop } from '../../core/shop';
import { lockSarees } from '../stock';
import { encodePhoto } from './encode-photo';

const sizes = Object.keys(photoWidths) as PhotoSize[];
const fileName = (photoId: string, size: PhotoSize) => basename(photoPath(photoId, size));

export const photoFileNames = (photoId: string) => sizes.map((size) => fileName(photoId, size));

async function removeFiles(images: ImageStore, photoId: string): Promise<void> {
  await Promise.all(photoFileNames(photoId).map((name) => images.remove(name)));
}

const selectPhotos = prepared((db: Db, sareeIds: string[]) =>
  db
    .selectFrom('saree_photos')
    .select(['id', 'sareeId', 'placeholder'])
    .where('sareeId', 'in', sareeIds)
    .orderBy('position'),
);

/** A look-up of each saree's photos, in order. */
export async function photosOf(db: Db, sareeIds: string[]): Promise<(sareeId: string) => Photo[]> {
  if (sareeIds.length === 0) return () => [];
  return groupBy(await selectPhotos(db, sareeIds), (row) => row.sareeId);
}

export async function withFirstPhoto<Line extends { sareeId: string }>(db: Db, lines: Line[]) {
  const photos = await photosOf(
    db,
    lines.map((line) => line.sareeId),
  );
  return lines.map((line) => ({
    ...line,
    photo: photos(line.sareeId)[0] ?? null,
    photoCount: photos(line.sareeId).length,
  }));
}

export async function addPhoto(shop: Shop, sareeId: string, bytes: Buffer): Promise<void> {
  const { files, placeholder } = await encodePhoto(bytes);
  const id = newId();
  const writes = sizes.map((size) => shop.images.put(fileName(id, size), files[size]));
  try {
    await Promise.all(writes);
    await shop.transact(async (tx) => {
      found((await lockSarees(tx, [sareeId]))[0]);
      const position = (await photosOf(tx, [sareeId]))(sareeId).length;
      if (position >= limits.photosPerSaree)
        throw new Refusal('photo_limit', { limit: limits.photosPerSaree });
      await tx.insertInto('saree_photos').values({ id, sareeId, position, placeholder }).execute();
      tx.changed('sarees', 'everyone');
      if (position === 0) tx.changed('categories', 'everyone');
    });
  } catch (error) {
    await Promise.allSettled(writes);
    // After any other failure the row may have committed, and then it needs its files.
    if (error instanceof Refusal || outageOf(error) === 'disk_full') await removeFiles(shop.images, id);
    throw error;
  }
}

async function lockOtherPhotos(tx: Tx, sareeId: string, photoId: string): Promise<string[]> {
  await lockSarees(tx, [sareeId]);
  const ids = (await photosOf(tx, [sareeId]))(sareeId).map((photo) => photo.id);
  if (!ids.includes(photoId)) throw new Refusal('not_found');
  return ids.filter((id) => id !== photoId);
}

async function setOrder(tx: Tx, photoIds: string[]): Promise<void> {
  for (const [position, id] of photoIds.entries()) {
    await tx.updateTable('saree_photos').set({ position }).where('id', '=', id).execute();
  }
  tx.changed('sarees', 'everyone');
  tx.changed('categories', 'everyone');
}

export async function showPhotoFirst(tx: Tx, sareeId: string, photoId: string): Promise<void> {
  await setOrder(tx, [photoId, ...(await lockOtherPhotos(tx, sareeId, photoId))]);
}

export async function removePhoto(tx: Tx, sareeId: string, photoId: string): Promise<void> {
  await setOrder(tx, await lockOtherPhotos(tx, sareeId, photoId));
  await tx.deleteFrom('saree_photos').where('id', '=', photoId).execute();
  await enqueue(tx, 'remove_photo', { photoId }, { bulk: true });
}

export function removePhotoJob({ images }: Shop): JobRunners['remove_photo'] {
  return async ({ photoId }) => {
    await removeFiles(images, photoId);
    return 'done';
  };
}
