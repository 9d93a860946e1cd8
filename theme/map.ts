// The drawn map's colours. The ground stays quiet and cool, so that only the dots are red, orange or yellow.
const streetLight = {
  /** Beyond the edge of the overview. */
  margin: '#DFE0DC',
  land: '#F3F0E6',
  pictureBrightness: 1,
  /** How much of the picture is left when zoomed far past its detail. */
  pictureUpClose: 0.35,
  water: '#B4D6E8',
  seaOpacity: 1,
  river: '#8FC0DD',
  wood: '#DCE8CF',
  builtUp: '#E3DDD2',
  builtUpOpacity: 0.8,
  road: '#FFFFFF',
  roadEdge: '#C9C1B2',
  roadOpacity: 1,
  track: '#A39A88',
  border: '#5C6F8C',
  areaLine: '#5C6F8C',
  chosenLine: '#0E6B93',
  veil: '#7F8CA6',
  veilOpacity: 0.22,
  townText: '#0C2547',
  areaText: '#46607F',
  waterText: '#2C6A90',
  halo: 'rgba(255, 255, 255, 0.92)',
  /** Rings and pins, and the casing that sets them off. */
  mark: '#0C2547',
  markCasing: '#FFFFFF',
  glowOpacity: 0.24,
};

export type MapColors = typeof streetLight;

const streetDark: MapColors = {
  margin: '#0E223E',
  land: '#163253',
  pictureBrightness: 1,
  pictureUpClose: 0.45,
  water: '#071630',
  seaOpacity: 1,
  river: '#2A6494',
  wood: '#14394F',
  builtUp: '#24436A',
  builtUpOpacity: 0.8,
  road: '#3D5C85',
  roadEdge: '#10274A',
  roadOpacity: 1,
  track: '#5B789E',
  border: '#93A9C7',
  areaLine: '#8AA3C4',
  chosenLine: '#7CCDF0',
  veil: '#030A1A',
  veilOpacity: 0.5,
  townText: '#F2F6FC',
  areaText: '#B4C6DD',
  waterText: '#8CC1E6',
  halo: 'rgba(8, 21, 45, 0.9)',
  mark: '#FFFFFF',
  markCasing: '#0A1936',
  glowOpacity: 0.36,
};

const satelliteLight: MapColors = {
  ...streetDark,
  margin: '#222B1E',
  land: '#3A4A2A',
  pictureBrightness: 0.92,
  pictureUpClose: 0.8,
  water: '#2B5680',
  seaOpacity: 0,
  river: '#6FA3C7',
  builtUpOpacity: 0,
  road: '#FFFFFF',
  roadEdge: '#27321C',
  roadOpacity: 0.3,
  border: '#FFFFFF',
  areaLine: '#FFFFFF',
  chosenLine: '#A8E2FA',
  veilOpacity: 0.45,
  townText: '#FFFFFF',
  areaText: '#E9F0E4',
  halo: 'rgba(12, 20, 12, 0.85)',
};

export const mapColors = {
  street: { light: streetLight, dark: streetDark },
  satellite: {
    light: satelliteLight,
    dark: { ...satelliteLight, margin: '#171F17', land: '#283420', pictureBrightness: 0.62 },
  },
} as const;

export const ownPositionColors = { fill: '#1479F0', edge: '#FFFFFF' } as const;
export const teamPinColors = { fill: '#0B8577', edge: '#FFFFFF' } as const;

/** The looping ring around the user's own position. */
export const positionRing = { size: 48, opacity: 0.45, stillOpacity: 0.18, period: '2400ms' } as const;

export const creditType = { fontSize: 10, lineHeight: 15 } as const;
