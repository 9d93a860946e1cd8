// Small PMTiles archives and a raster tile server, made by the tests themselves.
import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { NORTH_BBOX, type Bbox, type LatLon } from '@faodoi/core/coordinates/geometry';
import { toWorld } from '@faodoi/core/coordinates/mercator';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import sharp from 'sharp';
import type { TileAddress } from '../../server/tiles/tileSet';

export function tileAt(place: LatLon, z: number): TileAddress {
  const { x, y } = toWorld(place);
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}

export function plainPicture(background: string) {
  return sharp({ create: { width: 256, height: 256, channels: 3, background } })
    .png()
    .toBuffer();
}

const EXTENT = 4096;

/** A gzipped tile in Protomaps' schema: land, a wood, a lake, a stream, two roads and a village in the middle. */
export function streetTile(village: Record<string, string>) {
  const box = (from: number, to: number) => [
    [
      [from, from],
      [to, from],
      [to, to],
      [from, to],
      [from, from],
    ],
  ];
  const across = (y: number) => [
    [
      [0, y],
      [EXTENT / 2, y + 150],
      [EXTENT, y],
    ],
  ];
  const layers = {
    earth: [{ type: 3, tags: { kind: 'earth' }, geometry: box(0, EXTENT) }],
    landuse: [{ type: 3, tags: { kind: 'forest' }, geometry: box(2900, 3900) }],
    water: [
      { type: 3, tags: { kind: 'lake' }, geometry: box(1100, 1500) },
      { type: 2, tags: { kind: 'river', name: 'น้ำแม่แจ่ม' }, geometry: across(600) },
    ],
    roads: [
      { type: 2, tags: { kind: 'major_road', name: 'ถนนฮอด-แม่สะเรียง' }, geometry: across(2300) },
      { type: 2, tags: { kind: 'path' }, geometry: across(2600) },
    ],
    places: [
      { type: 1, tags: { kind: 'locality', min_zoom: 10, ...village }, geometry: [[EXTENT / 2, EXTENT / 2]] },
    ],
  };
  const named = Object.entries(layers).map(([name, features]) => [name, { features }]);
  return gzipSync(fromGeojsonVt(Object.fromEntries(named), { version: 2, extent: EXTENT }));
}

export interface ArchiveOptions {
  type?: TileType;
  compression?: Compression;
  bounds?: Bbox;
  metadata?: unknown;
}

export const STREET_ARCHIVE: ArchiveOptions = {
  type: TileType.Mvt,
  compression: Compression.Gzip,
  metadata: { vector_layers: ['earth', 'landuse', 'water', 'roads', 'places'].map((id) => ({ id })) },
};

/** The bytes of a version 3 archive: header, one directory, metadata, tiles. */
export function pmtilesArchive(
  tiles: (TileAddress & { bytes: Buffer })[],
  {
    type = TileType.Png,
    compression = Compression.None,
    bounds = NORTH_BBOX,
    metadata = {},
  }: ArchiveOptions = {},
) {
  const entries = tiles
    .map((tile) => ({ ...tile, id: zxyToTileId(tile.z, tile.x, tile.y) }))
    .sort((a, b) => a.id - b.id);
  const directory = new PbfWriter();
  [
    entries.length,
    ...entries.map(({ id }, at) => id - (entries[at - 1]?.id ?? 0)),
    ...entries.map(() => 1),
    ...entries.map(({ bytes }) => bytes.length),
    ...entries.map((_, at) => (at === 0 ? 1 : 0)),
  ].forEach((value) => directory.writeVarint(value));
  const sections = [
    gzipSync(directory.finish()),
    gzipSync(JSON.stringify(metadata)),
    Buffer.alloc(0),
    Buffer.concat(entries.map(({ bytes }) => bytes)),
  ];

  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  let offset = header.length;
  sections.forEach(({ length }, at) => {
    header.writeBigUInt64LE(BigInt(offset), 8 + at * 16);
    header.writeBigUInt64LE(BigInt(length), 16 + at * 16);
    offset += length;
  });
  header.set([1, Compression.Gzip, compression, type, entries[0].z, entries.at(-1).z], 96);
  bounds.forEach((degrees, at) => header.writeInt32LE(Math.round(degrees * 1e7), 102 + at * 4));
  return Buffer.concat([header, ...sections]);
}

/** Listens on loopback, keeps each request, and answers as `answer` says at the time. */
export async function startTileServer(answer: RequestListener) {
  const server = createServer((request, response) => {
    tileServer.requests.push(request);
    tileServer.answer(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const tileServer = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [] as IncomingMessage[],
    answer,
    close: () => server.close().closeAllConnections(),
  };
  return tileServer;
}
