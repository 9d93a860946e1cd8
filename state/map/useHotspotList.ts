// The Nearest list, a page at a time.
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import { nearestFirst, newestFirst } from '@faodoi/core/hotspots/nearby';
import { applyLens } from '@faodoi/core/hotspots/select';
import { useCallback, useState } from 'react';
import { clusterRows, type Cluster } from './clusters';
import type { Reading } from './reading';
import type { Scene } from './scene';
import { useSliced } from './useSliced';

const FIRST_PAGE = 40;

export interface HotspotList {
  /** The scene and position that it was sorted for: its row numbers mean nothing in the next scene. */
  scene: Scene;
  from: LatLon | null;
  clusters: Cluster[];
  showMore?: () => void;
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
