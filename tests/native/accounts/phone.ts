import { jest } from '@jest/globals';
import * as Location from 'expo-location';

export const gps = jest.mocked(Location);

export function reading(latitude: number, ageMs = 0) {
  return { coords: { latitude, longitude: 98.5877, accuracy: 12 }, timestamp: Date.now() - ageMs };
}

/** A phone that gets a fix at once, if it is allowed to. */
export function setLocationPermission(granted: boolean) {
  gps.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted });
  gps.getCurrentPositionAsync.mockReset().mockImplementation(async () => reading(18.19393));
  gps.getLastKnownPositionAsync.mockReset().mockResolvedValue(null);
}
