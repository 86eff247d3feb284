#!/usr/bin/env node
import { Command, InvalidArgumentError } from 'commander';
import { fileURLToPath } from 'node:url';
import { version } from '../../../package.json';
import { messageOf } from './command-error';
import type { DemoOptions } from './demo';
import type { InitOptions } from './init';
import type { ServeOptions } from './serve';
import type { ImportOptions } from './import';

// The build puts the web app beside this file.
const webDir = fileURLToPath(new URL('web', import.meta.url));

// Whatever folder it is given, what the shop writes is for its own user alone.
process.umask(0o077);
// A log on a full disk loses its lines until there is room. With no listener, the first would end the process.
process.stderr.on('error', () => undefined);

function portNumber(typed: string): number {
  if (!/^\d+$/.test(typed) || Number(typed) > 65_535)
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  return Number(typed);
}

const program = new Command('home-saree')
  .description('A saree shop that comes to the shopper’s home.')
  .version(version);
const command = (name: string, description: string) =>
  program.command(name).description(description).option('--data <dir>', 'the shop’s data folder', 'data');

command('demo', 'serve the demo, in which no money moves and no SMS is sent')
  .option('--port <number>', 'the port to listen on, or 0 for any free one', portNumber, 4000)
  .option('--empty', 'start with only the accounts, the service areas and the shop’s details')
  .option('--lan', 'let phones on this network reach it')
  .action(async (options: DemoOptions) => (await import('./demo')).demo(options, webDir));

command('init', 'make a live shop’s data folder, its secret and its first operator')
  .requiredOption('--phone <number>', 'the operator’s mobile number, with which she signs in')
  .option('--name <name>', 'the operator’s name', 'Owner')
  .action(async (options: InitOptions) => (await import('./init')).init(options));

command('serve', 'serve a live shop')
  .option('--port <number>', 'the port to listen on, or 0 for any free one', portNumber, 4000)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .action(async (options: ServeOptions) => (await import('./serve')).serve(options, webDir));

command('doctor', 'check the settings, the database, the photos, the disk and the backups').action(
  async (options: { data: string }) => (await import('./doctor')).doctor(options),
);

command('unlock', 'lift a phone’s sign-in limits, and print a code that signs it in without SMS')
  .requiredOption('--phone <number>', 'the mobile number of an account')
  .action(async (options: { data: string; phone: string }) => (await import('./unlock')).unlock(options));

command('backup', 'write the database and the photos to one file, while the shop goes on selling')
  .argument('<file>', 'a new file, such as shop.tar.gz')
  .action(async (file: string, options: { data: string }) =>
    (await import('./backup')).backup(file, options),
  );

command('restore', 'bring a shop back from a backup')
  .argument('<file>', 'the backup')
  .option('--replace', 'put it in the place of the shop that is there, whose database is kept aside')
  .action(async (file: string, options: { data: string }) =>
    (await import('./restore')).restore(file, options),
  );

command('move', 'move a stopped shop’s database to DATABASE_URL and its photos to S3_BUCKET_URL').action(
  async (options: { data: string }) => (await import('./move')).move(options),
);

command('import', 'add and update sarees from a CSV or XLSX file, or a Shopify or WooCommerce export')
  .argument('<file>')
  .option('--dry-run', 'show what would happen, and change nothing')
  .option('--json', 'print the sarees and the problems as JSON')
  .option(
    '--column <field=heading>',
    'say which column holds a field, as in price=Rate',
    (one, all: string[] = []) => [...all, one],
  )
  .action(async (file: string, options: ImportOptions) =>
    (await import('./import')).importFile(file, options),
  );

command('audit', 'check that the money, stock and slots add up').action(async (options: { data: string }) =>
  (await import('./audit')).audit(options),
);

try {
  await program.parseAsync();
} catch (error) {
  console.error(messageOf(error) ?? error);
  process.exit(1);
}
