// Times as people read them: always Bangkok's, whatever zone the device is in.
import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/th.js';
import buddhistEra from 'dayjs/plugin/buddhistEra.js';
import utc from 'dayjs/plugin/utc.js';
import type { Language } from '../i18n/language';
import { BANGKOK_OFFSET } from './units';

dayjs.extend(utc);
dayjs.extend(buddhistEra);

const PATTERNS = {
  time: { en: 'HH:mm', th: 'HH.mm [น.]' },
  day: { en: 'D MMM', th: 'D MMM' },
  date: { en: 'D MMM YYYY', th: 'D MMM BBBB' },
  dayTime: { en: 'D MMM, HH:mm', th: 'D MMM HH.mm [น.]' },
  dateTime: { en: 'D MMM YYYY, HH:mm', th: 'D MMM BBBB [เวลา] HH.mm [น.]' },
} satisfies Record<string, Record<Language, string>>;

export type TimeStyle = keyof typeof PATTERNS;

/** Bangkok's wall clock, for display only. dayjs's timezone plugin gives Invalid Date on Hermes. */
export function bangkokClock(time: number | string): Dayjs {
  return dayjs(time).utc().add(BANGKOK_OFFSET, 'millisecond');
}

export function formatTime(time: number | string, style: TimeStyle, language: Language): string {
  return bangkokClock(time).locale(language).format(PATTERNS[style][language]);
}
