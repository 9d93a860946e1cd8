import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { firstDots } from '../../support/map';
import { FIRE, RED, startMapApp } from './harness';

const { newDevice } = await startMapApp();

const cannotDraw = (page: Page) => page.getByRole('alert').filter({ hasText: 'The map cannot be drawn' });
const EXTRAS = /\/areas\/|\/tiles|\.(geojson|jpg|ttf)/;

test('a browser without WebGL is told that this is not an empty map', async () => {
  const { page } = await newDevice();
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto('/');
  expect(await cannotDraw(page).innerText()).toContain('This does not mean there are no fires');
});

test.each([
  ['code', /webMap-/],
  ['worker', /maplibre-gl-worker/],
])("when the map's %s does not arrive it says so, and Retry draws the dots", async (_part, address) => {
  const { page, context, map } = await newDevice();
  await context.route(address, (route) => route.abort());
  await page.goto('/');
  await cannotDraw(page).waitFor();
  await context.unroute(address);
  await cannotDraw(page).getByRole('button', { name: 'Retry' }).click();
  await expect.poll(map.dots).toHaveLength(1);
});

test('when the graphics context is lost it says so, and Retry brings back the same view', async () => {
  const { page, map } = await newDevice();
  await page.goto('/');
  await expect.poll(map.dots).toHaveLength(1);
  await map.jumpTo(FIRE, 12);
  const graphics = await page.evaluateHandle(() =>
    document.querySelector('canvas').getContext('webgl2').getExtension('WEBGL_lose_context'),
  );
  await graphics.evaluate((context) => context.loseContext());
  await cannotDraw(page).waitFor();
  await page.getByRole('button', { name: 'Show satellite imagery' }).click();
  await cannotDraw(page).getByRole('button', { name: 'Retry' }).click();
  await expect.poll(() => map.pixel(FIRE)).toBe(RED);
  expect([await map.zoom(), await map.baseMap()]).toEqual([12, 'satellite']);
});

test('dots are drawn while the boundaries, the overview and the fonts are still on their way', async () => {
  const { page, context } = await newDevice();
  await context.route(EXTRAS, () => {});
  await page.goto('/', { waitUntil: 'commit' });
  expect(await firstDots(page)).toBeGreaterThan(0);
});

test('when those fail, the dots stay, and the overview is fetched again once the signal returns', async () => {
  const { page, context, map } = await newDevice();
  await context.route(EXTRAS, (route) => route.abort());
  await page.goto('/');
  await expect.poll(map.dots).toHaveLength(1);
  expect([await map.labels(), await cannotDraw(page).count()]).toEqual([[], 0]);

  await context.setOffline(true);
  await page.getByText('Internet required').waitFor();
  await context.unroute(EXTRAS);
  await context.setOffline(false);
  await expect.poll(map.labels).toContain('Chiang Mai');
});
