// Finds whose a token is. Lookups that arrive together share a query, so thousands of sockets can reconnect at once.
import type { FastifyInstance } from 'fastify';
import { createLane } from '../db/lane';
import { renewSessions, type SignedInUser } from './sessions';

/** Rejects when it cannot tell, because "nobody" makes the app forget its token. */
export type FindUser = (tokenHash: string) => Promise<SignedInUser | undefined>;

interface Lookup {
  tokenHash: string;
  resolve(user: SignedInUser | undefined): void;
  reject(error: unknown): void;
}

export function createSessionLookup({ pool, now }: FastifyInstance): FindUser {
  const lane = createLane<Lookup>({
    async run(batch) {
      const tokenHashes = batch.map(({ tokenHash }) => tokenHash);
      const standing = await renewSessions(pool, tokenHashes, now());
      const users = new Map(standing.map((user) => [user.tokenHash, user]));
      for (const { tokenHash, resolve } of batch) resolve(users.get(tokenHash));
    },
    giveUp: (batch, error) => batch.forEach(({ reject }) => reject(error)),
  });
  return (tokenHash) => new Promise((resolve, reject) => lane.add({ tokenHash, resolve, reject }));
}
