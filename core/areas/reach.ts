import { metresPerDegree } from '../coordinates/geometry';
import type { Work } from '../slices';
import { GRID } from './bundle';
import { arcsIn, type Area, type Areas } from './model';

const CELL_COLUMNS = 100_000;
const SMALLEST_CELL_M = 1000;

/** Builds a test for whether a point is within `metres` of an area's boundary, on either side of it. */
export function* nearBoundary(
  areas: Areas,
  area: Area,
  metres: number,
): Work<(lon: number, lat: number) => boolean> {
  // A degree of longitude is shortest in the north, so this many grid units always span the distance.
  const cellSize = (Math.max(metres, SMALLEST_CELL_M) / metresPerDegree(area.bbox[3] + 1).lon) * GRID;
  const cellOf = (units: number): number => Math.floor(units / cellSize);
  /** For each cell, the edges that may be in reach of it, as x, y, x, y. */
  const cells = new Map<number, number[]>();
  const addEdge = (x1: number, y1: number, x2: number, y2: number): void => {
    const [west, east] = [cellOf(Math.min(x1, x2)) - 1, cellOf(Math.max(x1, x2)) + 1];
    const [south, north] = [cellOf(Math.min(y1, y2)) - 1, cellOf(Math.max(y1, y2)) + 1];
    for (let row = south; row <= north; row++) {
      for (let key = row * CELL_COLUMNS + west; key <= row * CELL_COLUMNS + east; key++) {
        if (!cells.has(key)) cells.set(key, []);
        cells.get(key)!.push(x1, y1, x2, y2);
      }
    }
  };
  for (const arc of arcsIn(areas.shapeOf(area))) {
    const line = areas.arc(arc);
    for (let at = 2; at < line.length; at += 2)
      addEdge(line[at - 2]!, line[at - 1]!, line[at]!, line[at + 1]!);
    yield;
  }

  return (lon, lat) => {
    const x = lon * GRID;
    const y = lat * GRID;
    const edges = cells.get(cellOf(y) * CELL_COLUMNS + cellOf(x));
    if (!edges) return false;
    const scale = metresPerDegree(lat);
    const eastward = scale.lon / GRID;
    const northward = scale.lat / GRID;
    for (let at = 0; at < edges.length; at += 4) {
      const startX = (edges[at]! - x) * eastward;
      const startY = (edges[at + 1]! - y) * northward;
      const runX = (edges[at + 2]! - x) * eastward - startX;
      const runY = (edges[at + 3]! - y) * northward - startY;
      const along = -(startX * runX + startY * runY) / (runX * runX + runY * runY);
      const share = along > 1 ? 1 : along > 0 ? along : 0;
      const nearestX = startX + share * runX;
      const nearestY = startY + share * runY;
      if (nearestX * nearestX + nearestY * nearestY <= metres * metres) return true;
    }
    return false;
  };
}
