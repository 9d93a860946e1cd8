import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { bearer } from '../../support/accounts';
import { createServer, type TestServer } from '../../support/server';

/** The calls that the account tests make, on one server. */
export function callsTo({ app }: TestServer) {
  const as = (token: string, method: 'GET' | 'POST' | 'PATCH', url: string, payload?: object) =>
    app.inject({ method, url, payload, headers: bearer(token) });
  return {
    as,
    me: (token: string) => as(token, 'GET', '/me'),
    register: (payload: object, remoteAddress?: string) =>
      app.inject({ method: 'POST', url: '/auth/register', payload, remoteAddress }),
    logIn: ({ username, password }: { username: string; password: string }, remoteAddress?: string) =>
      app.inject({ method: 'POST', url: '/auth/login', payload: { username, password }, remoteAddress }),
  };
}

/** A server for one test file, whose clock stands still until a test moves it. */
export async function accountServer() {
  const clock = { time: Date.now() };
  const server = await createServer({ now: () => clock.time });
  afterAll(() => server.close());
  return { server, app: server.app, clock, ...callsTo(server) };
}

export async function tinyWebApp() {
  const webDir = await mkdtemp(join(tmpdir(), 'faodoi-web-'));
  await writeFile(join(webDir, 'index.html'), 'the app');
  afterAll(() => rm(webDir, { recursive: true }));
  return webDir;
}

export const refusalOf = (response: { statusCode: number; json(): { code?: string } }) => [
  response.statusCode,
  response.json().code,
];
