import { after, type Instant } from '@home-saree/domain/rules/india-time';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { hash, randomUUID } from 'node:crypto';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Authenticate } from '../../core/http/handlers';
import { newSecret } from '../../core/ids';
import type { Shop } from '../../core/shop';

const sessionDays = { shopper: 90, stylist: 30, operator: 30 };

const hashOf = (key: string) => hash('sha256', key, 'base64url');

export async function openSession(tx: Tx, user: Row<'users'>, secret: string): Promise<string> {
  const [id, key] = [randomUUID(), newSecret()];
  const expiresAt = after(tx.now, sessionDays[user.role], 'day');
  await tx
    .insertInto('sessions')
    .values({ id, keyHash: hashOf(key), userId: user.id, expiresAt })
    .execute();
  return createSigner({ key: secret, algorithm: 'HS256' })({ uid: user.id, role: user.role, sid: id, key });
}

export async function revokeSession(tx: Tx, sessionId: string): Promise<void> {
  const ended = await tx
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .returning('userId')
    .executeTakeFirst();
  if (ended) tx.publish({ type: 'revoke', userId: ended.userId, sessionId });
}

export async function signOutEverywhere(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('sessions').where('userId', '=', userId).execute();
  tx.publish({ type: 'revoke', userId });
}

const selectCaller = prepared((db: Db, sessionId: string, keyHash: string, now: Instant) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'sessions.id as sessionId', 'sessions.expiresAt'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.keyHash', '=', keyHash)
    .where('sessions.expiresAt', '>', now),
);

/** The token only names a session and holds its key. Whether that still stands, and her role, are read on every request. */
export function authenticator({ db, clock, config }: Shop): Authenticate {
  const verify = createVerifier({ key: config.secret, algorithms: ['HS256'] });

  function sessionOf(token: string) {
    try {
      const { sid, key } = verify(token) as { sid: string; key: string };
      return { id: sid, keyHash: hashOf(key) };
    } catch {
      return undefined;
    }
  }

  // A signature that was right once stays right.
  const verified = new LRUCache<string, { id: string; keyHash: string }>({ max: 10_000 });

  return async (token) => {
    const session = verified.get(token) ?? sessionOf(token);
    if (session) verified.set(token, session);
    return session && (await selectCaller(db, session.id, session.keyHash, clock.now()))[0];
  };
}
