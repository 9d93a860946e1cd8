// Icons are decoration: the control around one carries the label.
import type { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size as sizes, usePalette, type ColorName } from '../theme';

/** One icon from `phosphor-react-native/src/icons/`. */
export type Glyph = typeof FireIcon;

interface IconProps {
  glyph: Glyph;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
  filled?: boolean;
}

export function Icon({ glyph: Drawing, size = 'md', color = 'heading', filled }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={sizes.icon[size]} color={palette[color]} weight={filled ? 'fill' : 'regular'} />
    </View>
  );
}
