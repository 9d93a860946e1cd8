// Photos come through the API client, so the token travels in a header, and are kept only in the user's folder.
import { ApiError } from '@faodoi/core/api/ApiError';
import type { Api } from '@faodoi/core/api/client';
import { thumbnailPathOf, type PhotoSize } from '@faodoi/core/contract/chat';
import type { PhotoCache } from '../../device/chatFolder';

const MOST_KEPT = 200;
/** More would starve the messages on a weak link. */
const MOST_AT_ONCE = 2;

export interface PhotoAddress {
  /** Null until it is sent. */
  photoPath: string | null;
  /** Set on the user's own photos, which this device may hold without a download. */
  ownClientId: string | null;
}

/** Resolves to an address on this device. */
export type PhotoLoader = (photo: PhotoAddress, size: PhotoSize, signal: AbortSignal) => Promise<string>;

const fileNameOf = (text: string): string => text.replace(/[^\w-]/g, '_');

function isJpeg(bytes: ArrayBuffer): boolean {
  return bytes.byteLength > 2 && new DataView(bytes).getUint16(0) === 0xffd8;
}

export function createPhotoLoader(api: Pick<Api, 'send'>, cache: PhotoCache): PhotoLoader {
  cache.keepNewest(MOST_KEPT).catch(() => {});
  const waiting: (() => void)[] = [];
  let running = 0;

  async function download(url: string, signal: AbortSignal): Promise<ArrayBuffer> {
    if (running < MOST_AT_ONCE) running += 1;
    else await new Promise<void>((takeTurn) => waiting.push(takeTurn));
    try {
      const { data } = await api.send<ArrayBuffer>({ url, responseType: 'arraybuffer', signal });
      // A proxy's error page must not be kept as the photo.
      if (!isJpeg(data)) throw new ApiError('bad_response');
      return data;
    } finally {
      // The last one asked for is the one that the user is looking at.
      const next = waiting.pop();
      if (next) next();
      else running -= 1;
    }
  }

  return async ({ photoPath, ownClientId }, size, signal) => {
    const own = ownClientId && (await cache.find(fileNameOf(ownClientId)));
    if (own) return own;
    if (!photoPath) throw new ApiError('photo_not_found');
    const url = size === 'thumbnail' ? thumbnailPathOf(photoPath) : photoPath;
    const name = fileNameOf(url);
    return (await cache.find(name)) ?? cache.put(name, await download(url, signal));
  };
}
