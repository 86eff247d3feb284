import { backgroundTask } from './core/background-task';
import type { Database } from './core/db/database';
import { transactor } from './core/db/transact';
import { createServer } from './core/http/create-server';
import { forgetOldKeys, forgetRepliesJob } from './core/http/idempotency';
import { serveOpenApi } from './core/http/serve-open-api';
import { routeServer } from './core/http/serve-routes';
import { serveWebApp } from './core/http/serve-web-app';
import type { LiveHub } from './core/live/hub';
import { serveLive } from './core/live/serve-live';
import { hearPeers } from './core/live/share-live';
import { drainOutbox } from './core/outbox/drain-outbox';
import type { JobRunners } from './core/outbox/jobs';
import type { Adapters, Config, Shop } from './core/shop';
import { accountHandlers } from './features/accounts';
import { addressHandlers } from './features/addresses';
import { authenticator, authHandlers, forgetOldSignIns } from './features/auth';
import { bookingHandlers, sweepBookings } from './features/bookings';
import { catalogHandlers } from './features/catalog';
import { complaintHandlers } from './features/complaints';
import { counterHandlers } from './features/counter';
import { custodyHandlers } from './features/custody';
import { deskHandlers } from './features/desk';
import { checkoutHandlers, pollPayments, refundJob, serveGateway } from './features/checkout';
import { importHandlers, runImports } from './features/imports';
import { notificationHandlers, pushJob, pushReceiptsJob } from './features/notifications';
import { offerHandlers, offerJob } from './features/offers';
import { expireOrders, orderHandlers } from './features/orders';
import { policyHandlers, servePages } from './features/pages';
import { paperHandlers } from './features/papers';
import { privacyHandlers } from './features/privacy';
import { removePhotoJob, servePhotos } from './features/photos';
import { reporter, reportHandlers } from './features/reports';
import { setUpHandlers } from './features/set-up';
import { healthHandlers, shopHandlers } from './features/shop';
import { shortlistHandlers } from './features/shortlist';
import { extendPattern, slotHandlers } from './features/slots';
import { stockHandlers } from './features/stock';
import { tagHandlers } from './features/tags';
import { visitHandlers } from './features/visits';

interface AppParts extends Adapters {
  database: Database;
  live: LiveHub;
  config: Config;
  logLevel: string;
  /** The exported web app. Without it, only the API is served. */
  webDir?: string;
}

const handlers = [
  accountHandlers,
  addressHandlers,
  authHandlers,
  bookingHandlers,
  catalogHandlers,
  checkoutHandlers,
  complaintHandlers,
  counterHandlers,
  custodyHandlers,
  deskHandlers,
  notificationHandlers,
  offerHandlers,
  orderHandlers,
  paperHandlers,
  policyHandlers,
  privacyHandlers,
  setUpHandlers,
  shopHandlers,
  shortlistHandlers,
  slotHandlers,
  stockHandlers,
  tagHandlers,
  visitHandlers,
];

const jobRunners = (shop: Shop): JobRunners => ({
  refund: refundJob(shop),
  push: pushJob(shop),
  push_receipts: pushReceiptsJob(shop),
  offer: offerJob(shop),
  remove_photo: removePhotoJob(shop),
  forget_replies: forgetRepliesJob(shop),
});

/** What the passing of time does. Payments come first, so that a lost success is found before its order expires. */
async function sweep(shop: Shop): Promise<void> {
  await pollPayments(shop);
  await expireOrders(shop);
  await sweepBookings(shop);
  await extendPattern(shop);
}

export async function buildApp({ database, logLevel, webDir, ...parts }: AppParts) {
  const app = await createServer(parts.clock, parts.config, logLevel);
  // Like the timers, this waits until the server listens.
  const wakeOutbox = () => void (app.server.listening && outbox.run());
  const transact = transactor(database, parts.clock, parts.live, wakeOutbox);
  const shop: Shop = { ...parts, db: database.reads, transact, log: app.log };

  const authenticate = authenticator(shop);
  await serveLive(app, shop, authenticate);
  await hearPeers(app, database, shop.live);
  const serve = routeServer(app, shop, authenticate);
  handlers.forEach(serve);
  serve(healthHandlers(database));
  const reports = reporter(database);
  serve(reportHandlers(reports));
  app.addHook('onClose', reports.stop);
  const importer = backgroundTask((stop) => runImports(shop, stop), app.log);
  serve(importHandlers(importer.run));
  servePhotos(app, shop.images);
  await servePages(app, shop);
  serveOpenApi(app, shop.config);
  if (webDir) await serveWebApp(app, webDir, shop.config);
  await serveGateway(app, shop);

  const runners = jobRunners(shop);
  const outbox = backgroundTask((stop) => drainOutbox(shop, runners, stop), app.log);
  const sweeper = backgroundTask(() => database.unlessBusy('sweep', () => sweep(shop)), app.log);
  const tidier = backgroundTask(async () => {
    await transact(forgetOldKeys);
    await transact(forgetOldSignIns);
  }, app.log);
  app.addHook('onListen', async () => {
    outbox.repeat(5_000);
    sweeper.repeat(5_000);
    importer.repeat(5_000);
    tidier.repeat(3_600_000);
  });
  app.addHook('onClose', () => Promise.all([sweeper.stop(), tidier.stop(), importer.stop(), outbox.stop()]));

  /** Does now whatever is due in the background. */
  async function catchUp(): Promise<void> {
    await sweeper.run();
    await importer.run();
    await outbox.run();
  }
  return { app, shop, serve, catchUp };
}

export type ShopServer = Awaited<ReturnType<typeof buildApp>>;
