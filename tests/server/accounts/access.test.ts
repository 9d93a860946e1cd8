// Every route as each kind of caller. A new route fails here until it has a row.
import { subscribe } from 'node:diagnostics_channel';
import { hotspotsPath } from '@faodoi/core/contract/hotspots';
import { NORTH_BBOX } from '@faodoi/core/coordinates/geometry';
import type { FastifyInstance } from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { photoForm } from '../../../dev/chatDevice';
import { newLocation, registration } from '../../support/accountData';
import { createMember, createOperator, type TestUser } from '../../support/accounts';
import { connectCrew, plainPhoto } from '../../support/chat';
import { createServer } from '../../support/server';
import { tinyWebApp } from './harness';

// Kept by instance, because the FIRMS stand-in is a Fastify server too.
const routesOf = new Map<FastifyInstance, Set<string>>();
subscribe('fastify.initialization', (message) => {
  const { fastify } = message as { fastify: FastifyInstance };
  const routes = new Set<string>();
  routesOf.set(fastify, routes);
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify gives each GET a HEAD, which the GET's row tries too.
    for (const verb of [method].flat()) routes.add(`${verb === 'HEAD' ? 'GET' : verb} ${url}`);
  });
});
const ORIGIN = 'https://control.example';
const server = await createServer({ webDir: await tinyWebApp(), env: { ALLOWED_ORIGINS: ORIGIN } });
const url = await server.listen();
afterAll(() => server.close());
const photo = await plainPhoto().toBuffer();

/** Fresh callers for each row, since some routes end them. The thread and the photo are the first member's. */
async function makeScene() {
  const { app } = server;
  const [member, other, control] = await Promise.all([
    createMember(app),
    createMember(app),
    createOperator(app),
  ]);
  const crew = await connectCrew(url, member);
  const { photoId } = await crew.upload(photo);
  await crew.send(crew.threadId, { photoId });
  crew.socket.close();
  const areasPath = (await crew.json('/status')).areas.path;
  return { member, other, control, threadId: crew.threadId, photoId, areasPath };
}

interface Call {
  path?: string;
  json?: object;
  body?: FormData;
  headers?: Record<string, string>;
}
type Row = [
  route: string,
  statuses: [viewer: number, member: number, otherMember: number, control: number],
  call?: (scene: Awaited<ReturnType<typeof makeScene>>) => Call,
];

const ROWS: Row[] = [
  ['GET /*', [200, 200, 200, 200], () => ({ path: '/index.html' })],
  [
    'OPTIONS *',
    [204, 204, 204, 204],
    () => ({ path: '/me', headers: { origin: ORIGIN, 'access-control-request-method': 'PATCH' } }),
  ],
  ['GET /health', [200, 200, 200, 200]],
  ['GET /ping', [204, 204, 204, 204]],
  ['GET /openapi.json', [200, 200, 200, 200]],
  ['GET /status', [200, 200, 200, 200]],
  ['GET /hotspots', [200, 200, 200, 200], () => ({ path: hotspotsPath('NOAA20', NORTH_BBOX, 1) })],
  ['GET /areas/:hash', [200, 200, 200, 200], ({ areasPath }) => ({ path: areasPath })],
  ['GET /tiles', [200, 200, 200, 200]],
  // This server has no detailed map, and says so to everyone.
  ['GET /tiles/:baseMap/:z/:x/:y', [404, 404, 404, 404], () => ({ path: '/tiles/street/6/49/28' })],
  ['POST /auth/register', [201, 201, 201, 201], () => ({ json: registration() })],
  [
    'POST /auth/login',
    [200, 200, 200, 200],
    ({ member: { username, password } }) => ({ json: { username, password } }),
  ],
  ['POST /auth/logout', [401, 204, 204, 204]],
  ['GET /me', [401, 200, 200, 200]],
  ['PATCH /me', [401, 200, 200, 200], () => ({ json: { unit: 'Pai station' } })],
  ['POST /me/deletion-request', [401, 200, 200, 200]],
  ['POST /locations', [401, 201, 201, 403], () => ({ json: newLocation() })],
  ['GET /locations', [401, 403, 403, 200], ({ member }) => ({ path: `/locations?userId=${member.userId}` })],
  ['GET /team', [401, 403, 403, 200]],
  ['GET /threads', [401, 200, 200, 200]],
  [
    'GET /threads/:id/messages',
    [401, 200, 403, 200],
    ({ threadId }) => ({ path: `/threads/${threadId}/messages` }),
  ],
  ['POST /photos', [401, 201, 201, 201], () => ({ body: photoForm(new Blob([photo])) })],
  ['GET /photos/:id', [401, 200, 404, 200], ({ photoId }) => ({ path: `/photos/${photoId}` })],
  ['GET /ws', [401, 101, 101, 101]],
];

function handshake(caller?: TestUser) {
  const socket = new WebSocket(`${url}/ws${caller ? `?token=${caller.token}` : ''}`);
  return new Promise((resolve, reject) => {
    socket.on('error', reject).on('open', () => socket.close());
    socket.on('upgrade', ({ statusCode }) => resolve(statusCode));
    socket.on('unexpected-response', (_request, response) => resolve(response.resume().statusCode));
  });
}

async function statusOf(method: string, { path, json, body, headers }: Call, caller?: TestUser) {
  const response = await fetch(url + path, {
    method,
    body: json ? JSON.stringify(json) : body,
    headers: { ...(json && { 'content-type': 'application/json' }), ...headers, ...caller?.headers },
  });
  await response.arrayBuffer();
  return response.status;
}

test('every route has a row', () => {
  expect([...routesOf.get(server.app)!].sort()).toEqual(ROWS.map(([route]) => route).sort());
});

test.each(ROWS)(
  '%s answers a viewer, the member, another member and control with %j',
  async (route, statuses, call) => {
    const scene = await makeScene();
    const [method, path] = route.split(' ') as [string, string];
    const callers = [undefined, scene.member, scene.other, scene.control];
    if (path === '/ws') return expect(await Promise.all(callers.map(handshake))).toEqual(statuses);

    for (const verb of method === 'GET' ? ['GET', 'HEAD'] : [method]) {
      const answers = callers.map((caller) => statusOf(verb, { path, ...call?.(scene) }, caller));
      expect(await Promise.all(answers), verb).toEqual(statuses);
    }
  },
);
