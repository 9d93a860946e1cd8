// Users, sessions and location reports in memory, behind the real guard and the real schemas.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import {
  DAYS_UNTIL_PURGE,
  type LocationReport,
  type Profile,
  type SignIn,
} from '@faodoi/core/contract/accounts';
import { DAY } from '@faodoi/core/time/units';
import fp from 'fastify-plugin';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { accountEndpoints as endpoints } from '../../server/accounts/endpoints';
import { guard } from '../../server/accounts/guard';
import { toLocationReport, toLocationRow } from '../../server/accounts/locations';
import { digest, type SignedInUser } from '../../server/accounts/sessions';
import type { NewUser } from '../../server/accounts/users';
import { Refusal } from '../../server/http/Refusal';
import { CREWS, OPERATOR } from '../testLogins';

declare module 'fastify' {
  interface FastifyInstance {
    /** The in-memory backend's users by id, without those who asked for deletion. */
    profiles: Map<string, Profile>;
  }
}

export const memoryAccounts = fp(async (instance) => {
  const app = instance.withTypeProvider<ZodTypeProvider>();
  const profiles = new Map<string, Profile>();
  const logins = new Map<string, { password: string; profile: Profile }>();
  const sessions = new Map<string, SignedInUser>();
  const endings = new EventEmitter();
  const reports: LocationReport[] = [];

  function add({ password, ...details }: NewUser): Profile {
    if (logins.has(details.username)) throw new Refusal('username_taken');
    const createdAt = new Date().toISOString();
    const blanks = { lastLocation: null, deletionRequestedAt: null, deletionDueAt: null };
    const profile = { ...details, ...blanks, userId: randomUUID(), createdAt, updatedAt: createdAt };
    logins.set(profile.username, { password, profile });
    profiles.set(profile.userId, profile);
    return profile;
  }

  function find(userId: string): Profile {
    const profile = profiles.get(userId);
    if (!profile) throw new Refusal('not_found');
    return profile;
  }

  function admit(profile: Profile): SignIn {
    const token = randomUUID();
    sessions.set(digest(token), { id: profile.userId, role: profile.role, tokenHash: digest(token) });
    return { token, profile };
  }

  function end({ tokenHash }: SignedInUser): void {
    sessions.delete(tokenHash);
    endings.emit(tokenHash);
  }

  const reportsOf = (userId: string): LocationReport[] =>
    reports
      .filter((report) => report.userId === userId)
      .sort((a, b) => b.capturedAt.localeCompare(a.capturedAt));

  [OPERATOR, ...CREWS].forEach(add);
  app.decorate('profiles', profiles);
  await app.register(guard, {
    findUser: async (tokenHash) => sessions.get(tokenHash),
    watchSession({ tokenHash }, onEnded) {
      endings.once(tokenHash, onEnded);
      return () => void endings.off(tokenHash, onEnded);
    },
  });

  app.post('/auth/register', endpoints.register, async ({ body }, reply) =>
    reply.code(201).send(admit(add({ ...body, role: 'member' }))),
  );
  app.post('/auth/login', endpoints.logIn, async ({ body }) => {
    const login = logins.get(body.username);
    if (login?.password !== body.password) throw new Refusal('wrong_credentials');
    if (login.profile.deletionRequestedAt) throw new Refusal('deletion_pending');
    return admit(login.profile);
  });
  app.post('/auth/logout', endpoints.logOut, async ({ user }, reply) => {
    end(user);
    return reply.code(204).send();
  });
  app.get('/me', endpoints.readProfile, async ({ user }) => find(user.id));
  app.patch('/me', endpoints.changeProfile, async ({ user, body }) =>
    Object.assign(find(user.id), body, { updatedAt: new Date().toISOString() }),
  );
  app.post('/me/deletion-request', endpoints.requestDeletion, async ({ user }) => {
    const profile = find(user.id);
    const now = Date.now();
    profile.deletionRequestedAt = new Date(now).toISOString();
    profile.deletionDueAt = new Date(now + DAYS_UNTIL_PURGE * DAY).toISOString();
    profiles.delete(user.id);
    [...sessions.values()].filter(({ id }) => id === user.id).forEach(end);
    return profile;
  });
  app.post('/locations', endpoints.reportLocation, async ({ user, body }, reply) => {
    const profile = find(user.id);
    if (!profile.locationConsent) throw new Refusal('consent_required');
    const report = toLocationReport(toLocationRow(user.id, body, Date.now()));
    const earlier = reportsOf(user.id).find(({ id }) => id === body.id);
    if (!earlier) reports.push(report);
    profile.lastLocation = reportsOf(user.id)[0] ?? null;
    return reply.code(201).send(earlier ?? report);
  });
  app.get('/locations', endpoints.listLocations, async ({ query: { userId, before, limit } }) => {
    const all = reportsOf(find(userId).userId);
    const start = all.findIndex(({ id }) => id === before) + 1;
    if (before && start === 0) throw new Refusal('not_found');
    return { locations: all.slice(start, start + limit) };
  });
});
