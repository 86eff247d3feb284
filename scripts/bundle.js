import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, resolve, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { finishWebPage } from './web-page.js';

export const buildDir = resolve(process.env.BUILD_DIR ?? 'dist');

function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

async function whenStale(name, inputs, make) {
  const hash = createHash('sha1');
  for (const file of ['package-lock.json', 'scripts/bundle.js', ...inputs].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  const stampFile = join(buildDir, `.${name}-stamp`);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  rmSync(stampFile, { force: true });
  await make();
  writeFileSync(stampFile, stamp);
}

function licencesOf(bundledFiles) {
  const folders = new Set(
    bundledFiles.flatMap((file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? []),
  );
  const licenceIn = (folder) =>
    join(
      folder,
      readdirSync(folder).find((name) => /^licen[cs]e/i.test(name)),
    );
  return [...folders].map((folder) => `${folder}\n\n${readFileSync(licenceIn(folder), 'utf8')}`).join('\n\n');
}

export function bundleServer() {
  return whenStale(
    'server',
    ['server/src', 'server/tsconfig.json', 'domain/src', 'package.json'],
    async () => {
      rmSync(join(buildDir, 'chunks'), { recursive: true, force: true });
      const { metafile } = await build({
        entryPoints: {
          cli: 'server/src/cli/main.ts',
          // Beside the chunks that start them.
          'chunks/sheet-worker': 'server/src/features/imports/files/sheet-worker.js',
          'chunks/report-worker': 'server/src/features/reports/report-worker.ts',
          'chunks/workbook-worker': 'server/src/core/workbook/workbook-worker.js',
        },
        outdir: buildDir,
        chunkNames: 'chunks/[name]-[hash]',
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        // Packages of many small files, such as Kysely, are slow to load. They are dev dependencies, and so bundled.
        external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
        metafile: true,
        logLevel: 'warning',
      });
      writeFileSync(join(buildDir, 'licences.txt'), licencesOf(Object.keys(metafile.inputs)));
    },
  );
}

/** Done once here, so that the server only has to pick the file. */
function compress(dir) {
  for (const file of filesUnder(dir).filter((name) => /\.(html|js|css|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 11 } }),
    );
    writeFileSync(`${file}.gz`, gzipSync(bytes));
  }
}

const urlOf = (dir, file) => `/app/${relative(dir, file).replaceAll(sep, '/')}`;

// A language's sentences and fonts are built into files that start with the name of its source file.
const languageCodes = readdirSync('domain/src/text/languages')
  .filter((name) => name !== 'index.ts')
  .map((name) => name.replace('.ts', ''));

/** The worker keeps these only for those who use them. */
const notForEveryone = new RegExp(
  `/(metadata\\.json$|demo\\.html$|(desk-screens|${languageCodes.join('|')})-)`,
);

function bundleServiceWorker(dir) {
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

export function bundleWebApp() {
  const inputs = [
    'domain/src',
    'app/src',
    'app/assets',
    'app/public',
    'app/index.ts',
    'app/service-worker.ts',
    'app/app.config.ts',
    'app/metro.config.js',
    'app/unused-modules.js',
    'app/page',
    'scripts/web-page.js',
  ];
  return whenStale('web', inputs, async () => {
    console.error('Building the app. This takes about a minute.');
    const dir = join(buildDir, 'web');
    const expo = createRequire(resolve('app/package.json')).resolve('expo/bin/cli');
    execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', dir], {
      cwd: 'app',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    await finishWebPage(
      dir,
      filesUnder(dir).map((file) => urlOf(dir, file)),
    );
    await bundleServiceWorker(dir);
    compress(dir);
  });
}
