// Who is signed in on this device, and every way that changes.
import { ApiError } from '@faodoi/core/api/ApiError';
import { createApi, type ApiRequest } from '@faodoi/core/api/client';
import type { LoginInput, ProfileChange, RegisterInput } from '@faodoi/core/contract/accountInputs';
import { profileSchema, signInSchema, type Profile } from '@faodoi/core/contract/accounts';
import type { StoreApi } from 'zustand';
import { watchTokenRecord } from '../../device/token';
import type { BaseServices } from '../baseServices';
import { stopAll, type Startable } from '../lifecycle';
import { createLeftovers, type UserData } from './leftovers';
import { createLocationReporter, type LocationReporter } from './locationReporter';
import { createSavedSignIn, type SessionState } from './savedSignIn';

export interface Loss {
  username: string;
  unsent: number;
}

/** Asks whether the last user's unsent messages may be removed. If not, nobody is signed in. */
export type ConfirmLoss = (loss: Loss) => Promise<boolean>;

export interface Session extends Omit<StoreApi<SessionState>, 'setState'>, Startable {
  /** Once this resolves, `api` carries the saved token, with or without `start`. */
  restored: Promise<void>;
  location: LocationReporter;
  addUserData(data: UserData): void;
  countUnsent(userId: string): Promise<number>;
  logIn(input: LoginInput, confirmLoss: ConfirmLoss): Promise<void>;
  register(input: RegisterInput, confirmLoss: ConfirmLoss): Promise<void>;
  /** Asks `/me`, which also finds out whether the token still stands. Never rejects. */
  refresh(): Promise<void>;
  changeProfile(change: ProfileChange): Promise<Profile>;
  /** Works offline: the server is told when it can be reached. */
  logOut(): Promise<void>;
  requestDeletion(): Promise<void>;
}

export function createSession(base: BaseServices): Session {
  const { api, presence, queryClient, toasts, translator } = base;
  const saved = createSavedSignIn(() => toasts.show(translator.t('account.notSavedOnDevice')));
  const { getState, getInitialState, subscribe } = saved.store;
  // A client with no credentials, so that the refusal of an old token cannot end the present sign-in.
  const leftovers = createLeftovers(saved, createApi(api.baseUrl));
  const location = createLocationReporter(base, saved);
  const deviceOwner = (): SessionState['expired'] => getState().profile ?? getState().expired;
  // A deletion ends the token before its own answer arrives, and a 401 in between is no reason to open Login.
  let deletion = Promise.resolve();

  async function expire(refusedToken: string): Promise<void> {
    // A tab that has slept through a change of user must not write over the new sign-in.
    await followOtherTab();
    const { token, profile } = getState();
    if (token !== refusedToken || !profile) return;
    const { userId, username } = profile;
    await saved.change({ token: null, profile: null, expired: { userId, username } });
  }

  subscribe(({ token }, before) => {
    if (token === before.token) return;
    api.setCredentials(token ? { token, onExpired: () => void deletion.then(() => expire(token)) } : null);
    queryClient.removeQueries({ queryKey: ['user'] });
  });

  async function handOverTo(next: Pick<SessionState, 'token' | 'profile'>): Promise<void> {
    const { token, toRevoke, toErase } = getState();
    const owner = deviceOwner();
    await saved.change({
      ...next,
      expired: null,
      toRevoke: toRevoke.concat(token ?? []),
      toErase: toErase.concat(owner?.userId ?? []).filter((userId) => userId !== next.profile?.userId),
    });
    void leftovers.revoke();
    await leftovers.erase();
  }

  const logOut = (): Promise<void> => handOverTo({ token: null, profile: null });

  async function enter(url: string, data: LoginInput, confirmLoss: ConfirmLoss): Promise<void> {
    const signIn = await api
      .json(signInSchema, { method: 'POST', url, data })
      .catch(async (error: unknown) => {
        // Deletion was asked for elsewhere, so what this device kept for the user's return can go too.
        const deleted = error instanceof ApiError && error.code === 'deletion_pending';
        if (deleted && deviceOwner()?.username === data.username) await logOut();
        throw error;
      });
    const owner = deviceOwner();
    if (owner && owner.userId !== signIn.profile.userId) {
      const unsent = await leftovers.countUnsent(owner.userId);
      if (unsent > 0 && !(await confirmLoss({ username: owner.username, unsent }))) {
        await saved.change({ toRevoke: [...getState().toRevoke, signIn.token] });
        void leftovers.revoke();
        return;
      }
    }
    await handOverTo(signIn);
    if (signIn.profile.role === 'member') void location.send('login');
  }

  async function takeProfile(request: Omit<ApiRequest, 'url'>): Promise<Profile> {
    const before = getState();
    const profile = await api.json(profileSchema, { ...request, url: '/me' });
    // A slow read must not undo a save or a location report that finished meanwhile.
    const overtaken = !request.data && before.profile !== getState().profile;
    if (before.token === getState().token && !overtaken) await saved.change({ profile });
    return profile;
  }

  async function refresh(): Promise<void> {
    // Only a 401 ends a sign-in, and the API client reports that itself.
    if (getState().token) await takeProfile({}).catch(() => {});
  }

  async function followOtherTab(): Promise<void> {
    const before = deviceOwner();
    await saved.reload();
    // That tab has removed the last user's data, but this one may have written more before it heard.
    if (before && before.userId !== deviceOwner()?.userId)
      await leftovers.remove(before.userId).catch(() => {});
  }

  function catchUp(): void {
    const { online, foreground } = presence.getState();
    if (online && foreground) void Promise.all([refresh(), leftovers.revoke()]);
  }

  return {
    getState,
    getInitialState,
    subscribe,
    restored: saved.reload(),
    location,
    addUserData: leftovers.addUserData,
    countUnsent: leftovers.countUnsent,
    logIn: (input, confirmLoss) => enter('/auth/login', input, confirmLoss),
    register: (input, confirmLoss) => enter('/auth/register', input, confirmLoss),
    refresh,
    changeProfile: (data) => takeProfile({ method: 'PATCH', data }),
    logOut,
    requestDeletion() {
      const request = api
        .json(profileSchema, { method: 'POST', url: '/me/deletion-request', data: {} })
        .then(logOut);
      deletion = request.catch(() => {});
      return request;
    },
    start() {
      void leftovers.erase();
      catchUp();
      return stopAll([
        watchTokenRecord(() => void followOtherTab()),
        presence.subscribe(
          (now, before) =>
            (now.online !== before.online || now.foreground !== before.foreground) && catchUp(),
        ),
      ]);
    },
  };
}
