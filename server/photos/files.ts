// A photo's files on disk. Each photo has a folder, so removing it also takes what a crashed write left.
import { access, constants, mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoSize } from '@faodoi/core/contract/chat';
import writeFileAtomic from 'write-file-atomic';
import { StartError } from '../StartError';
import type { Photo } from './image';

const folderOf = (photoDir: string, id: string): string => join(photoDir, id);
const fileOf = (photoDir: string, id: string, size: string): string =>
  join(folderOf(photoDir, id), `${size}.jpg`);

export async function checkPhotoDir(photoDir: string): Promise<void> {
  try {
    await mkdir(photoDir, { recursive: true });
    await access(photoDir, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartError(`Cannot write photos to ${photoDir} (${code}). Set PHOTO_DIR to a writable folder.`);
  }
}

export async function writePhotoFiles(photoDir: string, id: string, files: Photo['files']): Promise<void> {
  await mkdir(folderOf(photoDir, id), { recursive: true });
  await Promise.all(
    Object.entries(files).map(([size, bytes]) => writeFileAtomic(fileOf(photoDir, id, size), bytes)),
  );
}

export function readPhotoFile(photoDir: string, id: string, size: PhotoSize): Promise<Buffer> {
  return readFile(fileOf(photoDir, id, size));
}

export function removePhotoFiles(photoDir: string, id: string): Promise<void> {
  return rm(folderOf(photoDir, id), { recursive: true, force: true });
}
