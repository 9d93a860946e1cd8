import { DAY, HOUR, MINUTE } from '@faodoi/core/time/units';
import { describe, expect, test } from 'vitest';
import type { StandInOptions } from '../../../dev/firms/standIn';
import { bangkok, clockedServer } from '../../support/clockedServer';
import { detection, readHotspots, readStatus } from '../../support/hotspotServer';

type Server = Awaited<ReturnType<typeof clockedServer>>;
type Fault = NonNullable<StandInOptions['intercept']>;

const NOW = bangkok('2027-03-15 14:00');
const fire = (lat: number, time = NOW - HOUR, isEarly = false) => detection({ lat, time, isEarly });
const latitudes = async ({ app }: Server) =>
  (await readHotspots(app, 'NOAA20', 7)).hotspots.map(({ lat }) => lat);
const stateFor = async ({ app }: Server, days: number) =>
  (await readHotspots(app, 'NOAA20', days)).freshness.state;
const refuse =
  (status: number, body: string): Fault =>
  ({ reply }) =>
    reply.code(status).send(body);

const FAILURES: Record<string, Fault> = {
  'a bad key': refuse(400, 'Invalid MAP_KEY.'),
  'a bad key as 401': refuse(401, 'Invalid MAP_KEY.'),
  'a bad key as 200': refuse(200, 'Invalid MAP_KEY.'),
  'a spent quota': refuse(400, 'Exceeding allowed transaction limit.'),
  'too many days': refuse(400, 'Invalid day range. Expects [1..5].'),
  'a bad source': refuse(400, 'Invalid source.'),
  'a bad source as 200': refuse(200, 'Invalid source.'),
  'a bad box': refuse(400, 'Invalid area. Expects: [west,south,east,north].'),
  overload: refuse(500, ''),
  'a blank success': refuse(200, ''),
  'a page that repeats the address': ({ path, reply }) => reply.code(404).send(`${'.'.repeat(50)}${path}`),
  'a body cut inside a line': ({ body, reply }) => reply.send(body.slice(0, -100)),
  'rows of a new format': ({ body, reply }) => reply.send(body.replaceAll('2027-03-', '03/2027/')),
  'a connection lost in mid-body': ({ body, reply }) => {
    const { raw } = reply.hijack();
    raw.write(body.slice(0, body.lastIndexOf('\n')), () => raw.destroy());
  },
};

describe('a failed poll', () => {
  test('leaves the rows, the ETag and the last poll time as they were, and leaks no key', async () => {
    const server = await clockedServer(NOW, {
      detections: [fire(18.1), fire(18.2), fire(18.3, NOW - HOUR, true)],
    });
    await server.poll();
    const before = await readHotspots(server.app, 'NOAA20');

    for (const [name, failure] of Object.entries(FAILURES)) {
      server.firms.intercept = failure;
      server.clock.time += MINUTE;
      await server.poll();
      await server.poll();
      expect(await readHotspots(server.app, 'NOAA20'), name).toEqual(before);
      expect((await readStatus(server.app)).satellites[1]?.lastPollAt, name).toBe(
        new Date(NOW).toISOString(),
      );
    }

    server.firms.intercept = ({ reply }) => void reply.hijack();
    server.clock.time += 10 * MINUTE;
    await server.runJob(200);
    expect(await readHotspots(server.app, 'NOAA20')).toEqual(before);

    const told = server.logs.join('') + (await server.app.inject('/status')).body;
    for (const cause of [
      'Invalid MAP_KEY.',
      'transaction limit',
      'cut off',
      'did not answer in time',
      '[key]',
    ])
      expect(told).toContain(cause);
    expect(told).not.toContain(server.firms.env.FIRMS_MAP_KEY.slice(0, 8));
  });

  test('is retried ever less often, and never given up', async () => {
    const server = await clockedServer(NOW, {
      detections: [fire(18.1)],
      intercept: refuse(400, 'Invalid MAP_KEY.'),
    });
    const polledAtMinutes = [];
    for (let minute = 0; minute <= 45; minute++) {
      if (minute === 30) server.firms.intercept = undefined;
      server.clock.time = NOW + minute * MINUTE;
      const { calls } = server.firms;
      await server.runJob();
      if (server.firms.calls > calls) polledAtMinutes.push(minute);
    }
    expect(polledAtMinutes).toEqual([0, 1, 3, 7, 15, 25, 35, 40, 45]);
    expect(await latitudes(server)).toEqual([18.1]);
  });
});

