import { chromium, type Browser, type BrowserContextOptions } from 'playwright-core';
import which from 'which';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  desktop: { width: 1440, height: 900 },
};

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-quic'] });
}

/** A fresh install on a device of its own: an English phone in light mode, unless the options say otherwise. */
export async function openDevice(browser: Browser, baseURL: string, options: BrowserContextOptions = {}) {
  const context = await browser.newContext({
    baseURL,
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    timezoneId: 'Asia/Bangkok',
    // The position ring loops, and a map drawn in software would never be idle.
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(60_000);
  // tsx wraps functions in this helper of its own, also those that are sent to the page.
  await context.addInitScript('globalThis.__name = (named) => named');
  const crashes: Error[] = [];
  context.on('weberror', (failure) => crashes.push(failure.error()));
  return { context, page: await context.newPage(), crashes };
}
