export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Thailand has no summer time, so a fixed offset is exact. */
export const BANGKOK_OFFSET = 7 * HOUR;

/** Milliseconds since the epoch. */
export type Clock = () => number;

/** Numbers Bangkok's calendar days: equal for two instants on the same date there. */
export function bangkokDayNumber(time: number): number {
  return Math.floor((time + BANGKOK_OFFSET) / DAY);
}
