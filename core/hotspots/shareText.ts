// The texts that people post to a LINE group. They are read far from the app, so a summary says which
// satellites it adds up and all that it lacks, and gives no zero that the data cannot support.
import type { Areas } from '../areas/model';
import { areaTitle, formatPlace } from '../areas/names';
import { formatCoordinates } from '../coordinates/format';
import { formatCount } from '../i18n/digits';
import { formatTime } from '../time/format';
import type { Verdict } from './freshness';
import type { SharedView } from './link';
import { SATELLITE_NAMES, SATELLITES, type Hotspot, type Satellite } from './model';
import type { RankedArea } from './ranking';
import { roundKind, roundOf } from './rounds';
import { cautionsOf, roundLabel, vouchesForZero, type Wording } from './shareCautions';
import { countOf, type Tally } from './tally';

/** Enough for every district of the largest province. */
const MAX_ENTRIES = 25;

export interface Summary extends Pick<SharedView, 'filter' | 'lens'> {
  areas: Areas;
  tally: Tally;
  ranking: readonly RankedArea[];
  verdict: Verdict;
  link?: string;
}

type Line = string | false | null | undefined;
const joinLines = (lines: Line[]): string => lines.filter(Boolean).join('\n');

export function hotspotText(
  { hotspot, areas, link }: { hotspot: Hotspot; areas: Areas | null; link?: string },
  { t, language }: Wording,
): string {
  const date = formatTime(hotspot.time, 'dateTime', language);
  const round = t(`share.round.${roundKind(roundOf(hotspot.time))}`, { date });
  const place = areas?.locate(hotspot);
  return joinLines([
    t('share.hotspot', { round, satellite: SATELLITE_NAMES[hotspot.satellite] }),
    formatCoordinates(hotspot, t),
    areas && (place ? formatPlace(areas, place, language) : t('share.outside')),
    link,
  ]);
}

function totalLines({ filter, lens, tally, verdict }: Summary, { t }: Wording): Line[] {
  const counted = (filter.satellite === 'ALL' ? SATELLITES : [filter.satellite]).filter(
    (satellite) => !verdict.ignored.some((note) => note.satellite === satellite),
  );
  const countFor = (satellite?: Satellite): number => countOf(tally, { ...lens, satellite, inNorth: true });
  const known = counted.filter(
    (satellite) => countFor(satellite) > 0 || vouchesForZero(verdict, { filter, lens }, satellite),
  );
  if (countFor() === 0 && known.length < counted.length) {
    return [
      t('share.noTotal', { satellites: counted.map((satellite) => SATELLITE_NAMES[satellite]).join(', ') }),
    ];
  }
  const shares = counted.map((satellite) => {
    const count = known.includes(satellite) ? formatCount(countFor(satellite)) : t('share.noData');
    return counted.length > 1 ? `${SATELLITE_NAMES[satellite]}: ${count}` : SATELLITE_NAMES[satellite];
  });
  return [
    t('share.total', { n: formatCount(countFor()), satellites: shares.join(', ') }),
    counted.filter((satellite) => countFor(satellite) > 0).length > 1 && t('share.addedUp'),
  ];
}

function rankingLines({ filter, areas, ranking }: Summary, { t, language }: Wording): Line[] {
  const burning = ranking.filter(({ count }) => count > 0);
  const rest = burning.slice(MAX_ENTRIES);
  const entries = burning.slice(0, MAX_ENTRIES).map(({ area, count, change }, at) => {
    // Names repeat, so an area that is not directly under the heading is given with its parents.
    const name =
      area.parentId === filter.areaId ? areaTitle(area, language) : formatPlace(areas, area, language);
    const entry = t('share.entry', { rank: at + 1, name, n: formatCount(count) });
    return change === null ? entry : `${entry} (${change < 0 ? '' : '+'}${formatCount(change)})`;
  });
  const restCount = formatCount(rest.reduce((sum, { count }) => sum + count, 0));
  return [
    ...entries,
    rest.length > 0 && t('share.rest', { areas: formatCount(rest.length), n: restCount }),
    burning.some(({ change }) => change !== null) && t('share.change'),
  ];
}

export function summaryText(summary: Summary, wording: Wording): string {
  const { filter, lens, areas, tally, verdict, link } = summary;
  const { t, language } = wording;
  const moment = (time: number | null): string =>
    time === null ? '–' : formatTime(time, 'dateTime', language);
  const period =
    lens.round === null
      ? t('share.period', { from: moment(verdict.since), to: moment(verdict.loadedAt) })
      : roundLabel(lens.round, wording);
  const area = areas.byId(filter.areaId);
  const severities = lens.hidden.map((severity) => t(`share.severity.${severity}`)).join(', ');
  const beyond = countOf(tally, { ...lens, inNorth: false });
  return joinLines([
    t('share.summary', { period }),
    area ? formatPlace(areas, area, language) : t('share.north'),
    filter.dayNight !== 'BOTH' && t(`share.only.${filter.dayNight}`),
    severities && t('share.hidden', { severities }),
    ...totalLines(summary, wording),
    ...cautionsOf(verdict, summary, wording),
    ...(area?.level === 'subdistrict' ? [] : rankingLines(summary, wording)),
    beyond > 0 && t('share.beyond', { n: formatCount(beyond) }),
    t('share.source', { time: moment(verdict.loadedAt) }),
    link,
  ]);
}
