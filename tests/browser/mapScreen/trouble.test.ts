// Silence is not safety: what the screen says when satellites, the server or the signal fail.
import { DAY, HOUR } from '@faodoi/core/time/units';
import { expect, test } from 'vitest';
import { FIRES, IN_HOT, LAST_DAY, NOW, ownServer, withBrowser } from './harness';

const EMPTY = 'No hotspots for this area and period';
const UNAVAILABLE = 'Hotspot data unavailable, try again later';
const API = /\/(hotspots\?|status|areas\/)/;

const newDevice = withBrowser();

test('with S-NPP ended, "All" shows the other two, and S-NPP alone says since when', async () => {
  const app = await newDevice((await ownServer()).url);
  await app.page.goto('/');
  await app.draws(LAST_DAY);
  await app.sees('S-NPP ended');
  await app.sees('NOAA-20 5 h ago');
  expect(await app.page.getByRole('alert').count()).toBe(0);

  await app.applyFilter('S-NPP');
  await app.sees('S-NPP has sent nothing since 2 Nov 2026');
  expect(await app.count()).toBe('No count available');
  expect(await app.page.getByText(EMPTY).count()).toBe(0);
});

test('a server that has never reached FIRMS says that data is unavailable', async () => {
  const server = await ownServer({ intercept: ({ reply }) => reply.code(500).send() });
  const app = await newDevice(server.url);
  await app.page.goto('/');
  await app.sees(UNAVAILABLE);
  expect(await app.count()).toBe('No count available');
  expect(await app.page.getByText(EMPTY).count()).toBe(0);
});

test('a day that really has no fire says so, but not once that result is restored', async () => {
  const server = await ownServer({ detections: [{ ...FIRES.nan, time: FIRES.nan.time - 3 * DAY }] });
  const app = await newDevice(server.url);
  await app.page.goto('/');
  await app.sees(EMPTY);
  await app.map.idle();

  await app.page.route(API, (route) => route.abort());
  await app.page.reload();
  await app.sees('Internet required');
  await app.sees('Loaded 10 Mar, 07:30');
  expect(await app.page.getByText(EMPTY).count()).toBe(0);
});

test('after a failed load the chips still describe the dots, until Retry brings the new ones', async () => {
  const app = await newDevice((await ownServer()).url);
  await app.page.goto('/');
  await app.draws(LAST_DAY);
  await app.page.route(/hotspots\?/, (route) => route.fulfill({ status: 429 }));
  await app.applyFilter('2');
  await app.sees(UNAVAILABLE);
  await app.button('Showing: All satellites, Day and night').waitFor();
  await app.draws(LAST_DAY);

  await app.page.unrouteAll();
  await app.page.route(/NOAA21/, (route) => route.fulfill({ status: 500 }));
  await app.button('Retry').click();
  await app.sees('NOAA-21 data is unavailable');
  await app.button('Showing: All satellites, Day and night, 2 days').waitFor();
  await app.draws(Object.keys(FIRES).filter((name) => FIRES[name].satellite === 'NOAA20'));
});

test('when signal returns it refreshes, keeping the camera and the selection', async () => {
  let now = NOW;
  const server = await ownServer({ now: () => now, detections: [FIRES.hangDongAgain] });
  const app = await newDevice(server.url);
  await app.page.goto('/');
  await app.draws(['hangDongAgain']);
  await app.map.jumpTo(FIRES.hangDongAgain, 12);
  await app.map.tap(FIRES.hangDongAgain);
  await app.sheet.waitFor();
  const view = await app.map.bounds();

  await app.context.setOffline(true);
  await app.sees('Internet required');
  await app.sees('Loaded 10 Mar, 07:30');
  now += HOUR;
  server.firms.detections = [FIRES.hangDong, FIRES.hangDongAgain];
  await server.poll();
  await app.context.setOffline(false);

  await app.draws(['hangDong', 'hangDongAgain']);
  await expect.poll(() => app.sheet.innerText()).toMatch(/6 h ago.*18\.19580, 98\.58980.*Seen 2 times/s);
  expect(await app.map.bounds()).toEqual(view);
  await expect.poll(() => app.page.getByRole('alert').count()).toBe(0);
});

test('restarted with no way to the server, it draws the last hotspots over outlines and names', async () => {
  const app = await newDevice((await ownServer()).url);
  await app.page.goto('/?area=TH5016&days=1');
  await app.draws(IN_HOT);

  await app.page.route(API, (route) => route.abort());
  await app.page.goto('/');
  await app.sees('Hot › Chiang Mai');
  await app.sees('Loaded 10 Mar, 07:30');
  await app.draws(IN_HOT);
  await app.map.jumpTo(FIRES.banTan, 11);
  await expect.poll(app.map.labels).toContain('Ban Tan');
});

test('the first dots do not wait for the boundaries', async () => {
  const app = await newDevice((await ownServer()).url);
  const held = new Promise((resolve) => void app.page.route(/\/areas\//, resolve));
  await app.page.goto('/');
  await app.draws(LAST_DAY);
  await app.sees('Includes hotspots beyond the border');
  await (await held).continue();
  await expect.poll(app.count).toBe('6 hotspots');
});

test('a device in another time zone, with its clock a day out, reads Bangkok times and true ages', async () => {
  const app = await newDevice((await ownServer()).url, { timezoneId: 'America/New_York' });
  await app.page.clock.setSystemTime(NOW + DAY);
  await app.page.goto('/?hotspot=NOAA20_2027-03-09_1840_18.19393_98.5877&days=1');
  await app.sees('5 h ago · Morning round');
  await app.sees('10 Mar 2027, 01:40 · Night · NOAA-20');
  await app.button('Close').click();
  await app.sees('Since 9 Mar, 06:00');
  expect(await app.page.getByText('Loaded').count()).toBe(0);
});
