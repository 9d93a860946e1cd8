// `GET /hotspots`, answered from memory. It asks neither FIRMS nor the database.
import { hotspotsQuerySchema } from '@faodoi/core/contract/hotspots';
import { encodeInSlices, HOTSPOTS_MEDIA_TYPE } from '@faodoi/core/hotspots/codec';
import type { Rows } from '@faodoi/core/hotspots/columns';
import { CSV, GEOJSON } from '@faodoi/core/hotspots/export';
import { rowsInBox } from '@faodoi/core/hotspots/select';
import { SECOND, type Clock } from '@faodoi/core/time/units';
import type { Work } from '@faodoi/core/slices';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { ServedAreas } from './areaBundle';
import { createExportWriter } from './exportText';
import { contentHash, isAlreadyHeld } from './headers';
import type { Snapshot } from './holding';
import { sendExport } from './sendExport';
import { freshnessOf } from './states';
import { inTurns } from './turns';

export interface HotspotSource {
  latest(): Promise<Snapshot>;
  bundle: ServedAreas;
  now: Clock;
}

/** Phones share their carrier's addresses. An answer that is ready costs no more than a refusal, and is free. */
export const BUILT_ANSWER_LIMIT = { max: 10_000, timeWindow: 10 * SECOND };
const CACHE_BYTES = 32 * 1024 * 1024;
const CACHE_ENTRY_OVERHEAD = 1024;
const EXPORTS = { geojson: GEOJSON, csv: CSV };

const RESPONSES = {
  200: {
    description: "The detections, with the satellite's freshness",
    content: {
      [HOTSPOTS_MEDIA_TYPE]: { schema: z.unknown() },
      [GEOJSON.mediaType]: { schema: z.unknown() },
      [CSV.mediaType]: { schema: z.unknown() },
    },
  },
  304: z.undefined().describe('The ETag in If-None-Match still holds'),
};

export const hotspotsRoute: FastifyPluginAsyncZod<HotspotSource> = async (app, { latest, bundle, now }) => {
  const limit = app.rateLimit(BUILT_ANSWER_LIMIT).bind(app);
  const encoded = new LRUCache<string, { body: Buffer; hash: string }, Work<Uint8Array>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ body }) => body.length + CACHE_ENTRY_OVERHEAD,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: encoding }) {
      const { buffer, byteOffset, length } = await inTurns(encoding);
      const body = Buffer.from(buffer, byteOffset, length);
      return { body, hash: contentHash(body) };
    },
  });
  const writeExport = createExportWriter();

  app.get(
    '/hotspots',
    {
      config: { access: 'public' },
      schema: {
        summary: "One satellite's detections in a box and period",
        querystring: hotspotsQuerySchema,
        response: RESPONSES,
      },
    },
    async (request, reply) => {
      const { source: satellite, bbox, days, format } = request.query;
      const snapshot = await latest();
      const time = now();
      const freshness = freshnessOf(snapshot, satellite, days, time);
      const { holding } = snapshot.satellites[satellite];
      const rows = (): Rows => rowsInBox(holding.columns, holding.rows, bbox, Date.parse(freshness.since));
      const key = JSON.stringify([holding.revision, bbox, freshness]);
      reply.headers({
        date: new Date(time).toUTCString(),
        'cache-control': 'no-cache',
        'satellite-state': freshness.state,
      });

      if (format === 'compact') {
        let answer = encoded.get(key);
        if (!answer) {
          await limit(request, reply);
          answer = await encoded.forceFetch(key, {
            context: encodeInSlices(holding.columns, rows(), freshness),
          });
        }
        if (isAlreadyHeld(request, reply, answer.hash)) return reply.code(304).send();
        return reply.type(HOTSPOTS_MEDIA_TYPE).send(answer.body);
      }

      if (isAlreadyHeld(request, reply, contentHash(key + format + bundle.hash)))
        return reply.code(304).send();
      await limit(request, reply);
      const writer = EXPORTS[format];
      // A spreadsheet has no room for freshness, so a file that may lack fires says so in its name.
      const name = `hotspots-${satellite}-${days}d${freshness.state === 'current' ? '' : `-${freshness.state}`}`;
      reply.type(`${writer.mediaType}; charset=utf-8`);
      reply.header('content-disposition', `attachment; filename="${name}.${writer.extension}"`);
      return sendExport(request, reply, writeExport(writer, holding, rows(), freshness));
    },
  );
};
