import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from '@faodoi/core/contract/chat';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shrinkToFit, type ReadyPhoto } from './photoSize';

/** An upright JPEG of the size that is sent. Rejects if the file is no picture. */
export async function resizePhoto(sourceUri: string): Promise<ReadyPhoto> {
  const editor = ImageManipulator.manipulate(sourceUri);
  // A camera's bitmap takes 50 MB, which a cheap phone cannot leave to the garbage collector.
  const held: { release(): void }[] = [editor];
  try {
    // Measured after loading, which turns it upright.
    const upright = await editor.renderAsync();
    held.push(upright);
    const resized = await editor.resize(shrinkToFit(upright, PHOTO_LONG_EDGE)).renderAsync();
    held.push(resized);
    const { uri, width, height } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_QUALITY,
    });
    return { uri, width, height, bytes: new File(uri).size };
  } finally {
    held.forEach((object) => object.release());
  }
}

/** Frees a picked or resized copy. The gallery's own files lie outside our cache, and are never touched. */
export function releasePhoto(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
