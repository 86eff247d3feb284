import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { scenes } from './scenes.js';

const root = process.env.npm_config_local_prefix ?? process.cwd();
export const cliPath = resolve(root, process.env.BUILD_DIR ?? 'dist', 'cli.js');

/** The `send` that the scenes take. */
export function sender(url, request = fetch) {
  return async (method, path, { token, body, headers }) => {
    const response = await request(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  };
}

/** Runs the built demo in a process of its own, on a free port, and answers with its `url` and the scenes. */
export async function startShop({ empty = true, dataDir, port = 0, env, request, cli = cliPath, cwd } = {}) {
  const dir = dataDir ?? mkdtempSync(join(tmpdir(), 'home-saree-'));
  const args = [cli, 'demo', '--port', String(port), '--data', dir, ...(empty ? ['--empty'] : [])];
  const server = spawn(process.execPath, args, {
    cwd,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, REQUESTS_PER_MINUTE: '100000', ...env },
  });
  const exited = once(server, 'exit');

  const url = await new Promise((found, failed) => {
    server.stdout.on('data', (output) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output);
      if (address) found(address[0]);
    });
    exited.then(([code]) => failed(new Error(`The shop stopped with code ${code}`)));
  });

  async function stop() {
    server.kill();
    await exited;
    if (!dataDir) rmSync(dir, { recursive: true, force: true });
  }

  const audit = () => execFileSync(process.execPath, [cli, 'audit', '--data', dir], { encoding: 'utf8' });

  return { url, pid: server.pid, dataDir: dir, stop, audit, ...scenes(sender(url, request)) };
}
