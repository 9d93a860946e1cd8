// Where the count comes from, satellite by satellite, and the ways to take this view elsewhere.
import { CSV, GEOJSON } from '@faodoi/core/hotspots/export';
import { SATELLITE_NAMES } from '@faodoi/core/hotspots/model';
import { formatAge } from '@faodoi/core/time/age';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { useAreas } from '../../../state/map/useAreas';
import { Hairline } from '../../Card';
import { ListRow } from '../../ListRow';
import { Text } from '../../Text';
import { useShareText } from '../useShareText';
import {
  areaText,
  countOrDash,
  filterTexts,
  hiddenText,
  joinParts,
  roundText,
  satelliteText,
} from '../wording';
import { ExportRow } from './ExportRow';
import { ListNote } from './ListNote';
import { satelliteLines } from './satelliteLines';

export function DataTab({ reading }: { reading: Reading }): ReactNode {
  const words = useWords();
  const { t } = words;
  const share = useShareText();
  const areas = useAreas().data;
  const { query, lens, verdict, now } = reading;

  const shareView = (): Promise<void> =>
    share({ filter: query, lens, hotspotId: null }, (link) =>
      [
        `${t('common.appName')}: ${areaText(areas, query.areaId, words)}`,
        joinParts([
          ...filterTexts(reading, words),
          lens.round !== null && roundText(lens.round, words),
          hiddenText(reading, words),
        ]),
        link,
      ].join('\n'),
    );

  return (
    <ScrollView>
      <ListRow
        glyph={ShareNetworkIcon}
        title={t('panel.shareView')}
        detail={t('panel.shareViewDetail')}
        onPress={shareView}
      />
      <ExportRow reading={reading} format={CSV} {...t('panel.formats.csv', { returnObjects: true })} />
      <ExportRow
        reading={reading}
        format={GEOJSON}
        {...t('panel.formats.geojson', { returnObjects: true })}
      />
      <Hairline />
      {satelliteLines(reading, words).map((line) => (
        <ListRow
          key={line.satellite}
          title={SATELLITE_NAMES[line.satellite]}
          detail={
            satelliteText(line, words) ?? (line.age ? t('panel.newestInNorth', { age: line.age }) : undefined)
          }
          trailing={
            <Text testID={`count-${line.satellite}`} weight="strong" color="heading">
              {countOrDash(line.count)}
            </Text>
          }
        />
      ))}
      {verdict.loadedAt !== null && (
        <ListNote>{t('panel.checked', { age: formatAge(now - verdict.loadedAt, t) })}</ListNote>
      )}
      <ListNote>{t('panel.addedUp')}</ListNote>
      <ListNote>{t('hotspot.note')}</ListNote>
    </ScrollView>
  );
}
