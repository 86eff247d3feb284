import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import * as v from 'valibot';
import { diskImages } from '../adapters/disk-images';
import { migrate } from '../core/db/database';
import { openSqlite } from '../core/db/sqlite';
import { CommandError } from './command-error';

const Marker = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ mode: v.picklist(['demo', 'live']), secret: v.string() }),
);
type Mode = v.InferOutput<typeof Marker>['mode'];

const markerFile = (dir: string) => join(dir, 'shop.json');

/** Marks a folder as a shop of this mode, unless it is a shop already. */
export function ensureDataFolder(dir: string, mode: Mode): void {
  if (existsSync(markerFile(dir))) return;
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  const marker = JSON.stringify({ mode, secret: randomBytes(32).toString('base64url') });
  writeFileSync(markerFile(dir), marker, { mode: 0o600, flush: true });
}

export async function openDataFolder(dir: string, onlyMode?: Mode) {
  if (!existsSync(markerFile(dir)))
    throw new CommandError(`There is no shop in ${resolve(dir)}. Name its folder with --data.`);
  const marker = v.safeParse(Marker, readFileSync(markerFile(dir), 'utf8'));
  if (!marker.success)
    throw new CommandError(
      `${resolve(markerFile(dir))} is not a shop's file. Name another folder with --data.`,
    );
  const { mode, secret } = marker.output;
  if (onlyMode && mode !== onlyMode) {
    throw new CommandError(
      `${resolve(dir)} holds a ${mode} shop, not a ${onlyMode} one. Name another folder with --data.`,
    );
  }

  const database = openSqlite(join(dir, 'shop.sqlite'));
  await migrate(database);
  return { secret, database, images: diskImages(join(dir, 'photos')) };
}
