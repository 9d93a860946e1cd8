// The vocabulary of a detection, shared by the app and the server.
export const SATELLITES = ['SNPP', 'NOAA20', 'NOAA21'] as const;
export type Satellite = (typeof SATELLITES)[number];

export const SATELLITE_NAMES: Record<Satellite, string> = {
  SNPP: 'S-NPP',
  NOAA20: 'NOAA-20',
  NOAA21: 'NOAA-21',
};

export const FIRMS_SOURCES = {
  SNPP: 'VIIRS_SNPP_NRT',
  NOAA20: 'VIIRS_NOAA20_NRT',
  NOAA21: 'VIIRS_NOAA21_NRT',
} as const satisfies Record<Satellite, string>;

/** Both lists rise together: a confidence's index is its severity's index. */
export const CONFIDENCES = ['l', 'n', 'h'] as const;
export const SEVERITIES = ['Low', 'Medium', 'High'] as const;
export type Confidence = (typeof CONFIDENCES)[number];
export type Severity = (typeof SEVERITIES)[number];

export type DayNight = 'D' | 'N';

export const MAX_DAYS = 7;

/** What a satellite reported. */
export interface Detection {
  satellite: Satellite;
  /** Milliseconds since the epoch, on a whole minute. */
  time: number;
  lat: number;
  lon: number;
  confidence: Confidence;
  dayNight: DayNight;
  /** Brightness temperatures, in kelvin. */
  brightTi4: number;
  brightTi5: number;
  /** Fire radiative power, in megawatts. */
  frp: number;
  /** The pixel's size across and along the satellite's path, in kilometres. */
  scan: number;
  track: number;
}

export interface Hotspot extends Detection {
  /** NOAA20_2026-03-09_1840_18.19393_98.5877 */
  id: string;
  acqDate: string;
  acqTimeUtc: string;
  severity: Severity;
}
