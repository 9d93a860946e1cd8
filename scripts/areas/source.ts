// Streams the features of a GeoJSON file, or of the one inside the official zip, which is too large for a string.
import { JSONParser } from '@streamparser/json';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { posix } from 'node:path';
import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { StartError } from '../../server/StartError';

const MEMBER = 'tha_admin3.geojson';

interface Source {
  bytes: Readable;
  size: number;
}

async function openZip(file: string): Promise<Source> {
  const zip = await yauzl.openPromise(file);
  for await (const entry of zip.eachEntry()) {
    if (posix.basename(entry.fileName).toLowerCase() !== MEMBER) continue;
    return { bytes: await zip.openReadStreamPromise(entry), size: entry.uncompressedSize };
  }
  throw new StartError(
    `${file} holds no ${MEMBER}. Download the GeoJSON zip, not the shapefile or geodatabase.`,
  );
}

async function openPlain(file: string): Promise<Source> {
  const { size } = await stat(file);
  return { bytes: createReadStream(file), size };
}

export async function readFeatures(
  file: string,
  onFeature: (feature: unknown) => void,
  onProgress: (share: number) => void,
): Promise<void> {
  const parser = new JSONParser({ paths: ['$.features.*'], keepStack: false });
  parser.onValue = ({ value }) => onFeature(value);
  try {
    const { bytes, size } = await (/\.zip$/i.test(file) ? openZip(file) : openPlain(file));
    let read = 0;
    for await (const chunk of bytes as AsyncIterable<Buffer>) {
      parser.write(chunk);
      onProgress((read += chunk.length) / size);
    }
  } catch (error) {
    if (error instanceof StartError) throw error;
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') throw new StartError(`There is no file at ${file}.`);
    throw new StartError(`${file} cannot be read as GeoJSON or as a .zip of it: ${message}`);
  }
  if (!parser.isEnded) throw new StartError(`${file} is empty or cut short. Download it again.`);
}
