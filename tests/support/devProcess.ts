// `npm run dev` as a person starts and stops it. It uses the dev database and the dev ports.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Browser } from 'playwright-core';
import type { Environment } from '../../server/settings';
import { openDevice } from './browser';
import { firstDots } from './map';

const PATIENCE_MS = 10 * 60_000;

export function startDev(env: Environment = {}) {
  const dev = spawn('npm', ['run', 'dev'], {
    env: { ...process.env, FIRMS_MAP_KEY: '', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const closed = once(dev, 'close');
  let printed = '';
  dev.stdout.on('data', (chunk) => (printed += chunk));

  const addressOf = (label: string) => printed.match(new RegExp(`${label}: (http\\S+)`))?.[1] ?? '';
  const answers = (label: 'App' | 'API') =>
    fetch(addressOf(label)).then(
      ({ ok }) => ok,
      () => false,
    );

  return {
    answers,
    printed: () => printed,
    /** Resolves once the app has drawn its first dots. */
    async open(browser: Browser) {
      for (const deadline = Date.now() + PATIENCE_MS; !(await answers('App')); await sleep(100)) {
        assert(dev.exitCode === null && Date.now() < deadline, `Dev did not start. It printed:\n${printed}`);
      }
      const device = await openDevice(browser, addressOf('App'));
      await device.page.goto('/', { timeout: PATIENCE_MS });
      const gaveUp = sleep(PATIENCE_MS, 0, { ref: false });
      assert(await Promise.race([firstDots(device.page), gaveUp]), 'The map drew no dots');
      return device;
    },
    async pressCtrlC() {
      // A terminal signals the whole process group.
      if (dev.exitCode === null) process.kill(-dev.pid!, 'SIGINT');
      await closed;
    },
  };
}
