import type { Bbox, LatLon } from '../coordinates/geometry';

export const AREA_LEVELS = ['province', 'district', 'subdistrict'] as const;
export type AreaLevel = (typeof AREA_LEVELS)[number];

export interface Area {
  /** The official code: TH50, TH5003 or TH500303. */
  id: string;
  level: AreaLevel;
  parentId: string | null;
  nameTh: string;
  nameEn: string;
  bbox: Bbox;
  /** A point well inside, for its name on the map. */
  label: LatLon;
  /** Its place in `Areas.all`. It and all that it contains lie from `index` up to, but not at, `end`. */
  index: number;
  end: number;
}

/** In place of an area's index, for a point that lies in no sub-district of the north. */
export const OUTSIDE = -1;

/** Polygons, their rings (the outer one first), and each ring's arcs. `~n` is arc n walked backwards. */
export type Shape = number[][][];

export interface Areas {
  /** In order of code, so each area is followed by those inside it. */
  all: readonly Area[];
  byId(id: string | null | undefined): Area | undefined;
  /** The provinces, for null. */
  childrenOf(id: string | null): readonly Area[];
  /** From the area itself up to its province. */
  pathOf(area: Area): Area[];
  /** The sub-district that holds a point. */
  locate(point: LatLon): Area | undefined;
  /** The same as an index into `all`, or OUTSIDE. */
  indexAt(lon: number, lat: number): number;
  /** The whole north, for null. */
  shapeOf(area: Area | null): Shape;
  /** A stretch of boundary that its neighbours share, as x, y, x, y… in grid units. */
  arc(index: number): readonly number[];
}

/** The arcs that bound a shape, whichever way they are walked. */
export function arcsIn(shape: Shape): number[] {
  return shape.flat(2).map((arc) => (arc < 0 ? ~arc : arc));
}
