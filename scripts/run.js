// Runs the home-saree command from a checkout, first installing and building whatever is stale.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildDir } from './bundle/files.js';
import './install.js';

// These need esbuild, which may only just have been installed.
const { bundleServer } = await import('./bundle/server.js');
const { bundleWebApp } = await import('./bundle/web-app.js');

await bundleServer();
if (['demo', 'serve'].includes(process.argv[2]) && !process.argv.includes('--help')) await bundleWebApp();

// Paths on the command line are relative to where npm was called.
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(join(buildDir, 'cli.js')).href);