describe('stored rows', () => {
  test('survive any number of empty answers, which still count as good polls', async () => {
    const server = await clockedServer(NOW, { detections: [fire(18.1), fire(18.2, NOW - HOUR, true)] });
    await server.poll();
    server.firms.detections = [];
    for (let poll = 0; poll < 3; poll++) {
      server.clock.time += HOUR;
      await server.poll();
    }
    expect([await latitudes(server), await stateFor(server, 7)]).toEqual([[18.1, 18.2], 'current']);
  });

  test('are replaced at once when early, and take revised values', async () => {
    const server = await clockedServer(NOW, { detections: [fire(18.1, NOW - HOUR, true), fire(18.5)] });
    await server.poll();
    server.firms.detections = [fire(18.10053), fire(18.5, NOW - HOUR, true), { ...fire(18.5), frp: 88.8 }];
    await server.poll();
    expect((await readHotspots(server.app, 'NOAA20')).hotspots).toMatchObject([
      { lat: 18.10053 },
      { lat: 18.5, frp: 88.8 },
    ]);
  });

  test('otherwise go only when two clean answers in a row lack them', async () => {
    const [kept, doubtful] = [fire(18.1), fire(18.2)];
    const server = await clockedServer(NOW);
    const counts = [];
    for (const answer of [[kept, doubtful], [kept], [kept, doubtful], [kept], [kept]]) {
      server.firms.detections = answer;
      await server.poll();
      counts.push((await latitudes(server)).length);
    }
    expect(counts).toEqual([2, 2, 2, 2, 1]);
  });

  test('stay when only other dates and other satellites have rows', async () => {
    const others = [fire(18.2), detection({ satellite: 'NOAA21', time: NOW - DAY })];
    const server = await clockedServer(NOW, { detections: [fire(18.1, NOW - DAY, true), ...others] });
    await server.poll();
    server.firms.detections = others;
    await server.poll();
    await server.poll();
    expect(await latitudes(server)).toEqual([18.1, 18.2]);
  });

  test('are added to but never removed by an answer with a bad row, which the log counts', async () => {
    const server = await clockedServer(NOW, { detections: [fire(18.1, NOW - HOUR, true)] });
    await server.poll();
    server.firms.detections = [fire(18.2), fire(18.3), fire(18.4)];
    server.firms.intercept = ({ body, reply }) => reply.send(body.replace('18.3,', 'north,'));
    server.clock.time += 40 * MINUTE;
    await server.poll();
    await server.poll();
    expect([await latitudes(server), await stateFor(server, 1)]).toEqual([[18.1, 18.2, 18.4], 'current']);
    expect(server.logs.join('')).toContain('"satellite":"NOAA20","badRows":1');
  });
});

describe('the week', () => {
  const daily = Array.from({ length: 20 }, (_, day) => fire(15 + day / 4, NOW - HOUR + (day - 9) * DAY));
  const days = (from: number, to: number) => daily.slice(from, to + 1).map(({ lat }) => lat);
  const olderDatesFail: Fault = ({ path, reply }) => /\/[34]\/2027/.test(path) && reply.code(500).send();

  test('is unavailable until backfilled, while the days already fetched are current', async () => {
    const server = await clockedServer(NOW, { detections: daily, intercept: olderDatesFail });
    await server.poll();
    expect([await stateFor(server, 3), await stateFor(server, 4)]).toEqual(['current', 'unavailable']);
    server.firms.intercept = undefined;
    await server.poll();
    expect([await latitudes(server), await stateFor(server, 7)]).toEqual([days(2, 9), 'current']);
  });

  test('is not called current over a gap left by downtime, which is filled, and old rows are pruned', async () => {
    const server = await clockedServer(NOW, { detections: daily });
    await server.poll();
    server.clock.time += 6 * DAY;
    expect(await stateFor(server, 1)).toBe('unavailable');
    server.firms.intercept = olderDatesFail;
    await server.runJob();
    expect([await stateFor(server, 1), await stateFor(server, 7)]).toEqual(['current', 'unavailable']);

    server.firms.intercept = undefined;
    await server.poll();
    expect([await latitudes(server), await stateFor(server, 7)]).toEqual([days(8, 15), 'current']);
    const stored = await server.app.db.selectFrom('detections').select('lat').orderBy('lat').execute();
    expect(stored.map(({ lat }) => lat)).toEqual(days(7, 15));
  });

  test("gains yesterday's late rows at the next poll, and older ones within the hour", async () => {
    const server = await clockedServer(NOW, { detections: [fire(18.3)] });
    await server.poll();
    server.firms.detections = [fire(18.1, NOW - 5 * DAY), fire(18.2, NOW - DAY), fire(18.3)];
    server.clock.time = NOW + 5 * MINUTE;
    await server.runJob();
    expect(await latitudes(server)).toEqual([18.2, 18.3]);
    server.clock.time = NOW + HOUR;
    await server.runJob();
    expect(await latitudes(server)).toEqual([18.1, 18.2, 18.3]);
  });
});
