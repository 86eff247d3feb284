// Every history starts from a copy of one prepared database.
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { openPostgres } from '../../src/core/db/postgres';
import { openSqlite } from '../../src/core/db/sqlite';

export function sqliteDatabases(folder: string) {
  const fileOf = (name) => join(folder, `${name}.sqlite`);
  return {
    async create(template?: string) {
      const name = randomUUID();
      if (template) copyFileSync(fileOf(template), fileOf(name));
      return { name, database: openSqlite(fileOf(name)) };
    },
    drop: async (name) => rmSync(fileOf(name)),
    close: async () => undefined,
  };
}

export function postgresDatabases(url: string) {
  const admin = openPostgres(url);
  return {
    async create(template = 'template1') {
      const name = `shop_${randomUUID().replaceAll('-', '')}`;
      await sql`create database ${sql.id(name)} template ${sql.id(template)}`.execute(admin.writes);
      return { name, database: openPostgres(url.replace(/\/\w+(\?|$)/, `/${name}$1`)) };
    },
    drop: (name) => sql`drop database ${sql.id(name)} with (force)`.execute(admin.writes),
    close: () => admin.close(),
  };
}
