// Gives the server its migrated database, the event bus and the job queue, and closes them in order.
import fp from 'fastify-plugin';
import type { Pool } from 'pg';
import { openBus, type Bus } from './bus';
import { connect, type Database } from './connection';
import { openJobs, type Jobs } from './jobs';
import { migrate } from './migrate';

declare module 'fastify' {
  interface FastifyInstance {
    db: Database;
    /** The pool under `db`, for the prepared statements that Kysely cannot make. */
    pool: Pool;
    bus: Bus;
    jobs: Jobs;
  }
}

export const database = fp(async (app) => {
  const { DATABASE_URL, DATABASE_POOL_SIZE } = app.settings;
  const { db, pool } = await connect(DATABASE_URL, DATABASE_POOL_SIZE);
  app
    .decorate('db', db)
    .decorate('pool', pool)
    .addHook('onClose', () => db.destroy());
  await migrate(db);

  const bus = await openBus(DATABASE_URL, app.log);
  app.decorate('bus', bus).addHook('onClose', () => bus.close());

  const jobs = await openJobs(db, pool, app.log);
  app.decorate('jobs', jobs).addHook('onClose', () => jobs.stop());
  app.addHook('onListen', () => jobs.start());
});
