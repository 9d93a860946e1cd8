import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const hotspots: FastifyPluginAsyncZod = async () => {};
