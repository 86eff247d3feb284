import { after } from '@home-saree/domain/rules/india-time';
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Tx } from '../../core/db/transact';
import { recordEvent, type Asker } from './limits';

export const codeLifeMinutes = 5;

const hashOf = (secret: string, phone: string, code: string) =>
  createHmac('sha256', secret).update(`code:${phone}:${code}`).digest('hex');

/** Makes a code in place of the last one. */
export async function storeCode(tx: Tx, secret: string, phone: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = { codeHash: hashOf(secret, phone, code), sentAt: tx.now, guesses: 0 };
  await tx
    .insertInto('sign_in_codes')
    .values({ phone, ...fresh })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Undefined if there is none, or it has run out. */
export async function lockCode(tx: Tx, secret: string, asker: Asker) {
  const { phone } = asker;
  const row = await tx
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('phone', '=', phone)
    .forUpdate()
    .executeTakeFirst();
  if (!row?.codeHash || !row.sentAt || tx.now >= after(row.sentAt, codeLifeMinutes, 'minute'))
    return undefined;
  const { codeHash, guesses } = row;

  /** A right guess uses the code up, and a wrong one is counted. */
  async function guess(code: string): Promise<boolean> {
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(hashOf(secret, phone, code)))) {
      await tx.deleteFrom('sign_in_codes').where('phone', '=', phone).execute();
      return true;
    }
    await tx
      .updateTable('sign_in_codes')
      .set({ guesses: guesses + 1 })
      .where('phone', '=', phone)
      .execute();
    await recordEvent(tx, 'miss', asker);
    return false;
  }
  return { guesses, guess };
}
