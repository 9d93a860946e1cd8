// What a shared summary must admit: old data, satellites in trouble, and rounds that are not all there.
import type { Language } from '../i18n/language';
import type { Translate } from '../i18n/translator';
import { formatTime } from '../time/format';
import type { RoundCoverage, SatelliteNote, Verdict } from './freshness';
import type { SharedView } from './link';
import { SATELLITE_NAMES, SATELLITES, type Satellite } from './model';
import { KIND_LEFT_OUT_BY, roundKind, roundMiddle, type Round } from './rounds';

export interface Wording {
  t: Translate;
  language: Language;
}

type View = Pick<SharedView, 'filter' | 'lens'>;

/** "รอบเช้า 10 มี.ค. 2569" or "morning round 10 Mar 2026" */
export function roundLabel(round: Round, { t, language }: Wording): string {
  return t(`share.round.${roundKind(round)}`, { date: formatTime(roundMiddle(round), 'date', language) });
}

function roundsIn({ rounds }: Verdict, { filter, lens }: View): RoundCoverage[] {
  return rounds.filter(
    ({ round }) => round === (lens.round ?? round) && roundKind(round) !== KIND_LEFT_OUT_BY[filter.dayNight],
  );
}

/** Whether a satellite's having no row means that it looked and saw nothing. */
export function vouchesForZero(verdict: Verdict, view: View, satellite: Satellite): boolean {
  if (verdict.isOld || verdict.problems.some((note) => note.satellite === satellite)) return false;
  return roundsIn(verdict, view).some(
    ({ coverage, missing }) =>
      coverage === 'complete' || (coverage === 'partial' && !missing.includes(satellite)),
  );
}

function describeSatellite(
  { satellite, state, silentSince }: SatelliteNote,
  { t, language }: Wording,
): string[] {
  if (state === 'current') return [];
  const text = t(`share.state.${state}`, { satellite: SATELLITE_NAMES[satellite] });
  return [
    silentSince ? t('share.lastData', { text, date: formatTime(silentSince, 'date', language) }) : text,
  ];
}

export function cautionsOf(verdict: Verdict, view: View, wording: Wording): string[] {
  const { t } = wording;
  const rounds = roundsIn(verdict, view);
  const texts = verdict.problems.flatMap((note) => describeSatellite(note, wording));
  if (verdict.isOld) texts.unshift(t('share.old'));
  if (view.lens.round !== null && rounds.length === 0) {
    texts.push(t('share.notLoaded', { round: roundLabel(view.lens.round, wording) }));
  }
  for (const satellite of SATELLITES) {
    const lacking = rounds.filter(({ missing }) => missing.includes(satellite));
    const labels = lacking.map(({ round }) => roundLabel(round, wording)).join(', ');
    if (labels) texts.push(t('share.lacking', { satellite: SATELLITE_NAMES[satellite], rounds: labels }));
  }
  for (const { round, coverage } of rounds) {
    if (coverage === 'arriving' || (coverage === 'upcoming' && view.lens.round !== null)) {
      texts.push(t(`share.coverage.${coverage}`, { round: roundLabel(round, wording) }));
    }
  }
  return texts.map((text) => t('share.caution', { text }));
}
