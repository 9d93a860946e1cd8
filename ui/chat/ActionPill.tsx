import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { corner, size, space, themedStyles, usePalette } from '../../theme';
import { PILL_EDGE_ALPHA } from '../../theme/chat';
import type { ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A small button on the thread's ground, outlined so that it is not taken for a message. */
export function ActionPill({
  label,
  glyph,
  busy,
  onPress,
  style,
  ...rest
}: Omit<ButtonProps, 'kind'>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable {...rest} aria-busy={busy} onPress={busy ? undefined : onPress} style={[styles.pill, style]}>
      {busy && <ActivityIndicator aria-hidden color={palette.accent} />}
      {!busy && glyph && <Icon glyph={glyph} size="sm" color="accent" filled />}
      <Text variant="label" color="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: size.target,
    paddingHorizontal: space.gutter,
    borderRadius: corner.pill,
    borderWidth: size.hairline,
    borderColor: `${palette.accent}${PILL_EDGE_ALPHA}`,
    backgroundColor: palette.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.hair,
  },
  label: { flexShrink: 1 },
}));
