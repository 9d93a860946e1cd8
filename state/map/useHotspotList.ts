// The rows of the Nearest list. One fire gives dozens of detections, which would push the next fire off the
// screen, so those around a listed one are folded under it.
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import { pointAt, type HotspotColumns, type Rows } from '@faodoi/core/hotspots/columns';
import { nearestFirst, newestFirst, rowsNear, SEEN_WITHIN_M } from '@faodoi/core/hotspots/nearby';
import { applyLens } from '@faodoi/core/hotspots/select';
import { MINUTE } from '@faodoi/core/time/units';
import type { Work } from '@faodoi/core/work/slices';
import { useCallback, useState } from 'react';
import type { Reading } from './reading';
import type { Scene } from './scene';
import { useSliced } from './useSliced';

const FIRST_PAGE = 40;

export interface Cluster {
  row: number;
  /** The rows folded under it. Every shown row is in exactly one cluster. */
  others: Rows;
  newestTime: number;
}

export interface HotspotList {
  /** The scene and position that it was sorted for: its row numbers mean nothing in the next scene. */
  scene: Scene;
  from: LatLon | null;
  clusters: Cluster[];
  showMore?: () => void;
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

/** Nearest first, or newest first with no position. Undefined until it has been sorted once. */
export function useHotspotList({ scene, lens }: Reading, from: LatLon | null): HotspotList | undefined {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const sort = useCallback(
    function* () {
      if (!scene) return undefined;
      const shown = yield* applyLens(scene.columns, scene.rows, lens);
      const order = yield* from
        ? nearestFirst(scene.columns, shown, from)
        : newestFirst(scene.columns, shown);
      return { scene, from, shown, order };
    },
    [scene, lens, from],
  );
  const sorted = useSliced(sort);
  const fold = useCallback(
    function* () {
      if (!sorted) return undefined;
      const clusters = yield* clusterRows(sorted.scene.columns, sorted.shown, sorted.order, limit + 1);
      const showMore = clusters.length > limit ? () => setLimit(2 * limit) : undefined;
      return { ...sorted, clusters: clusters.slice(0, limit), showMore };
    },
    [sorted, limit],
  );
  return useSliced(fold);
}
