// From a loaded result to what is drawn and counted. A scene is published whole, so the chips, the dots
// and the counts always describe the same thing.
import type { Area, Areas } from '@faodoi/core/areas/model';
import type { HotspotColumns, Rows } from '@faodoi/core/hotspots/columns';
import { dotsJson } from '@faodoi/core/hotspots/dots';
import { rowsJustOutside } from '@faodoi/core/hotspots/margin';
import { mergeHotspots } from '@faodoi/core/hotspots/merge';
import { placeRows, type Places } from '@faodoi/core/hotspots/places';
import { selectRows } from '@faodoi/core/hotspots/select';
import { tallyRows, type Tally } from '@faodoi/core/hotspots/tally';
import { runSliced, type Work } from '@faodoi/core/slices';
import { createStore, type StoreApi } from 'zustand';
import { satellitesOf, type Result } from './answers';

export interface Scene extends Result {
  area: Area | null;
  columns: HotspotColumns;
  /** Null until the boundaries have loaded. */
  places: Places | null;
  /** The rows that pass the query. */
  rows: Rows;
  dots: string;
  tally: Tally;
  /** The rows within the margin around the chosen area, which are counted but not drawn. */
  justOutside: Tally;
}

export interface Stage extends StoreApi<{ scene: Scene | null; building: boolean }> {
  /** Resolves once the scene is that of the latest call. */
  show(result: Result, areas: Areas | null): Promise<void>;
}

/** Each step is skipped where the earlier scene has its answer, so a 304 costs nothing. */
function* buildScene(result: Result, areas: Areas | null, earlier: Scene | null): Work<Scene> {
  const { query } = result;
  const answers = result.answers.filter(({ satellite }) => satellitesOf(query).includes(satellite));
  const parts = answers.map(({ columns }) => columns);
  const sameRows =
    earlier?.answers.length === parts.length && earlier.answers.every((old) => parts.includes(old.columns));
  const samePlaces = sameRows && (earlier.places?.areas ?? null) === areas;
  const sameChoice =
    sameRows && earlier.query.dayNight === query.dayNight && earlier.query.areaId === query.areaId;
  if (samePlaces && sameChoice) return { ...earlier, ...result, answers };

  const columns = sameRows ? earlier.columns : yield* mergeHotspots(parts);
  const places = samePlaces ? earlier.places : areas && (yield* placeRows(columns, areas));
  const area = areas?.byId(query.areaId) ?? null;
  const choice = { dayNight: query.dayNight, area };
  const rows = yield* selectRows(columns, places, choice);
  const dots = sameChoice && !query.areaId ? earlier.dots : yield* dotsJson(columns, rows);
  const tally = yield* tallyRows(columns, rows, places);
  const justOutside = places
    ? yield* tallyRows(columns, yield* rowsJustOutside(columns, places, choice), places)
    : [];
  return { ...result, answers, area, columns, places, rows, dots, tally, justOutside };
}

export function createStage(): Stage {
  const store = createStore<ReturnType<Stage['getState']>>(() => ({ scene: null, building: false }));
  let queue = Promise.resolve();
  let latest: unknown;
  return {
    ...store,
    show(result, areas) {
      // Without its outline, the rows of an area's box would be counted as the area's own.
      if (result.query.areaId && !areas?.byId(result.query.areaId)) return queue;
      const turn = (latest = {});
      store.setState({ building: true });
      // A build under way is let finish: the first dots must not wait because the boundaries have just come.
      const build = async (): Promise<void> => {
        if (turn !== latest) return;
        const scene = await runSliced(buildScene(result, areas, store.getState().scene));
        store.setState({ scene, building: turn !== latest });
      };
      return (queue = queue.then(build, build));
    },
  };
}
