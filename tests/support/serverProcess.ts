// The production server as a process of its own, for tests and benchmarks that kill it or weigh it.
import { spawn } from 'node:child_process';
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

/** A migrated database, and any number of server processes on it. */
export async function createCluster(env: Environment = {}) {
  // Inside the server's package, where the bundle finds its libraries.
  await mkdir(join(PROJECT_DIR, 'server/dist'), { recursive: true });
  const bundleDir = await mkdtemp(join(PROJECT_DIR, 'server/dist/bundle-'));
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

    let log = '';
    const url = await new Promise<string>((resolve, reject) => {
      void exited.then(() => reject(new Error(`The server did not start. ${log}`)));
      child.stdout.on('data', (text) => {
        const address = /listening at (http:[^"]+)"/.exec((log += text))?.[1];
        if (address) resolve(address);
      });
    });
    child.stdout.removeAllListeners('data').resume();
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
