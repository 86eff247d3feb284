// Where Kysely's own SQLite dialect does not suit the shop.
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type QueryResult,
  type SqliteStatement,
} from 'kysely';
import { setTimeout } from 'node:timers/promises';

export const busyMs = 10_000;

export class WritingDriver extends SqliteDriver {
  // A command may be writing to the same file, and a plain `begin` would fail instead of waiting for it.
  override async beginTransaction(connection: DatabaseConnection) {
    const run = (text: string) => connection.executeQuery(CompiledQuery.raw(text));
    // SQLite's own wait would stop every request in this process, so the waiting is done here.
    for (const giveUpAt = performance.now() + busyMs; ; await setTimeout(1)) {
      await run('pragma busy_timeout = 0');
      try {
        return void (await run('begin immediate'));
      } catch (error) {
        const isBusy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!isBusy || performance.now() > giveUpAt) throw error;
      }
    }
  }

  // After some errors SQLite has already rolled back, and saying so would hide the error that matters.
  override async rollbackTransaction(connection: DatabaseConnection) {
    await super.rollbackTransaction(connection).catch((error: Error) => {
      if (!error.message.includes('no transaction is active')) throw error;
    });
  }
}

export class Compiler extends SqliteQueryCompiler {
  // A writer holds the whole database, so the row locks that PostgreSQL needs are left out.
  protected override visitSelectModifier(node: Parameters<SqliteQueryCompiler['visitSelectModifier']>[0]) {
    if (node.modifier === 'Distinct') super.visitSelectModifier(node);
  }

  // With a bare parameter as its limit, SQLite plans the statement afresh on every run.
  protected override visitLimit(node: Parameters<SqliteQueryCompiler['visitLimit']>[0]) {
    super.visitLimit(node);
    this.append(' + 0');
  }
}

export class Adapter extends SqliteAdapter {
  constructor(
    private readonly connection: Sqlite.Database,
    private readonly statementOf: (text: string) => SqliteStatement,
  ) {
    super();
  }

  /** Skips Kysely's queue for the connection. It gives nothing while another's transaction has it. */
  runAtOnce<Row>(text: string, parameters: unknown[], inTransaction: boolean): QueryResult<Row> | undefined {
    if (inTransaction !== this.connection.inTransaction) return undefined;
    const statement = this.statementOf(text);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  // So that a migration is applied whole or not at all.
  override get supportsTransactionalDdl() {
    return true;
  }
}
