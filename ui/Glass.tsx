// The surface of controls that float over the map: iOS's glass where it exists, nearly opaque elsewhere.
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { shadow, size, usePalette, useScheme } from '../theme';

export function Glass({ style, ...rest }: ViewProps): ReactNode {
  const scheme = useScheme();
  const palette = usePalette();
  if (isLiquidGlassAvailable()) return <GlassView {...rest} colorScheme={scheme} style={style} />;
  // In the dark a shadow cannot be seen, so a rim sets the control off from the map.
  const boxShadow = `0 0 0 ${size.hairline}px ${palette.glassRim}, ${shadow.floating.boxShadow}`;
  return <View {...rest} style={[{ backgroundColor: palette.glass, boxShadow }, style]} />;
}
