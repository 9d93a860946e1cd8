// The three people's jobs from a cold start, and what they pass on to others.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { VIEWPORTS } from '../../support/browser';
import type { HotspotServer } from '../../support/hotspotServer';
import { FIRES, LAST_DAY, standingAt, startServer, withBrowser } from './harness';

const RIDGE = { lat: 18.17393, lon: 98.5677 };

const newDevice = withBrowser();
let server: HotspotServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

test('a crew leader finds the nearest fire in two taps, and passes on its place', async () => {
  const app = await newDevice(server.url, { ...standingAt(RIDGE), viewport: VIEWPORTS.small });
  await app.page.goto('/');
  await app.togglePanel();
  await app.openTab('Nearest');
  await expect
    .poll(async () => (await app.rowsOf('listed-hotspot')).slice(0, 2))
    .toEqual([
      '3.1 km north-east | 5 h ago · High | Hang Dong, Hot, Chiang Mai',
      '12 km south-west | 18 h ago · Low | Ban Tan, Hot, Chiang Mai',
    ]);

  await app.page.getByTestId('listed-hotspot').first().click();
  const facts = [
    'High severity',
    'Code h',
    '25.5 MW',
    '335.12 K',
    'I-5: 296.4 K',
    '3.1 km north-east of you',
    'Bearing 44°',
    'Seen 2 times within 1 km',
    'In 1 round, by NOAA-20, NOAA-21',
  ];
  for (const fact of facts) expect(await app.sheet.innerText()).toContain(fact);
  await expect.poll(() => app.map.marks('selected')).toHaveLength(1);
  expect((await app.map.project(FIRES.hangDong)).y).toBeLessThan((await app.sheet.boundingBox())!.y);
  expect(await app.copiedBy(/^Copy coordinates/)).toBe('18.19393, 98.58770');
  expect(await app.copiedBy(/^Copy UTM/)).toBe('47Q 456400 E 2011690 N (WGS84)');

  await app.button('Next hotspot here').click();
  await app.sees('2 of 2 here');
  const shared = await app.copiedBy('Share');
  const reader = await newDevice(server.url);
  await reader.page.goto(shared.split('\n').at(-1)!);
  await reader.sees('10 Mar 2027, 01:40 · Night · NOAA-21');
  await expect.poll(() => reader.map.marks('selected')).toHaveLength(1);
});

test("an operator sees this round's worst districts in two taps, and posts the summary", async () => {
  const app = await newDevice(server.url);
  await app.page.goto('/?days=2');
  await app.togglePanel();
  await app.page.getByTestId('round-bar').nth(-2).click();
  await expect
    .poll(() => app.rowsOf('ranked-area'))
    .toEqual(['1 | Hot | Chiang Mai | 2 | +1', '2 | Ban Hong | Lamphun | 1 | +1']);
  const summary = await app.copiedBy('Share summary');
  expect(summary).toMatch(
    /morning round 10 Mar 2027.*Total 3 \(NOAA-20: 2, NOAA-21: 1\).*1\. Hot, Chiang Mai: 2 \(\+1\)/s,
  );

  await app.button('1 Hot Chiang Mai 2 hotspots 1 more than a day before').click();
  await expect.poll(async () => (await app.rowsOf('ranked-area'))[0]).toBe('1 | Hang Dong | 2 | +2');
  await app.button('Go up to Chiang Mai').click();
  await app.button('Go up to Northern Thailand').click();
  await app.button('Districts. Switch to: Provinces').click();
  await expect.poll(async () => (await app.rowsOf('ranked-area'))[0]).toBe('1 | Chiang Mai | 2 | +1');
});

test('a resident learns in two taps how near the fire is, how old that news is, and whom to call', async () => {
  const app = await newDevice(server.url, { ...standingAt(RIDGE), locale: 'th-TH' });
  await app.page.goto('/');
  await app.togglePanel();
  await app.openTab('ใกล้ฉัน');
  await expect
    .poll(async () => (await app.rowsOf('listed-hotspot'))[0])
    .toBe('3.1 กม. ทางทิศตะวันออกเฉียงเหนือ | 5 ชม. ที่แล้ว · สูง | ต.หางดง อ.ฮอด จ.เชียงใหม่');
  await app.button('พบไฟป่า โทร 1362').waitFor();
  await app.button('ตำแหน่งของฉัน').click();
  await expect.poll(app.map.zoom).toBeGreaterThan(10);
  await expect.poll(() => app.map.marks('position')).toHaveLength(1);
});

test('the Nearest list warns of fire just outside the chosen area', async () => {
  const app = await newDevice(server.url, { ...standingAt(RIDGE), viewport: VIEWPORTS.desktop });
  await app.page.goto('/?area=TH5016&days=1');
  await app.openTab('Nearest');
  await app.button(/^1 more within 5 km outside this area/).click();
  await app.draws(LAST_DAY);
});

test('with no position, the list still reaches every hotspot', async () => {
  const app = await newDevice(server.url);
  await app.page.goto('/');
  await app.togglePanel();
  await app.openTab('Nearest');
  await app.sees('Newest first, because your position is not known');
  await app.button('1 more within 1 km of it').click();
  await expect.poll(() => app.rowsOf('listed-hotspot')).toHaveLength(LAST_DAY.length);
  expect(await app.map.marks('position')).toEqual([]);
});

test('a shared view opens with the same area, round and severities', async () => {
  const app = await newDevice(server.url);
  await app.page.goto('/?area=TH5016&days=2');
  await app.page.getByRole('checkbox', { name: 'High 1' }).click();
  await app.togglePanel();
  await app.page.getByTestId('round-bar').nth(-2).click();
  await app.openTab('Data and export');
  const shared = await app.copiedBy(/^Share this view/);
  const csv = await app.downloadedBy(/^Export CSV/);
  expect(csv.name).toBe('hotspots-TH5016-2027-03-10-0730.csv');
  expect(csv.text).toMatch(/^\ufeffid,.*\r\nNOAA21_.*2027-03-10 01:40.*ฮอด.*\r\n$/);

  const reader = await newDevice(server.url);
  await reader.page.goto(shared.split('\n').at(-1)!);
  await reader.draws(['hangDongAgain']);
  await expect.poll(() => reader.count()).toBe('1 of 2 shown');
  await reader.button('High hidden. Clear').click();
  await reader.button('Morning round, 10 Mar. Clear').click();
  await expect.poll(reader.count).toBe('5 hotspots');
});

test('an old link still shows the place, and hides nothing behind a round or an area that is gone', async () => {
  const app = await newDevice(server.url);
  await app.page.goto('/?hotspot=NOAA20_2027-02-01_1840_18.19_98.58&area=TH9999&round=41000&days=1');
  await app.sees('This detection has been revised, or is older than the period shown');
  await app.sees('Hang Dong, Hot, Chiang Mai');
  await expect.poll(() => app.map.marks('place')).toHaveLength(1);
  await app.draws(['hangDong', 'hangDongAgain']);
});
