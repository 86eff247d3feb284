import type { Tx } from './transact';

/** The row stays locked until commit, so this also makes writers of one kind take turns. */
export async function nextNumber(
  tx: Tx,
  name: 'record' | 'tag' | 'category' | 'offer' | 'complaint' | 'staff' | 'settings' | 'code',
): Promise<number> {
  const { value } = await tx
    .updateTable('counters')
    .set((eb) => ({ value: eb('value', '+', 1) }))
    .where('name', '=', name)
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
