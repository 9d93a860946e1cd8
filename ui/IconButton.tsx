import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { corner, size, space, themedStyles, usePalette } from '../theme';
import { AccentFill } from './AccentFill';
import { Badge } from './Badge';
import { Glass } from './Glass';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  glyph: Glyph;
  /** What a screen reader says. */
  label: string;
  /** "floating" is for buttons over the map. */
  kind?: 'bare' | 'plain' | 'main' | 'floating';
  chosen?: boolean;
  busy?: boolean;
  badge?: number;
}

export function IconButton({
  glyph,
  label,
  kind = 'bare',
  chosen,
  busy,
  badge = 0,
  onPress,
  ...rest
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const Surface = kind === 'floating' ? Glass : View;
  const idleInk = chosen ? 'accent' : 'heading';
  const ink = kind === 'main' ? 'onAccent' : idleInk;
  return (
    <Touchable {...rest} aria-label={label} aria-busy={busy} onPress={busy ? undefined : onPress}>
      <Surface style={[styles.disc, kind === 'plain' && styles.plain, kind === 'main' && styles.main]}>
        {kind === 'main' && <AccentFill />}
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[ink]} />
        ) : (
          <Icon glyph={glyph} color={ink} filled={chosen || kind === 'main'} />
        )}
      </Surface>
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: size.target,
    height: size.target,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { backgroundColor: palette.well },
  main: { overflow: 'hidden' },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs },
}));
