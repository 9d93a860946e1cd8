// The surface of controls that float over the map: iOS's glass where it exists, nearly opaque elsewhere.
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { shadow, usePalette, useScheme } from '../theme';

export function Glass({ style, ...rest }: ViewProps): ReactNode {
  const scheme = useScheme();
  const palette = usePalette();
  if (isLiquidGlassAvailable()) return <GlassView {...rest} colorScheme={scheme} style={style} />;
  return <View {...rest} style={[{ backgroundColor: palette.glass }, shadow.floating, style]} />;
}
