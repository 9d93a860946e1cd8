import type { Area, Areas } from '../areas/model';
import { inChunks, type Work } from '../slices';
import { PER_DEGREE, type HotspotColumns } from './columns';

export interface Places {
  areas: Areas;
  /** For each row, its sub-district as an index into `areas.all`, or OUTSIDE. */
  index: Int16Array;
}

/** Few, because the first point in a sub-district also builds its index. */
const ROWS_AT_A_TIME = 64;

export function* placeRows({ count, lat, lon }: HotspotColumns, areas: Areas): Work<Places> {
  const { indexAt } = areas;
  const index = new Int16Array(count);
  const placeRange = (from: number, to: number): void => {
    for (let row = from; row < to; row++)
      index[row] = indexAt(lon[row]! / PER_DEGREE, lat[row]! / PER_DEGREE);
  };
  yield* inChunks(count, placeRange, ROWS_AT_A_TIME);
  return { areas, index };
}

export function subdistrictAt({ areas, index }: Places, row: number): Area | undefined {
  return areas.all[index[row]!];
}
