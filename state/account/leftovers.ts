// What a user leaves behind: a token that the server must end, and data on this device.
// Both are written down first and crossed off when done, so neither a dead link nor a killed app skips them.
import type { Api } from '@faodoi/core/api/client';
import { ApiError } from '@faodoi/core/api/ApiError';
import type { SavedSignIn } from './savedSignIn';

/** A part of the app that stores something for each user. */
export interface UserData {
  countUnsent(userId: string): Promise<number>;
  /** Called after the user is signed out, and perhaps more than once. */
  remove(userId: string): Promise<void>;
}

export interface Leftovers {
  addUserData(data: UserData): void;
  countUnsent(userId: string): Promise<number>;
  remove(userId: string): Promise<unknown>;
  erase(): Promise<void>;
  revoke(): Promise<void>;
}

export function createLeftovers(saved: SavedSignIn, signedOutApi: Api): Leftovers {
  const stored: UserData[] = [];
  const remove = (userId: string): Promise<unknown> => Promise.all(stored.map((data) => data.remove(userId)));

  async function workOff(
    list: 'toRevoke' | 'toErase',
    work: (item: string) => Promise<unknown>,
  ): Promise<void> {
    // Whatever fails stays on its list for the next try.
    await Promise.allSettled(
      saved.store.getState()[list].map(async (item) => {
        await work(item);
        await saved.change({ [list]: saved.store.getState()[list].filter((other) => other !== item) });
      }),
    );
  }

  async function revokeToken(token: string): Promise<void> {
    const headers = { Authorization: `Bearer ${token}` };
    await signedOutApi
      .send({ method: 'POST', url: '/auth/logout', data: {}, headers })
      .catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'unauthenticated')) throw error;
      });
  }

  return {
    addUserData: (data) => void stored.push(data),
    async countUnsent(userId) {
      const counts = await Promise.all(stored.map((data) => data.countUnsent(userId)));
      return counts.reduce((sum, count) => sum + count, 0);
    },
    remove,
    erase: () => workOff('toErase', remove),
    revoke: () => workOff('toRevoke', revokeToken),
  };
}
