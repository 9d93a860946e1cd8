// What ships: the built server, the web app and the two phone bundles.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { CREWS, OPERATOR } from '../../dev/testLogins';
import { PROJECT_DIR, runExpo } from '../../scripts/expo';
import { buildRelease } from '../../scripts/release';
import { httpAs, plainPhoto } from '../support/chat';
import { startHotspotDefaults } from '../support/hotspots';
import { createStorage } from '../support/server';

const BUILD_MACHINE_KEY = 'keyofthebuildmachine0123';
const outside = mkdtempSync(join(tmpdir(), 'faodoi-release-'));
const dist = join(outside, 'dist');
let firms;

beforeAll(async () => {
  firms = await startHotspotDefaults();
  vi.stubEnv('FIRMS_MAP_KEY', BUILD_MACHINE_KEY);
  await buildRelease(dist);
  symlinkSync(join(PROJECT_DIR, 'node_modules'), join(outside, 'node_modules'));
  // As text, not bytecode, so that it can be searched.
  await runExpo(
    ['export', '-p', 'android', '-p', 'ios', '--no-bytecode', '--output-dir', join(outside, 'phone')],
    {
      env: { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://fire.example' },
    },
  );
});
afterAll(async () => {
  await firms.close();
  rmSync(outside, { recursive: true });
});

function textOf(folder, pattern) {
  return readdirSync(join(outside, folder), { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => readFileSync(join(outside, folder, name), 'utf8'))
    .join('\n')
    .replace(/\\u([0-9a-f]{4})/gi, (_escape, code) => String.fromCharCode(parseInt(code, 16)));
}

test.each([
  ['server', 'dist', /^\w+\.mjs$/],
  ['web app', 'dist/web', /\.(m?js|html|json)$/],
  ['Android bundle', 'phone', /android.*\.js$/],
  ['iOS bundle', 'phone', /ios.*\.js$/],
])('the %s holds no test login, stand-in or FIRMS key', (_name, folder, pattern) => {
  const text = textOf(folder, pattern);
  // Our own Thai is found, so a miss below means absence.
  expect(text.includes('ไม่ได้รับอนุญาต')).toBe(true);
  const devOnly = [
    BUILD_MACHINE_KEY,
    firms.env.FIRMS_MAP_KEY,
    OPERATOR.password,
    OPERATOR.unit,
    ...CREWS.flatMap(({ username, fullName }) => [username, fullName]),
    'faodoi_dev',
    'DEV_DATA_DIR',
    'Demo data',
    'stand-in',
  ];
  expect(devOnly.filter((word) => text.includes(word))).toEqual([]);
});

test('the built server runs outside the checkout, serves the web app and photos, and stops cleanly', async () => {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  const options = { cwd: dist, env: { ...process.env, ...firms.env, ...storage.env, PORT: '0' } };
  const server = spawn(process.execPath, ['server.mjs'], options);
  onTestFinished(() => void server.kill('SIGKILL'));
  let log = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (chunk) => (log += chunk));
  await expect.poll(() => log, { timeout: 60_000 }).toContain('listening at');
  const [url] = log.match(/http:\/\/127\.0\.0\.1:\d+/);

  const page = await fetch(`${url}/about`, { headers: { accept: 'text/html' } });
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  const [script] = (await page.text()).match(/\/_expo\/[^"]+\.js/);
  const { headers } = await fetch(url + script, { method: 'HEAD', headers: { 'accept-encoding': 'br' } });
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'br',
    expect.stringContaining('immutable'),
  ]);

  const login = { username: 'duty', password: 'a long enough password' };
  execFileSync(process.execPath, ['admin.mjs', 'create-operator', login.username], {
    ...options,
    input: `${login.password}\n`,
  });
  const signIn = await fetch(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(login),
  });
  const { token, profile } = await signIn.json();
  expect(profile.role).toBe('control');
  const operator = httpAs(url, { token });
  const { photoPath } = await operator.upload(await plainPhoto().toBuffer());
  expect((await operator.request(photoPath)).headers.get('content-type')).toBe('image/jpeg');

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});
