import type { Role } from '@faodoi/core/contract/accounts';
import fp from 'fastify-plugin';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that does not say is closed. */
    access?: 'public' | 'signedIn' | Role;
  }
}

export const accounts = fp(async () => {});
