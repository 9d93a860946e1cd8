import { createTranslator } from '@faodoi/core/i18n/translator';
import { formatAge } from '@faodoi/core/time/age';
import { formatTime } from '@faodoi/core/time/format';
import { bangkokDayNumber, HOUR, MINUTE } from '@faodoi/core/time/units';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

dayjs.extend(timezone);
afterEach(() => vi.unstubAllEnvs());

test('Thai dates are in the Buddhist era, with Thai clock times', () => {
  expect(formatTime('2026-03-09T18:40:00Z', 'dateTime', 'th')).toBe('10 มี.ค. 2569 เวลา 01.40 น.');
  expect(formatTime('2026-03-09T18:40:00Z', 'dateTime', 'en')).toBe('10 Mar 2026, 01:40');
});

test.each(['UTC', 'America/New_York', 'Australia/Lord_Howe'])(
  'a device in %s shows Asia/Bangkok time',
  (zone) => {
    const aroundClockChanges = fc
      .tuple(
        fc.constantFrom('2026-03-08', '2026-04-05', '2026-11-01', '2026-12-31'),
        fc.integer({ min: -1500, max: 1500 }),
      )
      .map(([date, minutes]) => Date.parse(date) + minutes * MINUTE);
    fc.assert(
      fc.property(aroundClockChanges, (time) => {
        vi.stubEnv('TZ', 'UTC');
        const expected = dayjs(time).tz('Asia/Bangkok').format('D MMM YYYY, HH:mm');
        vi.stubEnv('TZ', zone);
        expect(formatTime(time, 'dateTime', 'en')).toBe(expected);
      }),
      { seed: 7 },
    );
  },
);

test('the day turns at midnight in Bangkok', () => {
  const midnight = Date.parse('2026-04-10T00:00:00+07:00');
  expect(bangkokDayNumber(midnight) - bangkokDayNumber(midnight - 1)).toBe(1);
  expect(bangkokDayNumber(midnight + 24 * HOUR - 1)).toBe(bangkokDayNumber(midnight));
});

test('ages run from minutes to days', () => {
  const { t } = createTranslator('en');
  const ages = [-5000, 59 * MINUTE, 47 * HOUR, 49 * HOUR].map((age) => formatAge(age, t));
  expect(ages).toEqual(['just now', '59 min ago', '47 h ago', '2 days ago']);
});
