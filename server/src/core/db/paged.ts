import { sql, type SelectQueryBuilder } from 'kysely';
import { Refusal } from '../refusal';

export interface Ordering {
  /** Selected columns, in order, with their types. The last must be unique. */
  by: Record<string, 'string' | 'number'>;
  direction: 'asc' | 'desc';
}

export interface PageRequest {
  limit: number;
  cursor?: string;
}

export const newestFirst = (table: string): Ordering => ({
  by: { [`${table}.id`]: 'string' },
  direction: 'desc',
});

function readCursor(cursor: string, ordering: Ordering): (string | number)[] {
  const parts = Buffer.from(cursor, 'base64url').toString().split('|');
  const types = Object.values(ordering.by);
  const fits = (part: string, index: number) =>
    (types[index] === 'number' ? /^\d{1,15}$/ : /^[\w:.-]+$/).test(part);
  if (parts.length !== types.length || !parts.every(fits)) {
    throw new Refusal('invalid', { field: 'cursor', problem: 'must be the nextCursor of the page before' });
  }
  return parts.map((part, index) => (types[index] === 'number' ? Number(part) : part));
}

/** One page by keyset, so that a deep page costs what the first does. */
export async function paged<Schema, Table extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  ordering: Ordering,
  { limit, cursor }: PageRequest,
): Promise<{ items: Row[]; nextCursor: string | null }> {
  const columns = Object.keys(ordering.by);
  const refs = columns.map((column) => sql.ref(column));
  for (const ref of refs) query = query.orderBy(ref, ordering.direction);
  if (cursor) {
    const past = sql.raw(ordering.direction === 'asc' ? '>' : '<');
    query = query.where(
      sql<boolean>`(${sql.join(refs)}) ${past} (${sql.join(readCursor(cursor, ordering))})`,
    );
  }

  const rows = (await query.limit(limit + 1).execute()) as Row[];
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const last = items.at(-1) as Record<string, unknown>;
  const position = columns.map((column) => last[column.replace(/^.*\./, '')]).join('|');
  return { items, nextCursor: Buffer.from(position).toString('base64url') };
}

/** A list that its own limit keeps short. */
export const wholeList = <Row>(items: Row[]) => ({ items, nextCursor: null });
