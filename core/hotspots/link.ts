// A view of the map as a link. A hotspot's id holds its coordinates, so the link still shows the place
// after the detection has been revised or has aged out.
import { bboxContains, NORTH_BBOX, type LatLon } from '../coordinates/geometry';
import { toArabicDigits } from '../i18n/digits';
import { hotspotAt, type HotspotColumns, type Rows } from './columns';
import { filterSchema, type FilterState } from './filter';
import { SEVERITIES } from './model';
import { rowsInBox, type Lens } from './select';

export interface SharedView {
  /** The base map is the reader's own choice. */
  filter: Omit<FilterState, 'baseMap'>;
  lens: Lens;
  hotspotId: string | null;
}

/** The hotspot is first and `days` always follows, so that a link cut short cannot give a wrong place. */
export const LINK_PARAMS = ['hotspot', 'area', 'sat', 'pass', 'round', 'hide', 'days'] as const;
type LinkParam = (typeof LINK_PARAMS)[number];

export function viewLink(origin: string, { filter, lens, hotspotId }: SharedView): string {
  const values: Record<LinkParam, string | number | null> = {
    hotspot: hotspotId,
    area: filter.areaId,
    sat: filter.satellite === 'ALL' ? null : filter.satellite,
    pass: filter.dayNight === 'BOTH' ? null : filter.dayNight,
    round: lens.round,
    hide: lens.hidden.join('-') || null,
    days: filter.days,
  };
  const query = LINK_PARAMS.flatMap((name) => {
    const value = values[name];
    return value === null ? [] : `${name}=${encodeURIComponent(value)}`;
  });
  return `${origin.replace(/\/$/, '')}/?${query.join('&')}`;
}

function placeOfId(id: string): LatLon | null {
  const [lat = NaN, lon = NaN] = id.split('_').slice(3).map(Number);
  return bboxContains(NORTH_BBOX, { lat, lon }) ? { lat, lon } : null;
}

/** Null where the address names no view. A part that cannot be read falls back alone. */
export function parseViewLink(
  params: Partial<Record<string, string | string[]>>,
): (SharedView & { place: LatLon | null }) | null {
  const read = (name: LinkParam): string =>
    toArabicDigits([params[name]].flat()[0] ?? '')
      .trim()
      .toUpperCase();
  if (!LINK_PARAMS.some(read)) return null;

  const { satellite, dayNight, days, areaId } = filterSchema.parse({
    satellite: read('sat').replace('-', ''),
    dayNight: read('pass'),
    days: parseInt(read('days'), 10),
    areaId: /^TH(\d\d){1,3}$/.test(read('area')) ? read('area') : null,
  });
  const place = read('days') ? placeOfId(read('hotspot')) : null;
  return {
    filter: { satellite, dayNight, days, areaId },
    lens: {
      round: /^\d{1,6}$/.test(read('round')) ? Number(read('round')) : null,
      hidden: SEVERITIES.filter((severity) => read('hide').includes(severity.toUpperCase())),
    },
    hotspotId: place && read('hotspot'),
    place,
  };
}

export function rowOfId(columns: HotspotColumns, rows: Rows, id: string): number | undefined {
  const place = placeOfId(id);
  if (!place) return undefined;
  const there = rowsInBox(columns, rows, [place.lon, place.lat, place.lon, place.lat]);
  return there.find((row) => hotspotAt(columns, row).id === id);
}
