// Fire ignores boundaries, so a chosen area is loaded with a margin, whose hotspots are counted but not drawn.
import type { Area } from '../areas/model';
import { nearBoundary } from '../areas/reach';
import { NORTH_BBOX, padBbox, type Bbox } from '../coordinates/geometry';
import { inChunks, type Work } from '../slices';
import { PER_DEGREE, type HotspotColumns, type Rows } from './columns';
import type { Places } from './places';
import { selectRows, type Selection } from './select';

export const MARGIN_M = 5000;

export function requestBbox(area: Area | null): Bbox {
  if (!area) return NORTH_BBOX;
  const [west, south, east, north] = padBbox(area.bbox, MARGIN_M);
  const down = (degrees: number): number => Math.floor(degrees * 1000) / 1000;
  const up = (degrees: number): number => Math.ceil(degrees * 1000) / 1000;
  return [down(west), down(south), up(east), up(north)];
}

/** The rows outside the chosen area, but within the margin of its boundary. */
export function* rowsJustOutside(
  columns: HotspotColumns,
  places: Places,
  { dayNight, area }: Selection,
): Work<Rows> {
  if (!area) return new Uint32Array();
  const { lat, lon } = columns;
  const isNear = yield* nearBoundary(places.areas, area, MARGIN_M);
  const rows = yield* selectRows(columns, null, { dayNight, area: null });
  let length = 0;
  const keepRange = (from: number, to: number): void => {
    for (let at = from; at < to; at++) {
      const row = rows[at]!;
      const place = places.index[row]!;
      if (place >= area.index && place < area.end) continue;
      if (isNear(lon[row]! / PER_DEGREE, lat[row]! / PER_DEGREE)) rows[length++] = row;
    }
  };
  yield* inChunks(rows.length, keepRange, 64);
  return rows.slice(0, length);
}
