// Tiles from the agency's own raster server. Its address may hold a key, so neither the address nor anything
// that server says, other than a picture and how long to keep it, reaches a client or the log.
import { createHash } from 'node:crypto';
import { OVERVIEW_BBOX } from '@faodoi/core/contract/tiles';
import { Agent, cacheStores, interceptors, request } from 'undici';
import { Refusal } from '../http/Refusal';
import manifest from '../package.json';
import { StartError } from '../StartError';
import type { TileAddress, TileSet, TileSetOptions } from './tileSet';

const PATIENCE_MS = 10_000;
const MAX_TILE_BYTES = 4 * 2 ** 20;
const CACHE_BYTES = 32 * 2 ** 20;
const CONNECTIONS = 16;
const PICTURE_TYPE = /^image\/(png|jpe?g|webp)\b/i;
const CACHE_HEADERS = ['cache-control', 'expires', 'age', 'etag', 'last-modified'];
const CONDITIONS = ['if-none-match', 'if-modified-since'];

function only(names: string[], headers: Record<string, unknown>): Record<string, string> {
  return Object.fromEntries(
    names.filter((name) => headers[name]).map((name) => [name, String(headers[name])]),
  );
}

function fillIn(template: string, { z, x, y }: TileAddress): string {
  const values: Record<string, number> = { z, x, y, '-y': 2 ** z - 1 - y };
  return template.replace(/\{(.*?)\}/g, (_whole, name: string) => String(values[name]));
}

export function openProxy(
  template: string,
  { setting, maxZoom, credit, tileSize }: TileSetOptions,
  contact: string | undefined,
  patienceMs: number = PATIENCE_MS,
): TileSet {
  if (maxZoom === undefined || credit === undefined || contact === undefined) {
    throw new StartError(
      `${setting}: an address also needs ${setting}_MAX_ZOOM, ${setting}_CREDIT and TILES_CONTACT.`,
    );
  }
  const agent = new Agent({ connections: CONNECTIONS, maxResponseSize: MAX_TILE_BYTES });
  const dispatcher = agent.compose(
    interceptors.cache({ store: new cacheStores.MemoryCacheStore({ maxSize: CACHE_BYTES }) }),
  );
  const userAgent = `Faodoi/${manifest.version} (${contact})`;

  return {
    description: { kind: 'raster', minZoom: 0, maxZoom, bounds: [...OVERVIEW_BBOX], tileSize, credit },
    // Made only of what is public: a hash of the address would let a short key be guessed.
    version: createHash('sha256').update(`${credit} ${maxZoom} ${tileSize}`).digest('hex').slice(0, 8),
    async read(tile, requestHeaders) {
      const { status, headers, body } = await request(fillIn(template, tile), {
        dispatcher,
        headers: { ...only(CONDITIONS, requestHeaders), 'user-agent': userAgent },
        signal: AbortSignal.timeout(patienceMs),
      })
        .then(async (answer) => ({
          status: answer.statusCode,
          headers: answer.headers,
          body: Buffer.from(await answer.body.arrayBuffer()),
        }))
        .catch(({ name, code }: NodeJS.ErrnoException) => {
          throw new Refusal(
            'unavailable',
            `The tile server gave no tile (${typeof code === 'string' ? code : name})`,
          );
        });

      const caching = only(CACHE_HEADERS, headers);
      if (status === 304) return { status, headers: caching };
      if (status === 204 || status === 404) return { status: 204, headers: caching };
      const type = PICTURE_TYPE.exec(String(headers['content-type']))?.[0];
      if (status !== 200 || !type)
        throw new Refusal('unavailable', `The tile server gave no picture (HTTP ${status})`);
      return { status, headers: { ...caching, 'content-type': type }, body };
    },
    close: () => agent.destroy(),
  };
}
