// Cards have no border and one soft shadow. Hairlines appear only inside them.
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, shadow, size, space, themedStyles } from '../theme';

interface CardProps extends ViewProps {
  /** For rows that run to the card's edges and pad themselves. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, !flush && styles.padded, style]} />;
}

export function Hairline({ upright }: { upright?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={upright ? styles.upright : styles.level} />;
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: corner.card, overflow: 'hidden', ...shadow.card },
  padded: { padding: space.gutter, gap: space.md },
  level: { height: size.hairline, backgroundColor: palette.hairline },
  upright: { width: size.hairline, alignSelf: 'stretch', backgroundColor: palette.hairline },
}));
