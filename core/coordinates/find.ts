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

/** Not the tail of a longer number, nor negative. A list's "1." may come before. */
const START = /(?<!\d|\d\d\.|\.\d\.|(?:^|[ (@=])-)/;

const UTM = pattern(
  /(?<!\d|\d\d[.-])/,
  /(?:(\d\d(?= ?[NPQR])|4[678](?=[ ,])) ?[NPQR]?[ ,:;/-]{0,3})?/,
  /(?:[EX] ?[:=.]? ?)?0?([1-8]\d\d,?\d{3}(?:\.\d+)?)(?!\d)/,
  /(?: ?m)?(?: ?E)?[ ,;/-]{0,3}(?:UTM )?/,
  /(?:[NY] ?[:=.]? ?)?((?:\d{7}|\d,\d{3},\d{3})(?:\.\d+)?)(?!\d)/,
);

const BETWEEN_DEGREES = /[ ,;/&]{0,3}(?:(?:[NE]|lon|lng|long|longitude|ลอง|ลองจิจูด|ลองติจูด) ?[:=.]? ?)?/;
const NOT_WEST = /(?![° ]{0,3}W\b)/;
const DEGREES = /(\d{1,3}\.(\d+))(?!\.?\d)/;
const DECIMAL = pattern(START, DEGREES, /(?: ?°)?(?: ?[NE])?/, BETWEEN_DEGREES, DEGREES, NOT_WEST);

const ANGLE = pattern(
  /(\d{1,3}) ?(?:°|องศา) ?([0-5]?\d(?:\.\d+)?) ?(?:'|ลิปดา)/,
  /(?: ?([0-5]?\d(?:\.\d+)?)(?!\d) ?(?:"|''|[ฟพ]ิลิปดา)?)?/,
);
const SEXAGESIMAL = pattern(START, ANGLE, /(?: ?(?:N|เหนือ))?/, BETWEEN_DEGREES, ANGLE);

function readUtm([, zone, easting, northing]: string[]): LatLon | undefined {
  const point = fromUtm({
    zone: zone ? Number(zone) : ZONE_OF_THE_NORTH,
    easting: Number(easting!.replace(/,/g, '')),
    northing: Number(northing!.replace(/,/g, '')),
  });
  return zone || bboxContains(NORTH_BBOX, point) ? point : undefined;
}

function readDecimal([written, first, firstDecimals, second, secondDecimals]: string[]): LatLon | undefined {
  const decimals = [firstDecimals!.length, secondDecimals!.length];
  const [fewest, most] = [Math.min(...decimals), Math.max(...decimals)];
  // "18.30 100.50" is a time and an area in rai, so short numbers need more than a space to make a pair.
  const isMarked = /[^\d. ]/.test(written!);
  if (fewest < 3 && !(isMarked && (fewest === 2 || most >= 3))) return undefined;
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
    for (let match = notation.exec(clean); match; match = notation.exec(clean)) {
      const point = read(match);
      if (!point || !bboxContains(AROUND_THAILAND, point)) {
        // The second number may yet start a place, as after a time: "14.30 18.19393, 98.58770".
        if (notation === DECIMAL) notation.lastIndex = match.index + match[1]!.length;
      } else if (found.every((other) => distanceM(other.point, point) >= SAME_PLACE_M)) {
        found.push({ at: match.index, point });
      }
    }
  }
  return found.sort((a, b) => a.at - b.at).map(({ point }) => point);
}
