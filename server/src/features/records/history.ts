import type { Role } from '@home-saree/domain/rules/roles';
import type { Db } from '../../core/db/database';
import type { Tx } from '../../core/db/transact';
import { groupBy } from '../../core/group-by';

/** The record must be locked or new. */
export async function appendHistory(
  tx: Tx,
  ownerId: string,
  step: { event: string; status: string; note?: string },
) {
  await tx
    .insertInto('history')
    .values((eb) => ({
      ownerId,
      seq: eb
        .selectFrom('history')
        .select((steps) => steps.fn.countAll<number>().as('steps'))
        .where('ownerId', '=', ownerId),
      event: step.event,
      status: step.status,
      note: step.note || null,
      actorId: tx.actorId,
      at: tx.now,
    }))
    .execute();
}

/** A look-up of each record's changes of status and, for operators, of who did what. */
export async function historyOf<Status extends string>(db: Db, ownerIds: string[], viewer: Role) {
  const rows = await db
    .selectFrom('history')
    .leftJoin('users', 'users.id', 'history.actorId')
    .select(['ownerId', 'event', 'status', 'note', 'at', 'users.name', 'users.phone', 'deletedAt'])
    .where('ownerId', 'in', ownerIds)
    .orderBy('seq')
    .execute();
  const stepsOf = groupBy(rows, (row) => row.ownerId);
  return (ownerId: string) => {
    const steps = stepsOf(ownerId);
    return {
      history: steps
        .filter((step, index) => step.status !== steps[index - 1]?.status)
        .map(({ status, at }) => ({ status: status as Status, at })),
      log:
        viewer === 'operator'
          ? steps.map((step) => ({ ...step, by: step.deletedAt ? null : step.name || step.phone }))
          : [],
    };
  };
}
