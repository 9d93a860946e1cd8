import { once } from 'node:events';
import { createServer } from 'node:http';
import { isSafeApiAddress } from '@faodoi/core/api/address';
import { createApi } from '@faodoi/core/api/client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

async function serve(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

const refuse = (status, code) => (_request, response) =>
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end(JSON.stringify({ code, message: code }));

test('a server that says nothing times out', async () => {
  const api = createApi(await serve(() => {}));
  await expect(api.send({ url: '/', stallTimeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

test('an answer that keeps trickling in outlasts the timeout', async () => {
  const url = await serve((_request, response) => {
    let sent = 0;
    const drip = setInterval(
      () => (++sent < 60 ? response.write('x') : (clearInterval(drip), response.end('x'))),
      50,
    );
  });
  expect((await createApi(url).send({ url: '/', stallTimeoutMs: 2000 })).data).toHaveLength(60);
});

test('a link that drops, before or during the answer, reads as offline', async () => {
  const url = await serve((request, response) => {
    if (request.url === '/before') request.socket.destroy();
    else response.writeHead(200, { 'content-length': 100 }).write('half', () => request.socket.destroy());
  });
  await expect(createApi(url).send({ url: '/before' })).rejects.toMatchObject({ code: 'offline' });
  await expect(createApi(url).send({ url: '/during' })).rejects.toMatchObject({ code: 'offline' });
});

test('a refused token ends the sign-in, and the error does not hold it', async () => {
  const api = createApi(await serve(refuse(401, 'unauthenticated')));
  const onExpired = vi.fn();
  api.setCredentials({ token: 'hush', onExpired });
  const error = await api.send({ url: '/' }).catch((thrown) => thrown);
  expect(onExpired).toHaveBeenCalledOnce();
  expect(JSON.stringify(error)).not.toContain('hush');
});

test('a late refusal of an old token leaves the new sign-in alone', async () => {
  const api = createApi(await serve(refuse(401, 'unauthenticated')));
  const onExpired = vi.fn();
  api.setCredentials({ token: 'old', onExpired });
  const refused = api.send({ url: '/' });
  api.setCredentials({ token: 'new', onExpired });
  await expect(refused).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onExpired).not.toHaveBeenCalled();
});

test('a proxy’s error page and a Wi-Fi portal’s page are failures, not data', async () => {
  const api = createApi(
    await serve((request, response) => response.writeHead(Number(request.url.slice(1))).end('<html>')),
  );
  await expect(api.json(z.object({}), { url: '/502' })).rejects.toMatchObject({ code: 'unavailable' });
  await expect(api.json(z.object({}), { url: '/200' })).rejects.toMatchObject({ code: 'bad_response' });
});

test.each([
  ['https://fire.example', true],
  ['HTTPS://fire.example', true],
  ['http://localhost:3000', true],
  ['http://127.0.0.1:3000', true],
  ['http://[::1]:3000', true],
  ['http://fire.example', false],
  ['http://localhost.fire.example', false],
  ['http://127.0.0.1@fire.example', false],
  ['fire.example', false],
])('a release may use %s: %s', (address, safe) => {
  expect(isSafeApiAddress(address)).toBe(safe);
});
