import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, opacity, space, themedStyles } from '../../theme';
import { mapScreen } from '../../theme/mapScreen';

/** Shows that a panel can be dragged. A button beside it always does the same. */
export function Grabber(): ReactNode {
  return <View aria-hidden style={useStyles().grabber} />;
}

const useStyles = themedStyles((palette) => ({
  grabber: {
    ...mapScreen.grabber,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: corner.pill,
    backgroundColor: palette.fieldEdge,
    opacity: opacity.disabled,
  },
}));
