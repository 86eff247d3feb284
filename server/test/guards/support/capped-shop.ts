import { existsSync, readFileSync } from 'node:fs';
import { expect, onTestFinished } from 'vitest';
import { startShop } from '../../../../test-kit/start-shop.js';

const heapMb = 96;
const dayMs = 86_400_000;

/** The most that a process has had in memory, photos' pixels included. Only Linux says. */
function peakMb(pid: number): number {
  const status = `/proc/${pid}/status`;
  return existsSync(status) ? Number(/VmHWM:\s*(\d+)/.exec(readFileSync(status, 'utf8'))[1]) / 1024 : 0;
}

/** The built server with a small heap, at 9 am tomorrow. It must outlive the test, stay under `memoryMb` and add up. */
export async function cappedShop({ memoryMb = 256, env = {} } = {}) {
  const shop = await startShop({ env: { NODE_OPTIONS: `--max-old-space-size=${heapMb}`, ...env } });
  onTestFinished(async ({ task }) => {
    try {
      await shop.anyone.get('/health');
      if (process.env.SHOW_MEMORY) console.log(`${Math.round(peakMb(shop.pid))} MB: ${task.name}`);
      expect(peakMb(shop.pid)).toBeLessThan(memoryMb);
      shop.audit();
    } finally {
      await shop.stop();
    }
  });
  await shop.leapTo(`${new Date(Date.now() + dayMs).toISOString().slice(0, 10)}T03:30:00Z`);
  const wait = async (seconds) => shop.leapTo(new Date((await shop.now()) + seconds * 1000).toISOString());
  return { ...shop, wait };
}

/** How many times it works, and the refusal that ends that. */
export async function untilRefused(attempt, most = 700): Promise<[number, string?]> {
  for (let done = 0; done < most; done += 1) {
    const { status, body } = await attempt(done);
    if (status >= 400) return [done, body.error.code];
  }
  return [most];
}
