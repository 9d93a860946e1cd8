import { formatHeading } from '@faodoi/core/coordinates/format';
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import { hotspotAt } from '@faodoi/core/hotspots/columns';
import { formatAge } from '@faodoi/core/time/age';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/hooks';
import type { Scene } from '../../../state/map/scene';
import { useServices } from '../../../state/services';
import { size, space } from '../../../theme';
import { Pointer } from '../../hotspot/Pointer';
import { SeverityMark } from '../../hotspot/SeverityMark';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { joinParts, placeText } from '../wording';

interface NearestRowProps {
  scene: Scene;
  row: number;
  from: LatLon | null;
  now: number;
}

export const NearestRow = memo(function NearestRow({ scene, row, from, now }: NearestRowProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { view } = useServices().map;
  const hotspot = hotspotAt(scene.columns, row);
  const place = placeText(scene.places?.areas, hotspot, words);
  const heading = from && formatHeading(from, hotspot, t);
  const age = formatAge(now - hotspot.time, t);
  const severity = t(`share.severity.${hotspot.severity}`);
  return (
    <Touchable
      testID="listed-hotspot"
      aria-label={joinParts([heading, age, t('hotspot.severity', { severity }), place], ', ')}
      onPress={() => view.visit(hotspot, hotspot.id)}
      style={styles.row}
    >
      <SeverityMark large severity={hotspot.severity} dayNight={hotspot.dayNight} />
      <View style={styles.words}>
        <Text weight="strong" color="heading">
          {heading ?? place}
        </Text>
        <Text variant="note" color="body">
          {joinParts([age, severity])}
          {heading && <Text variant="note">{` · ${place}`}</Text>}
        </Text>
      </View>
      {from && <Pointer from={from} to={hotspot} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
});
