// The area bundle that the server was handed: checked at start, and served under its hash for good.
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Areas } from '@faodoi/core/areas/model';
import { openAreas } from '@faodoi/core/areas/open';
import { runNow } from '@faodoi/core/slices';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { Refusal } from '../http/Refusal';
import { StartError } from '../StartError';
import { agreeOnGzip, contentHash } from './headers';

export interface ServedAreas {
  areas: Areas;
  hash: string;
  path: string;
  bytes: Buffer;
}

export async function readAreaBundle(file: string): Promise<ServedAreas> {
  try {
    const bytes = await readFile(file);
    const hash = contentHash(bytes);
    return { areas: runNow(openAreas(bytes.toString())), hash, path: `/areas/${hash}`, bytes };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const problem = code ? `cannot be read (${code})` : 'is damaged or of another format';
    throw new StartError(
      `The area bundle ${file} ${problem}. Build it with \`npm run areas -- FILE\`, or set AREAS_FILE.`,
    );
  }
}

export const areaBundleRoute: FastifyPluginAsyncZod<{ bundle: ServedAreas }> = async (app, { bundle }) => {
  const gzipped = await promisify(gzip)(bundle.bytes, { level: 9 });
  app.get(
    '/areas/:hash',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The provinces, districts and sub-districts, under the hash that /status gives',
        params: z.object({ hash: z.string() }),
        response: { 200: z.unknown().describe('The area bundle') },
      },
    },
    async (request, reply) => {
      if (request.params.hash !== bundle.hash) throw new Refusal('not_found');
      reply
        .type('application/json; charset=utf-8')
        .header('cache-control', 'public, max-age=31536000, immutable');
      return agreeOnGzip(request, reply) ? gzipped : bundle.bytes;
    },
  );
};
