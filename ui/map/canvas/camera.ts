// Where the map looks, worked out once for both platforms. The map is never turned or tilted.
import { OVERVIEW_BBOX } from '@faodoi/core/contract/tiles';
import { metresPerDegree, NORTH_BBOX, type Bbox, type LatLon } from '@faodoi/core/coordinates/geometry';
import {
  fromWorld,
  toWorld,
  toWorldBox,
  type WorldBox,
  type WorldPoint,
} from '@faodoi/core/coordinates/mercator';
import type { MapPadding } from './types';

export interface MapView extends LatLon {
  zoom: number;
}

export interface MapFrame {
  width: number;
  height: number;
  padding: MapPadding;
}

export const MAX_ZOOM = 16;
/** About 7 km across a phone: a place with the ridges and villages around it. */
const SURROUNDINGS_ZOOM = 12;
const CLOSEST_FIT_ZOOM = 13.5;
const FIT_MARGIN = 12;
const FINGERTIP_REACH = 24;
/** Controls may claim the whole of a small screen, and the map must still aim somewhere. */
const LEAST_CLEAR_SHARE = 0.12;
/** The north may always shrink to this share of the height, so a banner that comes and goes moves no limit. */
const NORTH_HEIGHT_SHARE = 0.7;

const overview = toWorldBox(OVERVIEW_BBOX);
const north = toWorldBox(NORTH_BBOX);
const middleOf = (box: WorldBox): WorldPoint => ({
  x: (box.left + box.right) / 2,
  y: (box.top + box.bottom) / 2,
});

/** The width of the whole world, in points. */
export const worldSize = (zoom: number): number => 512 * 2 ** zoom;
const zoomWhere = (worldShare: number, points: number): number =>
  Math.log2(points / worldShare / worldSize(0));

/** The bounds may come in any order. */
export function between(value: number, ...bounds: number[]): number {
  return Math.min(Math.max(value, Math.min(...bounds)), Math.max(...bounds));
}

function clearSpan(length: number, before: number, after: number): { length: number; offset: number } {
  const scale = Math.min(1, (length * (1 - LEAST_CLEAR_SHARE)) / (before + after + 2 * FIT_MARGIN));
  return {
    length: length - (before + after + 2 * FIT_MARGIN) * scale,
    offset: ((before - after) * scale) / 2,
  };
}

/** The part that nothing covers: its size, and how far its middle lies from the map's. */
function clearPart({ width, height, padding }: MapFrame): Record<'x' | 'y', ReturnType<typeof clearSpan>> {
  return {
    x: clearSpan(width, padding.left, padding.right),
    y: clearSpan(height, padding.top, padding.bottom),
  };
}

function zoomToFit({ left, top, right, bottom }: WorldBox, frame: MapFrame): number {
  const { x, y } = clearPart(frame);
  return Math.min(zoomWhere(right - left, x.length), zoomWhere(bottom - top, y.length));
}

/** The centre that puts a point in the middle of the clear part. */
function centreFor(target: WorldPoint, zoom: number, frame: MapFrame): WorldPoint {
  const { x, y } = clearPart(frame);
  return { x: target.x - x.offset / worldSize(zoom), y: target.y - y.offset / worldSize(zoom) };
}

/** The overview fills the map, unless the north would then be cut off by the window or a panel. */
export function minZoom(frame: MapFrame): number {
  const { width, height, padding } = frame;
  const filled = Math.max(
    zoomWhere(overview.right - overview.left, Math.max(1, width - padding.left)),
    zoomWhere(overview.bottom - overview.top, height),
  );
  return Math.min(
    filled,
    zoomToFit(north, frame),
    zoomWhere(north.bottom - north.top, height * NORTH_HEIGHT_SHARE),
  );
}

/**
 * Keeps the view inside the overview, or the overview inside a wider view. Its edge may lie under a side
 * column, and may show as far as it must for the north to be clear of the panels.
 */
export function keepInside(view: MapView, frame: MapFrame): MapView {
  const zoom = between(view.zoom, minZoom(frame), MAX_ZOOM);
  const size = worldSize(zoom);
  const [halfWidth, halfHeight] = [frame.width / 2 / size, frame.height / 2 / size];
  const [wanted, home, clear] = [toWorld(view), centreFor(middleOf(north), zoom, frame), clearPart(frame)];
  const along = (axis: 'x' | 'y', from: number, to: number, northLength: number): number => {
    const slack = Math.abs(clear[axis].length / size - northLength) / 2;
    return between(wanted[axis], from, to, between((from + to) / 2, home[axis] - slack, home[axis] + slack));
  };
  const west = overview.left - frame.padding.left / size;
  const centre = {
    x: along('x', west + halfWidth, overview.right - halfWidth, north.right - north.left),
    y: along('y', overview.top + halfHeight, overview.bottom - halfHeight, north.bottom - north.top),
  };
  return { ...fromWorld(centre), zoom };
}

export function looksTheSame(one: MapView, other: MapView): boolean {
  const [a, b] = [toWorld(one), toWorld(other)];
  return Math.abs(one.zoom - other.zoom) < 0.01 && Math.hypot(a.x - b.x, a.y - b.y) * worldSize(one.zoom) < 1;
}

function aimAt(target: WorldPoint, wantedZoom: number, frame: MapFrame): MapView {
  const zoom = between(wantedZoom, minZoom(frame), MAX_ZOOM);
  return keepInside({ ...fromWorld(centreFor(target, zoom, frame)), zoom }, frame);
}

export function viewOfBounds(bounds: Bbox, frame: MapFrame): MapView {
  const box = toWorldBox(bounds);
  return aimAt(middleOf(box), Math.min(zoomToFit(box, frame), CLOSEST_FIT_ZOOM), frame);
}

/** What was in the middle of the clear part is there again, now that the clear part has changed. */
export function viewReframed(view: MapView, before: MapFrame, frame: MapFrame): MapView {
  const [centre, { x, y }, size] = [toWorld(view), clearPart(before), worldSize(view.zoom)];
  return aimAt({ x: centre.x + x.offset / size, y: centre.y + y.offset / size }, view.zoom, frame);
}

export function viewOfPlace(place: LatLon, from: MapView, frame: MapFrame): MapView {
  return aimAt(toWorld(place), Math.max(from.zoom, SURROUNDINGS_ZOOM), frame);
}

/** The shortest pan that brings a place, and the ring around it, into the clear. */
export function viewRevealing(place: LatLon, from: MapView, frame: MapFrame): MapView {
  const [target, centre, clear, size] = [
    toWorld(place),
    toWorld(from),
    clearPart(frame),
    worldSize(from.zoom),
  ];
  const along = (axis: 'x' | 'y'): number => {
    const aimed = target[axis] - clear[axis].offset / size;
    const slack = Math.max(0, clear[axis].length / 2 - FINGERTIP_REACH) / size;
    return between(centre[axis], aimed - slack, aimed + slack);
  };
  const panned = { ...fromWorld({ x: along('x'), y: along('y') }), zoom: from.zoom };
  const allowed = keepInside(panned, frame);
  if (looksTheSame(panned, allowed) || from.zoom >= SURROUNDINGS_ZOOM) return allowed;
  // Far out there is too little map to pan by, and a little closer there is enough.
  return viewRevealing(place, { ...from, zoom: from.zoom + 0.25 }, frame);
}

export function fingertipReachM({ lat, zoom }: MapView): number {
  return (FINGERTIP_REACH * 360 * metresPerDegree(lat).lon) / worldSize(zoom);
}
