import { DAYS_UNTIL_PURGE } from '@faodoi/core/contract/accounts';
import { DAY } from '@faodoi/core/time/units';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { countRegistration } from './attempts';
import { accountEndpoints as endpoints } from './endpoints';
import { listLocations, storeLocation } from './locations';
import { admit, logIn } from './logIn';
import { endSessions } from './sessions';
import { changeUser, createUser, profileOf } from './users';

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  const { db, now } = app;

  app.post('/auth/register', endpoints.register, async ({ body, ip }, reply) => {
    await countRegistration(db, ip, now());
    const user = await createUser(db, { ...body, role: 'member' }, now());
    return reply.code(201).send(await admit(db, user, now()));
  });

  app.post('/auth/login', endpoints.logIn, ({ body, ip }) => logIn(db, body, ip, now()));

  app.post('/auth/logout', endpoints.logOut, async ({ user }, reply) => {
    await db.transaction().execute((transaction) => endSessions(transaction, user.id, user.tokenHash));
    return reply.code(204).send();
  });

  app.get('/me', endpoints.readProfile, async ({ user }) =>
    profileOf(
      db,
      await db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirstOrThrow(),
    ),
  );

  app.patch('/me', endpoints.changeProfile, async ({ user, body }) => {
    const { fullName, unit, phone, locationConsent } = body;
    const change = { full_name: fullName, unit, phone, location_consent: locationConsent };
    return profileOf(db, await changeUser(db, user.id, change, now()));
  });

  app.post('/me/deletion-request', endpoints.requestDeletion, async ({ user }) => {
    const requestedAt = now();
    const change = {
      deletion_requested_at: new Date(requestedAt),
      deletion_due_at: new Date(requestedAt + DAYS_UNTIL_PURGE * DAY),
    };
    return profileOf(db, await changeUser(db, user.id, change, requestedAt));
  });

  app.post('/locations', endpoints.reportLocation, async ({ user, body }, reply) =>
    reply.code(201).send(await storeLocation(db, user.id, body, now())),
  );

  app.get('/locations', endpoints.listLocations, async ({ query }) => ({
    locations: await listLocations(db, query),
  }));
};
