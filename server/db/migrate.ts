// Released migrations are never edited: a change to the schema is a new file, added to this list.
import { Migrator } from 'kysely';
import type { Database } from './connection';
import * as hotspots from './migrations/0001-hotspots';
import * as accounts from './migrations/0002-accounts';
import * as chat from './migrations/0003-chat';

const MIGRATIONS = { '0001-hotspots': hotspots, '0002-accounts': accounts, '0003-chat': chat };

/** Runs in one transaction under Kysely's advisory lock, so processes that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
