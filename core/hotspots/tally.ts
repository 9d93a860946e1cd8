// Every count on the screen and in a summary comes from this one pass over the rows, so they all agree.
import { OUTSIDE } from '../areas/model';
import type { Work } from '../slices';
import type { HotspotColumns, Rows } from './columns';
import { SATELLITES, SEVERITIES, type Satellite, type Severity } from './model';
import { inPasses } from './passes';
import type { Places } from './places';
import type { Round } from './rounds';
import type { Lens } from './select';

interface Kind {
  satellite: Satellite;
  severity: Severity;
  inNorth: boolean;
}

export type Tally = readonly (Kind & { round: Round; count: number })[];

/** Until `places` are known, every row counts as in the north. */
export function* tallyRows(columns: HotspotColumns, rows: Rows, places: Places | null): Work<Tally> {
  const { confidence } = columns;
  const placeOf = places?.index;
  const tally: Tally[number][] = [];
  yield* inPasses(columns, rows, ({ from, to, round, satellite }) => {
    const counts = new Uint32Array(SEVERITIES.length * 2);
    for (let at = from; at < to; at++) {
      const row = rows[at]!;
      counts[confidence[row]! * 2 + (placeOf?.[row] === OUTSIDE ? 1 : 0)]!++;
    }
    counts.forEach((count, kind) => {
      if (count === 0) return;
      const severity = SEVERITIES[kind >> 1]!;
      tally.push({ round, satellite: SATELLITES[satellite]!, severity, inNorth: kind % 2 === 0, count });
    });
  });
  return tally;
}

/** How many rows match every part of the query that is given. */
export function countOf(tally: Tally, query: Partial<Kind & Lens> = {}): number {
  const { round, hidden, severity, satellite, inNorth } = query;
  return tally.reduce((sum, entry) => {
    const matches =
      entry.round === (round ?? entry.round) &&
      entry.severity === (severity ?? entry.severity) &&
      entry.satellite === (satellite ?? entry.satellite) &&
      entry.inNorth === (inNorth ?? entry.inNorth) &&
      !hidden?.includes(entry.severity);
    return matches ? sum + entry.count : sum;
  }, 0);
}
