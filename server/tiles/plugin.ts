import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const tiles: FastifyPluginAsyncZod = async () => {};
