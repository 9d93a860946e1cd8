import { createHash } from 'node:crypto';
import negotiate from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Names content by its bytes, so that every process gives the same content the same name. */
export function contentHash(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 16);
}

/** Gives the answer its ETag, and tells whether the client has that one. */
export function isAlreadyHeld(request: FastifyRequest, reply: FastifyReply, hash: string): boolean {
  reply.header('etag', `W/"${hash}"`);
  return request.headers['if-none-match']?.includes(`"${hash}"`) ?? false;
}

/** Declares the answer gzipped if the client takes that, and tells whether it did. */
export function agreeOnGzip(request: FastifyRequest, reply: FastifyReply): boolean {
  const agreed = negotiate(request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
  reply.header('vary', [reply.getHeader('vary') ?? [], 'Accept-Encoding'].flat().join(', '));
  if (agreed) reply.header('content-encoding', 'gzip');
  return agreed;
}
