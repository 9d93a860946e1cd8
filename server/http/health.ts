import { setTimeout } from 'node:timers/promises';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { Refusal } from './Refusal';

const DATABASE_PATIENCE_MS = 3000;

export const health: FastifyPluginAsyncZod = async (app) => {
  const databaseAnswers = (): Promise<boolean> =>
    Promise.race([
      sql`select 1`.execute(app.db).then(
        () => true,
        () => false,
      ),
      setTimeout(DATABASE_PATIENCE_MS, false, { ref: false }),
    ]);

  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Whether this process can store and deliver; 503 while it cannot',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      if (!(await databaseAnswers())) throw new Refusal('unavailable', 'The database does not answer');
      if (!app.bus.isListening()) throw new Refusal('unavailable', 'Not yet listening for database events');
      return { status: 'ok' } as const;
    },
  );

  app.get(
    '/ping',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Lets the app tell whether it can reach the server',
        response: { 204: z.undefined() },
      },
    },
    async (_request, reply) => reply.header('cache-control', 'no-store').code(204).send(),
  );
};
