import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connect } from '../../server/db/connection';
import { openJobs } from '../../server/db/jobs';
import { createStorage } from '../support/server';

test('a job that is fetched during shutdown is neither run nor left marked as running', async () => {
  const storage = await createStorage();
  const { db, pool } = await connect(storage.env.DATABASE_URL, 3);
  onTestFinished(() => db.destroy().then(storage.remove));
  const slowPool = {
    async query(text, values) {
      const result = await pool.query(text, values);
      if (result.rows?.some(({ id, name }) => id && name === 'late')) await sleep(700);
      return result;
    },
  };
  const jobs = await openJobs(db, slowPool, console);
  const run = vi.fn(async () => {});
  await jobs.add({ name: 'late', cron: '0 0 29 2 *', limitSeconds: 60, run });
  await jobs.start();
  await jobs.stop();

  const { rows } = await pool.query("select state from pgboss.job where name = 'late'");
  expect(rows).toEqual([{ state: 'completed' }]);
  expect(run).not.toHaveBeenCalled();
});
