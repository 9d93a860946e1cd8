import type { BrowserContextOptions } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { launchBrowser, openDevice } from '../../support/browser';
import { WEB_DIR } from '../../support/exportWebApp';
import { detection, startHotspotServer, type HotspotServerOptions } from '../../support/hotspotServer';
import { drawnMap } from '../../support/map';

export const FIRE = detection({ confidence: 'h', scan: 0.6, track: 0.4 });
export const RED = '#E11D1D';

/** A server and a browser for one test file, and a way for each test to get a device of its own. */
export async function startMapApp(options: HotspotServerOptions = {}) {
  const [server, browser] = await Promise.all([
    startHotspotServer({ webDir: WEB_DIR, detections: [FIRE], ...options }),
    launchBrowser(),
  ]);
  afterAll(async () => {
    await browser.close();
    await server.close();
  });
  return {
    server,
    async newDevice(deviceOptions?: BrowserContextOptions) {
      const device = await openDevice(browser, server.url, deviceOptions);
      onTestFinished(async () => {
        await device.context.close();
        expect(device.crashes).toEqual([]);
      });
      return { ...device, map: drawnMap(device.page) };
    },
  };
}
