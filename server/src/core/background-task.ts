import type { FastifyBaseLogger } from 'fastify';
import { setImmediate } from 'node:timers/promises';

/** Work that runs on a timer and on demand, never twice at once. */
export function backgroundTask(work: (stop: AbortSignal) => Promise<void>, log: FastifyBaseLogger) {
  const stopping = new AbortController();
  let latest = Promise.resolve();
  let isQueued = false;
  let timer: NodeJS.Timeout | undefined;

  /** Settles after a whole run that began after this call. */
  function run(): Promise<void> {
    if (isQueued) return latest;
    isQueued = true;
    latest = latest.then(async () => {
      // Lets the request that asked for it answer first.
      await setImmediate();
      isQueued = false;
      if (!stopping.signal.aborted) await work(stopping.signal).catch((error: unknown) => log.error(error));
    });
    return latest;
  }

  return {
    run,
    repeat(everyMs: number) {
      timer = setInterval(() => void run(), everyMs).unref();
      void run();
    },
    async stop() {
      clearInterval(timer);
      stopping.abort();
      await latest;
    },
  };
}
