import { formatHeading } from '@faodoi/core/coordinates/format';
import { hotspotAt } from '@faodoi/core/hotspots/columns';
import { SEEN_WITHIN_M } from '@faodoi/core/hotspots/nearby';
import { roundOf } from '@faodoi/core/hotspots/rounds';
import { formatCount } from '@faodoi/core/i18n/digits';
import { formatAge } from '@faodoi/core/time/age';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/hooks';
import type { Cluster } from '../../../state/map/clusters';
import type { HotspotList } from '../../../state/map/useHotspotList';
import { useServices } from '../../../state/services';
import { size, space } from '../../../theme';
import { Pointer } from '../../hotspot/Pointer';
import { SeverityMark } from '../../hotspot/SeverityMark';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { joinParts, placeText, wholeDistance } from '../wording';

interface NearestRowProps extends Pick<HotspotList, 'scene' | 'from'> {
  row: number;
  /** Absent for a row that lies under another. */
  cluster?: Cluster;
  now: number;
  unfolded: boolean;
  onUnfold(row: number | null): void;
}

export const NearestRow = memo(function NearestRow(props: NearestRowProps): ReactNode {
  const { scene, row, cluster, from, now, unfolded, onUnfold } = props;
  const words = useWords();
  const { t } = words;
  const { view } = useServices().map;
  const hotspot = hotspotAt(scene.columns, row);
  const place = placeText(scene.places?.areas, hotspot, words);
  const heading = from && formatHeading(from, hotspot, t);
  const severity = t(`share.severity.${hotspot.severity}`);
  // An old detection must not hide that the same place was burning this morning.
  const seenAgain =
    cluster &&
    roundOf(cluster.newestTime) > roundOf(hotspot.time) &&
    t('panel.seenAgain', { age: formatAge(now - cluster.newestTime, t) });
  const age = formatAge(now - hotspot.time, t);
  const n = formatCount(cluster?.others.length ?? 0);
  return (
    <View style={[styles.line, !cluster && styles.under]}>
      <Touchable testID="listed-hotspot" onPress={() => view.visit(hotspot, hotspot.id)} style={styles.row}>
        <SeverityMark large severity={hotspot.severity} dayNight={hotspot.dayNight} />
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text weight="strong" color="heading" style={styles.shrinking}>
              {heading ?? place}
            </Text>
            {from && <Pointer from={from} to={hotspot} size="sm" />}
          </View>
          <Text variant="note" color="body">
            {joinParts([age, severity])}
            {seenAgain && <Text variant="label">{` · ${seenAgain}`}</Text>}
          </Text>
          {heading && <Text variant="note">{place}</Text>}
        </View>
      </Touchable>
      {Boolean(cluster?.others.length) && (
        <Touchable
          aria-label={t('panel.around', { n, distance: wholeDistance(SEEN_WITHIN_M, t) })}
          aria-expanded={unfolded}
          onPress={() => onUnfold(unfolded ? null : row)}
          style={styles.unfold}
        >
          <Text variant="label" color="accent">{`+${n}`}</Text>
          <Icon glyph={unfolded ? CaretUpIcon : CaretDownIcon} size="sm" color="accent" />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  under: { paddingLeft: space.lg },
  row: {
    flex: 1,
    paddingLeft: space.gutter,
    padding: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinking: { flexShrink: 1 },
  unfold: { minWidth: size.target, marginRight: space.xs, alignItems: 'center', justifyContent: 'center' },
});
