// One detailed base map, wherever its tiles come from.
import type { IncomingHttpHeaders } from 'node:http';
import type { DetailedMap } from '@faodoi/core/contract/tiles';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface TileAnswer {
  /** 204 where there is no such tile, and the overview shows through. */
  status: 200 | 204 | 304;
  headers: Record<string, string>;
  body?: Buffer;
}

export interface TileSet {
  description: Omit<DetailedMap, 'path'>;
  /** Goes into each tile's address, so that no cache keeps the tiles of an earlier map. */
  version: string;
  read(tile: TileAddress, requestHeaders: IncomingHttpHeaders): Promise<TileAnswer>;
  close(): Promise<void>;
}

export interface TileSetOptions {
  /** The name of the setting, for messages. */
  setting: string;
  maxZoom: number | undefined;
  credit: string | undefined;
  tileSize: number;
}
