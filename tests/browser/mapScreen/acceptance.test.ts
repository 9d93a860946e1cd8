import { bboxContains } from '@faodoi/core/coordinates/geometry';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createMember } from '../../support/accounts';
import type { HotspotServer } from '../../support/hotspotServer';
import { signInDevice } from '../../support/signIn';
import { FIRES, IN_HOT, LAST_DAY, startServer, withBrowser } from './harness';

const [RED, ORANGE, YELLOW, DARK, WHITE] = ['#E11D1D', '#FF8A00', '#FFDD1F', '#14123A', '#FFFFFF'];

const newDevice = withBrowser();
let server: HotspotServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

async function openMap() {
  const app = await newDevice(server.url);
  await app.page.goto('/');
  await app.draws(LAST_DAY);
  return {
    ...app,
    async detailOf(name: string) {
      const fire = FIRES[name];
      await app.map.tap(fire);
      const place = app.sheet.getByText(`${fire.lat.toFixed(5)}, ${fire.lon.toFixed(5)}`);
      await app.button(/^Copy coordinates/).waitFor();
      // A dot that lies under a more severe one is a step away.
      if ((await place.count()) === 0) await app.button('Next hotspot here').click();
      await place.waitFor();
      const text = await app.sheet.innerText();
      await app.button('Close').click();
      return text;
    },
  };
}

test('acceptance 1: Severity colours', async () => {
  const app = await openMap();
  for (const { name, color, outline } of await app.dots()) {
    const { confidence, dayNight } = FIRES[name];
    expect([name, color, outline]).toEqual([
      name,
      { h: RED, n: ORANGE, l: YELLOW }[confidence],
      { D: WHITE, N: DARK }[dayNight],
    ]);
  }
  await expect.poll(app.count).toBe('6 hotspots');
  await app.sees('Since 9 Mar, 06:00 · +1 outside the north');
  await app.map.jumpTo(FIRES.nan, 11);
  expect(await app.map.pixel(FIRES.nan)).toBe(RED);
});

test('acceptance 2: Area filter', async () => {
  const app = await openMap();
  await app.button('Filter').click();
  await app.button(/^Province/).click();
  await app.page.getByRole('textbox').fill('chiangmai');
  await app.button(/^Chiang Mai/).click();
  await app.button(/^District/).click();
  await app.page.getByRole('textbox').fill('ฮอด');
  await app.button(/^Hot/).click();
  await app.button('View results on map').click();

  await app.sees('Hot › Chiang Mai');
  await app.draws(IN_HOT);
  const view = await app.map.bounds();
  const [southWest, northEast] = [
    { lon: 98.2445, lat: 18.0145 },
    { lon: 98.8168, lat: 18.3485 },
  ];
  expect([bboxContains(view, southWest), bboxContains(view, northEast)]).toEqual([true, true]);
  expect(view[2] - view[0]).toBeLessThan(1.5 * (northEast.lon - southWest.lon));
  for (const name of IN_HOT) expect(await app.detailOf(name)).toContain(', Hot, Chiang Mai');
});

test('acceptance 3: Night filter', async () => {
  const app = await openMap();
  await app.applyFilter('Night');
  await app.draws(['hangDong', 'hangDongAgain', 'lamphun', 'myanmar']);
  expect((await app.dots()).map(({ outline }) => outline)).toEqual([DARK, DARK, DARK, DARK]);
  await app.button('Showing: All satellites, Night').waitFor();
  expect(await app.detailOf('myanmar')).toMatch(/Outside covered area.*· Night ·/s);
});

test('acceptance 4: Single satellite', async () => {
  const app = await openMap();
  await app.applyFilter('NOAA-21');
  await app.draws(['boLuang', 'hangDongAgain']);
  for (const name of ['boLuang', 'hangDongAgain']) {
    expect((await app.detailOf(name)).match(/NOAA-\d+|S-NPP/g)).toEqual(['NOAA-21']);
  }
});

test('acceptance 5: Base map toggle', async () => {
  const app = await openMap();
  const hills = { lat: 17.5, lon: 98.6 };
  const street = await app.map.pixel(hills);
  expect(await app.map.baseMap()).toBe('street');
  await app.button('Show satellite imagery').click();
  await expect.poll(app.map.baseMap).toBe('satellite');

  await app.page.reload();
  await app.button('Show street map').waitFor();
  await expect.poll(app.map.baseMap).toBe('satellite');
  await expect.poll(() => app.map.pixel(hills)).not.toBe(street);
});

test('acceptance 10: Viewer restrictions', async () => {
  const app = await openMap();
  const chat = app.button(/chat|team/i);
  expect(await chat.count()).toBe(0);
  await app.applyFilter('Day');
  await app.draws(['banTan', 'boLuang', 'nan']);

  await signInDevice(app.page, await createMember(server.app));
  await app.page.goto('/');
  await chat.waitFor();
});
