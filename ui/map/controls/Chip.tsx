import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../../state/hooks';
import { corner, shadow, size, space, themedStyles } from '../../../theme';
import { Glass } from '../../Glass';
import { Icon } from '../../Icon';
import { ChromeText } from '../ChromeText';
import { Touchable } from '../../Touchable';

/** Reaches beyond the chips on each side, which makes a full target without spreading the rows apart. */
export const CHIP_REACH = {
  paddingVertical: (size.target - size.chip) / 2,
  marginVertical: (size.chip - size.target) / 2,
};

export function Chip({ text }: { text: string }): ReactNode {
  return (
    <Glass style={useStyles().chip}>
      <ChromeText variant="fine" weight="strong" color="heading">
        {text}
      </ChromeText>
    </Glass>
  );
}

/** What the server has to say to everyone, such as that its data is a demo. */
export function NoticeChip({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="note" style={[styles.chip, styles.notice]}>
      <ChromeText variant="fine" weight="strong" color="card" style={styles.text}>
        {text}
      </ChromeText>
    </View>
  );
}

/** Something that narrows or adds to the map for now. A tap takes it away. */
export function RemovableChip({ text, onRemove }: { text: string; onRemove: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Touchable aria-label={t('map.removeChip', { chip: text })} onPress={onRemove} style={styles.reach}>
      <View style={[styles.chip, styles.removable]}>
        <ChromeText variant="fine" weight="strong" color="onAccent" style={styles.text}>
          {text}
        </ChromeText>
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
  notice: { maxWidth: '100%', backgroundColor: palette.heading },
  reach: { ...CHIP_REACH, maxWidth: '100%' },
  text: { flexShrink: 1 },
}));
