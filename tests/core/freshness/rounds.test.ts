import {
  nextRoundDue,
  roundKind,
  roundMiddle,
  roundOf,
  roundPhase,
  roundsOfPeriod,
} from '@faodoi/core/hotspots/rounds';
import { utcDate, windowStart } from '@faodoi/core/hotspots/window';
import { DAY, HOUR } from '@faodoi/core/time/units';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

const april = (dayAndTime: string) => Date.parse(`2026-04-${dayAndTime.replace(' ', 'T')}+07:00`);

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Bangkok', 'America/New_York', 'Pacific/Kiritimati'])('on a device in %s', (zone) => {
  test.each([
    ['15 00:30', 1, '13 18:00'],
    ['15 05:59', 1, '13 18:00'],
    ['15 06:00', 1, '14 06:00'],
    ['15 06:59', 1, '14 06:00'],
    ['15 07:01', 1, '14 06:00'],
    ['15 14:00', 1, '14 06:00'],
    ['15 18:00', 1, '14 18:00'],
    ['15 00:30', 7, '07 18:00'],
    ['15 14:00', 7, '08 06:00'],
  ])('at %s, %i days start at %s', (now, days, start) => {
    vi.stubEnv('TZ', zone);
    expect(windowStart(april(now), days)).toBe(april(start));
  });
});

test('a window starts at 06:00 or 18:00, is under twelve hours too long, and touches at most nine dates', () => {
  const times = fc.integer({ min: april('01 00:00'), max: april('01 00:00') + 2000 * DAY });
  fc.assert(
    fc.property(times, fc.integer({ min: 1, max: 7 }), (now, days) => {
      const start = windowStart(now, days);
      const clock = new Date(start).toLocaleTimeString('en-GB', { timeZone: 'Asia/Bangkok' });
      expect(['06:00:00', '18:00:00']).toContain(clock);
      expect(now - start).toBeGreaterThanOrEqual(days * DAY);
      expect(now - start).toBeLessThan(days * DAY + 12 * HOUR);
      expect(utcDate(start) >= utcDate(now - 8 * DAY)).toBe(true);
    }),
  );
});

test.each([
  ['14 18:00', 'morning', '15 00:00'],
  ['15 01:40', 'morning', '15 00:00'],
  ['15 05:59', 'morning', '15 00:00'],
  ['15 06:00', 'afternoon', '15 12:00'],
  ['15 13:30', 'afternoon', '15 12:00'],
])('%s is in the %s round dated %s', (time, kind, date) => {
  const round = roundOf(april(time));
  expect([roundKind(round), roundMiddle(round)]).toEqual([kind, april(date)]);
});

test.each([
  ['15 01:40', '14 23:59', 'upcoming'],
  ['15 01:40', '15 00:30', 'arriving'],
  ['15 01:40', '15 10:29', 'arriving'],
  ['15 01:40', '15 10:30', 'settled'],
  ['15 13:30', '15 11:59', 'upcoming'],
  ['15 13:30', '15 21:59', 'arriving'],
  ['15 13:30', '15 22:00', 'settled'],
])('the round of %s, seen at %s, is %s', (pass, now, phase) => {
  expect(roundPhase(roundOf(april(pass)), april(now))).toBe(phase);
});

test('the rounds of a period run from its start to the one under way', () => {
  const now = april('15 07:30');
  expect(roundsOfPeriod(windowStart(now, 1), now).map(roundMiddle)).toEqual(
    ['14 12:00', '15 00:00', '15 12:00'].map(april),
  );
});

test.each([
  ['15 03:59', 'morning', '15 04:00'],
  ['15 07:30', 'afternoon', '15 16:00'],
  ['15 16:00', 'morning', '16 04:00'],
])('at %s the next round is the %s one, at about %s', (now, kind, due) => {
  const { round, dueAt } = nextRoundDue(april(now));
  expect([roundKind(round), dueAt]).toEqual([kind, april(due)]);
});
