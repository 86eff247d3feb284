import type { Tx } from '../../core/db/transact';
import { Refusal } from '../../core/refusal';

export async function setPushToken(tx: Tx, sessionId: string, token: string | null): Promise<void> {
  const session = await tx
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!session) throw new Refusal('signed_out');
  await tx.deleteFrom('push_tokens').where('sessionId', '=', sessionId).execute();
  if (token === null) return;
  await tx
    .insertInto('push_tokens')
    .values({ token, sessionId })
    // A phone that changes hands must stop getting the last owner's pushes.
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
    .execute();
}
