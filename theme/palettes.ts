// Colours by role. Every text colour keeps 4.5:1 on the grounds it is used on; a test holds that.
const light = {
  ground: '#F4EEE3',
  card: '#FFFFFF',
  /** Idle pills and wells inside a card. */
  well: '#F1EBDF',
  glass: 'rgba(255, 255, 255, 0.95)',
  glassRim: 'transparent',
  scrim: 'rgba(6, 16, 36, 0.55)',
  hairline: 'rgba(12, 37, 71, 0.1)',
  pressed: 'rgba(12, 37, 71, 0.07)',
  fieldEdge: '#7C8DA3',

  heading: '#0C2547',
  body: '#1F3354',
  muted: '#4F6885',

  accent: '#0E6B93',
  accentWash: '#E0F0F7',
  gradientFrom: '#147EAB',
  gradientTo: '#0B5F84',
  onAccent: '#FFFFFF',

  danger: '#B3261E',
  dangerWash: '#FCE9E7',
  caution: '#6F4B00',
  cautionWash: '#FFF3D6',
  success: '#196B45',
  successWash: '#E2F4EA',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ground: '#0A1936',
  card: '#0C2547',
  well: '#18365E',
  glass: 'rgba(12, 37, 71, 0.95)',
  glassRim: 'rgba(255, 255, 255, 0.24)',
  scrim: 'rgba(2, 6, 16, 0.7)',
  hairline: 'rgba(255, 255, 255, 0.12)',
  pressed: 'rgba(255, 255, 255, 0.08)',
  fieldEdge: '#6C86A8',

  heading: '#FFFFFF',
  body: '#DFE9F5',
  muted: '#A3B7D0',

  accent: '#7CCDF0',
  accentWash: '#123C60',
  gradientFrom: '#147EAB',
  gradientTo: '#0E6B93',
  onAccent: '#FFFFFF',

  danger: '#FFB1AA',
  dangerWash: '#4A1E29',
  caution: '#FFDB8F',
  cautionWash: '#40351C',
  success: '#8FE0B6',
  successWash: '#123F3A',
};

export const palettes = { light, dark } as const;
export type Scheme = keyof typeof palettes;

/** Red, orange and yellow mean severity and nothing else, in both themes. */
export const severityColors = { High: '#E11D1D', Medium: '#FF8A00', Low: '#FFDD1F' } as const;

/** The outline of a dot: white by day, dark by night. */
export const passOutlines = { D: '#FFFFFF', N: '#14123A' } as const;
