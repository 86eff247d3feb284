import { bundleServer } from './bundle/server.js';
import { bundleWebApp } from './bundle/web-app.js';

await bundleServer();
if (!process.argv.includes('--server-only')) await bundleWebApp();
