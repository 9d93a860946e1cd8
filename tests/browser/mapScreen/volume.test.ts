import { windowStart } from '@faodoi/core/hotspots/window';
import { expect, test } from 'vitest';
import { madeUpDetections } from '../../../dev/firms/madeUp';
import { keyOf } from '../../core/support/detections';
import { bboxContains, NORTH_BBOX } from '@faodoi/core/coordinates/geometry';
import { NOW, ownServer, standingAt, withBrowser } from './harness';

const newDevice = withBrowser();

test('with 200,000 rows the counts are exact, and no scrub, list or tap hands the map its dots again', async () => {
  const detections = madeUpDetections(NOW, 1400).filter(
    (row) => row.time >= windowStart(NOW, 7) && row.time <= NOW && bboxContains(NORTH_BBOX, row),
  );
  const total = new Set(detections.map(keyOf)).size;
  expect(total).toBeGreaterThan(200_000);
  const server = await ownServer({ detections, lastDates: {} });
  const app = await newDevice(server.url, standingAt({ lat: 18.79, lon: 98.98 }));
  await app.page.goto('/?days=7');
  await app.sees('outside the north');
  const headline = await app.page.getByTestId('panel-toggle').innerText();
  const [, inside, outside] = /(\d+) hotspots.*\+(\d+) outside/s.exec(headline.replaceAll(',', ''))!;
  expect(Number(inside) + Number(outside)).toBe(total);

  await expect.poll(app.map.hasBoundaries).toBe(true);
  await app.map.read((map) => {
    map.readAgain = [];
    map.on('sourcedata', ({ sourceId, sourceDataType }) => {
      if (sourceDataType === 'content') map.readAgain.push(sourceId);
    });
  });
  await app.togglePanel();
  await app.page.getByTestId('round-bar').nth(3).click();
  await app.page.getByRole('checkbox', { name: /^Low/ }).click();
  await app.openTab('Nearest');
  await app.page.getByTestId('listed-hotspot').first().click();
  await app.sheet.waitFor();
  expect(await app.page.getByTestId('listed-hotspot').count()).toBeLessThan(100);
  const readAgain = new Set(await app.map.read((map) => map.readAgain));
  expect(readAgain).toEqual(new Set(['marks', 'extents']));
}, 400_000);
