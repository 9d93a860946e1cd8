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
  /** For each band, its edges as lower y, upper y, x at the lower y, and slope. Built when first asked. */
  bands: number[][] | undefined;
}

function bandEdges({ south, north }: Candidate, arcs: (readonly number[])[]): number[][] {
  const bands = Array.from({ length: ((north - south) >> BAND_BITS) + 1 }, (): number[] => []);
  for (const points of arcs) {
    for (let at = 2; at < points.length; at += 2) {
      // Both neighbours see a shared edge the same way up, so a point on it falls in exactly one of them.
      const lower = points[at - 1]! < points[at + 1]! ? at - 2 : at;
      const upper = lower === at ? at - 2 : at;
      const low = points[lower + 1]!;
      const high = points[upper + 1]!;
      if (low === high) continue;
      const x = points[lower]!;
      const slope = (points[upper]! - x) / (high - low);
      const last = (high - 1 - south) >> BAND_BITS;
      for (let band = (low - south) >> BAND_BITS; band <= last; band++)
        bands[band]!.push(low, high, x, slope);
    }
  }
  return bands;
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
      candidate.bands ??= bandEdges(candidate, arcsOf(candidate.area));
      const edges = candidate.bands[(y - candidate.south) >> BAND_BITS]!;
      let inside = false;
      for (let at = 0, end = edges.length; at < end; at += 4) {
        const low = edges[at]!;
        if (y >= low && y < edges[at + 1]! && x < edges[at + 2]! + (y - low) * edges[at + 3]!)
          inside = !inside;
      }
      if (inside) return candidate.area.index;
    }
    return OUTSIDE;
  };
}
