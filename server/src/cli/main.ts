#!/usr/bin/env node
import { Command, InvalidArgumentError } from 'commander';
import { fileURLToPath } from 'node:url';
import { CommandError } from './command-error';
import type { DemoOptions } from './demo';

// The build puts the web app beside this file.
const webDir = fileURLToPath(new URL('web', import.meta.url));

function portNumber(typed: string): number {
  if (!/^\d+$/.test(typed) || Number(typed) > 65_535)
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  return Number(typed);
}

const program = new Command('home-saree').description('A saree shop that comes to the shopper’s home.');
const command = (name: string, description: string) =>
  program.command(name).description(description).option('--data <dir>', 'the shop’s data folder', 'data');

command('demo', 'serve the demo, in which no money moves and no SMS is sent')
  .option('--port <number>', 'the port to listen on, or 0 for any free one', portNumber, 4000)
  .option('--empty', 'start with only the accounts, the service areas and the shop’s details')
  .option('--lan', 'let phones on this network reach it')
  .action(async (options: DemoOptions) => (await import('./demo')).demo(options, webDir));

command('audit', 'check that the money, stock and slots add up').action(async (options: { data: string }) =>
  (await import('./audit')).audit(options),
);

try {
  await program.parseAsync();
} catch (error) {
  // System errors, such as a folder that cannot be written, name their own cause.
  const isExpected = error instanceof CommandError || (error instanceof Error && 'syscall' in error);
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
