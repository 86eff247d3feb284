import { sql } from 'kysely';

/** A prefix as a range, which an index serves on both databases. The column must sort by bytes. */
export function startsWith(column: string, prefix: string) {
  return sql<boolean>`(${sql.ref(column)} >= ${prefix} and ${sql.ref(column)} < ${prefix} || ${'\u{10FFFF}'})`;
}
