import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, size, space, themedStyles } from '../theme';
import { Text } from './Text';

const MOST_SHOWN = 99;

/** An unread count. It is blue, because red over the map would read as a fire. */
export function Badge({ count, style, ...rest }: ViewProps & { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View {...rest} style={[styles.badge, style]}>
      <Text variant="fine" weight="strong" color="onAccent" numberOfLines={1}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    minWidth: size.badge,
    minHeight: size.badge,
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
    backgroundColor: palette.gradientFrom,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
