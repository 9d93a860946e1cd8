import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { corner, size, space, themedStyles, usePalette, type ColorName } from '../theme';
import { AccentFill } from './AccentFill';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INK = { main: 'onAccent', plain: 'heading', danger: 'danger', link: 'accent' } satisfies Record<
  string,
  ColorName
>;

export interface ButtonProps extends TouchableProps {
  label: string;
  /** A screen has one main button. */
  kind?: keyof typeof INK;
  glyph?: Glyph;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'plain',
  glyph,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], style]}
    >
      {kind === 'main' && <AccentFill />}
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[INK[kind]]} />
      ) : (
        glyph && <Icon glyph={glyph} color={INK[kind]} />
      )}
      <Text weight="strong" color={INK[kind]} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.target,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
  main: { backgroundColor: palette.gradientTo },
  plain: { backgroundColor: palette.well },
  danger: { backgroundColor: palette.dangerWash },
  link: {},
}));
