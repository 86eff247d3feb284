import { normalisePhone } from '@home-saree/domain/rules/patterns';
import { codeLifeMinutes, issuePrintedCode } from '../features/auth';
import { CommandError } from './command-error';
import { commandTransactor } from './command-transactor';
import { openDataFolder } from './data-folder';

/** It is safe while the shop is selling. */
export async function unlock({ data, phone: typed }: { data: string; phone: string }): Promise<void> {
  const phone = normalisePhone(typed);
  const { database, secret } = await openDataFolder(data, 'live');
  const transact = commandTransactor(database);
  const { code, role } = await transact(async (tx) => {
    const user = await tx.selectFrom('users').select('role').where('phone', '=', phone).executeTakeFirst();
    if (!user) throw new CommandError(`No account has the number ${typed}.`);
    return { ...user, code: await issuePrintedCode(tx, secret, phone) };
  }).finally(() => database.close());

  console.log(
    `Lifted the limits on ${phone} (${role}). Ask for a code in the app, then type this one: ${code}`,
  );
  console.log(`It works once, for ${codeLifeMinutes} minutes, even if the app cannot send one.`);
}
