import { build } from 'esbuild';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

/** Bundles the server with the simulation, as the build does, and gives the file. It is removed on exit. */
export async function bundleWorker(plugins = []) {
  // Inside the checkout, so that the bundle finds node_modules.
  mkdirSync('.cache', { recursive: true });
  const outdir = mkdtempSync(join('.cache', 'simulation-'));
  process.once('exit', () => rmSync(outdir, { recursive: true })).setMaxListeners(0);
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  await build({
    entryPoints: {
      worker: 'server/test/simulation/cli/worker.ts',
      'sheet-worker': 'server/src/features/imports/files/sheet-worker.js',
    },
    outdir,
    plugins,
    bundle: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    logLevel: 'warning',
    external: Object.keys(dependencies),
  });
  // The server makes its reports in a thread only when it runs from a .js file, and a thread for each history is slow.
  renameSync(join(outdir, 'worker.js'), join(outdir, 'worker.mjs'));
  return join(outdir, 'worker.mjs');
}

export async function startWorker(file) {
  const child = fork(file, { execArgv: ['--max-semi-space-size=64'] });
  const exited = once(child, 'exit');
  const nextMessage = () =>
    new Promise((resolve, reject) => {
      const died = (code) => reject(new Error(`A simulation process ended early, with code ${code}.`));
      child.once('exit', died).once('message', (message) => child.off('exit', died) && resolve(message));
    });
  return {
    ...(await nextMessage()),
    check(history) {
      child.send(history);
      return nextMessage();
    },
    stop() {
      if (child.connected) child.disconnect();
      return exited;
    },
  };
}
