import { userInfo } from 'node:os';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from '../accounts/tables';
import type { ChatTables } from '../chat/tables';
import type { HotspotTables } from '../hotspots/tables';
import { StartError } from '../StartError';

export type Database = Kysely<HotspotTables & AccountTables & ChatTables>;

// As psql does. The driver reads only $USER, which services and containers often lack.
pg.defaults.user ??= userInfo().username;

export function connectionOptions(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    application_name: 'faodoi',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  };
}

/** Opens a pool and proves that it works. `db.destroy()` closes it. */
export async function connect(url: string, poolSize?: number): Promise<{ db: Database; pool: pg.Pool }> {
  const pool = new pg.Pool({ ...connectionOptions(url), min: 1, max: poolSize });
  // A dropped connection fails its own query and is replaced. Unheard, its event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    await db.selectNoFrom((row) => row.lit(1).as('one')).execute();
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartError(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
    );
  }
  return { db, pool };
}
