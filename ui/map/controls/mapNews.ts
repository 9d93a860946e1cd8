// Which banners the map shows. A warning about the data and "No hotspots" never appear together.
import type { Wording } from '@faodoi/core/hotspots/shareCautions';
import { satellitesOf } from '../../../state/map/answers';
import type { Reading } from '../../../state/map/reading';
import {
  coverageText,
  gapsText,
  joinParts,
  justOutsideText,
  loadedText,
  roundText,
  satelliteText,
} from '../wording';

export interface MapNews {
  kind: 'offline' | 'warning' | 'clear';
  text: string;
  detail: string | null;
}

export function mapNews(reading: Reading, words: Wording): MapNews | null {
  const { t } = words;
  const { scene, query, trouble, verdict, rounds, tally } = reading;
  const loaded = loadedText(reading, words);
  if (trouble === 'offline') return { kind: 'offline', text: t('errors.offline'), detail: loaded };
  if (trouble === 'failed') return { kind: 'warning', text: t('map.unavailable'), detail: loaded };
  if (!scene) return null;

  const { problems, ignored } = verdict;
  if (problems.length > 0) {
    const unavailable = problems.filter(({ state }) => state === 'unavailable');
    const allDown = unavailable.length + ignored.length === satellitesOf(query).length;
    return {
      kind: 'warning',
      text: allDown
        ? t('map.unavailable')
        : joinParts(
            problems.map((note) => satelliteText(note, words)),
            '\n',
          ),
      detail: t(tally.length > 0 ? 'map.mayBeMissing' : 'map.notProof'),
    };
  }

  if (!reading.isClear) return null;
  const arriving = rounds.find(({ coverage }) => coverage === 'arriving');
  const limits = [
    justOutsideText(reading, words),
    gapsText(reading, words),
    arriving && `${roundText(arriving.round, words)}: ${coverageText(arriving, words)}`,
  ];
  return { kind: 'clear', text: t('map.empty'), detail: joinParts(limits, '\n') || null };
}
