import fp from 'fastify-plugin';
import { guard } from './guard';
import { accountRoutes } from './routes';
import { renewSessions } from './sessions';
import { createSessionWatch } from './sessionWatch';

export const accounts = fp(async (app) => {
  await app.register(guard, {
    findUser: async (tokenHash) => (await renewSessions(app.pool, [tokenHash], app.now()))[0],
    watchSession: createSessionWatch(app),
  });
  await app.register(accountRoutes);
});
