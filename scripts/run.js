// Runs the home-saree command from a checkout, first installing and building whatever is stale.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import './install.js';

const { buildDir, bundleServer, bundleWebApp } = await import('./bundle.js');

await bundleServer();
if (['demo', 'serve'].includes(process.argv[2]) && !process.argv.includes('--help')) await bundleWebApp();

// Paths on the command line are relative to where npm was called.
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(join(buildDir, 'cli.js')).href);
