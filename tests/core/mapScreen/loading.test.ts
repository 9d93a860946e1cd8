import { HOUR } from '@faodoi/core/time/units';
import { runNow } from '@faodoi/core/slices';
import { expect, test } from 'vitest';
import { packResult, unpackResult } from '../../../state/map/savedResult';
import { areas, createWorld, FIRES, IN_HOT, NOW } from './world';

const all = { rows: FIRES };

async function loadedWorld() {
  const world = createWorld();
  await world.load({}, { all });
  return world;
}

test('"All" is three requests at once, merged', async () => {
  const world = createWorld();
  const { sent, finish } = await world.begin();
  expect(sent.map(({ url }) => url)).toEqual(
    ['SNPP', 'NOAA20', 'NOAA21'].map(
      (name) => `/hotspots?source=VIIRS_${name}_NRT&bbox=97.3,14.9,101.9,20.5&days=1`,
    ),
  );
  await finish({ all });
  expect(await world.read()).toMatchObject({ count: 2, trouble: null });
});

test('a slow earlier answer or failure never replaces a newer answer', async () => {
  const world = createWorld();
  const slow = await world.begin({ days: 7 });
  const failing = await world.begin({ days: 3 });
  await world.load({ satellite: 'NOAA21' }, { all });
  await slow.finish({ all });
  await failing.finish({ all: 'timeout' });
  expect(slow.sent.every(({ signal }) => signal!.aborted)).toBe(true);
  expect(await world.read()).toMatchObject({
    query: { satellite: 'NOAA21', days: 1 },
    count: 1,
    trouble: null,
  });
});

test('a 304 renews the load time and rebuilds nothing', async () => {
  const world = await loadedWorld();
  const before = await world.read();
  world.clock.time += HOUR;
  expect((await world.read()).verdict.isOld).toBe(true);

  const { sent, finish } = await world.begin();
  expect(sent.map(({ headers }) => headers!['If-None-Match'])).toEqual(['"SNPP"', '"NOAA20"', '"NOAA21"']);
  await finish({ all: 304 });
  const after = await world.read();
  expect(after.verdict).toMatchObject({ isOld: false, loadedAt: NOW + HOUR });
  expect(after.scene!.rows).toBe(before.scene!.rows);
});

test('the tag of one box is not sent for another', async () => {
  const { sent } = await (await loadedWorld()).begin({ areaId: 'TH5016' });
  expect(sent.map(({ headers }) => headers)).toEqual([{}, {}, {}]);
});

test.each([
  ['a rate limit', 'rate_limited'],
  ['a timeout', 'timeout'],
  ["a Wi-Fi portal's page", new TextEncoder().encode('<html>Log in</html>')],
] as const)('after %s the dots stay, and so does the filter that describes them', async (_, reply) => {
  const world = await loadedWorld();
  await world.load({ days: 7, dayNight: 'D' }, { all: reply });
  expect(await world.read()).toMatchObject({
    query: { days: 1, dayNight: 'BOTH' },
    count: 2,
    trouble: 'failed',
    verdict: { isOld: true, loadedAt: NOW },
  });
});

test('one failed satellite is named, and does not fail "All"', async () => {
  const world = createWorld();
  await world.load({}, { all, NOAA21: 'server_error' });
  const problems = [{ satellite: 'NOAA21', state: 'unavailable' }];
  expect(await world.read()).toMatchObject({ count: 1, trouble: null, verdict: { problems } });

  await world.load({}, { all });
  await world.load({}, { all, NOAA21: 'timeout' });
  expect(await world.read()).toMatchObject({ count: 2, verdict: { problems } });
});

test("an ended satellite's empty answer, arriving alone, does not clear the map", async () => {
  const world = await loadedWorld();
  await world.load({ days: 7 }, { all: 'timeout', SNPP: { freshness: { state: 'ended' } } });
  expect(await world.read()).toMatchObject({ query: { days: 1 }, count: 2, trouble: 'failed' });
});

test('a server that has lost its rows and FIRMS does not clear the map', async () => {
  const world = await loadedWorld();
  await world.load({}, { all: { freshness: { state: 'unavailable' } } });
  expect(await world.read()).toMatchObject({ count: 2, trouble: 'failed' });
});

test('with no signal one can still go down to a district and back up', async () => {
  const world = await loadedWorld();
  await world.load({ areaId: 'TH5016' }, { all: 'offline' });
  const inHot = await world.read();
  expect(inHot).toMatchObject({ query: { areaId: 'TH5016' }, count: 1, trouble: 'offline' });
  expect(inHot.scene!.justOutside).toMatchObject([{ satellite: 'NOAA21', count: 1 }]);
  await world.load({}, { all: 'offline' });
  expect(await world.read()).toMatchObject({ query: { areaId: null }, count: 2 });
});

test("a district's rows never pass for the whole north's", async () => {
  const world = createWorld();
  await world.load({ areaId: 'TH5016' }, { all: { rows: [IN_HOT] } });
  await world.load({}, { all: 'offline' });
  expect((await world.read()).query.areaId).toBe('TH5016');
});

test("the north's dots are drawn before the boundaries come, and are not handed over again", async () => {
  const { loader, stage } = await loadedWorld();
  const scenes: unknown[] = [];
  stage.subscribe(({ scene }, before) => scene !== before.scene && scenes.push(scene));
  await stage.show(loader.getState().result!, null);
  const { dots } = stage.getState().scene!;
  await stage.show(loader.getState().result!, areas);
  expect(JSON.parse(dots).features[0].geometry.coordinates).toHaveLength(2);
  expect(scenes).toMatchObject([{ places: null }, { dots, places: { areas } }]);
});

test("an area's box is never counted as the area", async () => {
  const world = createWorld();
  await world.load({ areaId: 'TH5016' }, { all });
  await world.stage.show(world.loader.getState().result!, null);
  expect(world.stage.getState().scene).toBeNull();
});

test('a saved result comes back with its filter and load time, and is old until confirmed', async () => {
  const before = createWorld();
  await before.load({ days: 2, areaId: 'TH50' }, { all });
  const world = createWorld(runNow(unpackResult(packResult(before.loader.getState().result!))));
  const { sent, finish } = await world.begin({ days: 2, areaId: 'TH50' });
  expect(await world.read()).toMatchObject({
    query: { days: 2, areaId: 'TH50' },
    count: 1,
    verdict: { isOld: true, loadedAt: NOW },
  });
  expect(sent[0]!.headers).toEqual({ 'If-None-Match': '"SNPP"' });
  await finish({ all: 304 });
  expect(await world.read()).toMatchObject({ count: 1, verdict: { isOld: false } });
});

test('a saved file that is cut anywhere, or of another version, is refused', async () => {
  const packed = packResult((await loadedWorld()).loader.getState().result!);
  for (let length = 0; length < packed.length; length++) {
    expect(() => runNow(unpackResult(packed.slice(0, length)))).toThrow();
  }
  const later = Buffer.from(
    Buffer.from(packed).toString('latin1').replace('"version":1', '"version":2'),
    'latin1',
  );
  expect(() => runNow(unpackResult(later))).toThrow();
});
