import { metresPerDegree } from '../coordinates/geometry';
import type { DayNight, Detection } from './model';

/** FIRMS gives no angle. The orbits lean 9° from the meridian here: northbound by day, southbound by night. */
const PATH_BEARING: Record<DayNight, number> = { D: -9, N: 9 };

const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
  [-1, -1],
] as const;

/** The ground that the satellite's pixel covers, as a closed ring. The fire is somewhere inside it. */
export function footprintRing(
  pixel: Pick<Detection, 'lat' | 'lon' | 'scan' | 'track' | 'dayNight'>,
): [lon: number, lat: number][] {
  const angle = (PATH_BEARING[pixel.dayNight] * Math.PI) / 180;
  const scale = metresPerDegree(pixel.lat);
  return CORNERS.map(([side, end]) => {
    const acrossM = (side * pixel.scan * 1000) / 2;
    const alongM = (end * pixel.track * 1000) / 2;
    const eastM = acrossM * Math.cos(angle) + alongM * Math.sin(angle);
    const northM = alongM * Math.cos(angle) - acrossM * Math.sin(angle);
    return [pixel.lon + eastM / scale.lon, pixel.lat + northM / scale.lat];
  });
}
