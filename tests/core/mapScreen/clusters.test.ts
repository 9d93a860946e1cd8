import { distanceM } from '@faodoi/core/coordinates/geometry';
import { allRows, buildColumns, hotspotAt } from '@faodoi/core/hotspots/columns';
import { nearestFirst } from '@faodoi/core/hotspots/nearby';
import { runNow } from '@faodoi/core/slices';
import { expect, test } from 'vitest';
import { madeUpDetections } from '../../../dev/firms/madeUp';
import { clusterRows } from '../../../state/map/clusters';
import { bangkok } from '../support/detections';

test('the list holds every hotspot exactly once, nearest first, and folds only close neighbours', () => {
  const columns = buildColumns(madeUpDetections(bangkok('2026-03-10 11:00'), 10));
  const rows = allRows(columns);
  const home = { lat: 18.79, lon: 98.98 };
  const clusters = runNow(clusterRows(columns, rows, runNow(nearestFirst(columns, rows, home)), Infinity));

  expect(Uint32Array.from(clusters.flatMap(({ row, others }) => [row, ...others])).sort()).toEqual(rows);
  expect(clusters.length).toBeLessThan(rows.length / 2);
  const distances = clusters.map(({ row }) => Math.floor(distanceM(home, hotspotAt(columns, row))));
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  for (const { row, others, newestTime } of clusters) {
    const members = [row, ...others].map((each) => hotspotAt(columns, each));
    expect(Math.max(...members.map((member) => distanceM(members[0]!, member)))).toBeLessThanOrEqual(1000);
    expect(newestTime).toBe(Math.max(...members.map(({ time }) => time)));
  }
});
