import type { Areas } from '@faodoi/core/areas/model';
import type { Freshness } from '@faodoi/core/contract/hotspots';
import { allRows, buildColumns } from '@faodoi/core/hotspots/columns';
import { DEFAULT_FILTER, type FilterState } from '@faodoi/core/hotspots/filter';
import { judgeResult } from '@faodoi/core/hotspots/freshness';
import { SATELLITES, type Detection, type Satellite } from '@faodoi/core/hotspots/model';
import { placeRows } from '@faodoi/core/hotspots/places';
import { levelBelow, rankAreas } from '@faodoi/core/hotspots/ranking';
import { selectRows, type Lens } from '@faodoi/core/hotspots/select';
import { tallyRows } from '@faodoi/core/hotspots/tally';
import { windowStart } from '@faodoi/core/hotspots/window';
import { runNow } from '@faodoi/core/slices';
import { aFreshness } from './detections';

export function load(detections: Detection[], areas: Areas) {
  const columns = buildColumns(detections);
  return { areas, columns, rows: allRows(columns), places: runNow(placeRows(columns, areas)) };
}

export interface Looking {
  now: number;
  filter?: Partial<FilterState>;
  lens?: Partial<Lens>;
  freshness?: Partial<Record<Satellite, Partial<Freshness>>>;
  restored?: boolean;
}

/** All that the panel derives from loaded rows. */
export function look({ areas, columns, places }: ReturnType<typeof load>, { now, ...given }: Looking) {
  const filter = { ...DEFAULT_FILTER, ...given.filter };
  const lens = { round: null, hidden: [], ...given.lens };
  const area = areas.byId(filter.areaId) ?? null;
  const since = new Date(windowStart(now, filter.days)).toISOString();
  const asked = filter.satellite === 'ALL' ? SATELLITES : [filter.satellite];
  const answers = asked.map((satellite) => ({
    freshness: aFreshness({ satellite, since, ...given.freshness?.[satellite] }),
    confirmedAt: now,
    restored: given.restored ?? false,
  }));
  const verdict = judgeResult(asked, answers, now);
  const rows = runNow(selectRows(columns, places, { dayNight: filter.dayNight, area }));
  const tally = runNow(tallyRows(columns, rows, places));
  const ranking = runNow(
    rankAreas(columns, rows, places, { level: levelBelow(area), lens, rounds: verdict.rounds }),
  );
  return { filter, lens, areas, verdict, rows, tally, ranking };
}
