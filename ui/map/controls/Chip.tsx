import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../../state/hooks';
import { corner, shadow, size, space, themedStyles } from '../../../theme';
import { Glass } from '../../Glass';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

/** Reaches beyond the chips on each side, which makes a full target without spreading the rows apart. */
export const CHIP_REACH = {
  paddingVertical: (size.target - size.chip) / 2,
  marginVertical: (size.chip - size.target) / 2,
};

export function Chip({ text }: { text: string }): ReactNode {
  return (
    <Glass style={useStyles().chip}>
      <Text variant="fine" weight="strong" color="heading">
        {text}
      </Text>
    </Glass>
  );
}

/** Something that narrows or adds to the map for now. A tap takes it away. */
export function RemovableChip({ text, onRemove }: { text: string; onRemove: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Touchable aria-label={t('map.removeChip', { chip: text })} onPress={onRemove} style={styles.reach}>
      <View style={[styles.chip, styles.removable]}>
        <Text variant="fine" weight="strong" color="onAccent" style={styles.text}>
          {text}
        </Text>
        <Icon glyph={XIcon} size="sm" color="onAccent" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderRadius: corner.bubble,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  removable: { paddingRight: space.sm, backgroundColor: palette.gradientTo, ...shadow.floating },
  reach: { ...CHIP_REACH, maxWidth: '100%' },
  text: { flexShrink: 1 },
}));
