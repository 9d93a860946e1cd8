// FIRMS's two tables: detections, in every VIIRS layout that it publishes, and data availability.
import type { Confidence, Detection, Satellite } from '@faodoi/core/hotspots/model';
import { utcDate } from '@faodoi/core/hotspots/window';
import { HOUR, MINUTE } from '@faodoi/core/time/units';
import { FirmsError, readTable, type Table } from './table';

export interface FirmsRow extends Detection {
  /** An RT or URT row, which FIRMS later replaces with one that may lie a little apart. */
  isEarly: boolean;
}

const DETECTION_COLUMNS = {
  lat: ['latitude'],
  lon: ['longitude'],
  brightTi4: ['bright_ti4', 'brightness'],
  brightTi5: ['bright_ti5', 'bright_t31'],
  scan: ['scan'],
  track: ['track'],
  date: ['acq_date'],
  time: ['acq_time'],
  satellite: ['satellite'],
  confidence: ['confidence'],
  version: ['version'],
  frp: ['frp'],
  dayNight: ['daynight'],
};

const CONFIDENCE = /^(l|low|n|nominal|h|high)$/;
const MODIS_SATELLITE = /^(terra|aqua|t|a)$/i;

/** NaN unless the text is a plain decimal in the range. `Number` alone would read a blank as zero. */
function decimal(text: string, min: number, max: number): number {
  const value = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(text) ? Number(text) : NaN;
  return value >= min && value <= max ? value : NaN;
}

/** The start of a `YYYY-MM-DD` date, or NaN. `Date.parse` alone would take 30 February. */
export function parseUtcDate(text: string): number {
  const time = Date.parse(`${text}T00:00:00Z`);
  return !Number.isNaN(time) && utcDate(time) === text ? time : NaN;
}

function timeOfDay(hhmm: string): number {
  const hours = Math.floor(Number(hhmm) / 100);
  const minutes = Number(hhmm) % 100;
  return /^\d{1,4}(\.0+)?$/.test(hhmm) && hours < 24 && minutes < 60 ? hours * HOUR + minutes * MINUTE : NaN;
}

/** The satellite is the one asked for, since FIRMS has spelled each in several ways. */
export function parseDetections(text: string, satellite: Satellite): Promise<Table<FirmsRow>> {
  return readTable(text, DETECTION_COLUMNS, (cell): FirmsRow | undefined => {
    if (MODIS_SATELLITE.test(cell('satellite'))) throw new FirmsError('The rows are from MODIS, not VIIRS');
    const confidence = cell('confidence').toLowerCase();
    const dayNight = cell('dayNight').toUpperCase();
    if (!CONFIDENCE.test(confidence) || (dayNight !== 'D' && dayNight !== 'N')) return undefined;
    // The ranges are far wider than anything seen, because a fire must not be dropped for being unusual.
    const row: FirmsRow = {
      satellite,
      time: parseUtcDate(cell('date')) + timeOfDay(cell('time')),
      lat: decimal(cell('lat'), -90, 90),
      lon: decimal(cell('lon'), -180, 180),
      confidence: confidence[0] as Confidence,
      dayNight,
      brightTi4: decimal(cell('brightTi4'), 0, 650),
      brightTi5: decimal(cell('brightTi5'), 0, 650),
      frp: decimal(cell('frp'), 0, 100_000),
      scan: decimal(cell('scan'), 0, 2.5),
      track: decimal(cell('track'), 0, 2.5),
      isEarly: /(?<!N)RT$/i.test(cell('version')),
    };
    return Object.values(row).some(Number.isNaN) ? undefined : row;
  });
}

/** The start of the last UTC date with data, by FIRMS source name. */
export async function parseAvailability(text: string): Promise<Map<string, number>> {
  const { rows } = await readTable(text, { source: ['data_id'], lastDate: ['max_date'] }, (cell) => {
    const lastDay = parseUtcDate(cell('lastDate'));
    return Number.isNaN(lastDay) ? undefined : ([cell('source'), lastDay] as const);
  });
  return new Map(rows);
}
