import { sql, type Expression, type SqlBool } from 'kysely';

const mostJoins = 6;

/**
 * PostgreSQL plans each subquery among the conditions as a join, and takes seconds to order a hundred of them.
 * Beneath `is true`, one is only a filter.
 */
export function withFewJoins(conditions: Expression<SqlBool>[]): Expression<SqlBool>[] {
  return conditions.map((condition, index) => (index < mostJoins ? condition : sql`(${condition}) is true`));
}
