// A morning with a few known fires, and the Map screen as a user works it.
import { distanceM, type LatLon } from '@faodoi/core/coordinates/geometry';
import { readFile } from 'node:fs/promises';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { bangkok } from '../../core/support/detections';
import { launchBrowser, openDevice } from '../../support/browser';
import { WEB_DIR } from '../../support/exportWebApp';
import { detection, startHotspotServer, type HotspotServerOptions } from '../../support/hotspotServer';
import { drawnMap } from '../../support/map';

export const NOW = bangkok('2027-03-10 07:30');
const lastNight = { time: bangkok('2027-03-10 01:40'), dayNight: 'N' } as const;
const yesterday = { time: bangkok('2027-03-09 13:20'), dayNight: 'D' } as const;

/** Named after their places on the stand-in boundaries. The first four lie in Hot district. */
export const FIRES = {
  hangDong: detection({ ...lastNight, confidence: 'h', frp: 25.5 }),
  hangDongAgain: detection({ ...lastNight, satellite: 'NOAA21', lat: 18.1958, lon: 98.5898 }),
  banTan: detection({ ...yesterday, lat: 18.1011, lon: 98.4883, confidence: 'l' }),
  boLuang: detection({ ...yesterday, satellite: 'NOAA21', lat: 18.1574, lon: 98.3591 }),
  /** Inside Hot's box, and a kilometre outside its outline. */
  lamphun: detection({ ...lastNight, lat: 18.19393, lon: 98.805 }),
  nan: detection({ ...yesterday, lat: 18.7918, lon: 100.7771, confidence: 'h' }),
  myanmar: detection({ ...lastNight, lat: 16.6, lon: 97.9 }),
  twoNightsAgo: detection({ time: bangkok('2027-03-09 02:00'), dayNight: 'N', lat: 18.1201, lon: 98.6598 }),
};
export const IN_HOT = ['banTan', 'boLuang', 'hangDong', 'hangDongAgain'];
export const LAST_DAY = [...IN_HOT, 'lamphun', 'myanmar', 'nan'];

export const standingAt = ({ lat, lon }: LatLon) => ({
  geolocation: { latitude: lat, longitude: lon },
  permissions: ['geolocation'],
});

export const startServer = (options?: HotspotServerOptions) =>
  startHotspotServer({ detections: Object.values(FIRES), now: () => NOW, webDir: WEB_DIR, ...options });

/** A server for one test. */
export async function ownServer(options?: HotspotServerOptions) {
  const server = await startServer(options);
  onTestFinished(() => server.close());
  return server;
}

function actionsOn(page: Page) {
  const map = drawnMap(page);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const nameOf = (dot: LatLon) =>
    Object.entries(FIRES).sort(([, a], [, b]) => distanceM(dot, a) - distanceM(dot, b))[0]![0];
  const dots = async () => (await map.dots()).map((dot) => ({ ...dot, name: nameOf(dot) }));
  const rowsOf = async (testId: string) =>
    (await page.getByTestId(testId).allInnerTexts()).map((row) => row.replace(/\n+| {2}/g, ' | '));
  return {
    ...{ map, button, dots, rowsOf },
    sheet: page.getByRole('dialog', { name: 'Hotspot detail' }),
    slider: page.getByRole('slider', { name: 'Round shown on the map' }),
    sees: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    count: () => page.getByTestId('hotspot-count').textContent(),
    draws: (names: string[]) =>
      expect.poll(async () => (await dots()).map(({ name }) => name).sort()).toEqual(names.toSorted()),
    togglePanel: () => page.getByTestId('panel-toggle').click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    async applyFilter(...choices: string[]) {
      await button('Filter').click();
      for (const name of choices) await page.getByRole('radio', { name, exact: true }).click();
      await button('View results on map').click();
    },
    /** A desktop browser has no share sheet, so what is shared is copied too. */
    async copiedBy(name: string | RegExp) {
      const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
      await page.evaluate(() => navigator.clipboard.writeText(''));
      await button(name).click();
      await expect.poll(clipboard).not.toBe('');
      return clipboard();
    },
    async downloadedBy(name: RegExp) {
      const [download] = await Promise.all([page.waitForEvent('download'), button(name).click()]);
      return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
    },
  };
}

/** Call at the top of a test file. Each device is closed with its test, which fails if the page threw. */
export function withBrowser() {
  let browser: Browser;
  beforeAll(async () => void (browser = await launchBrowser()));
  afterAll(() => browser.close());
  return async (url: string, { permissions = [], ...options }: BrowserContextOptions = {}) => {
    const device = await openDevice(browser, url, {
      ...options,
      permissions: [...permissions, 'clipboard-read', 'clipboard-write'],
    });
    onTestFinished(async () => {
      await device.context.close();
      expect(device.crashes).toEqual([]);
    });
    return { ...device, ...actionsOn(device.page) };
  };
}
