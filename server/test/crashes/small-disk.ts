import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, rmSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freshFolder } from '../support/places';

// In a namespace of its own, a mount needs no root, and goes when its last process does.
const mounting = (dir, then) => [
  '--map-root-user',
  '--mount',
  'sh',
  '-c',
  `mount -t tmpfs -o size=48m,mode=700 small "$0" && ${then}`,
  dir,
];

/** Linux only, and not in a container that forbids namespaces. */
export const canMount = spawnSync('unshare', mounting(tmpdir(), 'true')).status === 0;

/** A real file system of 48 MB. A command started with `node` finds it at `dir`, and this process at `fromHere`. */
export async function smallDisk() {
  const dir = freshFolder();
  const holder = spawn('unshare', mounting(dir, 'echo mounted && exec cat'));
  onTestFinished(() => void holder.stdin.end());
  await once(holder.stdout, 'data');
  const fromHere = `/proc/${holder.pid}/root${dir}`;
  const ballast = join(fromHere, 'ballast');

  return {
    dir,
    fromHere,
    node: [
      'nsenter',
      `--target=${holder.pid}`,
      '--user',
      '--mount',
      '--preserve-credentials',
      process.execPath,
    ],
    fill(leavingBytes = 0) {
      const { bavail, bsize } = statfsSync(fromHere);
      try {
        appendFileSync(ballast, Buffer.alloc(Math.max(0, bavail * bsize - leavingBytes)));
      } catch (error) {
        // The shop took some of the room first.
        if (error.code !== 'ENOSPC') throw error;
      }
    },
    makeRoom: () => rmSync(ballast),
  };
}
