// Sends GeoJSON or CSV as it is written, so that a week's export is never whole in memory.
import { pipeline, Readable } from 'node:stream';
import { createGzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { agreeOnGzip } from './headers';
import { nextTurn } from './turns';

/** The default level saves a fifth of the bytes for three times the work. */
const GZIP = { level: 1, chunkSize: 64 * 1024 };

async function* takingTurns(chunks: Iterable<Buffer>): AsyncGenerator<Buffer> {
  for (const chunk of chunks) {
    yield chunk;
    await nextTurn();
  }
}

export function sendExport(
  request: FastifyRequest,
  reply: FastifyReply,
  chunks: Iterable<Buffer>,
): FastifyReply {
  const text = Readable.from(takingTurns(chunks), { objectMode: false });
  // Fastify hears of a failure from the last stream, and drops the connection so that no cut file looks whole.
  return reply.send(agreeOnGzip(request, reply) ? pipeline(text, createGzip(GZIP), () => {}) : text);
}
