// Decides who may call each route, before any body is read. A route is closed until its config opens it.
import type { Role } from '@faodoi/core/contract/accounts';
import type { FastifyRequest } from 'fastify';
import fp from 'fastify-plugin';
import { Refusal } from '../http/Refusal';
import type { FindUser } from './sessionLookup';
import { digest, type SignedInUser } from './sessions';
import type { WatchSession } from './sessionWatch';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that does not say is closed. */
    access?: 'public' | 'signedIn' | Role;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: SignedInUser;
  }
  interface FastifyInstance {
    watchSession: WatchSession;
  }
}

interface GuardParts {
  findUser: FindUser;
  watchSession: WatchSession;
}

function tokenOf({ headers, query, routeOptions }: FastifyRequest): unknown {
  const bearer = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  // A browser cannot put a header on a socket's handshake. Nothing else takes a token in its address.
  return bearer ?? (routeOptions.url === '/ws' ? (query as { token?: unknown }).token : undefined);
}

export const guard = fp<GuardParts>(async (app, { findUser, watchSession }) => {
  app.decorateRequest('user');
  app.decorate('watchSession', watchSession);

  app.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    if (!access) throw new Refusal('forbidden');

    const token = tokenOf(request);
    const user = typeof token === 'string' ? await findUser(digest(token)) : undefined;
    if (!user) {
      void reply.header('www-authenticate', 'Bearer');
      throw new Refusal('unauthenticated');
    }
    if (access !== 'signedIn' && access !== user.role) throw new Refusal('forbidden');
    request.user = user;
    // A shared computer must keep nothing for its next user. A route that knows better sets its own.
    void reply.header('cache-control', 'no-store');
  });
});
