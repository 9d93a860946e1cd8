// When a satellite is polled, and for which dates.
import { MAX_DAYS } from '@faodoi/core/hotspots/model';
import { startOfUtcDay, windowStart } from '@faodoi/core/hotspots/window';
import { DAY, HOUR, MINUTE, SECOND } from '@faodoi/core/time/units';
import type { Feed } from '../hotspots/tables';
import { MAX_DAYS_PER_CALL, type DateSpan } from './client';

const POLL_EVERY = 5 * MINUTE;
const SWEEP_EVERY = HOUR;
/** Each poll looks this far behind the last, for rows that came late. Later ones wait for the sweep. */
const USUAL_LATENESS = DAY;
/** Short enough for several tries before the data counts as unavailable. No FIRMS error is permanent. */
const LONGEST_BACKOFF = 10 * MINUTE;
/** The job runs about once a minute, so a poll that is nearly due should not wait for the next run. */
const LEEWAY = 20 * SECOND;

/** The first UTC date that the longest window touches. Nothing older is fetched or kept. */
export function oldestDay(now: number): number {
  return startOfUtcDay(windowStart(now, MAX_DAYS));
}

/** Newest first. The hourly sweep of the whole week also backfills a new server and the gap after downtime. */
export function planPoll(
  { swept_at, polled_at }: Feed,
  now: number,
): { spans: DateSpan[]; isSweep: boolean } {
  const isSweep = !swept_at || !polled_at || Math.abs(now - swept_at.getTime()) >= SWEEP_EVERY;
  const first = isSweep ? oldestDay(now) : startOfUtcDay(polled_at.getTime() - USUAL_LATENESS);
  const spans: DateSpan[] = [];
  for (let end = startOfUtcDay(now) + DAY; end > first; end -= MAX_DAYS_PER_CALL * DAY) {
    const from = Math.max(first, end - MAX_DAYS_PER_CALL * DAY);
    spans.push({ from, days: (end - from) / DAY });
  }
  return { spans, isSweep };
}

/** Where unbroken cover starts once every date since `from` is fetched. */
export function coverStart({ covered_from, polled_at }: Feed, from: number): number {
  const joinsEarlierCover = covered_from && polled_at && from <= polled_at.getTime() - USUAL_LATENESS;
  return joinsEarlierCover ? Math.min(from, covered_from.getTime()) : from;
}

export function nextPollAt(now: number, failures: number): Date {
  const wait = failures === 0 ? POLL_EVERY : Math.min(2 ** (failures - 1) * MINUTE, LONGEST_BACKOFF);
  return new Date(now + wait - LEEWAY);
}

/** A time further off than any wait was set by a clock that has since been put back. */
export function isDue({ next_poll_at }: Feed, now: number): boolean {
  const wait = (next_poll_at?.getTime() ?? now) - now;
  return wait <= 0 || wait > LONGEST_BACKOFF;
}
