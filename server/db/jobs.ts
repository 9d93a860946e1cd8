// Recurring work, queued in PostgreSQL so that one process runs it however many there are.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Pool, QueryResult } from 'pg';
import PgBoss from 'pg-boss';
import type { Database } from './connection';
import { isDatabaseOutage } from './outage';

const RETRY_MS = 500;

export interface RecurringJob {
  name: string;
  cron: string;
  /** After this long a run counts as dead, and another may start. */
  limitSeconds: number;
  /** The signal fires when the server is shutting down. */
  run(signal: AbortSignal): Promise<unknown>;
}

export interface Jobs {
  /** The job runs once when the server starts listening, and then by its schedule. */
  add(job: RecurringJob): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export async function openJobs(db: Database, pool: Pool, log: FastifyBaseLogger): Promise<Jobs> {
  const stopping = new AbortController();
  const underWay = new Set<Promise<QueryResult>>();

  // pg-boss does not await the query that completes a job, so a failure there would end the process and
  // leave the job marked as running. Its queries therefore wait out an outage.
  async function queryPatiently(text: string, values: unknown[]): Promise<QueryResult> {
    for (;;) {
      try {
        return await pool.query(text, values);
      } catch (error) {
        if (!isDatabaseOutage(error) || stopping.signal.aborted) throw error;
        // Shutdown cuts the wait short, so the last try comes before the pool is closed.
        await sleep(RETRY_MS, undefined, { signal: AbortSignal.any([stopping.signal]) }).catch(() => {});
      }
    }
  }

  function executeSql(text: string, values: unknown[]): Promise<QueryResult> {
    const query = queryPatiently(text, values).finally(() => underWay.delete(query));
    underWay.add(query);
    return query;
  }

  const boss = new PgBoss({ db: { executeSql } });
  boss.on('error', (err) => log.warn({ err }, 'the job queue had an error'));
  const jobs: RecurringJob[] = [];

  // Two processes that create pg-boss's tables at once can deadlock, so they take turns.
  const inTurn = (setUp: () => Promise<unknown>): Promise<unknown> =>
    db.transaction().execute(async (turn) => {
      await sql`select pg_advisory_xact_lock(hashtext('faodoi.jobs'))`.execute(turn);
      return setUp();
    });

  await inTurn(() => boss.start());
  return {
    async add(job) {
      const { name, cron, limitSeconds } = job;
      // "stately" keeps at most one run waiting and one running.
      await inTurn(() =>
        boss.createQueue(name, { name, policy: 'stately', retryLimit: 0, expireInSeconds: limitSeconds }),
      );
      await boss.schedule(name, cron);
      jobs.push(job);
    },
    async start() {
      for (const { name, run } of jobs) {
        await boss.send(name, {});
        await boss.work(name, async () => {
          if (stopping.signal.aborted) return;
          await run(stopping.signal).catch((err: unknown) => log.error({ err, job: name }, 'a job failed'));
        });
      }
    },
    async stop() {
      stopping.abort();
      await boss.stop({ close: false, timeout: 10_000 });
      // pg-boss stops with a fetch still under way, and then needs the pool to complete what that brings.
      while (underWay.size > 0) {
        await Promise.allSettled(underWay);
        await nextTurn();
      }
    },
  };
}
