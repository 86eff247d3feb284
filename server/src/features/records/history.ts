import type { Role } from '@home-saree/domain/rules/roles';
import type { Db, Writer } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { groupBy } from '../../core/group-by';

const insertStep = prepared((db: Writer, step: Omit<Row<'history'>, 'seq'>) =>
  db.insertInto('history').values((eb) => ({
    ...step,
    seq: eb
      .selectFrom('history')
      .select((steps) => steps.fn.countAll<number>().as('steps'))
      .where('ownerId', '=', step.ownerId),
  })),
);

/** The record must be locked or new. */
export async function appendHistory(
  tx: Tx,
  ownerId: string,
  { event, status, note }: { event: string; status: string; note?: string },
) {
  await insertStep(tx, { ownerId, event, status, note: note || null, actorId: tx.actorId, at: tx.now });
}

const selectSteps = prepared((db: Db, ownerIds: string[]) =>
  db
    .selectFrom('history')
    .leftJoin('users', 'users.id', 'history.actorId')
    .select(['ownerId', 'event', 'status', 'note', 'at', 'users.name', 'users.phone', 'deletedAt'])
    .where('ownerId', 'in', ownerIds)
    .orderBy('seq'),
);

/** A look-up of each record's changes of status and, for operators, of who did what. */
export async function historyOf<Status extends string>(db: Db, ownerIds: string[], viewer: Role) {
  const stepsOf = groupBy(await selectSteps(db, ownerIds), (row) => row.ownerId);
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
