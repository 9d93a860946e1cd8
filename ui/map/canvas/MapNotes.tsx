// Who made the map, and a quiet word when the view is closer than the overview can show.
import type { DetailedMap } from '@faodoi/core/contract/tiles';
import { bboxContains } from '@faodoi/core/coordinates/geometry';
import type { BaseMap } from '@faodoi/core/hotspots/filter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../../state/hooks';
import { corner, space, themedStyles } from '../../../theme';
import { creditType } from '../../../theme/map';
import { Text } from '../../Text';
import type { MapView } from './camera';

const OVERVIEW_CREDITS: Record<BaseMap, string> = {
  street: 'Natural Earth · GeoNames',
  satellite: 'NASA Blue Marble · Natural Earth · GeoNames',
};
/** About one district across. */
const OVERVIEW_RUNS_OUT_ZOOM = 8.5;

interface MapNotesProps {
  baseMap: BaseMap;
  detailedMap: DetailedMap | null;
  view: MapView;
}

export function MapNotes({ baseMap, detailedMap, view }: MapNotesProps): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const detailedHere = detailedMap !== null && bboxContains(detailedMap.bounds, view);
  return (
    <View style={styles.notes}>
      {view.zoom >= OVERVIEW_RUNS_OUT_ZOOM && !detailedHere && (
        <Text variant="fine" style={styles.note}>
          {t('baseMap.overview')}
        </Text>
      )}
      <Text variant="fine" style={[styles.note, creditType]}>
        {detailedMap && `${detailedMap.credit} · `}
        {OVERVIEW_CREDITS[baseMap]}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notes: { marginTop: 'auto', alignItems: 'flex-start', gap: space.hair },
  note: { paddingHorizontal: space.xs, borderRadius: corner.mark, backgroundColor: palette.glass },
}));
