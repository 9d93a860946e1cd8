import { Vibration } from 'react-native';

const TWO_BUZZES_MS = [0, 180, 120, 180];

/** A vibration, since a haptic tick cannot be felt through a glove. */
export function signalArrival(): void {
  Vibration.vibrate(TWO_BUZZES_MS);
}
