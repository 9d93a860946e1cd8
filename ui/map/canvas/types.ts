// What the drawn map is given and what it reports. It holds no state of the app's.
import type { Areas } from '@faodoi/core/areas/model';
import type { Bbox, LatLon } from '@faodoi/core/coordinates/geometry';
import type { BaseMap } from '@faodoi/core/hotspots/filter';
import type { DayNight, Severity } from '@faodoi/core/hotspots/model';
import type { Round } from '@faodoi/core/hotspots/rounds';
import type { Ref } from 'react';

/** The edges of the map that controls and panels cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface SelectedDot extends LatLon {
  /** The size of the satellite's pixel in kilometres, across and along its path. */
  scan: number;
  track: number;
  dayNight: DayNight;
}

export interface TeamPin extends LatLon {
  id: string;
  name: string;
  /** Already in words: "5 min ago". */
  age: string;
  /** An old position is drawn hollow. */
  stale: boolean;
}

export interface MapTap extends LatLon {
  /** How far a fingertip reaches on the ground at this zoom. */
  radiusM: number;
}

export interface MapContent {
  baseMap: BaseMap;
  /** GeoJSON text from core/hotspots/dots. Keep the same string until the rows change. */
  dots: string | null;
  /** How many dots pass `round` and `hiddenSeverities`. The fewer they are, the larger they are drawn. */
  shownCount: number;
  /** Null shows every round. */
  round: Round | null;
  hiddenSeverities: readonly Severity[];
  areas: Areas | null;
  areaId: string | null;
  selected: SelectedDot | null;
  markedPlace: LatLon | null;
  position: (LatLon & { accuracyM: number | null }) | null;
  teamPins: readonly TeamPin[];
}

/** Each move aims at the part of the map that `padding` leaves clear, and may be asked for at any time. */
export interface MapCamera {
  fit(bounds: Bbox): void;
  /** Centres a place, and zooms in to its surroundings if the map is further out. */
  flyTo(place: LatLon): void;
  /** Pans only if the place is covered or out of sight. */
  reveal(place: LatLon): void;
  /** After a panel opens or folds: fits the same area again, or follows the spot that the user had moved to. */
  reframe(): void;
}

export interface MapCanvasProps extends MapContent {
  ref?: Ref<MapCamera>;
  /** The first view. The whole north unless given. */
  initialBounds?: Bbox;
  padding: MapPadding;
  onTap(tap: MapTap): void;
  onTeamPinPress(id: string): void;
}
