// What the scene on screen allows the app to say just now. Every count, banner and chart is worded from this.
import { ApiError } from '@faodoi/core/api/ApiError';
import {
  judgeResult,
  type HeldAnswer,
  type RoundCoverage,
  type Verdict,
} from '@faodoi/core/hotspots/freshness';
import { KIND_LEFT_OUT_BY, roundKind } from '@faodoi/core/hotspots/rounds';
import type { Lens } from '@faodoi/core/hotspots/select';
import { vouchesForZero } from '@faodoi/core/hotspots/shareCautions';
import { countOf, type Tally } from '@faodoi/core/hotspots/tally';
import { satellitesOf, type HotspotQuery } from './answers';
import type { Scene } from './scene';

export interface Circumstances {
  scene: Scene | null;
  /** The stored filter, which the scene lags behind while it loads or fails to. */
  wanted: HotspotQuery;
  lens: Lens;
  online: boolean;
  failure: unknown;
  now: number;
}

export interface ChartRound extends RoundCoverage {
  /** Null where there is no row and that proves nothing. */
  count: number | null;
}

export interface Reading extends Pick<Circumstances, 'scene' | 'lens' | 'now'> {
  /** Describes the dots on screen. */
  query: HotspotQuery;
  tally: Tally;
  verdict: Verdict;
  trouble: 'offline' | 'failed' | null;
  rounds: ChartRound[];
  /** Inside the area and through the lens. Null where there is no row and that proves nothing. */
  count: number | null;
  /** The whole period has no hotspot, and the data vouches for that. */
  isClear: boolean;
}

function heldAnswers({ answers, failed }: Scene, cutOff: boolean): HeldAnswer[] {
  return answers.map(({ satellite, freshness, confirmedAt, restored }) => ({
    freshness:
      failed.includes(satellite) && freshness.state === 'current'
        ? { ...freshness, state: 'unavailable' }
        : freshness,
    confirmedAt,
    // A result that cannot be refreshed is old from that moment.
    restored: restored || cutOff,
  }));
}

export function readScene({ scene, wanted, lens: chosen, online, failure, now }: Circumstances): Reading {
  const query = scene?.query ?? wanted;
  const tally = scene?.tally ?? [];
  const unreachable = !online || (failure instanceof ApiError && failure.code === 'offline');
  const trouble = unreachable ? 'offline' : failure ? 'failed' : null;
  const satellites = satellitesOf(query);
  const verdict = judgeResult(satellites, scene ? heldAnswers(scene, trouble !== null) : [], now);

  const rounds = verdict.rounds.filter(
    ({ round }) => roundKind(round) !== KIND_LEFT_OUT_BY[query.dayNight] || countOf(tally, { round }) > 0,
  );

  const zeroIsReal = (lens: Lens): boolean =>
    verdict.maySayNoHotspots &&
    ((lens.round === null && rounds.every(({ coverage }) => coverage !== 'missing')) ||
      satellites.some((satellite) => vouchesForZero(verdict, { filter: query, lens }, satellite)));
  const countThrough = (lens: Lens): number | null =>
    countOf(tally, { round: lens.round, inNorth: true }) > 0 || zeroIsReal(lens)
      ? countOf(tally, { ...lens, inNorth: true })
      : null;

  const isLoaded = chosen.round === null || rounds.some(({ round }) => round === chosen.round);
  const lens = isLoaded ? chosen : { ...chosen, round: null };
  return {
    ...{ scene, query, tally, verdict, trouble, lens, now },
    rounds: rounds.map((each) => ({ ...each, count: countThrough({ ...lens, round: each.round }) })),
    count: countThrough(lens),
    isClear: countThrough({ round: null, hidden: [] }) === 0,
  };
}
