// Every piece of text goes through here, so the type scale and the Thai line height live in one place.
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useWords } from '../state/hooks';
import { typeStyle, usePalette, type ColorName, type FontWeight, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  centered?: boolean;
}

const USUAL_COLOR: Record<TextVariant, ColorName> = {
  title: 'heading',
  heading: 'heading',
  body: 'body',
  label: 'heading',
  note: 'muted',
  fine: 'muted',
};

export function Text({ variant = 'body', color, weight, centered, style, ...rest }: TextProps): ReactNode {
  const palette = usePalette();
  const { language } = useWords();
  return (
    <NativeText
      {...rest}
      style={[
        typeStyle(variant, language, weight),
        { color: palette[color ?? USUAL_COLOR[variant]] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
