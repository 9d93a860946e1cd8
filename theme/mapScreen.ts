// Sizes of what lies over the map, in points unless they are shares of the screen's height.
export const mapScreen = {
  /** A lower screen gives up the panel's small print, so that the map stays the main thing. */
  tallFrom: 660,
  /** A phone on its side is too low for a panel, and gets a narrow column. */
  sideways: { below: 500, from: 600, column: 320 },
  /** Until they have been measured. */
  estimate: { controls: 112, panel: 164 },
  share: { panel: 0.64, sheet: 0.56 },
  grabber: { width: 36, height: 4 },
  mark: { sm: 14, lg: 22 },
  chart: { height: 52, bar: 44, least: 2 },
  ranking: { place: 22, bar: 4, figures: 56 },
  chromeTextScale: 1.35,
  playStepMs: 1200,
} as const;
