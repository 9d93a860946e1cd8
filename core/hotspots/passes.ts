// Columns are ordered by satellite and minute, so the rows of one pass lie together and are found by halving.
import { MINUTE } from '../time/units';
import type { Work } from '../slices';
import type { HotspotColumns, Rows } from './columns';
import { roundOf, type Round } from './rounds';

/** A longer pass is given in parts, so that work can pause between them. */
export const MAX_PASS_ROWS = 2048;

/** A stretch of `rows` with one satellite and one minute. */
export interface Pass {
  from: number;
  to: number;
  satellite: number;
  minute: number;
  round: Round;
}

/** The first position from `from` up to `to` that passes a test, which all later ones must pass too. */
export function firstWhere(from: number, to: number, test: (at: number) => boolean): number {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (test(middle)) to = middle;
    else from = middle + 1;
  }
  return from;
}

/** `rows` must be in rising order. */
export function passesOf(columns: HotspotColumns, rows: Rows): Pass[] {
  const passes: Pass[] = [];
  for (let from = 0; from < rows.length;) {
    const satellite = columns.satellite[rows[from]!]!;
    const minute = columns.minute[rows[from]!]!;
    const to = firstWhere(
      from + 1,
      Math.min(rows.length, from + MAX_PASS_ROWS),
      (at) => columns.minute[rows[at]!] !== minute || columns.satellite[rows[at]!] !== satellite,
    );
    passes.push({ from, to, satellite, minute, round: roundOf(minute * MINUTE) });
    from = to;
  }
  return passes;
}

export function* inPasses(columns: HotspotColumns, rows: Rows, visit: (pass: Pass) => void): Work<void> {
  for (const pass of passesOf(columns, rows)) {
    visit(pass);
    yield;
  }
}
