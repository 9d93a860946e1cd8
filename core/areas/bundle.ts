// The file that `npm run areas` writes. Like TopoJSON it stores a shared boundary once, but as a short
// string, so that parsing the file makes a few thousand values and an arc is unpacked only when it is needed.
import type { Shape } from './model';

export const BUNDLE_FORMAT = 'faodoi-areas-1';

/** Grid units in a degree: a vertex is within 8 m of its true place. */
export const GRID = 10_000;

export type BundledArea = [
  id: string,
  nameTh: string,
  nameEn: string,
  /** Packed: the box's south-west and north-east corners, then the label's point. */
  points: string,
  shape: Shape,
];

export interface AreaBundle {
  format: typeof BUNDLE_FORMAT;
  /** In order of code. */
  areas: BundledArea[];
  /** All the provinces as one. */
  north: Shape;
  arcs: string[];
}

// A number is its digits in base 45, lowest first, each marked as last or not. That takes 90 of the
// characters from # to ~, and skips the backslash, so JSON escapes none.
const BASE = 45;
const FIRST = 35;
const BACKSLASH = 92;

/** Packs x, y, x, y… as each point's step from the one before. */
export function packPoints(points: readonly number[]): string {
  let text = '';
  const put = (symbol: number): void => {
    text += String.fromCharCode(FIRST + symbol + (FIRST + symbol >= BACKSLASH ? 1 : 0));
  };
  points.forEach((value, at) => {
    const step = value - (points[at - 2] ?? 0);
    let rest = step < 0 ? -2 * step - 1 : 2 * step;
    for (; rest >= BASE; rest = Math.floor(rest / BASE)) put(BASE + (rest % BASE));
    put(rest);
  });
  return text;
}

export function unpackPoints(text: string): number[] {
  const points: number[] = [];
  let count = 0;
  let folded = 0;
  let weight = 1;
  for (let at = 0, end = text.length; at < end; at++) {
    const code = text.charCodeAt(at);
    const symbol = code - (code > BACKSLASH ? FIRST + 1 : FIRST);
    if (symbol >= BASE) {
      folded += (symbol - BASE) * weight;
      weight *= BASE;
      continue;
    }
    folded += symbol * weight;
    points[count] = (count < 2 ? 0 : points[count - 2]!) + ((folded >>> 1) ^ -(folded & 1));
    count++;
    folded = 0;
    weight = 1;
  }
  return points;
}
