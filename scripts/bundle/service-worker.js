import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { filesUnder, urlOf } from './files.js';

// A language's sentences and fonts are built into files that start with the name of its source file.
const languageCodes = readdirSync('domain/src/text/languages')
  .filter((name) => name !== 'index.ts')
  .map((name) => name.replace('.ts', ''));

/** The worker keeps these only for those who use them. */
const notForEveryone = new RegExp(
  `/(metadata\\.json$|demo\\.html$|(desk-screens|${languageCodes.join('|')})-)`,
);

export function bundleServiceWorker(dir) {
  const files = filesUnder(dir)
    .map((file) => ({
      url: urlOf(dir, file),
      // With a revision the worker would download again what the page has just fetched.
      revision: /[0-9a-f]{32}/.test(urlOf(dir, file))
        ? null
        : createHash('sha1').update(readFileSync(file)).digest('hex'),
    }))
    .filter(({ url }) => !notForEveryone.test(url));
  return build({
    entryPoints: ['app/service-worker.ts'],
    outfile: join(dir, 'sw.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
    logLevel: 'warning',
  });
}
