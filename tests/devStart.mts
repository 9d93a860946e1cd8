// CI's check that `npm run dev` works with no real data at hand. It is not part of `npm test`, because it
// uses the dev database and the dev ports.
import assert from 'node:assert/strict';
import { mkdtempSync, rmdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchBrowser } from './support/browser';
import { startDev } from './support/devProcess';

const emptyDir = mkdtempSync(join(tmpdir(), 'faodoi-no-data-'));
const browser = await launchBrowser();
const dev = startDev({ DEV_DATA_DIR: emptyDir });
try {
  const { page, crashes } = await dev.open(browser);
  assert.match(dev.printed(), /made-up detections, on stand-in boundaries/);
  await page.getByText('Demo data').waitFor();
  assert.deepEqual(crashes, []);
} finally {
  await browser.close();
  await dev.pressCtrlC();
  rmdirSync(emptyDir);
}

assert.deepEqual([await dev.answers('App'), await dev.answers('API')], [false, false]);
console.log('npm run dev drew demo hotspots, and Ctrl-C stopped all of it.');
