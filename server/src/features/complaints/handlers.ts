import type { complaintRoutes } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { countRows } from '../../core/db/count-rows';
import { nextNumber } from '../../core/db/counters';
import { wholeList } from '../../core/db/paged';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import type { Handlers } from '../../core/http/handlers';
import { newId } from '../../core/ids';
import { found, Refusal } from '../../core/refusal';
import { lockUser } from '../accounts';
import { notify, type Notice } from '../notifications';
import { ownRecord } from '../records';

async function tell(tx: Tx, { userId, ownerId, number }: Row<'complaints'>, notice: Notice): Promise<void> {
  const { kind } = await ownRecord(tx, ownerId, { id: userId, role: 'shopper' });
  await notify(tx, [userId], { kind, targetId: ownerId, path: screenPaths[kind](ownerId) }, notice, {
    number,
  });
  tx.changed('complaints', { userIds: [userId], desk: true });
}

export const complaintHandlers: Handlers<typeof complaintRoutes> = {
  async 'GET /complaints'({ db, caller, query: { ownerId } }) {
    await ownRecord(db, ownerId, caller);
    return wholeList(
      await db
        .selectFrom('complaints')
        .selectAll()
        .where('ownerId', '=', ownerId)
        .orderBy('number')
        .execute(),
    );
  },

  'POST /complaints': ({ write, caller, body }) =>
    write(async (tx) => {
      await ownRecord(tx, body.ownerId, caller);
      found(await lockUser(tx, caller.id));
      const openCount = await countRows(
        tx.selectFrom('complaints').where('userId', '=', caller.id).where('reply', 'is', null),
      );
      if (openCount >= limits.openComplaints)
        throw new Refusal('complaint_limit', { limit: limits.openComplaints });
      const complaint = await tx
        .insertInto('complaints')
        .values({
          ...body,
          id: newId(),
          number: await nextNumber(tx, 'complaint'),
          userId: caller.id,
          createdAt: tx.now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      await tell(tx, complaint, 'complaintTaken');
      return complaint;
    }),

  'POST /complaints/:id/reply': ({ write, params, body: { reply } }) =>
    write(async (tx) => {
      const complaint = found(
        await tx
          .selectFrom('complaints')
          .selectAll()
          .where('id', '=', params.id)
          .forNoKeyUpdate()
          .executeTakeFirst(),
      );
      if (complaint.reply !== null) throw new Refusal('wrong_status');
      await tx
        .updateTable('complaints')
        .set({ reply, repliedAt: tx.now })
        .where('id', '=', params.id)
        .execute();
      await tell(tx, complaint, 'complaintAnswered');
      return { ...complaint, reply, repliedAt: tx.now };
    }),
};
