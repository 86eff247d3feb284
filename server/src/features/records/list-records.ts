import { sql, type SelectQueryBuilder } from 'kysely';
import { newestFirst, paged, type Ordering, type PageRequest } from '../../core/db/paged';
import type { Viewer } from '../../core/http/handlers';

type RecordTable = 'orders' | 'bookings';

interface RecordQuery extends PageRequest {
  userId?: string;
  status?: string;
  active?: boolean;
  sort: 'newest' | 'slot';
}

export function recordOrdering(table: RecordTable, sort: RecordQuery['sort']): Ordering {
  if (sort === 'newest') return newestFirst(table);
  return { by: { [`${table}.startsAt`]: 'string', [`${table}.id`]: 'string' }, direction: 'asc' };
}

/** A page of the orders or bookings that the viewer may see. */
export function listRecords<Schema, Table extends keyof Schema & RecordTable, Row extends object>(
  records: SelectQueryBuilder<Schema, Table, Row>,
  { table, activeStatuses }: { table: Table; activeStatuses: readonly string[] },
  query: RecordQuery,
  viewer: Viewer,
) {
  // The `|| ''` keeps the database on one shopper's few records, where it would otherwise read all of a status.
  const status = query.userId || viewer.role === 'shopper' ? sql`status || ''` : sql`status`;
  if (query.userId) records = records.where(sql`"userId"`, '=', query.userId);
  if (query.status) records = records.where(status, '=', query.status);
  if (query.active !== undefined)
    records = records.where(status, query.active ? 'in' : 'not in', activeStatuses);
  // And this keeps it off every visit that a stylist ever made.
  if (query.active && viewer.role === 'stylist')
    records = records.clearWhere().where(sql`id`, 'in', records.clearSelect().select(sql`id`.as('id')));
  return paged(records, recordOrdering(table, query.sort), query);
}
