// Makes and drops databases on the developer's own PostgreSQL, for dev, the tests and the benchmarks.
import { sql } from 'kysely';
import { connect, type Database } from '../server/db/connection';
import { StartError } from '../server/StartError';

const SERVER_URL = process.env.DATABASE_URL?.trim() || 'postgres://localhost:5432/postgres';
const DUPLICATE_DATABASE = '42P04';
const NO_PRIVILEGE = '42501';

function urlOf(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

async function onServer(work: (db: Database) => Promise<unknown>): Promise<void> {
  const { db } = await connect(urlOf('postgres'), 1);
  await work(db).finally(() => db.destroy());
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  try {
    await onServer((db) =>
      sql`create database ${sql.id(name)} encoding 'UTF8' template template0`.execute(db),
    );
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === NO_PRIVILEGE) {
      throw new StartError(
        'This PostgreSQL role cannot create databases. Give it CREATEDB, or set DATABASE_URL to one that can.',
      );
    }
    if (code !== DUPLICATE_DATABASE) throw error;
  }
  return urlOf(name);
}

export function dropDatabase(name: string): Promise<void> {
  return onServer((db) => sql`drop database if exists ${sql.id(name)} with (force)`.execute(db));
}
