import { execFile } from 'node:child_process';
import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { demoPhones } from '../../../test-kit/scenes.js';
import { cliPath } from '../../../test-kit/start-shop.js';
import { settingNames } from '../../src/cli/live-settings';
import { freshFolder } from './places';

// A developer's own DATABASE_URL or keys must never reach a test's shop.
for (const name of settingNames) Reflect.deleteProperty(process.env, name);

/** Runs the built command to its end. */
export const run = (...args: string[]) => runUnder([process.execPath], ...args);

/** `node` is the command line that starts Node. */
export function runUnder(
  [program, ...node]: string[],
  ...args: string[]
): Promise<{ status: number; stdout: string; stderr: string }> {
  return new Promise((done) => {
    const child = execFile(program, [...node, cliPath, ...args], (_error, stdout, stderr) =>
      done({ status: child.exitCode, stdout, stderr }),
    );
  });
}

export async function succeeds(...args: string[]): Promise<string> {
  const { status, stdout, stderr } = await run(...args);
  expect(status, stdout + stderr).toBe(0);
  return stdout;
}

/** What it printed as its reason, which is never a stack trace. */
export async function refusal(...args: string[]): Promise<string> {
  const { status, stderr } = await run(...args);
  expect(status).toBe(1);
  expect(stderr).not.toMatch(/^\s+at /m);
  return stderr;
}

export function addSettings(dir: string, settings: Record<string, string | number>): string {
  mkdirSync(dir, { recursive: true });
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
  appendFileSync(join(dir, 'settings.env'), lines.join(''), { mode: 0o600 });
  return dir;
}

/** A live shop's folder. Its operator has the number that the scenes expect. */
export async function liveFolder(settings = {}): Promise<string> {
  const dir = addSettings(freshFolder(), settings);
  await succeeds('init', '--data', dir, '--phone', demoPhones.operator, '--name', 'Kaveri');
  return dir;
}

/** A data folder that closes with the test. */
export async function opened(opening) {
  const folder = await opening;
  onTestFinished(() => folder.database.close());
  return folder;
}

export const newFile = () => join(freshFolder(), 'shop.tar.gz');

/** A new saree with one photo. */
export async function photographedSaree(shop) {
  const { id } = await shop.saree();
  const picture = sharp({ create: { width: 300, height: 400, channels: 3, background: '#902030' } });
  const body = new FormData();
  body.set('file', new Blob([await picture.png().toBuffer()]), 'saree.png');
  const headers = { authorization: `Bearer ${(await shop.operator()).token}` };
  const reply = await fetch(`${shop.url}/sarees/${id}/images`, { method: 'POST', headers, body });
  expect(reply.status).toBe(200);
  return reply.json();
}

export async function bytesAt(url: string): Promise<Buffer> {
  const reply = await fetch(url);
  expect(reply.status).toBe(200);
  return Buffer.from(await reply.arrayBuffer());
}
