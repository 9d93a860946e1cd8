import { inChunks, type Work } from '../slices';
import { blankColumns, compareRows, FIELDS, NO_HOTSPOTS, takeRows, type HotspotColumns } from './columns';

function* joinEnds(parts: readonly HotspotColumns[]): Work<HotspotColumns> {
  const joined = blankColumns(parts.reduce((sum, { count }) => sum + count, 0));
  let offset = 0;
  for (const part of parts) {
    for (const field of FIELDS) joined[field].set(part[field], offset);
    offset += part.count;
    yield;
  }
  return joined;
}

function* interleave(first: HotspotColumns, second: HotspotColumns): Work<HotspotColumns> {
  const both = yield* joinEnds([first, second]);
  const order = new Uint32Array(both.count);
  let [i, j, count] = [0, first.count, 0];
  yield* inChunks(both.count, (from, to) => {
    for (let step = from; step < to; step++) {
      const row = j === both.count || (i < first.count && compareRows(both, i, both, j) <= 0) ? i++ : j++;
      if (count === 0 || compareRows(both, order[count - 1]!, both, row) !== 0) order[count++] = row;
    }
  });
  return yield* takeRows(both, order.subarray(0, count));
}

/** One set of columns with each id once. Of rows with the same id, the earlier part's is kept. */
export function* mergeHotspots(parts: readonly HotspotColumns[]): Work<HotspotColumns> {
  const filled = parts.filter(({ count }) => count > 0);
  const sorted = filled.slice().sort((a, b) => compareRows(a, 0, b, 0));
  const overlap = sorted
    .slice(1)
    .some((part, at) => compareRows(sorted[at]!, sorted[at]!.count - 1, part, 0) >= 0);
  // Answers for different satellites never overlap, so "All" is a plain copy.
  if (filled.length > 1 && !overlap) return yield* joinEnds(sorted);

  let merged = filled[0] ?? NO_HOTSPOTS;
  for (const part of filled.slice(1)) merged = yield* interleave(merged, part);
  return merged;
}
