// Sizes that are the same in light and dark, in points.
export const space = { hair: 2, xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const corner = { mark: 4, field: 10, bubble: 18, card: 24, pill: 999 } as const;

export const size = {
  /** The least that a gloved thumb can hit. */
  target: 48,
  chip: 32,
  badge: 22,
  mark: 64,
  hairline: 1,
  stroke: 2,
  icon: { sm: 16, md: 22, lg: 40 },
  dialog: 420,
  sideColumn: 380,
  readable: 620,
  /** From this window width, panels become side columns. */
  wideFrom: 900,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const shadow = {
  card: { boxShadow: '0 10px 28px -14px rgba(9, 28, 61, 0.3)' },
  floating: { boxShadow: '0 3px 12px rgba(9, 28, 61, 0.2)' },
} as const;

export const motion = {
  spring: { mass: 1, stiffness: 360, damping: 38 },
  fadeMs: 160,
} as const;
