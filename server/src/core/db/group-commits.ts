import type Sqlite from 'better-sqlite3';
import type { Kysely, Transaction } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import type { Database } from './database';
import type { Tables } from './tables';

// SQLite answers without ever yielding, so this is how long reads may be kept waiting.
const turnMs = 20;

interface Waiting {
  work(tx: Transaction<Tables>): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Transactions that are waiting together run in turn, each in a savepoint, and share one flush to disk.
 * None is answered, even with a refusal, before that flush. If it fails, they all fail.
 */
export function groupCommits(db: Kysely<Tables>, connection: Sqlite.Database): Database['transaction'] {
  const start = connection.prepare('savepoint member');
  const undo = connection.prepare('rollback to member');
  const end = connection.prepare('release member');
  const waiting: Waiting[] = [];
  let isDraining = false;

  /** Gives the answer, to be sent after the commit. */
  async function attempt(tx: Transaction<Tables>, { work, resolve, reject }: Waiting): Promise<() => void> {
    start.run();
    try {
      const result = await work(tx);
      end.run();
      return () => resolve(result);
    } catch (error) {
      // Some errors, such as a full disk, make SQLite undo the whole group.
      if (!connection.inTransaction) throw error;
      undo.run();
      end.run();
      return () => reject(error);
    }
  }

  async function commitGroup(): Promise<void> {
    const group: Waiting[] = [];
    const answers: (() => void)[] = [];
    async function takeTurn(tx: Transaction<Tables>): Promise<void> {
      const endsAt = performance.now() + turnMs;
      for (let next; (group.length === 0 || performance.now() < endsAt) && (next = waiting.shift());) {
        group.push(next);
        answers.push(await attempt(tx, next));
      }
    }

    try {
      await db.transaction().execute(async (tx) => {
        await takeTurn(tx);
        if (group.length === 1) return;
        // In a rush, more requests have arrived meanwhile. Letting them in costs less than another flush.
        await setImmediate();
        await takeTurn(tx);
      });
      for (const answer of answers) answer();
    } catch (error) {
      // With no group, it could not even begin, and all who wait would meet the same.
      for (const { reject } of group.length > 0 ? group : waiting.splice(0)) reject(error);
    }
  }

  async function drain(): Promise<void> {
    isDraining = true;
    while (waiting.length > 0) {
      // Lets the requests that have already arrived join.
      await setImmediate();
      await commitGroup();
    }
    isDraining = false;
  }

  return <Result>(work: (tx: Transaction<Tables>) => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!isDraining) void drain();
    });
}
