import { insertMany } from '../../core/db/insert-many';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { enqueue } from '../../core/outbox/jobs';
import type { Content, Notice, NoticeValues } from './wording';

export type Subject = Pick<Row<'notifications'>, 'kind' | 'targetId' | 'path'>;

/** The rows commit with their event; the pushes follow through the outbox. */
export async function sendNotifications(
  tx: Tx,
  userIds: string[],
  subject: Subject,
  content: Content,
): Promise<void> {
  if (userIds.length === 0) return;
  const message = { content: JSON.stringify(content), ...subject };
  const rows = userIds.map((userId) => ({ id: newId(), userId, at: tx.now, ...message }));
  await insertMany(tx, 'notifications', rows);
  await enqueue(
    tx,
    'push',
    { notificationIds: rows.map((row) => row.id) },
    { bulk: message.kind === 'offer' },
  );
  tx.changed('notifications', { userIds });
}

export function notify(
  tx: Tx,
  userIds: (string | null)[],
  subject: Subject,
  notice: Notice,
  values: NoticeValues,
) {
  return sendNotifications(
    tx,
    userIds.filter((userId) => userId !== null),
    subject,
    { notice, values },
  );
}
