import { historyQuerySchema, historySchema, idParamsSchema, threadsSchema } from '@faodoi/core/contract/chat';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { Refusal } from '../http/Refusal';
import type { ChatReader } from './store';

export const threadRoutes: FastifyPluginAsyncZod<{ reader: ChatReader }> = async (app, { reader }) => {
  app.get(
    '/threads',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'A member’s one thread, or all of them for control',
        response: { 200: threadsSchema },
      },
    },
    async ({ user }) => ({ threads: await reader.threads(user.role === 'member' ? [user.id] : undefined) }),
  );

  app.get(
    '/threads/:id/messages',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'A page of a thread: the latest, or the one before or after a message',
        params: idParamsSchema,
        querystring: historyQuerySchema,
        response: { 200: historySchema },
      },
    },
    async ({ user, params, query }) => {
      const memberId = await reader.memberOf(params.id);
      // A member gets the same answer whether or not another's thread exists.
      if (user.role === 'member' && memberId !== user.id) throw new Refusal('forbidden');
      if (!memberId) throw new Refusal('not_found');
      return { messages: await reader.history(params.id, query) };
    },
  );
};
