import { gunzipSync } from 'node:zlib';
import { hotspotsPath } from '@faodoi/core/contract/hotspots';
import { SATELLITES } from '@faodoi/core/hotspots/model';
import { DAY, HOUR, MINUTE } from '@faodoi/core/time/units';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { madeUpDetections } from '../../../dev/firms/madeUp';
import { BUILT_ANSWER_LIMIT } from '../../../server/hotspots/hotspotsRoute';
import { bangkok, clockedServer } from '../../support/clockedServer';
import { detection, readHotspots, startHotspotServer, type HotspotServer } from '../../support/hotspotServer';

const NOW = bangkok('2027-03-15 17:00');
const NOAA20 = '/hotspots?source=VIIRS_NOAA20_NRT';

let server: HotspotServer;
beforeAll(async () => {
  server = await startHotspotServer({
    now: () => NOW,
    detections: madeUpDetections(NOW),
    env: { LOG_LEVEL: 'warn' },
  });
});
afterAll(() => server.close());

describe('the query', () => {
  test.each([
    ['source', '/hotspots'],
    ['source', '/hotspots?source=MODIS_NRT'],
    ['source', `${NOAA20}&source=VIIRS_SNPP_NRT`],
    ...[
      '',
      '98,18,99',
      '98,18,99,19,5',
      '98,,99,19',
      'a,b,c,d',
      '99,18,98,19',
      '18,98,19,99',
      '0x62,18,99,19',
    ].map((bbox) => ['bbox', `${NOAA20}&bbox=${bbox}`]),
    ...['', '0', '8', '-1', '1.5', '1e0', 'week'].map((days) => ['days', `${NOAA20}&days=${days}`]),
    ['format', `${NOAA20}&format=kml`],
  ])('names a bad %s in %s', async (name, url) => {
    const response = await server.app.inject(url);
    expect([response.statusCode, response.json()]).toEqual([
      400,
      { code: 'invalid_request', message: expect.stringMatching(new RegExp(`^${name}: must [^;]+$`)) },
    ]);
  });

  test('refuses a box outside the north, where an empty answer would mislead', async () => {
    const response = await server.app.inject(`${NOAA20}&bbox=100.3,13.5,100.9,14`);
    expect([response.statusCode, response.json().message]).toEqual([
      400,
      expect.stringContaining('bbox: must overlap'),
    ]);
  });

  test('forgives spaces, case and Thai digits', async () => {
    const query = {
      source: ' viirs_noaa๒๐_nrt ',
      bbox: '๙๘, 18.0 , 99,๑๙.๕',
      days: ' ๓\r\n',
      format: 'GeoJSON',
    };
    const clean = await server.app.inject(`${NOAA20}&bbox=98,18,99,19.5&days=3&format=geojson`);
    expect(clean.json().features.length).toBeGreaterThan(0);
    expect((await server.app.inject({ url: '/hotspots', query })).body).toBe(clean.body);
  });

  test('keeps to its box, edges included', async () => {
    const { hotspots } = await readHotspots(server.app, 'NOAA20', 7);
    const { lat: south, lon: east } = hotspots.find(({ lat, lon }) => lat < 18.5 && lon > 99)!;
    const inside = hotspots.filter(({ lat, lon }) => lat >= south && lat <= 19.5 && lon >= 98 && lon <= east);
    expect((await readHotspots(server.app, 'NOAA20', 7, [98, south, east, 19.5])).hotspots).toEqual(inside);
  });
});

