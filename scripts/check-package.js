// Packs the project, installs the tarball outside the checkout, and runs the demo from there.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startShop } from '../test-kit/start-shop.js';

const dir = mkdtempSync(join(tmpdir(), 'home-saree-package-'));
const installed = (...path) => join(dir, 'node_modules', ...path);
const npm = (args, cwd) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: ['ignore', 'ignore', 'inherit'] });

function install() {
  npm(['pack', '--pack-destination', dir]);
  const [tarball] = readdirSync(dir);
  writeFileSync(join(dir, 'package.json'), '{}');
  // Compiling better-sqlite3 takes minutes, so the checkout's build of the same version is put in its place.
  const { version } = JSON.parse(readFileSync('node_modules/better-sqlite3/package.json', 'utf8'));
  const flags = ['--ignore-scripts', '--prefer-offline', '--no-audit', '--no-fund'];
  npm(['install', ...flags, `./${tarball}`, `better-sqlite3@${version}`], dir);
  const binding = 'better-sqlite3/build/Release/better_sqlite3.node';
  cpSync(join('node_modules', binding), installed(binding));
}

async function checkWebApp(url) {
  const text = async (path) => {
    const reply = await fetch(url + path);
    assert.equal(reply.status, 200, path);
    return reply.text();
  };
  assert.match(await text('/app/'), /<div id="root">/);
  // The service worker lists every file of the app.
  const files = (await text('/app/sw.js')).match(/(?<=url:")\/app\/[^"]+/g) ?? [];
  assert.ok(files.some((file) => file.endsWith('.ttf')) && files.some((file) => file.endsWith('.js')));
  for (const file of files) await text(file);
  return files.length;
}

try {
  install();
  for (const tool of ['expo', 'react-native', 'esbuild', 'typescript']) {
    assert.ok(!existsSync(installed(tool)), `${tool} was installed with the package`);
  }
  // Commands load on demand, so a missing dependency would otherwise show only in the one that needs it.
  const isChunk = (name) => /-[A-Z\d]{8}\.js$/.test(name);
  for (const chunk of readdirSync(installed('home-saree/dist/chunks')).filter(isChunk)) {
    await import(installed('home-saree/dist/chunks', chunk));
  }

  const shop = await startShop({ cli: installed('.bin/home-saree'), cwd: dir });
  try {
    const fileCount = await checkWebApp(shop.url);
    assert.equal((await shop.paidOrder(await shop.shopper())).status, 'paid');
    assert.match(shop.audit(), /Audit passed/);
    console.log(`The installed package took an order, and served all ${fileCount} files of the web app.`);
  } finally {
    await shop.stop();
  }
} finally {
  rmSync(dir, { recursive: true, force: true });
}
