// Serves the detailed base maps that the settings name, and says which there are.
import { detailedMapsSchema, tileParamsSchema, type DetailedMaps } from '@faodoi/core/contract/tiles';
import { toWorldBox } from '@faodoi/core/coordinates/mercator';
import type { BaseMap } from '@faodoi/core/hotspots/filter';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { Refusal } from '../http/Refusal';
import type { Settings } from '../settings';
import { StartError } from '../StartError';
import { openArchive } from './archive';
import { openProxy } from './proxy';
import type { TileAddress, TileSet } from './tileSet';

const SETTINGS = [
  ['street', 'STREET_TILES'],
  ['satellite', 'SATELLITE_TILES'],
] as const;

/** A whole control room behind one address stays under this. One client copying the map does not. */
const TILES_A_MINUTE = 3000;

async function openTileSet(
  setting: (typeof SETTINGS)[number][1],
  settings: Settings,
): Promise<TileSet | null> {
  const origin = settings[setting];
  if (!origin) return null;
  const options = {
    setting,
    maxZoom: settings[`${setting}_MAX_ZOOM`],
    credit: settings[`${setting}_CREDIT`],
    tileSize: settings[`${setting}_SIZE`],
  };
  return 'file' in origin
    ? openArchive(origin.file, options)
    : openProxy(origin.template, options, settings.TILES_CONTACT);
}

function covers({ description }: TileSet, { z, x, y }: TileAddress): boolean {
  const { left, top, right, bottom } = toWorldBox(description.bounds);
  const across = 2 ** z;
  const touches = x + 1 > left * across && x < right * across && y + 1 > top * across && y < bottom * across;
  return touches && z >= description.minZoom && z <= description.maxZoom;
}

export const tiles: FastifyPluginAsyncZod = async (app) => {
  const sets = new Map<BaseMap, TileSet>();
  const offered: DetailedMaps = { street: null, satellite: null };

  for (const [baseMap, setting] of SETTINGS) {
    const set = await openTileSet(setting, app.settings);
    if (!set) continue;
    app.addHook('onClose', () => set.close());
    if (baseMap === 'satellite' && set.description.kind === 'vector') {
      throw new StartError(`${setting}: this file holds vector tiles, which belong in STREET_TILES.`);
    }
    sets.set(baseMap, set);
    offered[baseMap] = { ...set.description, path: `/tiles/${baseMap}/{z}/{x}/{y}?v=${set.version}` };
  }

  app.get(
    '/tiles',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The detailed base maps that this server offers',
        response: { 200: detailedMapsSchema },
      },
    },
    async (_request, reply) => reply.header('cache-control', 'no-cache').send(offered),
  );

  app.get(
    '/tiles/:baseMap/:z/:x/:y',
    {
      config: { access: 'public', rateLimit: { max: TILES_A_MINUTE, timeWindow: '1 minute' } },
      logLevel: 'warn',
      schema: { summary: 'One tile of a detailed base map; 204 where it has none', params: tileParamsSchema },
    },
    async ({ params, headers: requestHeaders }, reply) => {
      const set = sets.get(params.baseMap);
      if (!set || !covers(set, params)) throw new Refusal('not_found');
      const { status, headers, body } = await set.read(params, requestHeaders);
      return reply.code(status).headers(headers).send(body);
    },
  );
};