describe('exports', () => {
  test('hold the same detections as the compact answer, with their places', async () => {
    const { hotspots, freshness } = await readHotspots(server.app, 'NOAA20');
    const geojson = (await server.app.inject(`${NOAA20}&format=geojson`)).json();
    expect(geojson).toMatchObject({
      freshness,
      features: hotspots.map(({ time: _time, ...properties }) => ({
        geometry: { coordinates: [properties.lon, properties.lat] },
        properties,
      })),
    });
    const csv = (await server.app.inject(`${NOAA20}&format=csv`)).body;
    const records = parse<Record<string, string>>(csv, { bom: true, columns: true });
    expect(records.map(({ id }) => id)).toEqual(hotspots.map(({ id }) => id));
    expect(records.map(({ provinceTh }) => provinceTh)).toEqual(expect.arrayContaining(['เชียงใหม่', '']));
  });

  test('of any box are its lines of the whole export, whatever was asked before', async () => {
    const lines = async (query: string) =>
      (await server.app.inject(`${NOAA20}&days=7&format=csv${query}`)).body.split('\r\n').slice(1, -1);
    const whole = await lines('');
    for (const [west, south, east, north] of [
      [98.4, 17, 98.5, 20],
      [100, 16, 101, 19],
      [97.3, 14.9, 97.4, 15],
    ] as const) {
      const inside = whole.filter((line) => {
        const [, lat = NaN, lon = NaN] = line.split(',').map(Number);
        return lon >= west && lon <= east && lat >= south && lat <= north;
      });
      const box = `&bbox=${[west, south, east, north]}`;
      expect(await lines(box)).toEqual(inside);
      const { features } = (await server.app.inject(`${NOAA20}&days=7&format=geojson${box}`)).json();
      expect(features).toHaveLength(inside.length);
    }
  });

  test('show a revised value at once', async () => {
    const { app, poll, firms } = await clockedServer(NOW);
    let etag = '';
    for (const frp of [4.21, 77.7]) {
      firms.detections = [detection({ time: NOW - HOUR, frp })];
      await poll();
      const response = await app.inject({
        url: `${NOAA20}&format=geojson`,
        headers: { 'if-none-match': etag },
      });
      expect(response.json().features).toMatchObject([{ properties: { frp } }]);
      etag = String(response.headers.etag);
    }
  });

  test('are gzipped only for a client that takes it', async () => {
    const url = `${NOAA20}&days=7&format=csv`;
    const zipped = await server.app.inject({ url, headers: { 'accept-encoding': 'br, gzip' } });
    const plain = await server.app.inject({ url, headers: { 'accept-encoding': 'gzip;q=0' } });
    expect(zipped.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
    expect(gunzipSync(zipped.rawPayload).equals(plain.rawPayload)).toBe(true);
  });

  test('of a satellite that is not current say so in their name', async () => {
    const { headers } = await server.app.inject('/hotspots?source=VIIRS_SNPP_NRT&format=csv');
    expect(headers['content-disposition']).toBe('attachment; filename="hotspots-SNPP-1d-ended.csv"');
    expect(headers['satellite-state']).toBe('ended');
  });

  test('let other work run between their chunks', async () => {
    let turns = 0;
    let isDone = false;
    const count = () => isDone || (turns++, setImmediate(count));
    count();
    const { features } = (await server.app.inject(`${NOAA20}&days=7&format=geojson`)).json();
    isDone = true;
    expect(features.length).toBeGreaterThan(2000);
    expect(features.length / turns).toBeLessThan(300);
  });

  test('are not held up by one that is abandoned', async () => {
    const url = `${server.url}${NOAA20}&days=7&format=geojson`;
    await (await fetch(url, { headers: { 'accept-encoding': 'identity' } })).body!.cancel();
    const { features } = (await (await fetch(url)).json()) as { features: unknown[] };
    expect(features).toHaveLength((await readHotspots(server.app, 'NOAA20', 7)).hotspots.length);
    expect(server.logs).toEqual([]);
  });
});

describe('the ETag', () => {
  test('gives a 304 in its own format only, dated by the server', async () => {
    const formats = ['compact', 'geojson', 'csv'].map((format) => `${NOAA20}&format=${format}`);
    for (const held of formats) {
      const headers = { 'if-none-match': String((await server.app.inject(held)).headers.etag) };
      for (const url of formats) {
        const response = await server.app.inject({ url, headers });
        expect([response.statusCode, response.body === '']).toEqual(
          url === held ? [304, true] : [200, false],
        );
        expect(response.headers).toMatchObject({
          date: new Date(NOW).toUTCString(),
          'cache-control': 'no-cache',
        });
      }
    }
  });

  test('changes with the rows, the window and the state, and not with a poll', async () => {
    const fire = detection({ time: NOW - 4 * HOUR });
    const { app, poll, clock, firms } = await clockedServer(NOW, { detections: [fire] });
    const etag = async () => (await readHotspots(app, 'NOAA20', 1, [98, 18, 99, 19])).etag;
    await poll();
    const seen = [await etag()];

    clock.time += 50 * MINUTE;
    firms.detections = [fire, { ...fire, lon: 100 }, { ...fire, time: NOW - 2 * DAY }];
    await poll();
    expect(await etag()).toBe(seen[0]);

    firms.detections = [{ ...fire, frp: 4.22 }];
    await poll();
    seen.push(await etag());
    clock.time = bangkok('2027-03-15 18:00');
    seen.push(await etag());
    clock.time += 30 * MINUTE;
    seen.push(await etag());
    expect(new Set(seen).size).toBe(4);
  });
});

describe('load from one address', () => {
  const boxNumber = (n: number) => [98 + n / 100_000, 18, 98.2, 18.1] as const;

  test('a thousand map loads all succeed, and cause no FIRMS call', async () => {
    const { calls } = server.firms;
    const statuses = new Set();
    for (let load = 0; load < 1000; load++) {
      const urls = ['/status', ...SATELLITES.map((satellite) => hotspotsPath(satellite, boxNumber(load), 1))];
      for (const url of urls) statuses.add((await server.app.inject(url)).statusCode);
    }
    expect([[...statuses], server.firms.calls]).toEqual([[200], calls]);
  });

  test('past the limit, only answers that would have to be built are refused', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    const ask = (n: number, remoteAddress = '192.0.2.1') =>
      server.app.inject({ url: hotspotsPath('SNPP', boxNumber(n), 2), remoteAddress });
    const { max } = BUILT_ANSWER_LIMIT;
    for (let n = 0; n < max; n++) expect((await ask(n)).statusCode).toBe(200);
    const refused = await ask(max);
    expect([refused.json().code, refused.headers['retry-after']]).toEqual(['rate_limited', '10']);
    expect((await ask(max - 1)).statusCode).toBe(200);
    expect((await ask(max, '192.0.2.2')).statusCode).toBe(200);
  });
});
