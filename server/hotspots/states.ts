// Gives each satellite its state and its missing rounds, from data alone. FIRMS answers an outage and an
// ended satellite exactly as it answers a day without fires, so an empty answer proves nothing by itself.
import type { Freshness, SatelliteState } from '@faodoi/core/contract/hotspots';
import { SATELLITES, type Satellite } from '@faodoi/core/hotspots/model';
import {
  roundMiddle,
  roundPhase,
  roundsOfPeriod,
  roundStart,
  type Round,
} from '@faodoi/core/hotspots/rounds';
import { startOfUtcDay, utcDate, windowStart } from '@faodoi/core/hotspots/window';
import { DAY, HOUR, MINUTE } from '@faodoi/core/time/units';
import type { Snapshot } from './holding';

const POLL_LAPSES_AFTER = 30 * MINUTE;
const DETECTION_LAPSES_AFTER = DAY;
const AVAILABILITY_LAPSES_AFTER = HOUR;
/** How far FIRMS's `max_date` may trail the clock while a satellite is working. */
const AVAILABILITY_LAG = 11 * HOUR;
const ENDED_AFTER = 14 * DAY;
/** When one satellite saw this many in a round, another that saw none was not looking. */
const BUSY_ROUND_ROWS = 20;

const NEVER = -Infinity;
const timeOf = (date: Date | null): number => date?.getTime() ?? NEVER;
const iso = (time: number): string => new Date(time).toISOString();

export function freshnessOf(snapshot: Snapshot, satellite: Satellite, days: number, now: number): Freshness {
  const { feed, holding } = snapshot.satellites[satellite];
  const since = windowStart(now, days);
  const polledAt = timeOf(feed.polled_at);
  const coveredFrom = feed.covered_from?.getTime() ?? Infinity;
  const newestAt = holding.newestAt ?? NEVER;
  const lastDataDay = Math.max(timeOf(feed.last_data_day), startOfUtcDay(newestAt));

  function currentState(): SatelliteState {
    if (snapshot.isInDoubt || now - polledAt >= POLL_LAPSES_AFTER || coveredFrom > since)
      return 'unavailable';
    if (now - newestAt < DETECTION_LAPSES_AFTER) return 'current';
    if (timeOf(feed.last_data_day) >= startOfUtcDay(now - AVAILABILITY_LAG)) return 'current';
    if (now - timeOf(feed.availability_read_at) >= AVAILABILITY_LAPSES_AFTER) return 'unconfirmed';
    return now - (lastDataDay + DAY) >= ENDED_AFTER ? 'ended' : 'silent';
  }
  const state = currentState();

  function isMissing(round: Round): boolean {
    if (roundPhase(round, now) !== 'settled' || holding.rowsByRound.has(round)) return false;
    const seenBy = (other: Satellite): number =>
      snapshot.satellites[other].holding.rowsByRound.get(round) ?? 0;
    if (SATELLITES.some((other) => seenBy(other) >= BUSY_ROUND_ROWS)) return true;
    if (state === 'current') return false;
    // When every satellite is out at once, none can show the others up.
    const wasFetched = roundMiddle(round) >= coveredFrom && roundPhase(round, polledAt) === 'settled';
    return !wasFetched || roundMiddle(round) >= lastDataDay + DAY;
  }

  return {
    satellite,
    state,
    newestAt: newestAt === NEVER ? null : iso(newestAt),
    silentSince: state === 'silent' || state === 'ended' ? utcDate(lastDataDay) : null,
    since: iso(since),
    missingRounds: roundsOfPeriod(since, now).filter(isMissing).map(roundStart).map(iso),
  };
}
