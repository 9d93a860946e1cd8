// Runs Expo's command line the same way for dev, the build and the tests.
import assert from 'node:assert';
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';

export const PROJECT_DIR = resolve(import.meta.dirname, '..');
const require = createRequire(import.meta.url);

/** Expo asks no hosted service, and downloads no desktop tools. */
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_DOTENV: '1',
};

export function spawnExpo(args: string[], { env, ...options }: SpawnOptions = {}): ChildProcess {
  // Metro cannot bundle maplibre-gl's worker, so it is served as a file.
  cpSync(
    require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    join(PROJECT_DIR, 'public/maplibre-gl-worker.mjs'),
  );
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIR,
    ...options,
    env: { ...process.env, ...SELF_CONTAINED, ...env },
  });
}

/** Runs a command to its end, and shows its output only if it fails. */
export async function runExpo(args: string[], options: SpawnOptions = {}): Promise<void> {
  const expo = spawnExpo(args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const [[code], output, errors] = await Promise.all([
    once(expo, 'exit'),
    text(expo.stdout!),
    text(expo.stderr!),
  ]);
  if (code !== 0) throw new Error(`expo ${args[0]} failed:\n${output}${errors}`);
}

/** Left to itself, the page asks for the map's code late, and the first dots then queue behind the boundaries. */
async function fetchMapCodeEarly(webDir: string): Promise<void> {
  const scripts = '/_expo/static/js/web';
  const chunk = (await readdir(join(webDir, scripts))).find((name) => name.startsWith('webMap-'));
  assert(chunk, 'The export has no chunk for the map');
  const hints = `
    <link rel="preload" as="script" fetchpriority="low" href="${scripts}/${chunk}">
    <link rel="prefetch" href="/maplibre-gl-worker.mjs?v=${require('maplibre-gl/package.json').version}">`;
  const page = join(webDir, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</body>', `${hints}</body>`));
}

/** The web app always talks to the server that serves it. */
export async function exportWebApp(outputDir: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDir], {
    env: { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: '' },
  });
  await fetchMapCodeEarly(outputDir);
}
