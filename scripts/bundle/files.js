import { readdirSync, statSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

export const buildDir = resolve(process.env.BUILD_DIR ?? 'dist');

export function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

export const urlOf = (dir, file) => `/app/${relative(dir, file).replaceAll(sep, '/')}`;
