// Point in polygon for 200,000 points. A coarse grid names the few sub-districts that may hold a point, and
// each keeps its edges in bands of latitude, so a test crosses a handful of edges in place of hundreds.
import { GRID } from './bundle';
import { OUTSIDE, type Area } from './model';

const CELLS_PER_DEGREE = 16;
/** Bands are 2^6 grid units high, about 700 m. */
const BAND_BITS = 6;

interface Candidate {
  area: Area;
  west: number;
  south: number;
  east: number;
  north: number;
  /** For each band of latitude, the boundary that passes through it. Built when first asked. */
  bands: Stretch[][] | undefined;
}

/** Part of an arc: `first` and `last` are where its end points' y values lie in `points`. */
interface Stretch {
  points: readonly number[];
  first: number;
  last: number;
}

function splitIntoBands({ south, north }: Candidate, arcs: (readonly number[])[]): Stretch[][] {
  const bands: Stretch[][] = [];
  for (let band = 0; band <= (north - south) >> BAND_BITS; band++) bands[band] = [];
  for (const points of arcs) {
    const end = points.length;
    let first = 1;
    let band = (points[first]! - south) >> BAND_BITS;
    for (let at = 3; at < end; at += 2) {
      const next = (points[at]! - south) >> BAND_BITS;
      for (; band !== next; band += band < next ? 1 : -1) {
        bands[band]!.push({ points, first, last: at });
        first = at - 2;
      }
    }
    bands[band]!.push({ points, first, last: end - 1 });
  }
  return bands;
}

/** Neighbours do the same sums on a shared edge, so a point on it falls in exactly one of them. */
function encloses(stretches: Stretch[], x: number, y: number): boolean {
  let inside = false;
  for (let next = 0, count = stretches.length; next < count; next++) {
    const { points, first, last } = stretches[next]!;
    let above = points[first]! > y;
    for (let at = first + 2; at <= last; at += 2) {
      if (points[at]! > y === above) continue;
      above = !above;
      const startX = points[at - 3]!;
      const startY = points[at - 2]!;
      if (x < startX + ((y - startY) * (points[at - 1]! - startX)) / (points[at]! - startY)) inside = !inside;
    }
  }
  return inside;
}

export function createLookup(
  subdistricts: readonly Area[],
  arcsOf: (area: Area) => (readonly number[])[],
): (lon: number, lat: number) => number {
  const edge = (side: 0 | 1 | 2 | 3): number[] => subdistricts.map(({ bbox }) => bbox[side]);
  const [minLon, minLat] = [Math.min(...edge(0)), Math.min(...edge(1))];
  const [maxLon, maxLat] = [Math.max(...edge(2)), Math.max(...edge(3))];
  const columnOf = (lon: number): number => ((lon - minLon) * CELLS_PER_DEGREE) | 0;
  const rowOf = (lat: number): number => ((lat - minLat) * CELLS_PER_DEGREE) | 0;
  const width = columnOf(maxLon) + 1;
  const cells = Array.from({ length: width * (rowOf(maxLat) + 1) }, (): Candidate[] => []);

  subdistricts.forEach((area) => {
    const { bbox } = area;
    const candidate: Candidate = {
      area,
      west: Math.round(bbox[0] * GRID),
      south: Math.round(bbox[1] * GRID),
      east: Math.round(bbox[2] * GRID),
      north: Math.round(bbox[3] * GRID),
      bands: undefined,
    };
    const lastRow = rowOf(bbox[3]);
    const lastColumn = columnOf(bbox[2]);
    for (let row = rowOf(bbox[1]); row <= lastRow; row++) {
      for (let column = columnOf(bbox[0]); column <= lastColumn; column++) {
        cells[row * width + column]!.push(candidate);
      }
    }
  });

  return (lon, lat) => {
    if (!(lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat)) return OUTSIDE;
    const candidates = cells[rowOf(lat) * width + columnOf(lon)]!;
    const x = lon * GRID;
    const y = lat * GRID;
    for (let next = 0, count = candidates.length; next < count; next++) {
      const candidate = candidates[next]!;
      if (x < candidate.west || x > candidate.east || y < candidate.south || y > candidate.north) continue;
      candidate.bands ??= splitIntoBands(candidate, arcsOf(candidate.area));
      if (encloses(candidate.bands[(y - candidate.south) >> BAND_BITS]!, x, y)) return candidate.area.index;
    }
    return OUTSIDE;
  };
}
