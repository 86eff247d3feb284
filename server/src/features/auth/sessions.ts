import { after, type Instant } from '@home-saree/domain/rules/india-time';
import { createSigner, createVerifier } from 'fast-jwt';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Authenticate, Caller } from '../../core/http/handlers';
import type { Shop } from '../../core/shop';

const sessionDays = { shopper: 90, stylist: 30, operator: 30 };

export async function openSession(tx: Tx, user: Row<'users'>, secret: string): Promise<string> {
  const id = randomUUID();
  const expiresAt = after(tx.now, sessionDays[user.role], 'day');
  await tx.insertInto('sessions').values({ id, userId: user.id, expiresAt }).execute();
  return createSigner({ key: secret, algorithm: 'HS256' })({ uid: user.id, role: user.role, sid: id });
}

export async function revokeSession(tx: Tx, { id, sessionId }: Caller): Promise<void> {
  await tx.deleteFrom('sessions').where('id', '=', sessionId).execute();
  tx.publish({ type: 'revoke', userId: id, sessionId });
}

const selectCaller = prepared((db: Db, sessionId: string, now: Instant) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'sessions.id as sessionId', 'sessions.expiresAt'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.expiresAt', '>', now),
);

/** The token only names a session. Whether that still stands, and her role, are read on every request. */
export function authenticator({ db, clock, config }: Shop): Authenticate {
  const verify = createVerifier({ key: config.secret, algorithms: ['HS256'] });

  function sessionIdOf(token: string): string | undefined {
    try {
      return (verify(token) as { sid: string }).sid;
    } catch {
      return undefined;
    }
  }

  return async (token) => {
    const sessionId = sessionIdOf(token);
    if (!sessionId) return undefined;
    return (await selectCaller(db, sessionId, clock.now()))[0];
  };
}
