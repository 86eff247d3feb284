import { build } from 'esbuild';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildDir } from './files.js';
import { whenStale } from './when-stale.js';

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
