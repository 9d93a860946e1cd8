import type { Areas } from '@faodoi/core/areas/model';
import { areaTitle } from '@faodoi/core/areas/names';
import type { RankedArea } from '@faodoi/core/hotspots/ranking';
import { formatCount } from '@faodoi/core/i18n/digits';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../../state/hooks';
import { corner, size, space, themedStyles } from '../../../theme';
import { mapScreen } from '../../../theme/mapScreen';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { countText } from '../wording';

const SIGNS = { more: '+', fewer: '−', same: '±' };

interface RankedRowProps extends RankedArea {
  areas: Areas;
  /** The chosen area, whose name need not be repeated. */
  within: string | null;
  place: number;
  most: number;
  onOpen(areaId: string): void;
}

export const RankedRow = memo(function RankedRow({
  area,
  count,
  change,
  areas,
  within,
  place,
  most,
  onOpen,
}: RankedRowProps): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const name = areaTitle(area, words.language);
  const parents = areas
    .pathOf(area)
    .filter(({ id }) => id !== area.id && !within?.startsWith(id))
    .map((parent) => areaTitle(parent, words.language))
    .join(' · ');
  const trend = change === null ? null : change > 0 ? 'more' : change < 0 ? 'fewer' : 'same';
  const n = formatCount(Math.abs(change ?? 0));
  return (
    <Touchable testID="ranked-area" onPress={() => onOpen(area.id)} style={styles.row}>
      <Text variant="note" style={styles.place}>
        {place}
      </Text>
      <View style={styles.middle}>
        <Text weight="strong" color="heading">
          {name}
          {parents !== '' && <Text variant="note">{`  ${parents}`}</Text>}
        </Text>
        <View style={[styles.bar, { width: `${(100 * count) / Math.max(1, most)}%` }]} />
      </View>
      <View style={styles.figures}>
        <Text weight="strong" color="heading" aria-label={countText(count, words)}>
          {formatCount(count)}
        </Text>
        {trend && (
          <Text
            variant="fine"
            aria-label={words.t(`panel.change.${trend}`, { n })}
            weight={trend === 'more' ? 'strong' : 'regular'}
            color={trend === 'more' ? 'heading' : 'muted'}
          >
            {SIGNS[trend] + n}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: size.target,
    paddingHorizontal: space.gutter,
    paddingVertical: space.hair,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  place: { minWidth: mapScreen.ranking.place },
  middle: { flex: 1, gap: space.hair },
  bar: { height: mapScreen.ranking.bar, borderRadius: corner.pill, backgroundColor: palette.gradientFrom },
  figures: { minWidth: mapScreen.ranking.figures, alignItems: 'flex-end' },
}));
