// Keeps the token, and whose it is, in the keychain or keystore.
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import { watchForeground } from './foreground';

const KEY = 'faodoi.signIn';
// By default iOS hides an item while the phone is locked, which is when the background task sends the outbox.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readTokenRecord(): Promise<string | null> {
  return getItemAsync(KEY, OPTIONS);
}

export function writeTokenRecord(record: string): Promise<void> {
  return setItemAsync(KEY, record, OPTIONS);
}

/** Calls back when the record is worth reading again: the background task may have changed it. */
export function watchTokenRecord(onChange: () => void): () => void {
  return watchForeground((foreground) => foreground && onChange());
}
