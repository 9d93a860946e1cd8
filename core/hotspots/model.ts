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
