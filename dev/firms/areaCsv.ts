// Writes detections exactly as FIRMS's area API does: times unpadded, and no final newline.
import type { Detection, Satellite } from '@faodoi/core/hotspots/model';

export interface ServedDetection extends Detection {
  isEarly?: boolean;
}

const HEADER =
  'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,instrument,confidence,version,bright_ti5,frp,daynight';
const CODES: Record<Satellite, string> = { SNPP: 'N', NOAA20: 'N20', NOAA21: 'N21' };

function line(row: ServedDetection): string {
  const iso = new Date(row.time).toISOString();
  const when = [iso.slice(0, 10), Number(iso.slice(11, 13) + iso.slice(14, 16))];
  const source = [CODES[row.satellite], 'VIIRS', row.confidence, row.isEarly ? '2.1URT' : '2.0NRT'];
  const { lat, lon, brightTi4, brightTi5, scan, track, frp, dayNight } = row;
  return [lat, lon, brightTi4, scan, track, ...when, ...source, brightTi5, frp, dayNight].join(',');
}

export function areaCsv(rows: readonly ServedDetection[]): string {
  return [HEADER].concat(rows.map(line)).join('\n');
}
