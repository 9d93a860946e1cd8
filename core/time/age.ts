import type { Translate } from '../i18n/translator';
import { DAY, HOUR, MINUTE } from './units';

/** "5 min ago". Hours run to 48, because "1 day" would hide most of a day. */
export function formatAge(ageMs: number, t: Translate): string {
  if (ageMs < MINUTE) return t('common.justNow');
  if (ageMs < HOUR) return t('common.minutesAgo', { n: Math.floor(ageMs / MINUTE) });
  if (ageMs < 2 * DAY) return t('common.hoursAgo', { n: Math.floor(ageMs / HOUR) });
  return t('common.daysAgo', { n: Math.floor(ageMs / DAY) });
}
