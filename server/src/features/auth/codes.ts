import type { RefusalCode } from '@home-saree/domain/contract';
import { codeResendSeconds } from '@home-saree/domain/rules/cutoffs';
import { secondsBetween } from '@home-saree/domain/rules/india-time';
import { countRows } from '../../core/db/count-rows';
import { nextNumber } from '../../core/db/counters';
import type { Tx } from '../../core/db/transact';
import { Refusal } from '../../core/refusal';
import type { Config, Shop } from '../../core/shop';
import { hasUsedGuesses, markRefused, recordEvent, whoMayGetCode, type Asker } from './limits';
import { spendPrintedCode } from './printed-code';
import { lockCode, storeCode } from './stored-codes';

const guessesPerCode = 5;

async function countSend(tx: Tx, config: Config, asker: Asker) {
  if (config.demo?.phones.includes(asker.phone)) return { onlyToAccounts: false, isWithheld: false };
  // Taking turns keeps requests for different phones, on any server, from passing a cap together.
  await nextNumber(tx, 'code');
  const who = await whoMayGetCode(tx, asker, config.codeSends);
  if (who === 'nobody') throw new Refusal('code_send_limit');
  const onlyToAccounts = who === 'accounts';
  const isWithheld =
    onlyToAccounts && (await countRows(tx.selectFrom('users').where('phone', '=', asker.phone))) === 0;
  await recordEvent(tx, isWithheld ? 'withheld' : 'send', asker);
  return { onlyToAccounts, isWithheld };
}

/** A withheld code is stored like any other, so that no later answer reveals who has an account. */
async function issueCode(tx: Tx, config: Config, asker: Asker) {
  const { phone } = asker;
  const last = await tx
    .insertInto('sign_in_codes')
    .values({ phone })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning('sentAt')
    .executeTakeFirstOrThrow();
  const seconds = last.sentAt ? Math.ceil(codeResendSeconds - secondsBetween(last.sentAt, tx.now)) : 0;
  if (seconds > 0) throw new Refusal('code_too_soon', { seconds });
  const counted = await countSend(tx, config, asker);
  return { ...counted, code: await storeCode(tx, config.secret, phone), at: tx.now };
}

export async function sendCode({ config, sms, log, transact }: Shop, asker: Asker) {
  const { code, at, onlyToAccounts, isWithheld } = await transact((tx) => issueCode(tx, config, asker));
  if (isWithheld) return { code, onlyToAccounts };
  const sending = sms.sendCode(asker.phone, code).catch(async (error: unknown) => {
    log.error(error);
    await transact((tx) => markRefused(tx, asker.phone, at));
    throw new Refusal('code_not_sent');
  });
  // While some codes are withheld, the wait for the others would give them away.
  if (onlyToAccounts) sending.catch(() => undefined);
  else await sending;
  return { code, onlyToAccounts };
}

/** Uses up the code, or says why not. It does not throw, because a wrong guess has to commit. */
export async function spendCode(
  tx: Tx,
  { secret }: Config,
  asker: Asker,
  code: string,
): Promise<RefusalCode | undefined> {
  if (await spendPrintedCode(tx, secret, asker, code)) return undefined;
  const issued = await lockCode(tx, secret, asker);
  if (await hasUsedGuesses(tx, asker.phone, tx.now)) return 'sign_in_locked';
  if (!issued) return 'code_expired';
  if (issued.guesses >= guessesPerCode) return 'code_guess_limit';
  return (await issued.guess(code)) ? undefined : 'code_incorrect';
}
