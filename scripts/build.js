import { bundleServer, bundleWebApp } from './bundle.js';

await bundleServer();
if (!process.argv.includes('--server-only')) await bundleWebApp();
