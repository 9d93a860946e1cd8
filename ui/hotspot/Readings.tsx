import type { Hotspot } from '@faodoi/core/hotspots/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../state/hooks';
import { corner, space, themedStyles } from '../../theme';
import { Text } from '../Text';

/** What the satellite measured, with every digit that FIRMS gave. */
export function Readings({ hotspot }: { hotspot: Hotspot }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { frp, brightTi4, brightTi5, confidence } = hotspot;
  const cells = [
    [t('hotspot.power'), t('hotspot.megawatts', { n: frp }), t('hotspot.powerNote')],
    [t('hotspot.brightness'), t('hotspot.kelvin', { n: brightTi4 }), t('hotspot.band5', { n: brightTi5 })],
    [
      t('hotspot.confidence'),
      t(`hotspot.confidences.${confidence}`),
      t('hotspot.code', { code: confidence }),
    ],
  ];
  return (
    <View style={styles.cells}>
      {cells.map(([name, value, note]) => (
        <View key={name} accessible style={styles.cell}>
          <Text variant="fine">{name}</Text>
          <Text weight="strong" color="heading">
            {value}
          </Text>
          <Text variant="fine">{note}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cells: {
    padding: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    borderRadius: corner.bubble,
    backgroundColor: palette.well,
  },
  cell: { flexGrow: 1, alignItems: 'center' },
}));
