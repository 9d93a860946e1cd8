// CSV for spreadsheets and GeoJSON for a GIS, written the same way on the device and by the API.
import type { Area } from '../areas/model';
import type { Freshness } from '../contract/hotspots';
import { toUtm } from '../coordinates/utm';
import { BANGKOK_OFFSET } from '../time/units';
import type { Work } from '../work/slices';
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

const HEADINGS = [
  ...(['id', 'lat', 'lon', 'satellite', 'acqDate', 'acqTimeUtc', 'timeBangkok', 'round'] as const),
  ...(['confidence', 'severity', 'dayNight', 'brightTi4', 'brightTi5', 'frp', 'scan', 'track'] as const),
  ...(['utmZone', 'utmEasting', 'utmNorthing', 'provinceId', 'provinceTh', 'provinceEn'] as const),
  ...(['districtId', 'districtTh', 'districtEn', 'subdistrictId', 'subdistrictTh', 'subdistrictEn'] as const),
];
const ROWS_A_CHUNK = 128;

type Cell = string | number | null;

function recordOf(
  columns: HotspotColumns,
  row: number,
  places: Places,
): Record<(typeof HEADINGS)[number], Cell> {
  const hotspot = hotspotAt(columns, row);
  const utm = toUtm(hotspot);
  const place = subdistrictAt(places, row);
  const path: (Area | undefined)[] = place ? places.areas.pathOf(place) : [];
  const [subdistrict, district, province] = path;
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
    provinceId: province?.id ?? null,
    provinceTh: province?.nameTh ?? null,
    provinceEn: province?.nameEn ?? null,
    districtId: district?.id ?? null,
    districtTh: district?.nameTh ?? null,
    districtEn: district?.nameEn ?? null,
    subdistrictId: subdistrict?.id ?? null,
    subdistrictTh: subdistrict?.nameTh ?? null,
    subdistrictEn: subdistrict?.nameEn ?? null,
  };
}

function csvCell(cell: Cell): string | number {
  if (typeof cell !== 'string') return cell ?? '';
  // A spreadsheet runs text that starts like a formula.
  const text = /^\s*[=+\-@]|^[\t\r]/.test(cell) ? `'${cell}` : cell;
  return /[",;\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

export const CSV: ExportFormat = {
  extension: 'csv',
  mediaType: 'text/csv',
  // Without the byte-order mark Excel reads Thai as a Windows code page.
  head: () => `\ufeff${HEADINGS.join(',')}\r\n`,
  row(columns, row, places) {
    const record = recordOf(columns, row, places);
    return `${HEADINGS.map((heading) => csvCell(record[heading])).join(',')}\r\n`;
  },
  separator: '',
  tail: '',
};

export const GEOJSON: ExportFormat = {
  extension: 'geojson',
  mediaType: 'application/geo+json',
  head: (freshness) => `{"type":"FeatureCollection","freshness":${JSON.stringify(freshness)},"features":[\n`,
  row(columns, row, places) {
    const properties = recordOf(columns, row, places);
    const geometry = { type: 'Point', coordinates: [properties.lon, properties.lat] };
    return JSON.stringify({ type: 'Feature', geometry, properties });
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
