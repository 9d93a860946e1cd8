import * as Picker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

function urisOf(result: Picker.ImagePickerResult | Picker.ImagePickerErrorResult | null): string[] {
  return result && 'assets' in result ? (result.assets ?? []).map(({ uri }) => uri) : [];
}

/** Resolves with no photos if the user backs out. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<string[] | 'denied'> {
  if (source === 'gallery') {
    return urisOf(
      await Picker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: limit }),
    );
  }
  const { granted } = await Picker.requestCameraPermissionsAsync();
  return granted ? urisOf(await Picker.launchCameraAsync()) : 'denied';
}

/** An Android phone short of memory closes the app behind the camera, and hands the photo over afterwards. */
export async function takeInterruptedPhotos(): Promise<string[]> {
  return urisOf(await Picker.getPendingResultAsync());
}
