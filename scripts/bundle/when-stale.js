import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildDir, filesUnder } from './files.js';

export async function whenStale(name, inputs, make) {
  const hash = createHash('sha1');
  for (const file of ['package-lock.json', 'scripts/bundle', ...inputs].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  const stampFile = join(buildDir, `.${name}-stamp`);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  rmSync(stampFile, { force: true });
  await make();
  writeFileSync(stampFile, stamp);
}
