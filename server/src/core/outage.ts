import { existsSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { constants } from 'node:os';
import { dirname } from 'node:path';

type OutageCode = 'disk_full' | 'database_unavailable';

/**
 * The shop's storage failed, and the same request can succeed once that has passed.
 * Unlike a refusal, it does not promise that nothing was done: a commit may have gone through unanswered.
 */
export class Outage extends Error {
  constructor(
    readonly code: OutageCode,
    cause?: unknown,
  ) {
    super(code === 'disk_full' ? 'The disk is full' : 'The database is unavailable', { cause });
  }
}

// The second is the index of its log failing to grow.
const sqliteFull = /^SQLITE_(FULL|IOERR_SHMSIZE)$/;
const sqliteUnavailable = /^SQLITE_(BUSY|IOERR|READONLY|CANTOPEN)/;

/** Reads the errors of SQLite and of files too. PostgreSQL's arrive as outages already. */
export function outageOf(error: unknown): OutageCode | undefined {
  if (error instanceof Outage) return error.code;
  if (!(error instanceof Error)) return undefined;
  const { code = '', errno = 0 } = error as NodeJS.ErrnoException;
  // Node has no code for a quota that is used up.
  if (code === 'ENOSPC' || -errno === constants.errno.EDQUOT || sqliteFull.test(code)) return 'disk_full';
  return sqliteUnavailable.test(code) ? 'database_unavailable' : undefined;
}

// About what one photo takes, or a few orders.
const leastRoomBytes = 2 ** 20;

/** A folder that is yet to be made will be on the disk of its nearest parent. */
export async function checkDiskRoom(dir: string): Promise<void> {
  if (!existsSync(dir)) return checkDiskRoom(dirname(dir));
  const { bavail, bsize } = await statfs(dir);
  if (bavail * bsize < leastRoomBytes) throw new Outage('disk_full');
}
