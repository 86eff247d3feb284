// A code from the server's own terminal. It is kept and counted apart from the phone's SMS code, so that a stranger
// who goes on asking and guessing can neither replace it nor lock it.
import type { Tx } from '../../core/db/transact';
import { forgetSignIns, recentEvents, type Asker } from './limits';
import { lockCode, storeCode } from './stored-codes';

const guesses = { perAddress: 5, inAll: 100 };
const printedFor = (phone: string) => `printed ${phone}`;

/** Lifts the phone's limits too. */
export async function issuePrintedCode(tx: Tx, secret: string, phone: string): Promise<string> {
  await forgetSignIns(tx, phone);
  await forgetSignIns(tx, printedFor(phone));
  return storeCode(tx, secret, printedFor(phone));
}

export async function spendPrintedCode(
  tx: Tx,
  secret: string,
  { phone, ip }: Asker,
  code: string,
): Promise<boolean> {
  const asker = { phone: printedFor(phone), ip };
  const printed = await lockCode(tx, secret, asker);
  if (!printed || printed.guesses >= guesses.inAll) return false;
  if ((await recentEvents(tx, tx.now, ['miss'], 'hour', asker)) >= guesses.perAddress) return false;
  return printed.guess(code);
}
