// The empty demo with Cashfree's adapter in place of the local one. It tells its parent process its address.
import { join, resolve } from 'node:path';
import { cashfreePayments } from '../../server/src/adapters/cashfree';
import { diskImages } from '../../server/src/adapters/disk-images';
import { localGeocoder } from '../../server/src/adapters/local-geocoder';
import { localPush } from '../../server/src/adapters/local-push';
import { localSms } from '../../server/src/adapters/local-sms';
import { buildApp } from '../../server/src/app';
import { readConfig } from '../../server/src/cli/read-config';
import { migrate } from '../../server/src/core/db/database';
import { openSqlite } from '../../server/src/core/db/sqlite';
import { createLiveHub } from '../../server/src/core/live/hub';
import { addDemo, demoClock, demoPhones } from '../../server/src/demo';

const { dir, settings } = JSON.parse(process.argv[2]);
const database = await openSqlite(join(dir, 'shop.sqlite'));
await migrate(database);
const [clock, live] = [await demoClock(database.reads), createLiveHub()];
const server = await buildApp({
  database,
  clock,
  live,
  logLevel: 'warn',
  images: diskImages(join(dir, 'photos')),
  sms: localSms(() => undefined),
  payments: cashfreePayments(settings),
  push: localPush(live),
  geocoder: localGeocoder(),
  config: { ...readConfig({}), secret: 'only for this test', demo: { phones: demoPhones } },
  webDir: resolve(process.env.BUILD_DIR ?? 'dist', 'web'),
});
await addDemo(server, clock, 'empty');
process.send(await server.app.listen({ port: Number(new URL(settings.publicUrl).port), host: '127.0.0.1' }));
