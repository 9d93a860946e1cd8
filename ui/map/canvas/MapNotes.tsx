// Who made the map, and a quiet word when the view is closer than the overview can show.
import type { DetailedMap } from '@faodoi/core/contract/tiles';
import { bboxContains } from '@faodoi/core/coordinates/geometry';
import type { BaseMap } from '@faodoi/core/hotspots/filter';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/hooks';
import { space, useScheme } from '../../../theme';
import { creditType, mapColors } from '../../../theme/map';
import { Text } from '../../Text';
import type { MapFrame, MapView } from './camera';

const OVERVIEW_CREDITS: Record<BaseMap, string> = {
  street: 'Natural Earth · GeoNames',
  satellite: 'NASA Blue Marble · Natural Earth · GeoNames',
};
/** About one district across. */
const OVERVIEW_RUNS_OUT_ZOOM = 8.5;
const LEAST_ROOM_FOR_NOTE = 200;

interface MapNotesProps {
  baseMap: BaseMap;
  detailedMap: DetailedMap | null;
  view: MapView;
  frame: MapFrame;
}

export function MapNotes({ baseMap, detailedMap, view, frame }: MapNotesProps): ReactNode {
  const { t } = useWords();
  const { townText, halo } = mapColors[baseMap][useScheme()];
  // Lettered like the map's own names. A box behind the words could hide a fire.
  const lettering = { color: townText, textShadowColor: halo, textShadowRadius: space.xs };
  const detailedHere = detailedMap !== null && bboxContains(detailedMap.bounds, view);
  const hasRoom = frame.height - frame.padding.top - frame.padding.bottom >= LEAST_ROOM_FOR_NOTE;
  return (
    <View style={styles.notes}>
      {view.zoom >= OVERVIEW_RUNS_OUT_ZOOM && !detailedHere && hasRoom && (
        <Text variant="fine" style={lettering}>
          {t('baseMap.overview')}
        </Text>
      )}
      <Text variant="fine" style={[lettering, creditType]}>
        {detailedMap && `${detailedMap.credit} · `}
        {OVERVIEW_CREDITS[baseMap]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: 'auto', alignItems: 'flex-start' } });
