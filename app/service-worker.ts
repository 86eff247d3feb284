// Lets the web app start, and show the pictures already seen, with no connection. Data is cached by the app itself.
import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

declare const self: { skipWaiting(): Promise<void> };
/** Filled in by the build, so that each build is a new worker. */
declare const APP_FILES: { url: string; revision: string | null }[];

void self.skipWaiting();
clientsClaim();
precache(APP_FILES);

// The page comes from the server whenever it answers, which is how the app updates itself.
registerRoute(
  ({ request }) => request.mode === 'navigate',
  new NetworkOnly({
    networkTimeoutSeconds: 4,
    plugins: [new PrecacheFallbackPlugin({ fallbackURL: '/app/index.html' })],
  }),
);
addRoute();
// Code and fonts that only some people need, such as the desk's. Their names change with their contents.
registerRoute(
  ({ url }) => /^\/app\/(_expo|assets)\//.test(url.pathname),
  new CacheFirst({ cacheName: 'on-demand', plugins: [new ExpirationPlugin({ maxEntries: 20 })] }),
);
registerRoute(
  ({ url }) => url.pathname.startsWith('/photos/'),
  new CacheFirst({
    cacheName: 'photos',
    plugins: [new ExpirationPlugin({ maxEntries: 600, purgeOnQuotaError: true })],
  }),
);
