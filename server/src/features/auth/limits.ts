import { after, type Instant } from '@home-saree/domain/rules/india-time';
import { countRows } from '../../core/db/count-rows';
import type { Db } from '../../core/db/database';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Config } from '../../core/shop';

type Kind = Row<'sign_in_events'>['kind'];
type Caps = Config['codeSends'];

export interface Asker {
  phone: string;
  /** As `networkOf` gives it. */
  ip: string;
}

const missesPerPhoneDay = 20;
/** This part of the day's codes goes only to accounts, so that made-up numbers cannot use them all. */
const reservedShare = 0.1;

export async function recordEvent(tx: Tx, kind: Kind, asker: Asker): Promise<void> {
  await tx
    .insertInto('sign_in_events')
    .values({ kind, ...asker, at: tx.now })
    .execute();
}

export function recentEvents(
  db: Db,
  now: Instant,
  kinds: Kind[],
  within: 'hour' | 'day',
  from: Partial<Asker> = {},
) {
  return countRows(
    db
      .selectFrom('sign_in_events')
      .where('kind', 'in', kinds)
      .where((eb) => eb.and(from))
      .where('at', '>', after(now, -1, within)),
  );
}

async function hasUsedSends(db: Db, phone: string, caps: Caps, now: Instant): Promise<boolean> {
  const sends = (within: 'hour' | 'day') => recentEvents(db, now, ['send', 'withheld'], within, { phone });
  return (await sends('hour')) >= caps.perPhoneHour || (await sends('day')) >= caps.perPhoneDay;
}

export async function hasUsedGuesses(db: Db, phone: string, now: Instant): Promise<boolean> {
  return (await recentEvents(db, now, ['miss'], 'day', { phone })) >= missesPerPhoneDay;
}

export async function isLockedOut(db: Db, phone: string, caps: Caps, now: Instant): Promise<boolean> {
  return (await hasUsedGuesses(db, phone, now)) || hasUsedSends(db, phone, caps, now);
}

export async function whoMayGetCode(tx: Tx, { phone, ip }: Asker, caps: Caps) {
  if (await hasUsedSends(tx, phone, caps, tx.now)) return 'nobody';
  const fromAddress = await recentEvents(tx, tx.now, ['send', 'withheld', 'refused'], 'hour', { ip });
  if (fromAddress >= caps.perIpHour) return 'nobody';
  // A call that timed out may have been sent and charged for.
  const left = caps.perDay - (await recentEvents(tx, tx.now, ['send', 'refused'], 'day'));
  if (left <= 0) return 'nobody';
  return left <= caps.perDay * reservedShare ? 'accounts' : 'anyone';
}

/** A fault of the SMS service must not use up her own codes. */
export async function markRefused(tx: Tx, phone: string, at: Instant): Promise<void> {
  await tx
    .updateTable('sign_in_events')
    .set({ kind: 'refused' })
    .where((eb) => eb.and({ kind: 'send', phone, at }))
    .execute();
}

/** Lifts every limit on one phone. */
export async function forgetSignIns(tx: Tx, phone: string): Promise<void> {
  await tx.deleteFrom('sign_in_events').where('phone', '=', phone).execute();
}

export async function forgetOldSignIns(tx: Tx): Promise<void> {
  const dayAgo = after(tx.now, -1, 'day');
  await tx.deleteFrom('sign_in_events').where('at', '<', dayAgo).execute();
  await tx.deleteFrom('sign_in_codes').where('sentAt', '<', dayAgo).execute();
  await tx.deleteFrom('sessions').where('expiresAt', '<', tx.now).execute();
}
