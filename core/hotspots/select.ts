// Which of the loaded rows a filter, a lens or a box lets through.
import type { Area } from '../areas/model';
import type { Bbox } from '../coordinates/geometry';
import { MINUTE } from '../time/units';
import { inChunks, type Work } from '../slices';
import { PER_DEGREE, STRIP_BITS, type HotspotColumns, type Rows } from './columns';
import type { FilterState } from './filter';
import { SEVERITIES, type Severity } from './model';
import { firstWhere, inPasses, passesOf } from './passes';
import type { Places } from './places';
import type { Round } from './rounds';

export interface Selection {
  dayNight: FilterState['dayNight'];
  area: Area | null;
}

/** What the panel narrows the map to, without loading anything. */
export interface Lens {
  /** Null for the whole period. */
  round: Round | null;
  hidden: readonly Severity[];
}

/** Until `places` are known no row is dropped for its place: too many dots are safer than none. */
export function* selectRows(
  { count, night }: HotspotColumns,
  places: Places | null,
  { dayNight, area }: Selection,
): Work<Rows> {
  const unwanted = { D: 1, N: 0, BOTH: -1 }[dayNight];
  const placeOf = area && places?.index;
  const [first, end] = area ? [area.index, area.end] : [0, 0];
  const kept = new Uint32Array(count);
  let length = 0;
  yield* inChunks(count, (from, to) => {
    for (let row = from; row < to; row++) {
      if (night[row] === unwanted) continue;
      if (!placeOf || (placeOf[row]! >= first && placeOf[row]! < end)) kept[length++] = row;
    }
  });
  return kept.subarray(0, length);
}

export function* applyLens(columns: HotspotColumns, rows: Rows, lens: Lens): Work<Rows> {
  if (lens.round === null && lens.hidden.length === 0) return rows;
  const { confidence } = columns;
  const shown = SEVERITIES.map((severity) => !lens.hidden.includes(severity));
  const kept = new Uint32Array(rows.length);
  let length = 0;
  yield* inPasses(columns, rows, ({ from, to, round }) => {
    if (lens.round !== null && round !== lens.round) return;
    for (let at = from; at < to; at++) if (shown[confidence[rows[at]!]!]) kept[length++] = rows[at]!;
  });
  return kept.subarray(0, length);
}

/** The rows inside a box, edges included, from the time `since` on. It reads only the box's latitudes. */
export function rowsInBox(columns: HotspotColumns, rows: Rows, bbox: Bbox, since = -Infinity): Rows {
  const { lat, lon } = columns;
  const [west, south, east, north] = bbox;
  const firstStrip = Math.floor(south * PER_DEGREE) >> STRIP_BITS;
  const lastStrip = Math.ceil(north * PER_DEGREE) >> STRIP_BITS;
  const kept: number[] = [];
  for (const pass of passesOf(columns, rows)) {
    if (pass.minute * MINUTE < since) continue;
    const from = firstWhere(pass.from, pass.to, (at) => lat[rows[at]!]! >> STRIP_BITS >= firstStrip);
    const to = firstWhere(from, pass.to, (at) => lat[rows[at]!]! >> STRIP_BITS > lastStrip);
    for (let at = from; at < to; at++) {
      const row = rows[at]!;
      const x = lon[row]! / PER_DEGREE;
      if (x < west || x > east) continue;
      const y = lat[row]! / PER_DEGREE;
      if (y >= south && y <= north) kept.push(row);
    }
  }
  return new Uint32Array(kept);
}
