import { cashfreePayments } from '../adapters/cashfree';
import { expoPush } from '../adapters/expo-push';
import { localGeocoder } from '../adapters/local-geocoder';
import { msg91Sms } from '../adapters/msg91-sms';
import { systemClock } from '../adapters/system-clock';
import { buildApp, type ShopServer } from '../app';
import { backgroundTask } from '../core/background-task';
import { createLiveHub, type LiveHub } from '../core/live/hub';
import { sharedHub } from '../core/live/share-live';
import { backUpDaily } from './backups/backup-folder';
import { openDataFolder, type DataFolder } from './data-folder';
import { listen } from './listen';
import { readServingSettings, type ServingSettings } from './live-settings';
import { configOf } from './read-config';
import { readIdentity } from './shop-file';

export interface ServeOptions {
  data: string;
  port: number;
  host: string;
}

const providers = (env: ServingSettings, live: LiveHub) => ({
  payments: cashfreePayments({
    clientId: env.CASHFREE_CLIENT_ID,
    clientSecret: env.CASHFREE_CLIENT_SECRET,
    baseUrl: env.CASHFREE_BASE_URL,
    publicUrl: env.PUBLIC_URL,
    upiLinks: env.CASHFREE_UPI_LINKS === 'true',
    // By default 6 and 15. The app checks 12 times a minute while she waits.
    callsPerMinute: {
      start: Math.ceil(env.REQUESTS_PER_MINUTE / 100),
      check: Math.ceil(env.REQUESTS_PER_MINUTE / 40),
    },
  }),
  sms: msg91Sms({
    authKey: env.MSG91_AUTH_KEY,
    templateId: env.MSG91_TEMPLATE_ID,
    codeVariable: env.MSG91_CODE_VARIABLE,
    baseUrl: env.MSG91_BASE_URL,
  }),
  push: expoPush({ accessToken: env.EXPO_ACCESS_TOKEN, baseUrl: env.EXPO_PUSH_BASE_URL }, live),
});

function addDailyBackups({ app }: ShopServer, folder: DataFolder): void {
  const task = backgroundTask(
    (stop) =>
      folder.database.unlessBusy('daily backup', async () => {
        const taken = await backUpDaily(folder, stop);
        if (taken) app.log[taken.missingPhotos ? 'error' : 'info'](taken, 'Took the daily backup');
      }),
    app.log,
  );
  app.addHook('onListen', async () => task.repeat(3_600_000));
  app.addHook('onClose', task.stop);
}

export async function serve({ data, port, host }: ServeOptions, webDir: string): Promise<void> {
  readIdentity(data, 'live');
  const env = readServingSettings(data);
  const folder = await openDataFolder(data, 'live');
  const { database, images, secret } = folder;
  const live = createLiveHub();
  const server = await buildApp({
    database,
    images,
    live,
    webDir,
    ...providers(env, sharedHub(database, live)),
    clock: systemClock,
    geocoder: localGeocoder(),
    config: { ...configOf(env), secret, trustedProxies: env.TRUST_PROXY },
    logLevel: env.LOG_LEVEL,
  });
  if (folder.backupsKept > 0) addDailyBackups(server, folder);
  await listen(server.app, database, { port, host });
}
