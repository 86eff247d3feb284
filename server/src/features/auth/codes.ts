import type { RefusalCode } from '@home-saree/domain/contract';
import { codeResendSeconds } from '@home-saree/domain/rules/cutoffs';
import { after, secondsBetween } from '@home-saree/domain/rules/india-time';
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { countRows } from '../../core/db/count-rows';
import { nextNumber } from '../../core/db/counters';
import type { Tx } from '../../core/db/transact';
import { Refusal } from '../../core/refusal';
import type { Config } from '../../core/shop';

const codeLifeMinutes = 5;
const guesses = { perCode: 5, perPhoneDay: 20 };

interface Asker {
  phone: string;
  ip: string;
}

const hashOf = (config: Config, phone: string, code: string) =>
  createHmac('sha256', config.secret).update(`code:${phone}:${code}`).digest('hex');

function recentEvents(tx: Tx, kind: 'send' | 'miss', within: 'hour' | 'day', from: Partial<Asker> = {}) {
  return countRows(
    tx
      .selectFrom('sign_in_events')
      .where((eb) => eb.and({ kind, ...from }))
      .where('at', '>', after(tx.now, -1, within)),
  );
}

async function isOverSendCap(tx: Tx, { phone, ip }: Asker, caps: Config['codeSends']): Promise<boolean> {
  return (
    (await recentEvents(tx, 'send', 'hour', { phone })) >= caps.perPhoneHour ||
    (await recentEvents(tx, 'send', 'day', { phone })) >= caps.perPhoneDay ||
    (await recentEvents(tx, 'send', 'hour', { ip })) >= caps.perIpHour ||
    (await recentEvents(tx, 'send', 'day')) >= caps.perDay
  );
}

/** Makes a code in place of the last one. It never looks at accounts, so it cannot reveal who has one. */
export async function issueCode(tx: Tx, config: Config, asker: Asker): Promise<string> {
  const { phone } = asker;
  const last = await tx
    .insertInto('sign_in_codes')
    .values({ phone })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning('sentAt')
    .executeTakeFirstOrThrow();
  const seconds = last.sentAt ? Math.ceil(codeResendSeconds - secondsBetween(last.sentAt, tx.now)) : 0;
  if (seconds > 0) throw new Refusal('code_too_soon', { seconds });

  if (!config.demo?.phones.includes(phone)) {
    // Taking turns keeps requests for different phones, on any server, from passing a cap together.
    await nextNumber(tx, 'code');
    if (await isOverSendCap(tx, asker, config.codeSends)) throw new Refusal('code_send_limit');
    await tx
      .insertInto('sign_in_events')
      .values({ kind: 'send', ...asker, at: tx.now })
      .execute();
  }

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await tx
    .updateTable('sign_in_codes')
    .set({ codeHash: hashOf(config, phone, code), sentAt: tx.now, guesses: 0 })
    .where('phone', '=', phone)
    .execute();
  return code;
}

/** Uses up the code, or says why not. It does not throw, because a wrong guess has to commit. */
export async function spendCode(
  tx: Tx,
  config: Config,
  asker: Asker,
  code: string,
): Promise<RefusalCode | undefined> {
  const { phone } = asker;
  const issued = await tx
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('phone', '=', phone)
    .forUpdate()
    .executeTakeFirst();
  if ((await recentEvents(tx, 'miss', 'day', { phone })) >= guesses.perPhoneDay) return 'sign_in_locked';
  if (!issued?.codeHash || !issued.sentAt) return 'code_expired';
  if (tx.now >= after(issued.sentAt, codeLifeMinutes, 'minute')) return 'code_expired';
  if (issued.guesses >= guesses.perCode) return 'code_guess_limit';

  if (timingSafeEqual(Buffer.from(issued.codeHash), Buffer.from(hashOf(config, phone, code)))) {
    await tx.deleteFrom('sign_in_codes').where('phone', '=', phone).execute();
    return undefined;
  }
  await tx
    .updateTable('sign_in_codes')
    .set({ guesses: issued.guesses + 1 })
    .where('phone', '=', phone)
    .execute();
  await tx
    .insertInto('sign_in_events')
    .values({ kind: 'miss', ...asker, at: tx.now })
    .execute();
  return 'code_incorrect';
}

export async function forgetOldSignIns(tx: Tx): Promise<void> {
  const dayAgo = after(tx.now, -1, 'day');
  await tx.deleteFrom('sign_in_events').where('at', '<', dayAgo).execute();
  await tx.deleteFrom('sign_in_codes').where('sentAt', '<', dayAgo).execute();
  await tx.deleteFrom('sessions').where('expiresAt', '<', tx.now).execute();
}
