import fp from 'fastify-plugin';
import { guard } from './guard';
import { purgeAccounts } from './purge';
import { accountRoutes } from './routes';
import { createSessionLookup } from './sessionLookup';
import { createSessionWatch } from './sessionWatch';

export const accounts = fp(async (app) => {
  const findUser = createSessionLookup(app);
  await app.register(guard, { findUser, watchSession: createSessionWatch(app, findUser) });
  await app.register(accountRoutes);
  await app.jobs.add({
    name: 'purge-accounts',
    cron: '17 * * * *',
    limitSeconds: 30 * 60,
    run: (signal) => purgeAccounts(app, signal),
  });
});
