// `GET /hotspots`: its query, and the freshness that travels with every answer.
import { z } from 'zod';
import { NORTH_BBOX, type Bbox } from '../coordinates/geometry';
import { FIRMS_SOURCES, MAX_DAYS, SATELLITES, type Satellite } from '../hotspots/model';
import { toArabicDigits } from '../i18n/digits';

export const freshnessSchema = z.object({
  satellite: z.enum(SATELLITES),
  state: z.enum(['current', 'unavailable', 'unconfirmed', 'silent', 'ended']),
  newestAt: z.iso.datetime().nullable().describe('Its newest detection anywhere in the north'),
  silentSince: z.iso.date().nullable().describe('When silent or ended, the last UTC date with any data'),
  since: z.iso.datetime().describe('The start of the period'),
  missingRounds: z.array(z.iso.datetime()).describe('The start of each round that it has no data for'),
});

export type Freshness = z.infer<typeof freshnessSchema>;
export type SatelliteState = Freshness['state'];

const FORMATS = ['compact', 'geojson', 'csv'] as const;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/** A parameter as people type it. `read` gives undefined for a value that it cannot use. */
function parameter<Value>(rule: string, read: (text: string) => Value | undefined) {
  const error = `must be ${rule}`;
  return z
    .string({ error })
    .describe(rule)
    .transform((text, context) => {
      const value = read(toArabicDigits(text).trim().toLowerCase());
      if (value !== undefined) return value;
      context.addIssue(error);
      return z.NEVER;
    });
}

function readBbox(text: string): Bbox | undefined {
  const parts = text.split(',').map((part) => part.trim());
  if (parts.length !== 4 || !parts.every((part) => DECIMAL.test(part))) return undefined;
  const [west, south, east, north] = parts.map(Number) as [...Bbox];
  const onEarth = west >= -180 && east <= 180 && south >= -90 && north <= 90;
  return onEarth && west < east && south < north ? [west, south, east, north] : undefined;
}

function touchesNorth([west, south, east, north]: Bbox): boolean {
  return west <= NORTH_BBOX[2] && east >= NORTH_BBOX[0] && south <= NORTH_BBOX[3] && north >= NORTH_BBOX[1];
}

function readDays(text: string): number | undefined {
  const days = Number(text);
  return /^\d+$/.test(text) && days >= 1 && days <= MAX_DAYS ? days : undefined;
}

export const hotspotsQuerySchema = z.object({
  source: parameter(`one of ${Object.values(FIRMS_SOURCES).join(', ')}`, (text) =>
    SATELLITES.find((satellite) => FIRMS_SOURCES[satellite].toLowerCase() === text),
  ),
  // An empty answer for a box that we hold nothing for would read as "no fires there".
  bbox: parameter('west,south,east,north in degrees, with west < east and south < north', readBbox)
    .pipe(z.custom<Bbox>().refine(touchesNorth, `must overlap northern Thailand (${NORTH_BBOX.join(',')})`))
    .default(NORTH_BBOX),
  days: parameter(`a whole number from 1 to ${MAX_DAYS}`, readDays).default(1),
  format: parameter(`one of ${FORMATS.join(', ')}`, (text) => FORMATS.find((name) => name === text)).default(
    'compact',
  ),
});

export function hotspotsPath(satellite: Satellite, bbox: Bbox, days: number): string {
  return `/hotspots?source=${FIRMS_SOURCES[satellite]}&bbox=${bbox.join(',')}&days=${days}`;
}
