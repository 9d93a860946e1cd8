import { SECOND } from '@faodoi/core/time/units';
import { Accuracy, watchPositionAsync, type LocationObject } from 'expo-location';

export function watchReadings(onReading: (reading: LocationObject) => void): () => void {
  const watching = watchPositionAsync(
    // On a ridge there is no Wi-Fi or second mast to locate by, so anything less than GPS is kilometres out.
    {
      accuracy: Accuracy.High,
      timeInterval: 30 * SECOND,
      distanceInterval: 25,
      mayShowUserSettingsDialog: false,
    },
    onReading,
  ).catch(() => null);
  return () => void watching.then((subscription) => subscription?.remove());
}
