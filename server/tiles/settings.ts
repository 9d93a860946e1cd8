// Where each detailed base map comes from. docs/base-maps.md describes these settings.
import { resolve } from 'node:path';
import { MAX_TILE_ZOOM } from '@faodoi/core/contract/tiles';
import { z } from 'zod';

export type TileOrigin = { file: string } | { template: string };

const WMTS_NAMES: Record<string, string> = { tilematrix: 'z', tilecol: 'x', tilerow: 'y' };
/** A browser's address bar hands braces over percent-encoded. */
const PLACEHOLDER = /(?:\{|%7B)(.*?)(?:\}|%7D)/gi;

const origin = z.string().transform((value, context): TileOrigin => {
  if (!value.includes('://') && !value.includes('{')) return { file: resolve(value) };
  const names = new Set<string>();
  const template = value.replace(PLACEHOLDER, (_whole, written: string) => {
    const name = WMTS_NAMES[written.toLowerCase()] ?? written.toLowerCase();
    names.add(name.replace('-y', 'y'));
    return `{${name}}`;
  });
  const address = URL.parse(template);
  if (!address || !/^https?:$/.test(address.protocol)) {
    context.addIssue('must be the path of a PMTiles file, or an http or https address');
  } else if ([...names].sort().join() !== 'x,y,z') {
    context.addIssue('an address needs {z}, {x} and {y} (or {-y}), and no other placeholder');
  } else if (address.username || address.password) {
    context.addIssue('an address takes its key in the path or the query, not as user:password@');
  }
  return { template };
});

const maxZoom = z.coerce.number().int().min(1).max(MAX_TILE_ZOOM).optional();
const credit = z.string().max(120).optional();
const size = z.enum(['256', '512']).default('256').transform(Number);

export const tileSettings = {
  STREET_TILES: origin.optional(),
  STREET_TILES_MAX_ZOOM: maxZoom,
  STREET_TILES_CREDIT: credit,
  STREET_TILES_SIZE: size,
  SATELLITE_TILES: origin.optional(),
  SATELLITE_TILES_MAX_ZOOM: maxZoom,
  SATELLITE_TILES_CREDIT: credit,
  SATELLITE_TILES_SIZE: size,
  TILES_CONTACT: z
    .string()
    .regex(/^[ -~]{3,200}$/, 'must be an email or web address in Latin letters')
    .optional(),
};
