// Checks an upload by its content, and redraws it upright, so that nothing but its pixels is kept.
import { createHash } from 'node:crypto';
import { PHOTO_LONG_EDGE, PHOTO_QUALITY, type PhotoSize } from '@faodoi/core/contract/chat';
import sharp from 'sharp';
import { Refusal } from '../http/Refusal';

const THUMBNAIL_LONG_EDGE = 640;
const THUMBNAIL_QUALITY = 0.65;
const MAX_PIXELS = 25_000_000;
const MAX_EDGE = 12_000;
/** JPEG, PNG and WebP. Nothing else reaches a decoder, since sharp would also read SVG, TIFF and more. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

export interface Photo {
  /** Of the bytes as uploaded. */
  digest: string;
  width: number;
  height: number;
  files: Record<PhotoSize, Buffer>;
}

function unreadable(): never {
  throw new Refusal('photo_unreadable');
}

export async function preparePhoto(upload: Buffer): Promise<Photo> {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) unreadable();
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > MAX_PIXELS || Math.max(width, height) > MAX_EDGE)
    throw new Refusal('photo_dimensions');

  // Some phones write JPEGs that decode well with a warning.
  const redraw = (edge: number, quality: number) =>
    sharp(upload, { failOn: 'error', autoOrient: true })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: quality * 100 })
      .toBuffer({ resolveWithObject: true })
      .catch(unreadable);
  const [full, thumbnail] = await Promise.all([
    redraw(PHOTO_LONG_EDGE, PHOTO_QUALITY),
    redraw(THUMBNAIL_LONG_EDGE, THUMBNAIL_QUALITY),
  ]);
  return {
    digest: createHash('sha256').update(upload).digest('base64url'),
    width: full.info.width,
    height: full.info.height,
    files: { full: full.data, thumbnail: thumbnail.data },
  };
}
