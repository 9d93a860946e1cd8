// Every screen, on the demo data. With SCREENSHOT_DIR set, a picture of each is saved there.
import { join } from 'node:path';
import { createTranslator } from '@faodoi/core/i18n/translator';
import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { REAL_BOUNDARIES } from '../../../dev/areas';
import { seedConversations } from '../../../dev/conversations';
import { demoDetections } from '../../../dev/firms/replay';
import { seedLogins } from '../../../dev/logins';
import { realData } from '../../../dev/paths';
import { openSession } from '../../../server/accounts/sessions';
import { bangkok } from '../../core/support/detections';
import { seriousFindings } from '../../support/accessibility';
import { bearer } from '../../support/accounts';
import { launchBrowser, openDevice, VIEWPORTS } from '../../support/browser';
import { WEB_DIR } from '../../support/exportWebApp';
import { startHotspotServer, type HotspotServer } from '../../support/hotspotServer';
import { drawnMap } from '../../support/map';
import { signInDevice } from '../../support/signIn';
import { standingAt } from '../mapScreen/harness';
import { TOURS } from './tours';

const NOW = bangkok('2026-04-17 17:30');
const DEVICES = [
  { size: 'small', language: 'th', colorScheme: 'dark', textScale: 1 },
  { size: 'small', language: 'en', colorScheme: 'light', textScale: 1.3 },
  { size: 'phone', language: 'th', colorScheme: 'light', textScale: 1 },
  { size: 'desktop', language: 'en', colorScheme: 'dark', textScale: 1 },
] as const;

let server: HotspotServer;
let browser: Browser;
let userIds: Record<string, string>;
beforeAll(async () => {
  const { detections } = await demoDetections(NOW);
  const areas = realData(REAL_BOUNDARIES) ? 'real' : 'stand-in';
  const env = { NOTICE_TH: 'ข้อมูลสาธิต', NOTICE_EN: 'Demo data' };
  server = await startHotspotServer({ detections, areas, env, now: () => NOW, webDir: WEB_DIR });
  const logins = await seedLogins(server.app.db, NOW);
  await seedConversations(server.app, logins);
  userIds = { member: logins.crews[0].userId, control: logins.operator.userId };
  browser = await launchBrowser();
});
afterAll(async () => {
  await browser.close();
  await server.close();
});

/** As a phone's text size setting does. A browser's own zoom only narrows the window. */
function enlargeText(page: Page, scale: number) {
  return page.locator('[style*="font-size"]:not([data-enlarged])').evaluateAll((texts, by) => {
    for (const { style, dataset } of texts) {
      dataset.enlarged = '';
      style.fontSize = `${parseFloat(style.fontSize) * by}px`;
      style.lineHeight = `${parseFloat(style.lineHeight) * by}px`;
    }
  }, scale);
}

/** Text that sticks out of the window's sides, other than in a row that scrolls. */
function textOffScreen(page: Page) {
  return page.locator('[dir="auto"]:visible').evaluateAll((texts) => {
    const scrolls = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
    return texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return (left < 0 || right > window.innerWidth) && !scrolls(text);
      })
      .map(({ textContent }) => textContent);
  });
}

describe.each(DEVICES)('$size, $language, $colorScheme, text × $textScale', (look) => {
  const { size, language, colorScheme, textScale } = look;

  test.each(Object.keys(TOURS))(
    'as %s, every screen fits, is translated, passes axe, and asks no host but our own',
    async (role) => {
      const { page, context, crashes } = await openDevice(browser, server.url, {
        ...standingAt({ lat: 18.2, lon: 98.6 }),
        viewport: VIEWPORTS[size],
        locale: language,
        colorScheme,
      });
      onTestFinished(() => context.close());
      const origins = new Set<string>();
      const blocked: string[] = [];
      context.on('request', (request) => origins.add(new URL(request.url()).origin));
      await context.exposeFunction('reportBlocked', (what: string) => blocked.push(what));
      await context.addInitScript(
        "addEventListener('securitypolicyviolation', ({ blockedURI }) => reportBlocked(blockedURI))",
      );
      if (userIds[role]) {
        const token = await openSession(server.app.db, userIds[role], NOW);
        await signInDevice(page, { token, headers: bearer(token) });
      }

      async function stop(name: string) {
        await enlargeText(page, textScale);
        if (process.env.SCREENSHOT_DIR) {
          if (await page.getByTestId('map-surface').isVisible()) await drawnMap(page).idle();
          const file = [size, language, colorScheme, role, ...name.split(' ')].join('-');
          await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, `${file}.png`) });
        }
        expect.soft(await textOffScreen(page), name).toEqual([]);
        expect.soft(await seriousFindings(page), name).toEqual([]);
        expect.soft(await page.locator('body').innerText(), name).not.toMatch(/\{\{|\b[a-z]+\.[a-z]+[A-Z]/);
      }
      await TOURS[role]({ page, context, t: createTranslator(language).t, stop });

      expect({ origins: [...origins], blocked, crashes }).toEqual({
        origins: [server.url],
        blocked: [],
        crashes: [],
      });
    },
  );
});
