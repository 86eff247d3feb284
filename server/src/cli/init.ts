import { routes } from '@home-saree/domain/contract';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import * as v from 'valibot';
import { holdsShop, migrate } from '../core/db/database';
import { ensureUser } from '../features/accounts';
import { CommandError } from './command-error';
import { commandTransactor } from './command-transactor';
import { ensureSettingsFile, settingsFile } from './live-settings';
import { makePrivateDir, newIdentity, shopFile, writeIdentity } from './shop-file';
import { reachDatabase, storageOf } from './storage';

export interface InitOptions {
  data: string;
  phone: string;
  name: string;
}

export async function init({ data, phone, name }: InitOptions): Promise<void> {
  const operator = v.safeParse(routes['POST /staff'].body, { phone, name, role: 'operator' });
  if (!operator.success) {
    throw new CommandError(
      operator.issues.map((issue) => `--${v.getDotPath(issue)} ${issue.message}.`).join('\n'),
    );
  }
  if (existsSync(shopFile(data)))
    throw new CommandError(`${resolve(data)} already holds a shop. Name another folder with --data.`);

  makePrivateDir(data);
  const database = await reachDatabase(storageOf(data, 'live'));
  if (await holdsShop(database)) {
    throw new CommandError(
      'The database already holds a shop. To serve it from here, copy its shop.json and settings.env into this folder.',
    );
  }
  await migrate(database);
  const transact = commandTransactor(database);
  await transact((tx) => ensureUser(tx, operator.output));
  await database.close();
  writeIdentity(data, newIdentity('live'));
  ensureSettingsFile(data);

  console.log(`Made a live shop in ${resolve(data)}. Its operator signs in with ${operator.output.phone}.`);
  console.log(`Fill in ${settingsFile(data)}, then run home-saree doctor and home-saree serve.`);
}
