// Sizes and colours that only the chat and the team list use.
export const chatSize = {
  avatar: 44,
  statusDot: 8,
  bubbleMax: 440,
  /** A photo's bubble fits this box, and is cropped rather than drawn thinner than `photoLeast`. */
  photoWidth: 236,
  photoHeight: 280,
  photoLeast: 132,
  progressBar: 4,
  previewTile: 56,
  composerMax: 144,
  thread: 760,
  deskList: { least: 320, most: 380 },
  deskThread: { least: 368, most: 520 },
  /** From this window width, the map fits beside the list and the thread. */
  deskMapFrom: 1024,
} as const;

/** Photos are viewed on near black in both themes. */
export const photoGround = '#050B18';

/** A well inside one's own bubble, dark enough to keep white text readable. */
export const wellOnAccent = 'rgba(4, 28, 48, 0.28)';
