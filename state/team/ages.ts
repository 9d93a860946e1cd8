import type { LocationReport } from '@faodoi/core/contract/accounts';
import type { Translate } from '@faodoi/core/i18n/translator';
import { formatAge } from '@faodoi/core/time/age';
import { DAY, HOUR, MINUTE } from '@faodoi/core/time/units';

/** A crew on foot can be in the next valley by then. */
const STALE_AFTER_MS = 2 * HOUR;

export function positionAge(
  { capturedAt }: LocationReport,
  now: number,
  t: Translate,
): { age: string; stale: boolean } {
  const ageMs = now - Date.parse(capturedAt);
  return { age: formatAge(ageMs, t), stale: ageMs >= STALE_AFTER_MS };
}

function formatSpan(ms: number, t: Translate): string {
  if (ms < 2 * HOUR) return t('team.minutes', { n: Math.floor(ms / MINUTE) });
  if (ms < 2 * DAY) return t('team.hours', { n: Math.floor(ms / HOUR) });
  return t('team.days', { n: Math.floor(ms / DAY) });
}

/** "Waiting for 12 min", or "Not seen for 12 min". */
export function describeDelay(kind: 'waiting' | 'unseen', since: string, now: number, t: Translate): string {
  const ms = now - Date.parse(since);
  return ms < MINUTE ? t(`team.${kind}Now`) : t(`team.${kind}For`, { span: formatSpan(ms, t) });
}
