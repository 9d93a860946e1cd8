// expo-location confuses the browser's watch ids with its own, and drops the readings once they differ.
import type { LocationObject } from 'expo-location';

export function watchReadings(onReading: (reading: LocationObject) => void): () => void {
  const watch = navigator.geolocation.watchPosition(onReading, null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(watch);
}
