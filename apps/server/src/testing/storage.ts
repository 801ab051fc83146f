import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { Storage } from '../db/open';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export interface TempStorage extends Storage {
  remove(): Promise<void>;
}

/** Runs a statement on the test PostgreSQL server, outside any test's own database. */
export async function administer(statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: POSTGRES_URL });
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** An empty folder and, when the tests run on PostgreSQL, an empty database. */
export async function tempStorage(postgresUrl = POSTGRES_URL): Promise<TempStorage> {
  const dataDir = await mkdtemp(join(tmpdir(), 'cashier-test-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  if (!postgresUrl) return { dataDir, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    dataDir,
    databaseUrl: url.href,
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
