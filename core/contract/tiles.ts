// The detailed base maps that a server may add on top of the overview map inside the app.
import { z } from 'zod';
import type { Bbox } from '../coordinates/geometry';

/** What the overview map covers. The view stays inside it, and no tile outside it is served. */
export const OVERVIEW_BBOX: Bbox = [95.7, 11.3, 103.9, 24.4];
export const MAX_TILE_ZOOM = 22;

const detailedMapSchema = z.object({
  kind: z.enum(['vector', 'raster']),
  path: z.string().startsWith('/tiles/').describe('A template with {z}, {x} and {y}, on this server'),
  minZoom: z.int(),
  maxZoom: z.int(),
  tileSize: z.int(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  credit: z.string().describe('Plain text, to be shown on the map'),
});

export const detailedMapsSchema = z.object({
  street: detailedMapSchema.nullable(),
  satellite: detailedMapSchema.nullable(),
});

const tileIndex = z.coerce.number().int().min(0);

export const tileParamsSchema = z.object({
  baseMap: detailedMapsSchema.keyof(),
  z: tileIndex.max(MAX_TILE_ZOOM),
  x: tileIndex,
  y: tileIndex,
});

export type DetailedMap = z.infer<typeof detailedMapSchema>;
export type DetailedMaps = z.infer<typeof detailedMapsSchema>;
