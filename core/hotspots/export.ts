// CSV for spreadsheets and GeoJSON for a GIS, written the same way on the device and by the API.
import { AREA_LEVELS, type Area } from '../areas/model';
import type { Freshness } from '../contract/hotspots';
import { toUtm } from '../coordinates/utm';
import { BANGKOK_OFFSET } from '../time/units';
import type { Work } from '../slices';
import { hotspotAt, type HotspotColumns, type Rows } from './columns';
import { subdistrictAt, type Places } from './places';
import { roundKind, roundOf } from './rounds';

export interface ExportFormat {
  extension: string;
  mediaType: string;
  head(freshness: Freshness | readonly Freshness[]): string;
  row(columns: HotspotColumns, row: number, places: Places): string;
  separator: string;
  tail: string;
}

type Cell = string | number | null;

const DETECTION_HEADINGS = [
  ...(['id', 'lat', 'lon', 'satellite', 'acqDate', 'acqTimeUtc', 'timeBangkok', 'round'] as const),
  ...(['confidence', 'severity', 'dayNight', 'brightTi4', 'brightTi5', 'frp', 'scan', 'track'] as const),
  ...(['utmZone', 'utmEasting', 'utmNorthing'] as const),
];
const ROWS_A_CHUNK = 128;

function detectionFields(
  columns: HotspotColumns,
  row: number,
): Record<(typeof DETECTION_HEADINGS)[number], Cell> {
  const hotspot = hotspotAt(columns, row);
  const utm = toUtm(hotspot);
  return {
    id: hotspot.id,
    lat: hotspot.lat,
    lon: hotspot.lon,
    satellite: hotspot.satellite,
    acqDate: hotspot.acqDate,
    acqTimeUtc: hotspot.acqTimeUtc,
    timeBangkok: new Date(hotspot.time + BANGKOK_OFFSET).toISOString().slice(0, 19).replace('T', ' '),
    round: roundKind(roundOf(hotspot.time)),
    confidence: hotspot.confidence,
    severity: hotspot.severity,
    dayNight: hotspot.dayNight,
    brightTi4: hotspot.brightTi4,
    brightTi5: hotspot.brightTi5,
    frp: hotspot.frp,
    scan: hotspot.scan,
    track: hotspot.track,
    utmZone: utm.zone + utm.band,
    utmEasting: Math.round(utm.easting),
    utmNorthing: Math.round(utm.northing),
  };
}

function placeFields(path: Area[]): Record<string, Cell> {
  const fields: Record<string, Cell> = {};
  for (const level of AREA_LEVELS) {
    const area = path.find((step) => step.level === level);
    fields[`${level}Id`] = area?.id ?? null;
    fields[`${level}Th`] = area?.nameTh ?? null;
    fields[`${level}En`] = area?.nameEn ?? null;
  }
  return fields;
}

/** Thousands of rows share a sub-district, so its fields are written out once. */
function placeWriter(
  write: (fields: Record<string, Cell>) => string,
): (places: Places, row: number) => string {
  const outside = write(placeFields([]));
  const written = new WeakMap<Area, string>();
  return (places, row) => {
    const area = subdistrictAt(places, row);
    if (!area) return outside;
    if (!written.has(area)) written.set(area, write(placeFields(places.areas.pathOf(area))));
    return written.get(area)!;
  };
}

function csvCell(cell: Cell): string | number {
  if (typeof cell !== 'string') return cell ?? '';
  // A spreadsheet runs text that starts like a formula.
  const text = /^\s*[=+\-@]|^[\t\r]/.test(cell) ? `'${cell}` : cell;
  return /[",;\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

const csvPlace = placeWriter((fields) => Object.values(fields).map(csvCell).join(','));
const jsonPlace = placeWriter((fields) => JSON.stringify(fields).slice(1, -1));

export const CSV: ExportFormat = {
  extension: 'csv',
  mediaType: 'text/csv',
  // Without the byte-order mark Excel reads Thai as a Windows code page.
  head: () => `\ufeff${[...DETECTION_HEADINGS, ...Object.keys(placeFields([]))].join(',')}\r\n`,
  row(columns, row, places) {
    // A detection is only numbers and codes of our own, which need no quoting.
    const fields = detectionFields(columns, row);
    return `${DETECTION_HEADINGS.map((heading) => fields[heading]).join(',')},${csvPlace(places, row)}\r\n`;
  },
  separator: '',
  tail: '',
};

export const GEOJSON: ExportFormat = {
  extension: 'geojson',
  mediaType: 'application/geo+json',
  head: (freshness) => `{"type":"FeatureCollection","freshness":${JSON.stringify(freshness)},"features":[\n`,
  row(columns, row, places) {
    const fields = detectionFields(columns, row);
    const geometry = `{"type":"Point","coordinates":[${fields.lon},${fields.lat}]}`;
    const properties = `{${JSON.stringify(fields).slice(1, -1)},${jsonPlace(places, row)}}`;
    return `{"type":"Feature","geometry":${geometry},"properties":${properties}}`;
  },
  separator: ',\n',
  tail: '\n]}\n',
};

export function* exportChunks(
  format: ExportFormat,
  columns: HotspotColumns,
  rows: Rows,
  places: Places,
  freshness: Freshness | readonly Freshness[],
): Generator<string, void, void> {
  yield format.head(freshness);
  for (let from = 0; from < rows.length; from += ROWS_A_CHUNK) {
    const texts = Array.from(rows.subarray(from, from + ROWS_A_CHUNK), (row) =>
      format.row(columns, row, places),
    );
    yield (from > 0 ? format.separator : '') + texts.join(format.separator);
  }
  if (format.tail) yield format.tail;
}

export function* exportTo(chunks: Iterable<string>, write: (chunk: string) => void): Work<void> {
  for (const chunk of chunks) {
    write(chunk);
    yield;
  }
}
