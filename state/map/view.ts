// How the loaded hotspots are being looked at. None of this is stored, and a refresh changes none of it.
import type { Bbox, LatLon } from '@faodoi/core/coordinates/geometry';
import { SEVERITIES, type Severity } from '@faodoi/core/hotspots/model';
import type { Round } from '@faodoi/core/hotspots/rounds';
import type { Lens } from '@faodoi/core/hotspots/select';
import { createStore, type StoreApi } from 'zustand';

export const WHOLE_LENS: Lens = { round: null, hidden: [] };

/** Detections within one pixel's width overlap at any zoom. */
const PIXEL_M = 375;

/** What the sheet shows. A hotspot is held by id, because a refresh renumbers the rows. */
export interface Focus {
  place: LatLon;
  hotspotId: string | null;
  /** The spot whose dots can be stepped through. */
  spot: LatLon & { radiusM: number };
}

export type CameraRequest = { bbox: Bbox } | { place: LatLon };

export interface ViewState {
  lens: Lens;
  focus: Focus | null;
  /** A place from a message. It outlasts its sheet, since a crew is walking there. */
  mark: LatLon | null;
  /** The latest request. Each map obeys it once, when it is next on screen. */
  camera: CameraRequest | null;
}

export interface View extends StoreApi<ViewState> {
  showRound(round: Round | null): void;
  toggleSeverity(severity: Severity): void;
  showEverySeverity(): void;
  select(place: LatLon, hotspotId: string | null, spot?: Focus['spot']): void;
  /** Selects, and flies there. */
  visit(place: LatLon, hotspotId: string | null): void;
  deselect(): void;
}

export function createView(): View {
  const store = createStore<ViewState>(() => ({ lens: WHOLE_LENS, focus: null, mark: null, camera: null }));
  const lens = (): Lens => store.getState().lens;
  const adjust = (change: Partial<Lens>): void => store.setState({ lens: { ...lens(), ...change } });
  const select: View['select'] = ({ lat, lon }, hotspotId, spot = { lat, lon, radiusM: PIXEL_M }) =>
    store.setState({ focus: { place: { lat, lon }, hotspotId, spot } });
  return {
    ...store,
    select,
    showRound(round) {
      if (round !== lens().round) adjust({ round });
    },
    toggleSeverity: (toggled) =>
      adjust({ hidden: SEVERITIES.filter((each) => lens().hidden.includes(each) !== (each === toggled)) }),
    showEverySeverity: () => adjust({ hidden: [] }),
    visit(place, hotspotId) {
      select(place, hotspotId);
      store.setState({ camera: { place } });
    },
    deselect: () => store.setState({ focus: null }),
  };
}
