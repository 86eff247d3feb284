import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import * as v from 'valibot';
import { CommandError } from './command-error';

const Identity = v.object({ mode: v.picklist(['demo', 'live']), secret: v.string() });
/** What a data folder's shop.json holds. */
export type Identity = v.InferOutput<typeof Identity>;
export type Mode = Identity['mode'];

export const shopFile = (dir: string) => resolve(join(dir, 'shop.json'));

export const newIdentity = (mode: Mode): Identity => ({
  mode,
  secret: randomBytes(32).toString('base64url'),
});

export const makePrivateDir = (dir: string) => void mkdirSync(dir, { recursive: true, mode: 0o700 });

export function writeIdentity(dir: string, identity: Identity): void {
  makePrivateDir(dir);
  writeFileSync(shopFile(dir), JSON.stringify(identity), { mode: 0o600, flush: true });
}

export function readIdentity(dir: string, onlyMode?: Mode): Identity {
  if (!existsSync(shopFile(dir))) {
    const remedy = onlyMode === 'live' ? ', or make one with home-saree init' : '';
    throw new CommandError(`There is no shop in ${resolve(dir)}. Name its folder with --data${remedy}.`);
  }
  const read = v.safeParse(v.pipe(v.string(), v.parseJson(), Identity), readFileSync(shopFile(dir), 'utf8'));
  if (!read.success)
    throw new CommandError(`${shopFile(dir)} is not a shop's file. Name another folder with --data.`);
  const { mode } = read.output;
  if (onlyMode && mode !== onlyMode) {
    throw new CommandError(
      `${resolve(dir)} holds a ${mode} shop, not a ${onlyMode} one. Name another folder with --data.`,
    );
  }
  return read.output;
}
