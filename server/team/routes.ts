import { teamSchema, type TeamMember } from '@faodoi/core/contract/team';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export type ListTeam = () => Promise<TeamMember[]>;

export const teamRoutes: FastifyPluginAsyncZod<{ listTeam: ListTeam }> = async (app, { listTeam }) => {
  app.get(
    '/team',
    {
      config: { access: 'control' },
      schema: {
        summary: 'Every member, with unit, phone, last position, thread and unread count',
        response: { 200: teamSchema },
      },
    },
    async () => ({ members: await listTeam() }),
  );
};
