// In a browser the map fetches its files from our server when it needs them.
import { Asset } from 'expo-asset';

export async function fileAddress(bundled: number): Promise<string> {
  return new URL(Asset.fromModule(bundled).uri, window.location.origin).href;
}

/** None is needed: the browser draws the letters that our fonts lack. */
export async function glyphTemplate(): Promise<string | undefined> {
  return undefined;
}
