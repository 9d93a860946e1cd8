import type { Freshness } from '@faodoi/core/contract/hotspots';
import { judgeResult, type HeldAnswer } from '@faodoi/core/hotspots/freshness';
import { SATELLITES, type Satellite } from '@faodoi/core/hotspots/model';
import { DAY, HOUR, MINUTE } from '@faodoi/core/time/units';
import { describe, expect, test } from 'vitest';

const NOW = Date.parse('2026-04-15T14:00+07:00');
const YESTERDAY_AFTERNOON = new Date('2026-04-14T06:00+07:00').toISOString();
const THIS_MORNING = new Date('2026-04-14T18:00+07:00').toISOString();

function answer(
  satellite: Satellite,
  freshness?: Partial<Freshness>,
  held?: Partial<HeldAnswer>,
): HeldAnswer {
  const usual = { newestAt: null, silentSince: null, since: YESTERDAY_AFTERNOON, missingRounds: [] };
  return {
    freshness: { satellite, state: 'current', ...usual, ...freshness },
    confirmedAt: NOW,
    restored: false,
    ...held,
  };
}

const ENDED = answer('SNPP', {
  state: 'ended',
  silentSince: '2026-03-02',
  missingRounds: [YESTERDAY_AFTERNOON, THIS_MORNING],
});
const all = (noaa21?: HeldAnswer, now = NOW) =>
  judgeResult(SATELLITES, [ENDED, answer('NOAA20'), ...(noaa21 ? [noaa21] : [])], now);
const coverage = (verdict: ReturnType<typeof all>) => verdict.rounds.map((round) => round.coverage);

describe('"No hotspots"', () => {
  test('may be said for "All" when only an ended satellite is not current', () => {
    expect(all(answer('NOAA21'))).toMatchObject({
      maySayNoHotspots: true,
      problems: [],
      ignored: [{ satellite: 'SNPP', silentSince: '2026-03-02' }],
    });
  });

  test.each(['unavailable', 'unconfirmed', 'silent'] as const)('is not said while one is %s', (state) => {
    expect(all(answer('NOAA21', { state }))).toMatchObject({
      maySayNoHotspots: false,
      problems: [{ satellite: 'NOAA21', state }],
    });
  });

  test('is not said when one request failed, or before any answer', () => {
    expect(all()).toMatchObject({
      maySayNoHotspots: false,
      problems: [{ satellite: 'NOAA21', state: 'unavailable' }],
    });
    expect(judgeResult(SATELLITES, [], NOW)).toMatchObject({ maySayNoHotspots: false, rounds: [] });
  });

  test('is not said for an ended satellite alone, nor when all have ended', () => {
    expect(judgeResult(['SNPP'], [ENDED, answer('NOAA20')], NOW)).toMatchObject({
      maySayNoHotspots: false,
      problems: [{ satellite: 'SNPP', state: 'ended', silentSince: '2026-03-02' }],
      ignored: [],
    });
    const allEnded = SATELLITES.map((satellite) => answer(satellite, { state: 'ended' }));
    expect(judgeResult(SATELLITES, allEnded, NOW).maySayNoHotspots).toBe(false);
  });

  test('is not said of a restored result, or of one unconfirmed for 30 minutes', () => {
    const old = { maySayNoHotspots: false, isOld: true, loadedAt: NOW };
    expect(all(answer('NOAA21', {}, { restored: true }))).toMatchObject(old);
    expect(all(answer('NOAA21'), NOW + 30 * MINUTE)).toMatchObject(old);
    expect(all(answer('NOAA21'), NOW + 29 * MINUTE)).toMatchObject({ maySayNoHotspots: true, isOld: false });
  });
});

describe('a round', () => {
  test('is complete without an ended satellite, and arriving until it settles', () => {
    expect(coverage(all(answer('NOAA21')))).toEqual(['complete', 'complete', 'arriving']);
  });

  test('is partial when some satellites missed it, and missing when all did', () => {
    const missed = answer('NOAA21', { missingRounds: [THIS_MORNING] });
    expect(all(missed).rounds[1]).toMatchObject({ coverage: 'partial', missing: ['NOAA21'] });
    expect(coverage(judgeResult(['NOAA21'], [missed], NOW))).toEqual(['complete', 'missing', 'arriving']);
    expect(coverage(all())).toEqual(['partial', 'partial', 'arriving']);
  });

  test('is never awaited from an ended satellite', () => {
    expect(coverage(judgeResult(['SNPP'], [ENDED], NOW))).toEqual(['missing', 'missing', 'missing']);
  });

  test('does not become complete by the passing of time', () => {
    expect(coverage(all(answer('NOAA21'), NOW + 2 * DAY))).toEqual(['complete', 'complete', 'arriving']);
  });

  test('is partial when one answer was kept from before it settled', () => {
    const kept = answer('NOAA21', {}, { confirmedAt: NOW - 12 * HOUR });
    expect(coverage(all(kept))).toEqual(['complete', 'partial', 'arriving']);
  });

  test('is partial when the window moved between two answers', () => {
    expect(coverage(all(answer('NOAA21', { since: THIS_MORNING })))[0]).toBe('partial');
  });
});
