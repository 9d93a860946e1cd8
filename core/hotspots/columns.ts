// Detections held as one typed array for each field: 27 bytes a row, where an object takes hundreds.
// Values are whole numbers at the precision FIRMS publishes, so nothing is rounded on the way.
import type { LatLon } from '../coordinates/geometry';
import { MINUTE } from '../time/units';
import { inChunks, runNow, type Work } from '../slices';
import { CONFIDENCES, SATELLITES, SEVERITIES, type Detection, type Hotspot } from './model';

/** Units of a column in one degree, and in one kelvin, megawatt or kilometre. */
export const PER_DEGREE = 100_000;
export const PER_READING = 100;

export interface HotspotColumns {
  count: number;
  /** An index into SATELLITES. */
  satellite: Uint8Array;
  /** Minutes since the epoch. */
  minute: Int32Array;
  lat: Int32Array;
  lon: Int32Array;
  /** An index into CONFIDENCES, and so into SEVERITIES. */
  confidence: Uint8Array;
  night: Uint8Array;
  brightTi4: Uint16Array;
  brightTi5: Uint16Array;
  frp: Int32Array;
  scan: Uint16Array;
  track: Uint16Array;
}

export type Field = Exclude<keyof HotspotColumns, 'count'>;

/** Some of the rows, as their indexes. */
export type Rows = Uint32Array;

export function blankColumns(count: number): HotspotColumns {
  return {
    count,
    satellite: new Uint8Array(count),
    minute: new Int32Array(count),
    lat: new Int32Array(count),
    lon: new Int32Array(count),
    confidence: new Uint8Array(count),
    night: new Uint8Array(count),
    brightTi4: new Uint16Array(count),
    brightTi5: new Uint16Array(count),
    frp: new Int32Array(count),
    scan: new Uint16Array(count),
    track: new Uint16Array(count),
  };
}

export const NO_HOTSPOTS = blankColumns(0);

export const FIELDS = Object.keys(NO_HOTSPOTS).filter((key) => key !== 'count') as Field[];

/** Rows run west to east along strips 0.16° high, which keeps a fire's pixels together and deltas small. */
export const STRIP_BITS = 14;

/** The order of all columns. Zero means the same id. */
export function compareRows(a: HotspotColumns, i: number, b: HotspotColumns, j: number): number {
  return (
    a.satellite[i]! - b.satellite[j]! ||
    a.minute[i]! - b.minute[j]! ||
    (a.lat[i]! >> STRIP_BITS) - (b.lat[j]! >> STRIP_BITS) ||
    a.lon[i]! - b.lon[j]! ||
    a.lat[i]! - b.lat[j]!
  );
}

/** Sorts the rows and keeps the first of each id. Throws on a value that its column cannot hold. */
export function buildColumns(detections: readonly Detection[]): HotspotColumns {
  const columns = blankColumns(detections.length);
  const put = (field: Field, row: number, value: number): void => {
    const whole = Math.round(value);
    columns[field][row] = whole;
    if (columns[field][row] !== whole) throw new RangeError(`A detection's ${field} is out of range`);
  };
  detections.forEach((detection, row) => {
    put('satellite', row, SATELLITES.indexOf(detection.satellite));
    put('minute', row, detection.time / MINUTE);
    put('lat', row, detection.lat * PER_DEGREE);
    put('lon', row, detection.lon * PER_DEGREE);
    put('confidence', row, CONFIDENCES.indexOf(detection.confidence));
    put('night', row, detection.dayNight === 'N' ? 1 : 0);
    put('brightTi4', row, detection.brightTi4 * PER_READING);
    put('brightTi5', row, detection.brightTi5 * PER_READING);
    put('frp', row, detection.frp * PER_READING);
    put('scan', row, detection.scan * PER_READING);
    put('track', row, detection.track * PER_READING);
  });
  const compare = (i: number, j: number): number => compareRows(columns, i, columns, j);
  const order = Array.from(detections.keys()).sort(compare);
  const distinct = order.filter((row, at) => at === 0 || compare(order[at - 1]!, row) !== 0);
  return runNow(takeRows(columns, Uint32Array.from(distinct)));
}

export function allRows({ count }: HotspotColumns): Rows {
  const rows = new Uint32Array(count);
  for (let row = 0; row < count; row++) rows[row] = row;
  return rows;
}

/** New columns of the given rows, which must follow `compareRows`. */
export function* takeRows(columns: HotspotColumns, rows: Rows): Work<HotspotColumns> {
  const taken = blankColumns(rows.length);
  yield* inChunks(rows.length, (from, to) => {
    for (const field of FIELDS) {
      const source = columns[field];
      const target = taken[field];
      for (let at = from; at < to; at++) target[at] = source[rows[at]!]!;
    }
  });
  return taken;
}

export function pointAt(columns: HotspotColumns, row: number): LatLon {
  return { lat: columns.lat[row]! / PER_DEGREE, lon: columns.lon[row]! / PER_DEGREE };
}

export function hotspotAt(columns: HotspotColumns, row: number): Hotspot {
  const { lat, lon } = pointAt(columns, row);
  const satellite = SATELLITES[columns.satellite[row]!]!;
  const time = columns.minute[row]! * MINUTE;
  const iso = new Date(time).toISOString();
  const acqDate = iso.slice(0, 10);
  const acqTimeUtc = iso.slice(11, 13) + iso.slice(14, 16);
  return {
    id: `${satellite}_${acqDate}_${acqTimeUtc}_${lat}_${lon}`,
    lat,
    lon,
    satellite,
    time,
    acqDate,
    acqTimeUtc,
    confidence: CONFIDENCES[columns.confidence[row]!]!,
    severity: SEVERITIES[columns.confidence[row]!]!,
    dayNight: columns.night[row] ? 'N' : 'D',
    brightTi4: columns.brightTi4[row]! / PER_READING,
    brightTi5: columns.brightTi5[row]! / PER_READING,
    frp: columns.frp[row]! / PER_READING,
    scan: columns.scan[row]! / PER_READING,
    track: columns.track[row]! / PER_READING,
  };
}
