// Sizes and colours that only the chat and the team list use.
export const chatSize = {
  avatar: 44,
  statusDot: 8,
  bubbleMax: 440,
  /** A photo's bubble crops what is wider or taller than this. */
  photo: { width: 248, leastHeight: 120, mostHeight: 300 },
  progressBar: 4,
  previewTile: 56,
  composerMax: 144,
  /** A list scrolled up by no more than this still follows new messages. */
  nearNewest: 64,
  thread: 760,
  sheetHeight: 720,
  deskList: { width: '26%', minWidth: 320, maxWidth: 420 },
  deskThread: { width: '31%', minWidth: 360, maxWidth: 560 },
  /** From this window width, the map fits beside the list and the thread. */
  deskMapFrom: 1024,
} as const;

/** Photos are viewed on near black in both themes. */
export const photoGround = '#050B18';

/** A well inside one's own bubble, dark enough to keep white text readable. */
export const wellOnAccent = 'rgba(4, 28, 48, 0.28)';

/** How much of the accent an action's outline takes, as hexadecimal alpha. */
export const PILL_EDGE_ALPHA = '59';
