// The worst areas, and how each has changed since the same round a day before.
import { AREA_LEVELS, type Area, type AreaLevel } from '../areas/model';
import { inChunks, type Work } from '../slices';
import type { HotspotColumns, Rows } from './columns';
import type { RoundCoverage } from './freshness';
import { passesOf } from './passes';
import type { Places } from './places';
import { ROUNDS_PER_DAY } from './rounds';
import { applyLens, type Lens } from './select';

export interface RankedArea {
  area: Area;
  count: number;
  /** Null where the two rounds cannot fairly be compared. */
  change: number | null;
}

export interface RankingQuery {
  level: AreaLevel;
  lens: Lens;
  rounds: readonly RoundCoverage[];
}

/** The level that divides an area. A sub-district has none below it, and is ranked alone. */
export function levelBelow(area: Area | null): AreaLevel {
  return area ? (AREA_LEVELS[AREA_LEVELS.indexOf(area.level) + 1] ?? area.level) : 'province';
}

interface Counts {
  /** The satellites that have any row. */
  satellites: number[];
  within(area: Area): number;
}

function* countByArea(
  columns: HotspotColumns,
  rows: Rows,
  { areas, index }: Places,
  lens: Lens,
): Work<Counts> {
  const shown = yield* applyLens(columns, rows, lens);
  // before[n] ends as the number of rows placed before area n, those OUTSIDE included.
  const before = new Uint32Array(areas.all.length + 1);
  yield* inChunks(shown.length, (from, to) => {
    for (let at = from; at < to; at++) before[index[shown[at]!]! + 1]!++;
  });
  for (let at = 1; at < before.length; at++) before[at]! += before[at - 1]!;
  return {
    satellites: passesOf(columns, shown).map(({ satellite }) => satellite),
    within: (area) => before[area.end]! - before[area.index]!,
  };
}

/** An outage, or a satellite whose rows are yet to arrive, must not read as fires going out. */
function comparable(now: RoundCoverage & Counts, before: RoundCoverage & Counts): boolean {
  const settled = ({ coverage }: RoundCoverage): boolean => coverage === 'complete' || coverage === 'partial';
  const allIn = before.satellites.every((satellite) => now.satellites.includes(satellite));
  const arrived = settled(now) || (now.coverage === 'arriving' && allIn);
  return arrived && settled(before) && now.missing.join() === before.missing.join();
}

/** Largest first. An area with no hotspot is left out, unless it had some a day before. */
export function* rankAreas(
  columns: HotspotColumns,
  rows: Rows,
  places: Places,
  { level, lens, rounds }: RankingQuery,
): Work<RankedArea[]> {
  const counts = yield* countByArea(columns, rows, places, lens);
  const now = rounds.find(({ round }) => round === lens.round);
  const before = now && rounds.find(({ round }) => round === now.round - ROUNDS_PER_DAY);
  const earlier = before && (yield* countByArea(columns, rows, places, { ...lens, round: before.round }));
  const isFair = earlier && comparable({ ...now, ...counts }, { ...before, ...earlier });

  return places.areas.all
    .filter((area) => area.level === level)
    .map((area) => {
      const count = counts.within(area);
      return { area, count, change: isFair ? count - earlier.within(area) : null };
    })
    .filter(({ count, change }) => count > 0 || change)
    .sort((a, b) => b.count - a.count || a.area.index - b.area.index);
}
