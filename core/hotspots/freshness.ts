// What a loaded result allows the app to say. Silence from a satellite is never taken for "no fires".
import type { Freshness, SatelliteState } from '../contract/hotspots';
import { MINUTE } from '../time/units';
import type { Satellite } from './model';
import { roundOf, roundPhase, roundsOfPeriod, type Round } from './rounds';

const OLD_AFTER = 30 * MINUTE;

/** One satellite's answer, as the app holds it. */
export interface HeldAnswer {
  freshness: Freshness;
  /** When the server last sent it or answered 304, by the server's clock. */
  confirmedAt: number;
  /** Read back from the device, and not confirmed since. */
  restored: boolean;
}

export interface SatelliteNote {
  satellite: Satellite;
  state: SatelliteState;
  silentSince: string | null;
}

export interface RoundCoverage {
  round: Round;
  /** `partial` lacks some of the satellites asked for, and `missing` all of them. */
  coverage: 'complete' | 'upcoming' | 'arriving' | 'partial' | 'missing';
  missing: Satellite[];
}

export interface Verdict {
  /** Whether a count of zero may read "No hotspots". Name any partial or missing round beside it. */
  maySayNoHotspots: boolean;
  /** Restored, or unconfirmed for 30 minutes: show `loadedAt`. */
  isOld: boolean;
  /** When the oldest answer was confirmed. Like `since`, it is null while nothing is held. */
  loadedAt: number | null;
  since: number | null;
  /** Satellites to warn of. One with no answer counts as unavailable. */
  problems: SatelliteNote[];
  /** Ended satellites that "All" ignores: a quiet line, not a warning. */
  ignored: SatelliteNote[];
  /** Every round of the period, oldest first. */
  rounds: RoundCoverage[];
}

function lacksRound(answer: HeldAnswer | undefined, round: Round, asOf: number): boolean {
  if (!answer) return true;
  const { freshness, confirmedAt } = answer;
  if (round < roundOf(Date.parse(freshness.since))) return true;
  // An answer kept from before a failed refresh knows nothing of what has arrived since.
  if (asOf - confirmedAt >= OLD_AFTER && roundPhase(round, confirmedAt) !== 'settled') return true;
  return freshness.missingRounds.some((start) => roundOf(Date.parse(start)) === round);
}

/** `asked` is the filter's satellites, and `answers` whatever is held for them. */
export function judgeResult(
  asked: readonly Satellite[],
  answers: readonly HeldAnswer[],
  now: number,
): Verdict {
  const answerOf = (satellite: Satellite) =>
    answers.find(({ freshness }) => freshness.satellite === satellite);
  const notes = asked.map((satellite): SatelliteNote => {
    const { state = 'unavailable', silentSince = null } = answerOf(satellite)?.freshness ?? {};
    return { satellite, state, silentSince };
  });
  const working = notes.filter(({ state }) => state !== 'ended');
  const needed = working.length > 0 ? working : notes;
  const problems = needed.filter(({ state }) => state !== 'current');
  const ignored = notes.filter((note) => !needed.includes(note));

  const held = asked.flatMap((satellite) => answerOf(satellite) ?? []);
  if (held.length === 0)
    return {
      maySayNoHotspots: false,
      isOld: false,
      loadedAt: null,
      since: null,
      problems,
      ignored,
      rounds: [],
    };

  const since = Math.min(...held.map(({ freshness }) => Date.parse(freshness.since)));
  const confirmations = held.map(({ confirmedAt }) => confirmedAt);
  const loadedAt = Math.min(...confirmations);
  const asOf = Math.max(...confirmations);
  const isOld = now - loadedAt >= OLD_AFTER || held.some(({ restored }) => restored);

  const rounds = roundsOfPeriod(since, asOf).map((round): RoundCoverage => {
    const phase = roundPhase(round, asOf);
    if (phase !== 'settled') {
      const nothingWillCome = working.length === 0;
      return nothingWillCome
        ? { round, coverage: 'missing', missing: [...asked] }
        : { round, coverage: phase, missing: [] };
    }
    const missing = needed
      .map(({ satellite }) => satellite)
      .filter((satellite) => lacksRound(answerOf(satellite), round, asOf));
    if (missing.length === 0) return { round, coverage: 'complete', missing };
    return { round, coverage: missing.length < needed.length ? 'partial' : 'missing', missing };
  });
  return {
    maySayNoHotspots: !isOld && problems.length === 0,
    isOld,
    loadedAt,
    since,
    problems,
    ignored,
    rounds,
  };
}
