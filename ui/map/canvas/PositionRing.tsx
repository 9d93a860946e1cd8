// The ring around "you are here". It is a view above the map, so its loop never makes the map redraw.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { corner } from '../../../theme';
import { ownPositionColors, positionRing } from '../../../theme/map';

const spreading = {
  animationName: {
    from: { opacity: positionRing.opacity, transform: [{ scale: 0.3 }] },
    to: { opacity: 0, transform: [{ scale: 1 }] },
  },
  animationDuration: positionRing.period,
  animationIterationCount: 'infinite' as const,
  animationTimingFunction: 'ease-out' as const,
};

export function PositionRing(): ReactNode {
  const still = useReducedMotion();
  return (
    <View aria-hidden style={styles.room}>
      <Animated.View testID="position-ring" style={[styles.ring, !still && spreading]} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { width: positionRing.size, height: positionRing.size, pointerEvents: 'none' },
  ring: {
    flex: 1,
    borderRadius: corner.pill,
    backgroundColor: ownPositionColors.fill,
    opacity: positionRing.stillOpacity,
  },
});
