import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const chat: FastifyPluginAsyncZod = async () => {};
