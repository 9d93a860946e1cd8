// CI's check that `npm run dev` works with no real data at hand. It is not part of `npm test`, because it
// uses the dev database and the dev ports.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { launchBrowser, openDevice } from './support/browser';
import { drawnMap } from './support/map';

const PATIENCE_MS = 10 * 60_000;
const emptyDir = mkdtempSync(join(tmpdir(), 'faodoi-no-data-'));
const dev = spawn('npm', ['run', 'dev'], {
  env: { ...process.env, DEV_DATA_DIR: emptyDir, FIRMS_MAP_KEY: '' },
  stdio: ['ignore', 'pipe', 'inherit'],
  detached: true,
});
const closed = once(dev, 'close');
let printed = '';
dev.stdout.on('data', (chunk) => (printed += chunk));

async function until(what, isSo) {
  for (const deadline = Date.now() + PATIENCE_MS; !(await isSo()); await sleep(500)) {
    assert(
      dev.exitCode === null && Date.now() < deadline,
      `Gave up waiting for ${what}. Dev printed:\n${printed}`,
    );
  }
}

const addressOf = (label) => printed.match(new RegExp(`${label}: (http\\S+)`))?.[1];
const answers = (url) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

const browser = await launchBrowser();
try {
  await until('the app', () => addressOf('App') && answers(addressOf('App')));
  assert.match(printed, /made-up detections, on stand-in boundaries/);
  const { page, crashes } = await openDevice(browser, addressOf('App'));
  await page.goto('/', { timeout: PATIENCE_MS });
  await page.getByText('Demo data').waitFor({ timeout: PATIENCE_MS });
  await until('dots on the map', async () => (await drawnMap(page).dots()).length > 0);
  assert.deepEqual(crashes, []);
} finally {
  await browser.close();
  rmdirSync(emptyDir);
  // Ctrl-C signals the whole process group.
  if (dev.exitCode === null) process.kill(-dev.pid, 'SIGINT');
}

await closed;
assert.deepEqual([await answers(addressOf('App')), await answers(addressOf('API'))], [false, false]);
console.log('npm run dev drew demo hotspots, and Ctrl-C stopped all of it.');
