// Rows by their distance from a place: the nearest list, the dots under a fingertip, and repeat sightings.
import { distanceM, padBbox, type LatLon } from '../coordinates/geometry';
import { inChunks, runNow, type Work } from '../slices';
import { allRows, pointAt, type HotspotColumns, type Rows } from './columns';
import { SATELLITES, SEVERITIES, type Satellite } from './model';
import { passesOf } from './passes';
import { rowsInBox } from './select';

export const SEEN_WITHIN_M = 1000;
const DOT_SHARE_OF_REACH = 1 / 8;

export interface Sightings {
  detections: number;
  rounds: number;
  satellites: Satellite[];
}

const DIGIT_BITS = 13;
const DIGITS = 1 << DIGIT_BITS;

/** A stable radix sort on whole keys under 2^26. Unlike the built-in sort, it can pause. */
function* sortRows(rows: Rows, keyOf: (row: number) => number): Work<Rows> {
  let keys = new Uint32Array(rows.length);
  yield* inChunks(rows.length, (from, to) => {
    for (let at = from; at < to; at++) keys[at] = keyOf(rows[at]!);
  });
  for (const shift of [0, DIGIT_BITS]) {
    const next = new Uint32Array(DIGITS + 1);
    yield* inChunks(rows.length, (from, to) => {
      for (let at = from; at < to; at++) next[((keys[at]! >> shift) & (DIGITS - 1)) + 1]!++;
    });
    for (let digit = 1; digit < DIGITS; digit++) next[digit]! += next[digit - 1]!;
    const [movedRows, movedKeys] = [new Uint32Array(rows.length), new Uint32Array(rows.length)];
    yield* inChunks(rows.length, (from, to) => {
      for (let at = from; at < to; at++) {
        const target = next[(keys[at]! >> shift) & (DIGITS - 1)]!++;
        movedRows[target] = rows[at]!;
        movedKeys[target] = keys[at]!;
      }
    });
    [rows, keys] = [movedRows, movedKeys];
  }
  return rows;
}

export function nearestFirst(columns: HotspotColumns, rows: Rows, point: LatLon): Work<Rows> {
  return sortRows(rows, (row) => distanceM(point, pointAt(columns, row)));
}

/** Within a pass, the most severe come first. */
export function newestFirst(columns: HotspotColumns, rows: Rows): Work<Rows> {
  const { minute, confidence } = columns;
  const newest = passesOf(columns, rows).reduce((latest, pass) => Math.max(latest, pass.minute), 0);
  return sortRows(rows, (row) => (newest + 1 - minute[row]!) * SEVERITIES.length - confidence[row]!);
}

function rowsWithin(columns: HotspotColumns, rows: Rows, point: LatLon, radiusM: number): Rows {
  const box = padBbox([point.lon, point.lat, point.lon, point.lat], radiusM);
  return rowsInBox(columns, rows, box).filter((row) => distanceM(point, pointAt(columns, row)) <= radiusM);
}

/** Nearest first. */
export function rowsNear(columns: HotspotColumns, rows: Rows, point: LatLon, radiusM: number): Rows {
  return runNow(nearestFirst(columns, rowsWithin(columns, rows, point, radiusM), point));
}

/** Nearest first, but a more severe dot is drawn over its neighbours, so it is the one that was meant. */
export function rowsUnderFinger(columns: HotspotColumns, rows: Rows, point: LatLon, reachM: number): Rows {
  const depthOf = (row: number): number => SEVERITIES.length - columns.confidence[row]!;
  const rank = (row: number): number =>
    distanceM(point, pointAt(columns, row)) + depthOf(row) * reachM * DOT_SHARE_OF_REACH;
  return runNow(sortRows(rowsWithin(columns, rows, point, reachM), rank));
}

/** All that was seen around a detection in the loaded period, itself included. */
export function seenNearby(columns: HotspotColumns, row: number): Sightings {
  const around = rowsWithin(columns, allRows(columns), pointAt(columns, row), SEEN_WITHIN_M);
  const passes = passesOf(columns, around);
  return {
    detections: around.length,
    rounds: new Set(passes.map(({ round }) => round)).size,
    satellites: SATELLITES.filter((_, index) => passes.some(({ satellite }) => satellite === index)),
  };
}
