import type { LatLon } from '@faodoi/core/coordinates/geometry';
import { MINUTE, SECOND } from '@faodoi/core/time/units';
import * as Location from 'expo-location';
import { watchReadings } from './locationWatch';

const FIX_TIMEOUT_MS = 15 * SECOND;
const MAX_FIX_AGE_MS = 5 * MINUTE;

export interface Fix extends LatLon {
  accuracyM: number | null;
  /** By the device's own clock. */
  capturedAt: number;
}

export type FixResult = { outcome: 'found'; fix: Fix } | { outcome: 'denied' | 'unavailable' };

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, capturedAt: timestamp };
}

function ifRecent(fix: Fix | null): Fix | null {
  return fix && Math.abs(Date.now() - fix.capturedAt) <= MAX_FIX_AGE_MS ? fix : null;
}

async function recentFix(reading: Promise<Location.LocationObject | null>): Promise<Fix | null> {
  const location = await reading.catch(() => null);
  return location && ifRecent(toFix(location));
}

function freshReading(): Promise<Location.LocationObject | null> {
  // expo-location has no timeout, and lets a browser answer with a cached fix of any age unless told otherwise.
  // It cannot be told 0: while a watch is running, Chromium would then answer only once the device moves.
  const options = { accuracy: Location.Accuracy.High, maximumAge: MINUTE };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Never prompts. */
export function isLocationAllowed(): Promise<boolean> {
  return Location.getForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );
}

/** Asks for permission, then takes one high-accuracy fix, or else the last known one if that is recent. */
export async function takeFix(lastWatched: Fix | null = null): Promise<FixResult> {
  const permission = await Location.requestForegroundPermissionsAsync().catch(() => null);
  // A browser that is allowed but finds no position reports the status "granted" with `granted` false.
  if (!permission?.granted && permission?.status !== 'granted') return { outcome: 'denied' };
  const fix =
    (await recentFix(freshReading())) ??
    ifRecent(lastWatched) ??
    (await recentFix(Location.getLastKnownPositionAsync()));
  return fix ? { outcome: 'found', fix } : { outcome: 'unavailable' };
}

/** Follows the device until the returned function is called. Permission must already be given. */
export function watchPosition(onFix: (fix: Fix) => void): () => void {
  return watchReadings((reading) => onFix(toFix(reading)));
}
