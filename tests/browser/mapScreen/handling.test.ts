// The panel, the scrubber and the sheet, by finger, mouse, keyboard and screen reader.
import type { Locator, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seriousFindings } from '../../support/accessibility';
import { VIEWPORTS } from '../../support/browser';
import type { HotspotServer } from '../../support/hotspotServer';
import { FIRES, LAST_DAY, startServer, withBrowser } from './harness';

const newDevice = withBrowser();
let server: HotspotServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

async function drag(page: Page, from: Locator, dx: number, dy: number) {
  await from.hover();
  const { x, y, width, height } = (await from.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 8 });
  await page.mouse.up();
}

test('with animation on, a row tapped while the panel is still opening flies to its hotspot', async () => {
  const app = await newDevice(server.url, { reducedMotion: 'no-preference' });
  await app.page.goto('/');
  await app.draws(LAST_DAY);
  await app.togglePanel();
  await app.page.getByRole('tab', { name: 'Nearest' }).dispatchEvent('click');
  await app.page.getByTestId('listed-hotspot').first().dispatchEvent('click');
  await expect.poll(app.map.zoom).toBeCloseTo(12);
});

test('the chart is a scrubber: by drag, by keyboard and by play', async () => {
  const app = await newDevice(server.url);
  const value = () => app.slider.getAttribute('aria-valuetext');
  await app.page.goto('/');
  await expect.poll(app.count).toBe('6 hotspots');
  await drag(app.page, app.page.getByTestId('panel-toggle'), 0, -350);

  await drag(app.page, app.page.getByTestId('round-bar').last(), -260, 0);
  await expect.poll(value).toBe('Afternoon round, 9 Mar. 3 hotspots');
  await app.draws(['banTan', 'boLuang', 'nan']);
  await app.slider.press('ArrowRight');
  await expect.poll(value).toBe('Morning round, 10 Mar. 3 hotspots. May still be arriving');
  await app.slider.press('End');
  await expect.poll(value).toBe('Afternoon round, 10 Mar. Not published yet');
  expect(await app.count()).toBe('No count available');
  await app.sees('Next round at about 16:00');
  await app.slider.press('Home');
  await app.draws(LAST_DAY);

  const steps = await app.slider.evaluateHandle((slider) => {
    const seen: unknown[] = [];
    new MutationObserver(() => seen.push(slider.ariaValueNow)).observe(slider, {
      attributeFilter: ['aria-valuenow'],
    });
    return seen;
  });
  await app.button('Play the rounds').click();
  await expect.poll(() => steps.jsonValue()).toEqual(['1', '2', '0']);
});

test('a fingertip near a dot opens it, and a tap elsewhere or a pull down closes it', async () => {
  const app = await newDevice(server.url);
  await app.page.goto('/');
  await app.draws(LAST_DAY);
  await app.map.jumpTo(FIRES.nan, 10);
  await app.map.tap(FIRES.nan, { dx: 14, dy: -12 });
  await app.sees('Nai Wiang, Mueang Nan, Nan');
  await app.map.tap(FIRES.nan, { dx: -90, dy: -60 });
  await expect.poll(() => app.sheet.count()).toBe(0);

  await app.map.tap(FIRES.nan);
  await drag(app.page, app.sheet.getByRole('heading'), 0, 400);
  await expect.poll(() => app.map.marks('selected')).toEqual([]);
});

test('the keyboard goes from the list to the sheet and back to the same row', async () => {
  const app = await newDevice(server.url);
  const focused = () =>
    app.page.evaluate(
      () => document.activeElement!.ariaLabel ?? document.activeElement!.textContent!.slice(0, 20),
    );
  await app.page.goto('/');
  await app.page.getByTestId('panel-toggle').press('Enter');
  await app.page.getByRole('tab', { name: 'Nearest' }).press('Enter');
  await app.button(/Ban Tan/).press('Enter');
  await expect.poll(focused).toBe('Hotspot detail');
  await app.page.keyboard.press('Escape');
  await expect.poll(focused).toContain('Ban Tan');
  await app.page.keyboard.press('Escape');
  await expect.poll(() => app.page.getByRole('tab').count()).toBe(0);
});

test.each(['light', 'dark'] as const)(
  'on the smallest phone, in %s, the map leads and axe finds nothing serious',
  async (colorScheme) => {
    const app = await newDevice(server.url, { viewport: VIEWPORTS.small, colorScheme });
    await app.page.goto('/');
    await expect.poll(app.count).toBe('6 hotspots');
    const panel = await app.page.getByRole('region', { name: 'Hotspot summary' }).boundingBox();
    expect(panel!.height).toBeLessThan(0.27 * VIEWPORTS.small.height);
    expect(await seriousFindings(app.page)).toEqual([]);

    await app.togglePanel();
    for (const [tab, content] of [
      ['Worst areas', 'Ban Hong'],
      ['Data and export', 'Export CSV'],
      ['Nearest', 'Hang Dong'],
    ]) {
      await app.openTab(tab);
      await app.sees(content);
      expect(await seriousFindings(app.page)).toEqual([]);
    }
    await app.page.getByTestId('listed-hotspot').first().click();
    await app.sheet.waitFor();
    expect(await seriousFindings(app.page)).toEqual([]);
  },
);
