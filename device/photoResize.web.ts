// The browser's own scaler. expo-image-manipulator's web half resamples in JavaScript and blocks the page.
import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from '@faodoi/core/contract/chat';
import { shrinkToFit, type ReadyPhoto } from './photoSize';

export async function resizePhoto(sourceUri: string): Promise<ReadyPhoto> {
  const upright = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const size = shrinkToFit(upright, PHOTO_LONG_EDGE);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = canvas.getContext('2d')!;
  // JPEG would turn the clear parts of a screenshot black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, size.width, size.height);
  upright.close();

  const jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', PHOTO_QUALITY));
  if (!jpeg) throw new Error('The photo could not be encoded');
  return { ...size, uri: URL.createObjectURL(jpeg), bytes: jpeg.size };
}

export function releasePhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
