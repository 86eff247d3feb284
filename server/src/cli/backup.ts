import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { writeArchive } from './backups/archive';
import { CommandError } from './command-error';
import { inspectDataFolder } from './data-folder';

export async function backup(typed: string, { data }: { data: string }): Promise<void> {
  const file = resolve(typed);
  if (existsSync(file)) throw new CommandError(`${file} exists already. Choose another name.`);
  if (!existsSync(dirname(file))) throw new CommandError(`There is no folder ${dirname(file)}.`);
  const folder = await inspectDataFolder(data);

  const interrupted = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => interrupted.abort(new CommandError('Stopped. No backup was written.')));
  }
  const missingPhotos = await writeArchive(file, folder, interrupted.signal).finally(() =>
    folder.database.close(),
  );
  console.log(`Backed up to ${file}. It holds shoppers’ details and the shop’s secret, so keep it private.`);
  if (missingPhotos) throw new CommandError(missingPhotos);
}
