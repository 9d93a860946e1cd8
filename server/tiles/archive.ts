// Tiles from a PMTiles file on this machine.
import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { OVERVIEW_BBOX, type DetailedMap } from '@faodoi/core/contract/tiles';
import { Compression, PMTiles, TileType, type Header, type Source } from 'pmtiles';
import { z } from 'zod';
import { StartError } from '../StartError';
import type { TileSet, TileSetOptions } from './tileSet';

/** The formats that both the phone and the browser can draw. */
const CONTENT_TYPES: Partial<Record<TileType, string>> = {
  [TileType.Mvt]: 'application/vnd.mapbox-vector-tile',
  [TileType.Png]: 'image/png',
  [TileType.Jpeg]: 'image/jpeg',
  [TileType.Webp]: 'image/webp',
};
const STREETS_CREDIT = '© OpenStreetMap contributors';
const KEEP = { 'cache-control': 'public, max-age=31536000, immutable' };

const layersSchema = z.object({ vector_layers: z.array(z.object({ id: z.string() })) });

function fileSource(file: FileHandle, path: string): Source {
  return {
    getKey: () => path,
    async getBytes(offset, length) {
      const { buffer } = await file.read(new Uint8Array(length), 0, length, offset);
      return { data: buffer.buffer };
    },
  };
}

function boundsInOverview({ minLon, minLat, maxLon, maxLat }: Header): DetailedMap['bounds'] {
  const [west, south, east, north] = OVERVIEW_BBOX;
  return [Math.max(west, minLon), Math.max(south, minLat), Math.min(east, maxLon), Math.min(north, maxLat)];
}

async function describe(
  archive: PMTiles,
  fileSize: number,
  options: TileSetOptions,
): Promise<TileSet['description']> {
  const { setting } = options;
  const refuse = (reason: string): never => {
    throw new StartError(`${setting}: ${reason}.`);
  };
  const damaged = (): never => refuse('this is not a PMTiles file of version 3');

  const header = await archive.getHeader().catch(damaged);
  const bounds = boundsInOverview(header);
  const { minZoom } = header;
  const maxZoom = Math.min(header.maxZoom, options.maxZoom ?? Infinity);
  if (fileSize < header.tileDataOffset + (header.tileDataLength ?? 0)) refuse('the file is cut short');
  if (!CONTENT_TYPES[header.tileType]) refuse('the tiles must be MVT, PNG, JPEG or WebP');
  if (header.tileCompression > Compression.Gzip) refuse('the tiles must be gzipped or not compressed');
  if (bounds[0] >= bounds[2] || bounds[1] >= bounds[3]) refuse('the file does not cover northern Thailand');
  if (maxZoom < minZoom) refuse(`${setting}_MAX_ZOOM is below the file's first zoom, ${minZoom}`);

  if (header.tileType !== TileType.Mvt) {
    const credit = options.credit ?? refuse(`set ${setting}_CREDIT to the line that credits these pictures`);
    return { kind: 'raster', minZoom, maxZoom, bounds, tileSize: options.tileSize, credit };
  }
  const layers = layersSchema.safeParse(await archive.getMetadata().catch(damaged)).data?.vector_layers;
  if (!layers?.some(({ id }) => id === 'earth')) refuse('vector tiles must be a Protomaps base map');
  const credits = options.credit?.includes('OpenStreetMap')
    ? [options.credit]
    : [STREETS_CREDIT, options.credit];
  return {
    kind: 'vector',
    minZoom,
    maxZoom,
    bounds,
    tileSize: 512,
    credit: credits.filter(Boolean).join(' · '),
  };
}

export async function openArchive(path: string, options: TileSetOptions): Promise<TileSet> {
  const file = await open(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartError(`${options.setting}: the file cannot be opened (${code}).`);
  });
  try {
    const source = fileSource(file, path);
    const { size, mtimeMs } = await file.stat();
    const archive = new PMTiles(source);
    const description = await describe(archive, size, options);
    const { tileType, tileCompression } = await archive.getHeader();
    // Gzipped tiles go out as they are stored.
    const stored = new PMTiles(source, archive.cache, async (bytes) => bytes);
    const headers = { ...KEEP, 'content-type': CONTENT_TYPES[tileType]!, vary: 'accept-encoding, origin' };

    return {
      description,
      version: `${size.toString(36)}-${Math.floor(mtimeMs / 1000).toString(36)}`,
      async read({ z: zoom, x, y }, requestHeaders) {
        const tile = await stored.getZxy(zoom, x, y);
        if (!tile) return { status: 204, headers: KEEP };
        const body = Buffer.from(tile.data);
        if (tileCompression !== Compression.Gzip) return { status: 200, headers, body };
        return requestHeaders['accept-encoding']?.includes('gzip')
          ? { status: 200, headers: { ...headers, 'content-encoding': 'gzip' }, body }
          : { status: 200, headers, body: await promisify(gunzip)(body) };
      },
      close: () => file.close(),
    };
  } catch (error) {
    await file.close();
    throw error;
  }
}
