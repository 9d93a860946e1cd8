// What `days=N` means. FIRMS's own days are UTC dates, which would empty the map at 07:00 Bangkok time.
import { DAY } from '../time/units';
import { roundOf, roundStart } from './rounds';

/** The latest 06:00 or 18:00 Bangkok time that is at least `days` × 24 hours ago. */
export function windowStart(now: number, days: number): number {
  return roundStart(roundOf(now - days * DAY));
}

export function startOfUtcDay(time: number): number {
  return Math.floor(time / DAY) * DAY;
}

/** `YYYY-MM-DD`, as FIRMS writes dates. */
export function utcDate(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}
