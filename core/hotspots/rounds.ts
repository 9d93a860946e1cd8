// Control rooms count in two rounds a day. A round is the twelve hours around one pass of the satellites.
import { BANGKOK_OFFSET, HOUR } from '../time/units';

/** Rounds are numbered from the epoch, so the same round a day before is `round - ROUNDS_PER_DAY`. */
export type Round = number;
export const ROUNDS_PER_DAY = 2;

/** The morning round holds the night pass (18:00 to 06:00 Bangkok time), the afternoon round the day pass. */
export type RoundKind = 'morning' | 'afternoon';
export type RoundPhase = 'upcoming' | 'arriving' | 'settled';

/** Under the night filter an afternoon is left out, not free of fire. */
export const KIND_LEFT_OUT_BY = { D: 'morning', N: 'afternoon', BOTH: null } as const;

const LENGTH = 12 * HOUR;
const FIRST_START = 6 * HOUR - BANGKOK_OFFSET;
/** 04:00 and 16:00: the passes end by about 03:10 and 14:45, and FIRMS takes one to three hours. */
const DUE_AFTER = 10 * HOUR;
/** 10:30 and 22:00. */
const SETTLED_AFTER: Record<RoundKind, number> = { morning: 16.5 * HOUR, afternoon: 16 * HOUR };

export function roundOf(time: number): Round {
  return Math.floor((time - FIRST_START) / LENGTH);
}

export function roundStart(round: Round): number {
  return FIRST_START + round * LENGTH;
}

export function roundKind(round: Round): RoundKind {
  return round % ROUNDS_PER_DAY === 0 ? 'afternoon' : 'morning';
}

/** Midnight or noon, just before the pass. It falls on the date that the round is named after. */
export function roundMiddle(round: Round): number {
  return roundStart(round) + LENGTH / 2;
}

export function roundPhase(round: Round, now: number): RoundPhase {
  if (now < roundMiddle(round)) return 'upcoming';
  return now < roundStart(round) + SETTLED_AFTER[roundKind(round)] ? 'arriving' : 'settled';
}

/** Oldest first. The last may be one whose pass is still to come. */
export function roundsOfPeriod(since: number, until: number): Round[] {
  const first = roundOf(since);
  return Array.from({ length: roundOf(until) - first + 1 }, (_, index) => first + index);
}

/** The next round to appear, and roughly when. */
export function nextRoundDue(now: number): { round: Round; dueAt: number } {
  const round = roundOf(now - DUE_AFTER) + 1;
  return { round, dueAt: roundStart(round) + DUE_AFTER };
}
