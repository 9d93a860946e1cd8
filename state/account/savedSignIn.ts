// The sign-in as this device keeps it. It is one record, so a token is never found beside another user's profile.
import { profileSchema } from '@faodoi/core/contract/accounts';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { readTokenRecord, writeTokenRecord } from '../../device/token';

const recordSchema = z.object({
  token: z.string().nullable(),
  profile: profileSchema.nullable(),
  /** The user whose token the server refused. Their unsent messages wait here for their next login. */
  expired: profileSchema.pick({ userId: true, username: true }).nullable(),
  /** Tokens given up here that the server has not yet been told of. */
  toRevoke: z.array(z.string()),
  /** Users who have left, and whose data is still to be removed from this device. */
  toErase: z.array(z.string()),
});

export type SessionState = z.infer<typeof recordSchema>;

export interface SavedSignIn {
  store: StoreApi<SessionState>;
  /** Takes effect at once, and resolves when it is written. */
  change(change: Partial<SessionState>): Promise<void>;
  /** Takes over what another tab or an earlier run wrote. */
  reload(): Promise<void>;
}

const NOBODY: SessionState = { token: null, profile: null, expired: null, toRevoke: [], toErase: [] };

function parseRecord(text: string | null): SessionState {
  try {
    return recordSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return NOBODY;
  }
}

export function createSavedSignIn(onWriteFailed: () => void): SavedSignIn {
  const store = createStore(() => NOBODY);
  let lastStored: string | null = null;
  let changes = 0;
  let writing = Promise.resolve();

  return {
    store,
    change(change) {
      changes += 1;
      store.setState(change);
      writing = writing
        .then(async () => {
          const text = JSON.stringify(store.getState());
          if (text !== lastStored) await writeTokenRecord(text);
          lastStored = text;
        })
        .catch(onWriteFailed);
      return writing;
    },
    async reload() {
      const changesBefore = changes;
      await writing;
      // The keychain cannot be read between a restart and the first unlock, which is not a logout.
      const text = await readTokenRecord().catch(() => lastStored);
      if (text === lastStored || changes !== changesBefore) return;
      lastStored = text;
      store.setState(parseRecord(text));
    },
  };
}
