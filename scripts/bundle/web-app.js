import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildDir, filesUnder, urlOf } from './files.js';
import { bundleServiceWorker } from './service-worker.js';
import { finishWebPage } from './web-page.js';
import { whenStale } from './when-stale.js';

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
