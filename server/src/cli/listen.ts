import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import type { Database } from '../core/db/database';
import { CommandError } from './command-error';

// Longer than any call to a provider, and shorter than the 90 s that systemd allows.
const stopWithinMs = 60_000;

/** Serves until SIGINT or SIGTERM, then finishes what is under way. It answers with the port. */
export async function listen(
  app: FastifyInstance,
  database: Database,
  at: { port: number; host: string },
): Promise<number> {
  await app.listen(at).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new CommandError(`Port ${at.port} is in use. Choose another with --port.`)
      : error;
  });

  async function stop() {
    app.log.info('Stopping');
    setTimeout(() => {
      app.log.error(
        'Stopped with work unfinished. What had not committed is undone, and jobs will run again.',
      );
      process.exit(1);
    }, stopWithinMs).unref();
    await app.close();
    await database.close();
    app.log.info('Stopped');
  }
  // A terminal's Ctrl-C reaches this process twice when npm passes it on.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));
  return (app.server.address() as AddressInfo).port;
}
