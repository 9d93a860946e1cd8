import { Platform, type TextStyle } from 'react-native';

export type FontWeight = 'regular' | 'strong';

const FACES = {
  regular: { en: 'Figtree_400Regular', th: 'NotoSansThai_400Regular' },
  strong: { en: 'Figtree_600SemiBold', th: 'NotoSansThai_600SemiBold' },
} as const;

const SCALE = {
  title: { fontSize: 28, weight: 'strong' },
  heading: { fontSize: 20, weight: 'strong' },
  body: { fontSize: 16, weight: 'regular' },
  label: { fontSize: 14, weight: 'strong' },
  note: { fontSize: 14, weight: 'regular' },
  fine: { fontSize: 12, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof SCALE;

/** Thai stacks a vowel and a tone mark above the letter, and a tighter line clips them. */
const LINE_HEIGHT = 1.5;

export function typeStyle(variant: TextVariant, language: 'en' | 'th', weight?: FontWeight): TextStyle {
  const { fontSize, weight: usualWeight } = SCALE[variant];
  const faces = FACES[weight ?? usualWeight];
  return {
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT),
    // A phone takes one family, and draws the letters it lacks in the system's font.
    fontFamily: Platform.OS === 'web' ? `${faces.en}, ${faces.th}, system-ui, sans-serif` : faces[language],
    fontVariant: ['tabular-nums'],
  };
}
