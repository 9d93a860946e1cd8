import { judgeResult } from '@faodoi/core/hotspots/freshness';
import { SATELLITES, type Satellite } from '@faodoi/core/hotspots/model';
import { DAY, HOUR, MINUTE } from '@faodoi/core/time/units';
import type { FastifyInstance } from 'fastify';
import { expect, test } from 'vitest';
import type { StandInOptions } from '../../../dev/firms/standIn';
import { bangkok, clockedServer } from '../../support/clockedServer';
import { detection, readHotspots } from '../../support/hotspotServer';

const NOW = bangkok('2027-03-15 14:00');
const iso = (time: string) => new Date(bangkok(time)).toISOString();
const failing =
  (part: string): StandInOptions['intercept'] =>
  ({ path, reply }) =>
    path.includes(part) && reply.code(500).send();
const freshnessOf = async (app: FastifyInstance, satellite: Satellite, days = 1) =>
  (await readHotspots(app, satellite, days)).freshness;

async function verdictOf(app: FastifyInstance, asked: readonly Satellite[] = SATELLITES) {
  const loaded = await Promise.all(asked.map((satellite) => freshnessOf(app, satellite)));
  const answers = loaded.map((freshness) => ({ freshness, confirmedAt: app.now(), restored: false }));
  return judgeResult(asked, answers, app.now());
}

test('on a day without fires "All" may say so, and S-NPP alone says since when it has sent nothing', async () => {
  const { app, poll } = await clockedServer(NOW);
  await poll();
  expect(await verdictOf(app)).toMatchObject({ maySayNoHotspots: true, ignored: [{ satellite: 'SNPP' }] });
  expect((await freshnessOf(app, 'NOAA20', 7)).missingRounds).toEqual([]);
  expect(await verdictOf(app, ['SNPP'])).toMatchObject({
    maySayNoHotspots: false,
    problems: [{ state: 'ended', silentSince: '2026-11-02' }],
  });
});

test('a server that has never reached FIRMS says that data is unavailable', async () => {
  const { app, poll } = await clockedServer(NOW, { env: { FIRMS_MAP_KEY: 'mistypedkey' } });
  const beforePolling = await verdictOf(app);
  await poll();
  expect(await verdictOf(app)).toEqual(beforePolling);
  expect(beforePolling.maySayNoHotspots).toBe(false);
  expect(beforePolling.problems.map(({ state }) => state)).toEqual(Array(3).fill('unavailable'));
  expect(beforePolling.rounds.map(({ coverage }) => coverage)).toEqual(['missing', 'missing', 'arriving']);
});

test('a satellite with no good poll for 30 minutes is unavailable, keeps its rows, and fails no other', async () => {
  const { app, poll, clock, firms } = await clockedServer(NOW, {
    detections: [detection({ time: NOW - HOUR })],
  });
  await poll();
  firms.intercept = failing('NOAA20');
  clock.time = NOW + 29 * MINUTE;
  await poll();
  expect((await verdictOf(app)).problems).toEqual([]);
  clock.time = NOW + 30 * MINUTE;
  expect((await verdictOf(app)).problems).toMatchObject([{ satellite: 'NOAA20', state: 'unavailable' }]);
  expect((await readHotspots(app, 'NOAA20')).hotspots).toHaveLength(1);
});

test('without availability for an hour, only a recent detection keeps a satellite current', async () => {
  const { app, poll, clock, firms } = await clockedServer(NOW, { detections: [detection({ time: NOW })] });
  firms.intercept = failing('data_availability');
  await poll();
  expect((await freshnessOf(app, 'NOAA20')).state).toBe('current');
  expect((await freshnessOf(app, 'NOAA21')).state).toBe('unconfirmed');
  clock.time += DAY;
  await poll();
  expect((await freshnessOf(app, 'NOAA20')).state).toBe('unconfirmed');

  firms.intercept = undefined;
  await poll();
  firms.intercept = failing('data_availability');
  clock.time += 59 * MINUTE;
  await poll();
  expect((await freshnessOf(app, 'SNPP')).state).toBe('ended');
  clock.time += MINUTE;
  expect((await freshnessOf(app, 'SNPP')).state).toBe('unconfirmed');
});

test('any satellite goes silent, ends and comes back, by its data alone', async () => {
  const { app, poll, clock, firms } = await clockedServer(NOW, { lastDates: { NOAA21: '2027-03-14' } });
  async function stateAt(time: string) {
    clock.time = Date.parse(time);
    await poll();
    const { state, silentSince } = await freshnessOf(app, 'NOAA21');
    return [state, silentSince, (await verdictOf(app)).maySayNoHotspots];
  }
  expect(await stateAt('2027-03-15T10:59Z')).toEqual(['current', null, true]);
  expect(await stateAt('2027-03-15T11:00Z')).toEqual(['silent', '2027-03-14', false]);
  expect(await stateAt('2027-03-28T23:59Z')).toEqual(['silent', '2027-03-14', false]);
  expect(await stateAt('2027-03-29T00:00Z')).toEqual(['ended', '2027-03-14', true]);
  firms.lastDates = {};
  expect(await stateAt('2027-03-29T00:05Z')).toEqual(['current', null, true]);
});

test('a settled round is missing when it has no row and another satellite has twenty', async () => {
  const pass = (count: number, time: string) =>
    Array.from({ length: count }, (_, index) => detection({ time: bangkok(time), lat: 15 + index / 4 }));
  const detections = [...pass(19, '2027-03-14 13:30'), ...pass(20, '2027-03-15 01:40')];
  const { app, poll, clock } = await clockedServer(bangkok('2027-03-15 10:29'), { detections });
  await poll();
  expect((await freshnessOf(app, 'NOAA21')).missingRounds).toEqual([]);
  clock.time += MINUTE;
  const farFromAnyFire = await readHotspots(app, 'NOAA21', 1, [101, 16, 101.1, 16.1]);
  expect(farFromAnyFire.freshness).toMatchObject({
    state: 'current',
    missingRounds: [iso('2027-03-14 18:00')],
  });
  expect((await freshnessOf(app, 'NOAA20')).missingRounds).toEqual([]);
});

test('when every satellite is out, the rounds since are missing, not free of fire', async () => {
  const lastDates = { SNPP: '2027-03-13', NOAA20: '2027-03-13', NOAA21: '2027-03-13' };
  const { app, poll } = await clockedServer(NOW, { lastDates });
  await poll();
  expect((await freshnessOf(app, 'NOAA20', 7)).missingRounds).toEqual(
    ['2027-03-14 06:00', '2027-03-14 18:00'].map(iso),
  );
});
