import { isSafeApiAddress } from '@faodoi/core/api/address';
import { Platform } from 'react-native';

/** The server's address, or null where there is none that this build may use. */
export function apiAddress(): string | null {
  const ownOrigin = Platform.OS === 'web' ? window.location.origin : '';
  const address = (process.env.EXPO_PUBLIC_API_URL?.trim() || ownOrigin).replace(/\/+$/, '');
  // A development build reaches a laptop over plain HTTP on the local network.
  return address && (__DEV__ || isSafeApiAddress(address)) ? address : null;
}
