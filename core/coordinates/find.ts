// Finds the places that people type or paste into a message: UTM, decimal degrees, or degrees and minutes.
// Numbers count only where they make a place in or around Thailand, so phone numbers, times and areas do not.
import { toArabicDigits } from '../i18n/digits';
import { bboxContains, distanceM, NORTH_BBOX, type Bbox, type LatLon } from './geometry';
import { fromUtm } from './utm';

const AROUND_THAILAND: Bbox = [96, 5.5, 106, 22];
const ZONE_OF_THE_NORTH = 47;
/** Notations this close are one place written twice, as in our own shared text. */
const SAME_PLACE_M = 20;

const pattern = (...parts: RegExp[]): RegExp => new RegExp(parts.map((part) => part.source).join(''), 'gi');

/** Not the tail of a longer number. */
const START = /(?<!\d|\d\.)/;

const UTM = pattern(
  START,
  /(?:(4[78])(?: ?[NPQ]|(?=[ ,]))[ ,:;/-]{0,3}|(?<!\d-))/,
  /(?:[EX] ?[:=.]? ?)?0?([1-8]\d{5}(?:\.\d+)?)(?!\d)/,
  /(?: ?m)?(?: ?E)?[ ,;/-]{0,3}(?:UTM )?/,
  /(?:[NY] ?[:=.]? ?)?(\d{7}(?:\.\d+)?)(?!\d)/,
);

const BETWEEN_DEGREES = /[ ,;/&]{0,3}(?:(?:E|lon|lng|long|longitude|ลอง|ลองจิจูด|ลองติจูด) ?[:=.]? ?)?/;
const DECIMAL = pattern(
  START,
  /(\d{1,3}\.(\d+))(?!\d)/,
  // Looking ahead leaves the second number free to start a pair, as after a time: "14.30 18.19393, 98.58770".
  new RegExp(`(?=((?: ?°)?(?: ?[NE])?${BETWEEN_DEGREES.source})(\\d{1,3}\\.(\\d+))(?!\\.?\\d))`),
);

const ANGLE =
  /0?(\d{1,3}) ?(?:°|องศา) ?([0-5]?\d(?:\.\d+)?) ?(?:'|ลิปดา)(?: ?([0-5]?\d(?:\.\d+)?)(?!\d) ?(?:"|''|ฟิลิปดา|พิลิปดา)?)?/;
const SEXAGESIMAL = pattern(START, ANGLE, /(?: ?(?:N|เหนือ))?/, BETWEEN_DEGREES, ANGLE);

function readUtm([, zone, easting, northing]: string[]): LatLon | undefined {
  const point = fromUtm({
    zone: zone ? Number(zone) : ZONE_OF_THE_NORTH,
    easting: Number(easting),
    northing: Number(northing),
  });
  return zone || bboxContains(NORTH_BBOX, point) ? point : undefined;
}

function readDecimal([, first, firstDecimals, between, second, secondDecimals]: string[]):
  LatLon | undefined {
  const decimals = [firstDecimals!.length, secondDecimals!.length];
  // "18.30 100.5" is a time and an area in rai far more often than a place.
  const isPlace = Math.max(...decimals) >= 3 || (Math.min(...decimals) === 2 && between!.trim() !== '');
  if (!isPlace) return undefined;
  // Here a longitude is always the larger, so either order can be read.
  const pair = [Number(first), Number(second)];
  return { lat: Math.min(...pair), lon: Math.max(...pair) };
}

function readSexagesimal(groups: string[]): LatLon {
  const angleAt = (at: number): number =>
    Number(groups[at]) + Number(groups[at + 1]) / 60 + Number(groups[at + 2] ?? 0) / 3600;
  return { lat: angleAt(1), lon: angleAt(4) };
}

/** The most exact notation comes first, because it wins where a place is written twice. */
const NOTATIONS: [RegExp, (groups: string[]) => LatLon | undefined][] = [
  [DECIMAL, readDecimal],
  [UTM, readUtm],
  [SEXAGESIMAL, readSexagesimal],
];

function tidy(text: string): string {
  return toArabicDigits(text)
    .replace(/[\u200b-\u200f\ufeff]/g, '')
    .replace(/%2C|，/gi, ',')
    .replace(/(?:\s|%20|\+)+/g, ' ')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]/g, '"');
}

/** Each distinct place in the text, in the order written. */
export function findCoordinates(text: string): LatLon[] {
  const clean = tidy(text);
  const found: { at: number; point: LatLon }[] = [];
  for (const [notation, read] of NOTATIONS) {
    for (const match of clean.matchAll(notation)) {
      const point = read(match);
      if (!point || !bboxContains(AROUND_THAILAND, point)) continue;
      if (found.some((other) => distanceM(other.point, point) < SAME_PLACE_M)) continue;
      found.push({ at: match.index, point });
    }
  }
  return found.sort((a, b) => a.at - b.at).map(({ point }) => point);
}
