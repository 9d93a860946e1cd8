import { afterAll, beforeAll, expect, test } from 'vitest';
import { createServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await createServer({ env: { ALLOWED_ORIGINS: 'https://control.example/' } });
});
afterAll(() => server.close());

test('a healthy server says so', async () => {
  expect((await server.app.inject('/health')).json()).toEqual({ status: 'ok' });
  expect((await server.app.inject('/ping')).statusCode).toBe(204);
});

test.each([
  ['/nowhere', 404, 'not_found'],
  ['/%E0%A4%A', 400, 'invalid_request'],
])('%s is refused in the one error format', async (url, status, code) => {
  const response = await server.app.inject(url);
  expect([response.statusCode, response.json().code]).toEqual([status, code]);
});

test('the API describes itself', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  expect(paths['/health'].get.security).toEqual([]);
});

test('only a listed origin may read answers from a browser', async () => {
  const allowedFor = async (origin: string) =>
    (await server.app.inject({ url: '/ping', headers: { origin } })).headers['access-control-allow-origin'];
  expect(await allowedFor('https://control.example')).toBe('https://control.example');
  expect(await allowedFor('https://other.example')).toBeUndefined();
});

test('the log holds no part of an address that a user supplied', async () => {
  await server.app.inject('/openapi.json?token=hush&lat=18.12345');
  await server.app.inject('/hush/18.12345');
  expect(server.logs.join('')).toContain('/openapi.json');
  expect(server.logs.join('')).not.toMatch(/hush|18\.12345/);
});
