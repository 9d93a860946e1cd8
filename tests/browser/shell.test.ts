import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchBrowser, openDevice } from '../support/browser';
import { WEB_DIR } from '../support/exportWebApp';
import { createServer } from '../support/server';

let server, browser, url;
beforeAll(async () => {
  [server, browser] = await Promise.all([createServer({ webDir: WEB_DIR }), launchBrowser()]);
  url = await server.listen();
});
afterAll(async () => {
  await browser.close();
  await server.close();
});

test.each([
  ['en-GB', 'There is no such page'],
  ['th-TH', 'ไม่พบหน้านี้'],
])('a broken link is explained in the language of a %s device', async (locale, title) => {
  const { page, crashes } = await openDevice(browser, url, { locale });
  await page.goto('/no/such/page');
  await page.getByRole('heading', { name: title }).waitFor();
  await expect.poll(() => page.getAttribute('html', 'lang')).toBe(locale.slice(0, 2));
  expect(crashes).toEqual([]);
});
