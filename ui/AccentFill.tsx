import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../theme';

/** The diagonal gradient behind the main button and a chosen pill. Its parent must clip it. */
export function AccentFill(): ReactNode {
  const { gradientFrom, gradientTo } = usePalette();
  return (
    <LinearGradient
      colors={[gradientFrom, gradientTo]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
