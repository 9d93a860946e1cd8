import type { BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { launchBrowser, openDevice } from '../../support/browser';
import { WEB_DIR } from '../../support/exportWebApp';
import { createServer } from '../../support/server';

export const ON_THE_RIDGE = {
  permissions: ['geolocation'],
  geolocation: { latitude: 18.19393, longitude: 98.5877, accuracy: 12 },
};

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

/** A toast may come and go between two looks at a busy page, so every status text is written down. */
const NOTE_STATUSES = `
  window.statuses = new Set();
  new MutationObserver(() => {
    for (const { textContent } of document.querySelectorAll('[role=status]')) statuses.add(textContent);
  }).observe(document, { subtree: true, childList: true, characterData: true });`;

export const toasted = (page: Page, text: string) =>
  expect.poll(() => page.evaluate('[...statuses]'), { timeout: 60_000 }).toContain(text);

export async function confirm(page: Page, opener: string, answer: string) {
  await button(page, opener).click();
  await page.getByRole('dialog').getByRole('button', { name: answer }).click();
}

/** The real server and a browser for one test file. A page that throws fails its test. */
export async function accountSite() {
  const [server, browser] = await Promise.all([createServer({ webDir: WEB_DIR }), launchBrowser()]);
  const url = await server.listen();
  afterAll(() => browser.close().finally(server.close));
  return {
    app: server.app,
    url,
    async newDevice(options?: BrowserContextOptions) {
      const device = await openDevice(browser, url, options);
      await device.context.addInitScript(NOTE_STATUSES);
      onTestFinished(async () => {
        await device.context.close();
        expect(device.crashes).toEqual([]);
      });
      return device;
    },
    reportsOf: ({ userId }: { userId: string }) =>
      server.app.db
        .selectFrom('location_reports')
        .selectAll()
        .where('user_id', '=', userId)
        .orderBy('received_at')
        .execute(),
  };
}
