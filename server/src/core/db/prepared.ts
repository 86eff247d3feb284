import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db, Writer } from './database';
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
  else for (const key in value) shape += key + shapeOf(value[key as keyof object], values);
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

type Build<Handle, Args extends unknown[], Row> = (db: Handle, ...args: Args) => Compilable<Row>;

function runnerOf<Handle extends Db, Args extends unknown[], Row>(build: Build<Handle, Args, Row>) {
  const statements = new LRUCache<string, CompiledQuery<Row>>({ max: 100 });
  return (db: Handle, args: Args): QueryResult<Row> | Promise<QueryResult<Row>> => {
    const values: unknown[] = [];
    const { adapter } = db.getExecutor();
    const isSqlite = adapter instanceof Adapter;
    const shape = (isSqlite ? '' : 'pg') + shapeOf(args, values);
    let statement = statements.get(shape);
    if (!statement) statements.set(shape, (statement = build(db, ...withPlaceholders(args)).compile()));
    const parameters = statement.parameters.map((each) =>
      each instanceof Placeholder ? values[each.position] : each,
    );
    return (
      (isSqlite && adapter.runAtOnce<Row>(statement.sql, parameters, db.isTransaction)) ||
      db.executeQuery<Row>({ ...statement, parameters })
    );
  };
}

/**
 * For the queries that run most often, since building a statement costs several times what running it does.
 * `build` runs once for each shape of its arguments, on placeholders. So it may ask whether an argument is
 * undefined or how long a list is, but never what a value is.
 */
export function prepared<Handle extends Db, Args extends unknown[], Row>(build: Build<Handle, Args, Row>) {
  const run = runnerOf(build);
  return async (db: Handle, ...args: Args): Promise<Row[]> => {
    const result = run(db, args);
    return (result instanceof Promise ? await result : result).rows;
  };
}

/** The same for a guarded write, which answers whether it changed a row. `returning` would cost twice as much. */
export function preparedChange<Args extends unknown[]>(build: Build<Writer, Args, unknown>) {
  const run = runnerOf(build);
  return async (db: Writer, ...args: Args) => Boolean((await run(db, args)).numAffectedRows);
}

/** The row of a statement that always gives one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A row that must exist is missing.');
  return row;
}
