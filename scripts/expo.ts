// Runs Expo's command line the same way for dev, the build and the tests.
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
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

/** The web app always talks to the server that serves it. */
export function exportWebApp(outputDir: string): Promise<void> {
  return runExpo(['export', '--platform', 'web', '--output-dir', outputDir], {
    env: { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: '' },
  });
}
