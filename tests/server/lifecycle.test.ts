import { once } from 'node:events';
import { connect, createServer as createTcpServer } from 'node:net';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { publish } from '../../server/db/bus';
import { createServer, createStorage } from '../support/server';

const PATIENCE = { timeout: 30_000 };

async function storageForTest() {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  return storage;
}

/** A relay in front of PostgreSQL. Stopping it looks, to the server, like the database going down. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = new Set();
  const relay = createTcpServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  const stop = () => {
    relay.close();
    sockets.forEach((socket) => socket.destroy());
  };
  onTestFinished(stop);
  return { url: url.href, stop, start: () => once(relay.listen(Number(url.port), '127.0.0.1'), 'listening') };
}

test('servers that start together on an empty database all come up', async () => {
  const storage = await storageForTest();
  const servers = await Promise.all([1, 2, 3].map(() => createServer({ storage })));
  onTestFinished(() => Promise.all(servers.map((server) => server.close())));
  for (const server of servers) expect((await fetch(`${await server.listen()}/health`)).status).toBe(200);
});

test('the server rides out a database restart, and /health tells the truth meanwhile', async () => {
  const storage = await storageForTest();
  const database = await relayTo(storage.env.DATABASE_URL);
  const server = await createServer({ storage, env: { DATABASE_URL: database.url } });
  onTestFinished(() => server.close());
  const url = await server.listen();
  const health = async () => (await fetch(`${url}/health`)).status;
  expect(await health()).toBe(200);

  database.stop();
  expect(await health()).toBe(503);
  await database.start();
  await expect.poll(health, PATIENCE).toBe(200);

  const heard = new Promise((resolve) => server.app.bus.subscribe('team', resolve));
  await publish(server.app.db, 'team', 'after the restart');
  expect(await heard).toBe('after the restart');
});

test('a missing database and a taken port each get one clear line', async () => {
  const storage = await storageForTest();
  const database = await relayTo(storage.env.DATABASE_URL);
  database.stop();
  await expect(createServer({ storage, env: { DATABASE_URL: database.url } })).rejects.toThrow(
    /^Cannot use PostgreSQL \(.+\)\. Start it, or set DATABASE_URL/,
  );

  await database.start();
  const server = await createServer({ storage, env: { PORT: new URL(database.url).port } });
  onTestFinished(() => server.close());
  await expect(server.listen()).rejects.toThrow(/^Port \d+ is taken/);
});

test('shutdown lets a request in progress finish, database and all', async () => {
  const server = await createServer();
  const { app } = server;
  let closed;
  app.get('/slow', { config: { access: 'public' } }, async () => {
    closed = server.close();
    await expect.poll(() => app.server.listening, PATIENCE).toBe(false);
    return (await sql`select 'finished' as word`.execute(app.db)).rows[0];
  });
  expect(await (await fetch(`${await server.listen()}/slow`)).json()).toEqual({ word: 'finished' });
  await expect.poll(() => promisify(app.server.getConnections).call(app.server), PATIENCE).toBe(0);
  await closed;
});
