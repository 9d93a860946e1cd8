// A made-up week in the burning season. Fires start in the hills, spread as fronts for a few rounds, and
// are seen by each satellite in turn. A date always gets the same fires.
import { bboxContains, NORTH_BBOX, type LatLon } from '@faodoi/core/coordinates/geometry';
import { SATELLITES, type Confidence, type Detection, type Satellite } from '@faodoi/core/hotspots/model';
import { roundKind, roundMiddle, roundsOfPeriod, type Round } from '@faodoi/core/hotspots/rounds';
import { DAY, MINUTE } from '@faodoi/core/time/units';
import { seededRandom, type Random } from './random';

type Range = [lat: number, lon: number, reachDegrees: number];

const THAI_RANGES: Range[] = [
  [19.3, 98.15, 0.35],
  [18.25, 97.95, 0.3],
  [17.75, 98.45, 0.4],
  [18.5, 98.4, 0.3],
  [19.45, 99.0, 0.35],
  [17.6, 98.95, 0.3],
  [18.55, 99.75, 0.45],
  [19.7, 99.7, 0.3],
  [18.8, 100.75, 0.45],
  [17.8, 100.4, 0.45],
  [16.7, 98.95, 0.35],
  [16.4, 100.9, 0.45],
];
const RANGES_ABROAD: Range[] = [
  [20.1, 98.1, 0.35],
  [19.9, 101.5, 0.35],
];
const RANGES = [...THAI_RANGES, ...RANGES_ABROAD];
const PIXEL_DEGREES = 0.0036;
const LONGEST_FIRE_ROUNDS = 4;

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

type Pass = Pick<Detection, 'satellite' | 'time' | 'dayNight' | 'scan' | 'track'>;

function passOf(satellite: Satellite, round: Round): Pass {
  const random = seededRandom(-round * SATELLITES.length - SATELLITES.indexOf(satellite));
  const slant = random();
  return {
    satellite,
    time: roundMiddle(round) + Math.floor(50 + random() * 110) * MINUTE,
    dayNight: roundKind(round) === 'morning' ? 'N' : 'D',
    scan: rounded(0.36 + slant * 0.24, 2),
    track: rounded(0.36 + slant * 0.34, 2),
  };
}

function detect(pass: Pass, { lat, lon }: LatLon, random: Random): Detection {
  const isDay = pass.dayNight === 'D';
  const heat = random();
  const dayConfidence: Confidence = heat > 0.96 ? 'h' : random() < 0.26 ? 'l' : 'n';
  return {
    ...pass,
    lat: rounded(lat, 5),
    lon: rounded(lon, 5),
    confidence: isDay ? dayConfidence : 'n',
    brightTi4: rounded((isDay ? 327 : 297) + heat * 40, 2),
    brightTi5: rounded((isDay ? 296 : 284) + random() * 14, 2),
    frp: rounded((isDay ? 1.5 : 0.3) / (1.005 - heat), 2),
  };
}

function* burn(firstRound: Round, random: Random): Generator<Detection> {
  const [lat, lon, reach] = RANGES[Math.floor(random() * RANGES.length)]!;
  const origin = { lat: lat + (random() - random()) * reach * 1.5, lon: lon + (random() - random()) * reach };
  const rounds = 1 + Math.floor(random() ** 2 * LONGEST_FIRE_ROUNDS);
  const heading = random() * 2 * Math.PI;
  for (let age = 1; age <= rounds; age++) {
    for (const satellite of SATELLITES) {
      const pass = passOf(satellite, firstRound + age - 1);
      for (let pixel = Math.floor(random() * (2 + 2 * age)); pixel > 0; pixel--) {
        const angle = heading + (pixel + random() / 2) / age;
        const radius = (age + random() / 2) * PIXEL_DEGREES;
        const place = {
          lat: origin.lat + Math.sin(angle) * radius,
          lon: origin.lon + Math.cos(angle) * radius,
        };
        if (bboxContains(NORTH_BBOX, place)) yield detect(pass, place, random);
      }
    }
  }
}

/** From before the longest window until after tomorrow. A fire gives about 15 detections. */
export function madeUpDetections(now: number, firesPerRound = 70): Detection[] {
  return roundsOfPeriod(now - 10 * DAY, now + DAY).flatMap((round) => {
    const random = seededRandom(round);
    const fires = Math.ceil(firesPerRound * (0.5 + random()));
    return Array.from({ length: fires }, () => [...burn(round, random)]).flat();
  });
}
