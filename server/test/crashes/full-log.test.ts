import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { cliPath } from '../../../test-kit/start-shop.js';
import { eventually, liveShop } from '../support/live-shop';

/** The port has to be known beforehand, since only the log would tell it. */
async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

test.runIf(existsSync('/dev/full'))('a shop whose log has no room goes on serving', async () => {
  const [{ dir }, port, log] = [
    await liveShop({ BACKUPS_KEPT: 0 }),
    await freePort(),
    openSync('/dev/full', 'w'),
  ];
  const server = spawn(process.execPath, [cliPath, 'serve', '--port', port, '--data', dir], {
    stdio: ['ignore', log, log],
  });
  const exited = once(server, 'exit');
  onTestFinished(() => server.kill('SIGKILL') && exited);
  closeSync(log);

  const status = async () => (await fetch(`http://127.0.0.1:${port}/sarees`)).status;
  await eventually(() => server.exitCode ?? status()).toBeTruthy();
  expect([await status(), await status(), server.exitCode]).toEqual([401, 401, null]);
});
