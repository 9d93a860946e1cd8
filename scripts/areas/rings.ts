export type Point = [x: number, y: number];
export type Ring = Point[];

/** Positive for a closed ring that runs anticlockwise. */
export function signedArea(ring: Ring): number {
  let sum = 0;
  for (let at = 1; at < ring.length; at++) {
    sum += (ring[at - 1]![0] - ring[at]![0]) * (ring[at - 1]![1] + ring[at]![1]);
  }
  return sum / 2;
}
