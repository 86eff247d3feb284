// A backup is a .tar.gz laid out as a data folder: shop.json, shop.sqlite and photos/, whatever the shop runs on.
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { extract, Header, Pack, ReadEntry } from 'tar';
import type { Database } from '../../core/db/database';
import { flushToDisk } from '../../core/flush-to-disk';
import type { ImageStore } from '../../core/ports';
import { CommandError, reasonOf } from '../command-error';
import { shopFile, type Identity } from '../shop-file';
import { photoCopier } from './photo-copier';
import { checkRoomForBackup } from './room';

export interface BackedUp extends Identity {
  database: Database;
  images: ImageStore;
}

/** Only a backup that lacks some photos has this, and it says why. */
export const missingPhotosNote = 'missing-photos.txt';

/** Straight from memory, so that a backup needs no room for a second copy of the photos. */
async function addBytes(pack: Pack, path: string, bytes: Buffer, signal: AbortSignal): Promise<void> {
  const entry = new ReadEntry(
    new Header({ path, type: 'File', size: bytes.length, mode: 0o600, mtime: new Date() }),
  );
  const taken = once(entry, 'end', { signal });
  pack.add(entry);
  entry.end(bytes);
  await taken;
}

/** The file gets its name only once it is whole and on disk. The answer says which photos it lacks, if any. */
export async function writeArchive(
  file: string,
  { database, images, mode, secret }: BackedUp,
  stop?: AbortSignal,
): Promise<string | undefined> {
  const hasRoomForPhotos = await checkRoomForBackup(dirname(file), database);
  const workDir = await mkdtemp(join(dirname(file), `.${basename(file)}-`));
  const unfinished = join(workDir, 'archive');
  const failure = new AbortController();
  const abort = () => failure.abort(stop?.reason);
  stop?.addEventListener('abort', abort);
  try {
    stop?.throwIfAborted();
    const { signal } = failure;
    const pack = new Pack({ cwd: workDir, portable: true, strict: true });
    // gzip is here for its checksum as much as for size: photos do not shrink.
    const gzip = createGzip({ level: constants.Z_BEST_SPEED });
    const output = createWriteStream(unfinished, { mode: 0o600, flush: true });
    const add = (path: string, bytes: Buffer) => addBytes(pack, path, bytes, signal);
    const photos = photoCopier(images, hasRoomForPhotos, (name, bytes) => add(`photos/${name}`, bytes));

    async function fill() {
      // Photos go in on both sides of the database's moment: those removed just after it, and those added just before.
      await photos.copyNew();
      await database.copyTo(join(workDir, 'shop.sqlite'), signal);
      await photos.copyNew();
      const missing = photos.whatIsMissing();
      if (missing) await add(missingPhotosNote, Buffer.from(missing));
      await add('shop.json', Buffer.from(JSON.stringify({ mode, secret })));
      pack.add('shop.sqlite').end();
    }
    const halves = [pipeline(pack as unknown as Readable, gzip, output, { signal }), fill()];
    await Promise.all(halves.map((half) => half.catch((error: unknown) => failure.abort(error))));
    signal.throwIfAborted();
    await rename(unfinished, file);
    await flushToDisk(dirname(file));
    return photos.whatIsMissing();
  } finally {
    stop?.removeEventListener('abort', abort);
    await rm(workDir, { recursive: true, force: true });
  }
}

const isExpected = (path: string) =>
  path === missingPhotosNote || /^(shop\.json|shop\.sqlite|photos\/[^./\\][^/\\]*)$/.test(path);

export async function unpackArchive(file: string, dir: string): Promise<void> {
  const notABackup = (reason: string) =>
    new CommandError(`${file} is not a whole backup of a shop: ${reason}.`);
  const unpack = extract({
    cwd: dir,
    strict: true,
    preserveOwner: false,
    filter: (path, entry) => 'type' in entry && entry.type === 'File' && isExpected(path),
  });
  await Promise.all([once(unpack, 'close'), pipeline(createReadStream(file), createGunzip(), unpack)]).catch(
    (error: unknown) => {
      // A missing file or a full disk says so itself.
      throw error instanceof Error && 'syscall' in error ? error : notABackup(reasonOf(error));
    },
  );
  if (!existsSync(shopFile(dir)) || !existsSync(join(dir, 'shop.sqlite')))
    throw notABackup('it has no database');
}
