import { isAbsolute } from 'node:path';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

/** Another connection to a database, from its `address`. */
export const openDatabase = (address: string): Database =>
  isAbsolute(address) ? openSqlite(address) : openPostgres(address);
