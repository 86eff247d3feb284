// Folders, databases and buckets that last for one test.
import { AwsClient } from 'aws4fetch';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { openPostgres } from '../../src/core/db/postgres';

const { TEST_DATABASE_URL, TEST_S3_URL, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = process.env;

/** `.ci/with-services` provides both. */
export const hasServices = Boolean(TEST_DATABASE_URL && TEST_S3_URL);

export function freshFolder(): string {
  const dir = mkdtempSync(join(tmpdir(), 'home-saree-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

export async function freshPostgresUrl(): Promise<string> {
  const name = `shop_${randomUUID().replaceAll('-', '')}`;
  const admin = openPostgres(TEST_DATABASE_URL);
  await sql`create database ${sql.id(name)}`.execute(admin.writes);
  onTestFinished(async () => {
    await sql`drop database ${sql.id(name)} with (force)`.execute(admin.writes);
    await admin.close();
  });
  return TEST_DATABASE_URL.replace(/\/\w+(\?|$)/, `/${name}$1`);
}

/** The settings of an empty database and an empty bucket. */
export async function freshServices() {
  const url = `${TEST_S3_URL}/shop-${randomUUID()}`;
  const keys = { accessKeyId: TEST_S3_ACCESS_KEY_ID, secretAccessKey: TEST_S3_SECRET_ACCESS_KEY };
  const made = await new AwsClient({ ...keys, service: 's3', region: 'us-east-1' }).fetch(url, {
    method: 'PUT',
  });
  expect(made.status, await made.text()).toBe(200);
  return {
    DATABASE_URL: await freshPostgresUrl(),
    S3_BUCKET_URL: url,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: keys.accessKeyId,
    S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
  };
}
