import { OVERVIEW_BBOX } from '@faodoi/core/contract/tiles';
import { NORTH_BBOX } from '@faodoi/core/coordinates/geometry';
import { expect, test } from 'vitest';
import { createMember, createOperator, placeMember } from '../../support/accounts';
import { detection } from '../../support/hotspotServer';
import { signInDevice } from '../../support/signIn';
import { FIRE, RED, startMapApp } from './harness';

const BY_NIGHT = detection({ lat: FIRE.lat + 0.008, dayNight: 'N' });
const { server, newDevice } = await startMapApp({
  lastDates: {},
  detections: [
    { ...FIRE, frp: 1 },
    detection({ satellite: 'SNPP', confidence: 'n', frp: 1 }),
    detection({ satellite: 'NOAA21', confidence: 'l', frp: 300 }),
    BY_NIGHT,
  ],
});

const brightness = (color: string) =>
  Buffer.from(color.slice(1), 'hex').reduce((sum, channel) => sum + channel);

test('High covers a larger Low, night is outlined dark, and a tap opens the top dot and shows its footprint', async () => {
  const { page, map } = await newDevice();
  await page.goto('/');
  await expect.poll(map.dots).toHaveLength(4);
  await map.jumpTo(FIRE, 13.5);
  await expect.poll(() => map.pixel(FIRE)).toBe(RED);
  const edge = [];
  for (const dx of [7, 8]) edge.push(brightness(await map.pixel(BY_NIGHT, { dx })));
  expect(Math.min(...edge)).toBeLessThan(250);
  await page.getByText('Overview map: no local detail').waitFor();

  const [insideFootprint, outside] = [250, 400].map((metres) => ({
    lat: FIRE.lat,
    lon: FIRE.lon - metres / 105_800,
  }));
  await map.tap(FIRE, { dx: 18 });
  await expect
    .poll(() => map.marks('selected'))
    .toEqual([{ lat: expect.closeTo(FIRE.lat, 4), lon: expect.closeTo(FIRE.lon, 4) }]);
  await page.getByText('High severity').waitFor();
  expect(brightness(await map.pixel(outside)) - brightness(await map.pixel(insideFootprint))).toBeGreaterThan(
    30,
  );
});

test('a Thai device gets Thai names in our own font, level by level, on a map that darkens with it', async () => {
  const { page, map } = await newDevice({ locale: 'th-TH' });
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await page.goto('/');
  await expect.poll(map.labels).toContain('แม่ฮ่องสอน');
  expect((await map.labels()).join()).not.toMatch(/[อต]\./);
  await page.getByRole('region', { name: /^แผนที่ถนนแสดงจุดความร้อน/ }).waitFor();
  const mapFonts = await page.evaluate(() =>
    [...document.fonts].filter(({ family }) => family.startsWith('maplibre')).map(({ status }) => status),
  );
  expect(mapFonts).toContain('loaded');

  await map.jumpTo(FIRE, 7.8);
  await expect.poll(map.labels).toContain('อ.ฮอด');
  await map.jumpTo(FIRE, 10);
  await expect.poll(map.labels).toContainEqual(expect.stringMatching(/^ต\./));

  await map.jumpTo(FIRE, 16);
  const ground = async () => brightness(await map.pixel(FIRE, { dx: -60 }));
  expect(await ground()).toBeGreaterThan(600);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(ground).toBeLessThan(250);
  expect([...hosts]).toEqual([server.url]);
});

test('the chosen province is left bright and its neighbours are dimmed', async () => {
  const { page, map } = await newDevice();
  await page.goto('/?area=TH50&days=1');
  await expect.poll(map.labels).toContain('Mae Chaem');
  const groundAt = async (place) => {
    await map.jumpTo(place, 16);
    return brightness(await map.pixel(place, { dx: -60 }));
  };
  expect((await groundAt(FIRE)) - (await groundAt({ lat: 18.1, lon: 99.4 }))).toBeGreaterThan(25);
});

test('a wide window shows the whole north, and neither keys nor a drag leave the overview', async () => {
  const { page, map } = await newDevice({ viewport: { width: 1920, height: 800 } });
  await page.goto('/');
  const [west, south, east, north] = await map.bounds();
  expect([
    west < NORTH_BBOX[0],
    south < NORTH_BBOX[1],
    east > NORTH_BBOX[2],
    north > NORTH_BBOX[3],
  ]).not.toContain(false);

  await map.jumpTo({ lat: 24, lon: 103.3 }, 10);
  await page.getByRole('region', { name: /^Street map/ }).press('+');
  await expect.poll(() => map.zoom()).toBe(11);
  await page.mouse.move(1700, 200);
  await page.mouse.down();
  await page.mouse.move(500, 780, { steps: 3 });
  await page.mouse.up();
  await expect.poll(async () => (await map.bounds())[2]).toBeCloseTo(OVERVIEW_BBOX[2], 3);
});

test.each([
  ['no-preference', 1],
  ['reduce', 0],
])(
  'with motion set to %s, own position has %i looping ring, and the map itself rests',
  async (reducedMotion, loops) => {
    const here = { lat: FIRE.lat - 0.003, lon: FIRE.lon };
    const { page, map } = await newDevice({
      reducedMotion,
      permissions: ['geolocation'],
      geolocation: { latitude: here.lat, longitude: here.lon, accuracy: 20 },
    });
    await page.goto('/');
    await expect.poll(() => map.marks('position')).toHaveLength(1);
    const ring = page.getByTestId('position-ring');
    await expect.poll(() => ring.evaluate((element) => element.getAnimations().length)).toBe(loops);
    const [box, centre] = [await ring.boundingBox(), await map.project(here)];
    expect(Math.hypot(box.x + box.width / 2 - centre.x, box.y + box.height / 2 - centre.y)).toBeLessThan(1.5);

    await expect.poll(map.dots).toHaveLength(4);
    await map.tap(here);
    await expect.poll(() => map.marks('selected')).toHaveLength(1);
  },
);

test("a crew's pin carries its name and age, and a tap on the name opens the chat", async () => {
  const place = { lat: 18.5, lon: 98.4 };
  await placeMember(server.app, await createMember(server.app, { fullName: '<b>สมชาย</b> 🔥' }), place);
  const { page, map } = await newDevice();
  await signInDevice(page, await createOperator(server.app));
  await page.goto('/crews');
  await page.getByRole('button', { name: 'Show on map' }).first().click();
  await expect
    .poll(map.labels)
    .toContainEqual(expect.stringMatching(/^<b>สมชาย<\/b> 🔥\n(just now|\d+ min ago)$/));
  await map.tap(place, { dy: 30 });
  await page.waitForURL(/\/crews\/.+/);
});
