import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { readSettings } from '../../../server/settings';
import { openProxy } from '../../../server/tiles/proxy';
import { tileSettings } from '../../../server/tiles/settings';
import { createServer } from '../../support/server';
import { plainPicture, startTileServer, tileAt } from '../../support/tiles';

const KEY = 'agency-secret-key';
const picture = await plainPicture('#336699');
const answerWith =
  (status: number, headers = {}, body: Buffer | string = picture) =>
  (_request, response) =>
    response.writeHead(status, { 'content-type': 'image/png', ...headers }).end(body);

const upstream = await startTileServer(answerWith(200));
const { app, logs, close } = await createServer({
  env: {
    SATELLITE_TILES: `${upstream.url}/imagery/{z}/{y}/{x}?key=${KEY}`,
    SATELLITE_TILES_MAX_ZOOM: '15',
    SATELLITE_TILES_CREDIT: '© กรมป่าไม้',
    TILES_CONTACT: 'gis@agency.example',
    LOG_LEVEL: 'debug',
  },
});
afterAll(async () => {
  await close();
  upstream.close();
});

const tile = tileAt({ lat: 18.19, lon: 98.59 }, 12);
const get = (headers = {}, { z: zoom, x, y } = tile) =>
  app.inject({ url: `/tiles/satellite/${zoom}/${x}/${y}`, headers });

beforeEach(() => {
  tile.x += 1;
  upstream.requests.length = 0;
  upstream.answer = answerWith(200);
});

test("asks for just that tile, in the server's own axis order, and says who is asking", async () => {
  const answer = await get({ authorization: 'Bearer abc', cookie: 'a=b', 'user-agent': 'A phone' });
  expect(answer.rawPayload).toEqual(picture);
  expect(upstream.requests.map(({ url }) => url)).toEqual([`/imagery/12/${tile.y}/${tile.x}?key=${KEY}`]);
  expect(upstream.requests[0].headers).toEqual({
    host: expect.any(String),
    connection: 'keep-alive',
    'user-agent': expect.stringMatching(/^Faodoi\/[\d.]+ \(gis@agency\.example\)$/),
  });
});

test('a tile that may be kept is fetched once for everyone, and its cache headers are passed on', async () => {
  const caching = { 'cache-control': 'public, max-age=86400', etag: '"one"' };
  upstream.answer = answerWith(200, { ...caching, link: `</?key=${KEY}>` });
  const [first, second] = [await get(), await get()];
  expect(upstream.requests).toHaveLength(1);
  expect(second.rawPayload).toEqual(picture);
  expect(second.headers).toMatchObject(caching);
  expect(JSON.stringify([first.headers, second.headers])).not.toContain(KEY);
});

test('a tile that may not be kept is asked for each time', async () => {
  upstream.answer = answerWith(200, { 'cache-control': 'no-store' });
  await get();
  expect((await get()).headers['cache-control']).toBe('no-store');
  expect(upstream.requests).toHaveLength(2);
});

test('a client that already has the tile gets a 304', async () => {
  upstream.answer = answerWith(304, { etag: '"one"' });
  expect((await get({ 'if-none-match': '"one"' })).statusCode).toBe(304);
  expect(upstream.requests[0].headers['if-none-match']).toBe('"one"');
});

test('nothing outside the overview or above the top zoom is asked for', async () => {
  expect((await get({}, tileAt({ lat: 18, lon: 104.1 }, 12))).statusCode).toBe(404);
  expect((await get({}, tileAt({ lat: 18, lon: 99 }, 16))).statusCode).toBe(404);
  expect(upstream.requests).toEqual([]);
});

test.each([
  ['a missing tile', answerWith(404, {}, `No tile for ${KEY}`), 204],
  ['a refusal', answerWith(403, {}, `Bad key ${KEY}`), 503],
  ['an error page sent as a success', answerWith(200, { 'content-type': 'text/html' }, KEY), 503],
  ['a drawing that could hold a script', answerWith(200, { 'content-type': 'image/svg+xml' }, KEY), 503],
  ['a redirect', answerWith(302, { location: `/elsewhere?key=${KEY}` }), 503],
  ['an oversized body', answerWith(200, {}, Buffer.alloc(5 * 2 ** 20)), 503],
  ['a dropped connection', (request) => request.socket.destroy(), 503],
])(
  '%s gives no picture, and the key reaches neither the client nor the log',
  async (_case, answer, status) => {
    upstream.answer = answer;
    const { statusCode, headers, body } = await get();
    expect(statusCode).toBe(status);
    expect(upstream.requests).toHaveLength(1);
    expect(JSON.stringify([headers, body, logs, (await app.inject('/tiles')).body])).not.toContain(KEY);
  },
);

const OPTIONS = { setting: 'STREET_TILES', maxZoom: 15, credit: 'Agency', tileSize: 256 };
const settings = (env) => readSettings(z.object(tileSettings), env);

test('a server that never answers is given up on', async () => {
  upstream.answer = () => {};
  const proxy = openProxy(`${upstream.url}/{z}/{x}/{y}`, OPTIONS, 'gis@agency.example', 50);
  onTestFinished(proxy.close);
  await expect(proxy.read(tile, {})).rejects.toThrow('The tile server gave no tile (TimeoutError)');
});

test.each([
  ['/{Z}/{X}/{Y}.png', '/3/6/2.png'],
  ['/%7Bz%7D/%7bx%7d/%7By%7D.png', '/3/6/2.png'],
  ['/{z}/{x}/{-y}.png', '/3/6/5.png'],
  ['/wmts?m={TileMatrix}&r={TileRow}&c={TileCol}', '/wmts?m=3&r=2&c=6'],
])('the template %s is filled in', async (written, asked) => {
  const { template } = settings({ STREET_TILES: ` ${upstream.url}${written} ` }).STREET_TILES;
  const proxy = openProxy(template, OPTIONS, 'gis@agency.example');
  onTestFinished(proxy.close);
  await proxy.read({ z: 3, x: 6, y: 2 }, {});
  expect(upstream.requests.at(-1).url).toBe(asked);
});

test.each([
  [`https://tiles.example/${KEY}/12/3169/1837.png`, 'needs {z}, {x} and {y}'],
  [`https://{s}.tiles.example/{z}/{x}/{y}?${KEY}`, 'no other placeholder'],
  [`tiles.example/{z}/{x}/{y}?${KEY}`, 'an http or https address'],
  [`ftp://tiles.example/{z}/{x}/{y}?${KEY}`, 'an http or https address'],
  [`https://me:${KEY}@tiles.example/{z}/{x}/{y}`, 'not as user:password@'],
])('%s is refused by the name of its setting, without its value', (value, reason) => {
  const read = () => settings({ STREET_TILES: value });
  expect(read).toThrow('STREET_TILES: ');
  expect(read).toThrow(reason);
  expect(read).not.toThrow(KEY);
});

test('an address without a top zoom, a credit and a contact stops the start', () => {
  const template = `${upstream.url}/{z}/{x}/{y}`;
  expect(() => openProxy(template, OPTIONS, undefined)).toThrow('TILES_CONTACT');
  expect(() => openProxy(template, { ...OPTIONS, credit: undefined }, 'a@b.example')).toThrow(
    'STREET_TILES_CREDIT',
  );
  expect(() => openProxy(template, { ...OPTIONS, maxZoom: undefined }, 'a@b.example')).toThrow(
    'STREET_TILES_MAX_ZOOM',
  );
  expect(() => settings({ TILES_CONTACT: 'กรมป่าไม้' })).toThrow(
    'TILES_CONTACT: must be an email or web address',
  );
});
