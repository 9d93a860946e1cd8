// One fire gives dozens of detections, which would push the next fire off the Nearest list.
// So those around a listed one are folded under it.
import { pointAt, type HotspotColumns, type Rows } from '@faodoi/core/hotspots/columns';
import { rowsNear, SEEN_WITHIN_M } from '@faodoi/core/hotspots/nearby';
import { MINUTE } from '@faodoi/core/time/units';
import type { Work } from '@faodoi/core/slices';

export interface Cluster {
  row: number;
  /** The rows folded under it. Every shown row is in exactly one cluster. */
  others: Rows;
  newestTime: number;
}

/** The first `limit` clusters. `order` is `shown`, sorted. */
export function* clusterRows(
  columns: HotspotColumns,
  shown: Rows,
  order: Rows,
  limit: number,
): Work<Cluster[]> {
  const listed = new Uint8Array(columns.count);
  const clusters: Cluster[] = [];
  for (let at = 0; at < order.length && clusters.length < limit; at++) {
    const row = order[at]!;
    if (listed[row]) continue;
    listed[row] = 1;
    const others = rowsNear(columns, shown, pointAt(columns, row), SEEN_WITHIN_M).filter(
      (near) => !listed[near],
    );
    for (const other of others) listed[other] = 1;
    const newest = others.reduce(
      (latest, other) => Math.max(latest, columns.minute[other]!),
      columns.minute[row]!,
    );
    clusters.push({ row, others, newestTime: newest * MINUTE });
    yield;
  }
  return clusters;
}
