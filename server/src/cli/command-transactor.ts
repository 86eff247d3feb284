import { systemClock } from '../adapters/system-clock';
import type { Database } from '../core/db/database';
import { transactor } from '../core/db/transact';
import { createLiveHub } from '../core/live/hub';
import type { Clock } from '../core/ports';

/** A command has no sockets of its own, and leaves its jobs to the server. */
export const commandTransactor = (database: Database, clock: Clock = systemClock) =>
  transactor(database, clock, createLiveHub(), () => undefined);
