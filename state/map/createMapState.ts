// The map's state, wired together: filter → loader → scene, and the view that looks at the scene.
import { NORTH_BBOX, type Bbox, type LatLon } from '@faodoi/core/coordinates/geometry';
import { filterSchema, type FilterState } from '@faodoi/core/hotspots/filter';
import type { SharedView } from '@faodoi/core/hotspots/link';
import { requestBbox } from '@faodoi/core/hotspots/margin';
import { runSliced } from '@faodoi/core/slices';
import { keepFile, readKeptBytes } from '../../device/files';
import type { BaseServices } from '../baseServices';
import { stopAll, type Startable } from '../lifecycle';
import { createStoredStore, type StoredStore } from '../storedStore';
import type { Result } from './answers';
import { createAreaSource, type AreaSource } from './areas';
import { createLoader, type Loader } from './loader';
import { keepRefreshing } from './refreshing';
import { packResult, unpackResult } from './savedResult';
import { createStage, type Stage } from './scene';
import { createStatusSource, type StatusSource } from './status';
import { createView, WHOLE_LENS, type View } from './view';

const RESULT_FILE = 'last-result';

export interface MapState extends Startable {
  filter: StoredStore<FilterState>;
  status: StatusSource;
  areas: AreaSource;
  loader: Loader;
  stage: Stage;
  view: View;
  restored: Promise<unknown>;
  reload(): void;
  /** Stores the filter, loads its hotspots and fits the map to its area. */
  applyFilter(filter: FilterState): void;
  /** The same for the area alone, keeping the round and severities in view. */
  chooseArea(areaId: string | null): void;
  openLink(link: SharedView & { place: LatLon | null }): void;
  /** Marks a place and flies to it. */
  showPlace(place: LatLon): void;
  fitBounds(bbox: Bbox): void;
}

function restore(): Promise<Result | null> {
  return readKeptBytes(RESULT_FILE)
    .then((packed) => packed && runSliced(unpackResult(packed)))
    .catch(() => null);
}

export function createMapState(base: BaseServices): MapState {
  const filter = createStoredStore('filter', filterSchema);
  const status = createStatusSource(base);
  const areas = createAreaSource(base, status);
  const loader = createLoader({ ...base, boxOf, restore });
  const stage = createStage();
  const view = createView();
  const fitBounds = (bbox: Bbox): void => view.setState({ camera: { bbox } });

  async function boxOf(areaId: string | null): Promise<Bbox> {
    const area = areaId ? (await base.queryClient.fetchQuery(areas.query)).byId(areaId) : null;
    if (area === undefined && areaId === filter.getState().areaId) {
      base.toasts.show(base.translator.t('map.unknownArea'));
      filter.setState({ areaId: null });
      reload();
    }
    return requestBbox(area ?? null);
  }

  function reload(): void {
    // The screen learns of missing boundaries from their own query.
    areas.followServer().catch(() => {});
    void loader.load(filter.getState());
  }

  // The camera follows the area whose dots are drawn: arriving before them, it would show a place with no fires.
  let framedAreaId: string | null = null;
  function frameShownArea(evenIfFramed = false): void {
    const { areaId } = stage.getState().scene?.query ?? filter.getState();
    const bbox = areaId ? areas.getState().areas?.byId(areaId)?.bbox : NORTH_BBOX;
    if (!bbox || (areaId === framedAreaId && !evenIfFramed)) return;
    framedAreaId = areaId;
    if (!view.getState().focus) fitBounds(bbox);
  }

  function change(next: Partial<FilterState>): void {
    filter.setState(next);
    view.deselect();
    frameShownArea(filter.getState().areaId === framedAreaId);
    reload();
  }

  function restage(): void {
    const { result } = loader.getState();
    if (result) void stage.show(result, areas.getState().areas);
    frameShownArea();
  }

  return {
    ...{ filter, status, areas, loader, stage, view, reload },
    restored: Promise.all([filter.restored, status.remembered.restored]),
    applyFilter(next) {
      view.setState({ lens: WHOLE_LENS });
      change(next);
    },
    chooseArea: (areaId) => change({ areaId }),
    openLink({ filter: linked, lens, hotspotId, place }) {
      view.setState({ lens });
      change(linked);
      if (place) view.visit(place, hotspotId);
    },
    showPlace(place) {
      view.setState({ mark: place });
      view.visit(place, null);
    },
    fitBounds(bbox) {
      view.deselect();
      fitBounds(bbox);
    },
    start: () =>
      stopAll([
        loader.subscribe(({ result }, before) => {
          if (!result || result === before.result) return;
          restage();
          // With the disk full, the next start shows the result before this one, with its own load time.
          if (!result.answers.every(({ restored }) => restored))
            keepFile(RESULT_FILE, packResult(result)).catch(() => {});
        }),
        areas.subscribe(restage),
        stage.subscribe(() => frameShownArea()),
        keepRefreshing(loader, base.presence, reload),
        loader.cancel,
      ]),
  };
}
