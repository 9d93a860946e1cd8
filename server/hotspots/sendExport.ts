// Sends GeoJSON or CSV as it is written, so that a week's export is never whole in memory.
import { pipeline, Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { createGzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { agreeOnGzip } from './headers';

/** The default level saves a fifth of the bytes for three times the work. */
const GZIP = { level: 1, chunkSize: 64 * 1024 };

/** Exports share one chunk for each turn of the event loop, so chat waits no longer for many than for one. */
let turn = Promise.resolve();

async function* takingTurns(chunks: Iterable<Buffer>): AsyncGenerator<Buffer> {
  for (const chunk of chunks) {
    yield chunk;
    await (turn = turn.then(() => setImmediate()));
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
