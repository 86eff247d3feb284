import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './database';
import { Adapter } from './sqlite-dialect';

/** Stands for a value while a statement is built. */
class Placeholder {
  constructor(readonly position: number) {}

  [Symbol.toPrimitive](): never {
    throw new Error('A prepared query may pass its values on, but not compute with them.');
  }
}

const isLeaf = (value: unknown) => typeof value !== 'object' || value === null;

/** Collects the values, and describes everything else: the keys, the lengths, and what is undefined. */
function shapeOf(value: unknown, values: unknown[]): string {
  if (value === undefined) return '-';
  if (isLeaf(value)) {
    values.push(value);
    return '?';
  }
  let shape = '(';
  if (Array.isArray(value)) for (const item of value) shape += shapeOf(item, values);
  else for (const [key, item] of Object.entries(value as object)) shape += key + shapeOf(item, values);
  return `${shape})`;
}

function withPlaceholders<Args>(args: Args): Args {
  let position = 0;
  function replace(value: unknown): unknown {
    if (value === undefined) return value;
    if (isLeaf(value)) return new Placeholder(position++);
    if (Array.isArray(value)) return value.map(replace);
    return Object.fromEntries(Object.entries(value as object).map(([key, item]) => [key, replace(item)]));
  }
  return replace(args) as Args;
}

/**
 * For the queries that run most often, since building a statement costs several times what running it does.
 * `build` runs once for each shape of its arguments, on placeholders. So it may ask whether an argument is
 * undefined or how long a list is, but never what a value is.
 */
export function prepared<Handle extends Db, Args extends unknown[], Row>(
  build: (db: Handle, ...args: Args) => Compilable<Row>,
): (db: Handle, ...args: Args) => Promise<Row[]> {
  const statements = new LRUCache<string, CompiledQuery<Row>>({ max: 100 });
  return async (db, ...args) => {
    const values: unknown[] = [];
    const { adapter } = db.getExecutor();
    const shape = adapter.constructor.name + shapeOf(args, values);
    let statement = statements.get(shape);
    if (!statement) statements.set(shape, (statement = build(db, ...withPlaceholders(args)).compile()));
    const parameters = statement.parameters.map((each) =>
      each instanceof Placeholder ? values[each.position] : each,
    );
    const rows =
      adapter instanceof Adapter && adapter.rowsAtOnce(statement.sql, parameters, db.isTransaction);
    return (rows as Row[]) || (await db.executeQuery<Row>({ ...statement, parameters })).rows;
  };
}

/** The row of a statement that always gives one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A row that must exist is missing.');
  return row;
}
