import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, ensureDatabase } from '../../dev/database';
import { buildServer, type ServerParts } from '../../server/app';
import { listen } from '../../server/http/listen';
import { readSettings, serverSettings, type Environment } from '../../server/settings';
import { startHotspotDefaults } from './hotspots';

/** An empty database and photo folder. Several servers may share one. */
export async function createStorage() {
  const name = `faodoi_test_${randomUUID().replaceAll('-', '')}`;
  const env = {
    DATABASE_URL: await ensureDatabase(name),
    PHOTO_DIR: await mkdtemp(join(tmpdir(), 'faodoi-photos-')),
  };
  return {
    name,
    env,
    async remove() {
      await dropDatabase(name);
      await rm(env.PHOTO_DIR, { recursive: true, force: true });
    },
  };
}

export interface TestServerOptions extends Pick<ServerParts, 'now' | 'webDir'> {
  env?: Environment;
  /** Storage that the test made and will remove. Without it the server gets its own. */
  storage?: Awaited<ReturnType<typeof createStorage>>;
}

/** The real server, for `app.inject`. Its jobs start only with `listen()`. */
export async function createServer({ env, storage, ...parts }: TestServerOptions = {}) {
  const store = storage ?? (await createStorage());
  const defaults = await startHotspotDefaults();
  const logs: string[] = [];
  const app = await buildServer({
    ...parts,
    settings: readSettings(serverSettings, {
      PORT: '0',
      DATABASE_POOL_SIZE: '6',
      ...defaults.env,
      ...store.env,
      ...env,
    }),
    logStream: { write: (line) => void logs.push(line) },
  });
  return {
    app,
    logs,
    storage: store,
    listen: () => listen(app),
    async close() {
      await app.close();
      await defaults.close();
      if (!storage) await store.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createServer>>;
