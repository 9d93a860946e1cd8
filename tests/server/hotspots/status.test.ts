import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { HOUR, MINUTE } from '@faodoi/core/time/units';
import { expect, onTestFinished, test } from 'vitest';
import { areaBundle } from '../../../dev/areas';
import { StartError } from '../../../server/StartError';
import { bangkok, clockedServer } from '../../support/clockedServer';
import { detection, readStatus } from '../../support/hotspotServer';
import { createServer, createStorage } from '../../support/server';

const NOW = bangkok('2027-03-15 14:00');
const iso = (time: number) => new Date(time).toISOString();

test('/status gives the time, each satellite, the contact and the notice', async () => {
  const { app, poll, clock } = await clockedServer(NOW, {
    detections: [detection({ time: NOW - HOUR })],
    env: { SUPPORT_CONTACT: 'help@fire.example', NOTICE_TH: 'ปิดปรับปรุงคืนนี้' },
  });
  await poll();
  clock.time += MINUTE;
  expect(await readStatus(app)).toMatchObject({
    time: iso(NOW + MINUTE),
    satellites: [
      { satellite: 'SNPP', state: 'ended', silentSince: '2026-11-02', lastPollAt: iso(NOW) },
      { satellite: 'NOAA20', state: 'current', newestAt: iso(NOW - HOUR), lastPollAt: iso(NOW) },
      { satellite: 'NOAA21', state: 'current', newestAt: null, lastPollAt: iso(NOW) },
    ],
    supportContact: 'help@fire.example',
    notice: { th: 'ปิดปรับปรุงคืนนี้', en: 'ปิดปรับปรุงคืนนี้' },
  });
});

test('the area bundle is served compressed and for good, under its own hash only', async () => {
  const { app } = await clockedServer(NOW);
  const { hash, path } = (await readStatus(app)).areas;
  const file = await readFile(app.settings.AREAS_FILE);
  const zipped = await app.inject({ url: path, headers: { 'accept-encoding': 'gzip' } });
  expect(zipped.headers['cache-control']).toContain('immutable');
  expect(gunzipSync(zipped.rawPayload).equals(file)).toBe(true);
  expect((await app.inject(path)).rawPayload.equals(file)).toBe(true);

  const other = await app.inject(path.replace(hash, '0'.repeat(16)));
  expect([other.statusCode, other.headers['cache-control']]).toEqual([404, 'no-store']);
});

test('a missing, cut or foreign AREAS_FILE stops the start with one line that says what to do', async () => {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  const AREAS_FILE = join(storage.env.PHOTO_DIR, 'areas.json');
  const whole = await readFile(await areaBundle('stand-in'), 'utf8');

  for (const content of [undefined, whole.slice(0, -100), '{"type":"FeatureCollection","features":[]}']) {
    if (content) await writeFile(AREAS_FILE, content);
    const error = await createServer({ storage, env: { AREAS_FILE } }).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(StartError);
    expect(error.message).toMatch(/^.*areas\.json.*npm run areas.*AREAS_FILE\.$/);
  }
});
