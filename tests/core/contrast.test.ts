import { expect, test } from 'vitest';
import { palettes } from '../../theme/palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const EVERY_GROUND = ['ground', 'card', 'well', 'accentWash', 'dangerWash', 'cautionWash', 'successWash'];
const PAIRS = [
  ...['heading', 'body', 'muted', 'accent', 'danger', 'caution', 'success'].flatMap((ink) =>
    EVERY_GROUND.map((ground) => [ink, ground]),
  ),
  ['onAccent', 'gradientFrom'],
  ['onAccent', 'gradientTo'],
];

test.each(Object.entries(palettes))('text keeps a contrast of 4.5 in the %s theme', (_scheme, palette) => {
  const tooFaint = PAIRS.filter((pair) => {
    const levels = pair.map((name) => luminance(palette[name]));
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});
