import type { Tx } from './transact';

/** The row stays locked until commit, so this also makes writers of one kind take turns. A step of 0 does only that. */
export async function nextNumber(
  tx: Tx,
  name: 'record' | 'tag' | 'category' | 'import' | 'offer' | 'complaint' | 'staff' | 'settings' | 'code',
  { step = 1 } = {},
): Promise<number> {
  const { value } = await tx
    .updateTable('counters')
    .set((eb) => ({ value: eb('value', '+', step) }))
    .where('name', '=', name)
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
