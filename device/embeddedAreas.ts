// The area bundle that a release build carries among its native assets (see scripts/native/withRelease.ts).
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';

const embedded: { hash: string; file: string } | undefined = Constants.expoConfig?.extra?.areas;

export const embeddedAreasHash: string | null = embedded?.hash ?? null;

export async function readEmbeddedAreas(): Promise<string | null> {
  const file = embedded && new File(Paths.bundle, embedded.file);
  return file?.exists ? file.text() : null;
}
