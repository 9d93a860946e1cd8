// The production server as a process of its own, for tests and benchmarks that kill it or weigh it.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { PROJECT_DIR } from '../../scripts/expo';
import { bundleServer } from '../../scripts/release';
import { connect } from '../../server/db/connection';
import { migrate } from '../../server/db/migrate';
import type { Environment } from '../../server/settings';
import { startHotspotDefaults } from './hotspots';
import { createStorage } from './server';

const FATAL = '"level":60';

/** Waits for a starting server to print this, and discards what it prints afterwards. */
export async function untilOutput(child: ChildProcess, pattern: RegExp) {
  let log = '';
  const match = await new Promise<RegExpExecArray>((resolve, reject) => {
    child.once('close', () => reject(new Error(`The server did not start. ${log}`)));
    child.stdout!.on('data', (text) => {
      const found = pattern.exec((log += text));
      if (found) resolve(found);
    });
  });
  child.stdout!.removeAllListeners('data').resume();
  return match;
}

/** A migrated database, and any number of server processes on it. */
export async function createCluster(env: Environment = {}) {
  // Inside the checkout, where the bundle finds its libraries.
  await mkdir(join(PROJECT_DIR, 'var'), { recursive: true });
  const bundleDir = await mkdtemp(join(PROJECT_DIR, 'var/server-'));
  await bundleServer(bundleDir);
  const [storage, defaults] = await Promise.all([createStorage(), startHotspotDefaults()]);
  const { db, pool } = await connect(storage.env.DATABASE_URL, 1);
  await migrate(db);
  const kills: (() => Promise<unknown>)[] = [];

  async function startProcess() {
    const child = spawn(process.execPath, [join(bundleDir, 'server.mjs')], {
      env: {
        ...process.env,
        ...defaults.env,
        ...storage.env,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        ...env,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const kill = () => (child.kill('SIGKILL'), exited);
    kills.push(kill);

    const [, url = ''] = await untilOutput(child, /listening at (http:[^"]+)"/);
    child.stdout.on('data', (lines) => lines.includes(FATAL) && process.stderr.write(lines));
    return { url, child, kill };
  }

  return {
    db,
    pool,
    now: Date.now,
    storage,
    startProcess,
    async close() {
      await Promise.all(kills.map((kill) => kill()));
      await Promise.all([db.destroy(), defaults.close(), rm(bundleDir, { recursive: true })]);
      await storage.remove();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof createCluster>>;
export type ServerProcess = Awaited<ReturnType<Cluster['startProcess']>>;
