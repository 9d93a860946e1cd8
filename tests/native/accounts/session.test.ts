// The session without screens: races, kills and a failing keychain.
import { createApi } from '@faodoi/core/api/client';
import { HOUR, MINUTE } from '@faodoi/core/time/units';
import { afterAll, afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { createSession, type Session } from '../../../state/account/createSession';
import { createBaseServices } from '../../../state/baseServices';
import { registration } from '../../support/accountData';
import { startBackend } from '../support/backend';
import { keychain } from '../support/signIn';
import { gps, reading, setLocationPermission } from './phone';

let backend: Awaited<ReturnType<typeof startBackend>>;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.close());
// A report or a logout still under way would write into the next test's keychain.
const launched: Session[] = [];
afterEach(async () => {
  for (const { location } of launched.splice(0))
    await eventually(() => expect(location.getState().sending).toBe(false));
  await eventually(() => expect(keychain.get('faodoi.signIn') ?? '').not.toContain('"toRevoke":["'));
});
beforeEach(() => {
  keychain.clear();
  setLocationPermission(true);
});

const agree = async () => true;
const eventually = (check: () => unknown) => waitFor(check, { timeout: 30_000 });
const callWith = (token: string | null, method: string, url: string) =>
  createApi(backend.url).send({ method, url, headers: { Authorization: `Bearer ${token}` } });

/** A start of the app, in which every user has two unsent messages. */
async function launch() {
  const base = createBaseServices(backend.url);
  const session = createSession(base);
  const remove = jest.fn(async (_userId: string) => {});
  session.addUserData({ countUnsent: async () => 2, remove });
  launched.push(session);
  await session.restored;
  return { ...base, session, remove };
}

async function launchSignedIn() {
  const run = await launch();
  const details = registration();
  await run.session.register(details, agree);
  await eventually(() => expect(run.session.location.getState().sending).toBe(false));
  const { token, profile } = run.session.getState();
  return { ...run, details, token, userId: profile!.userId };
}

async function launchExpired() {
  const run = await launchSignedIn();
  await callWith(run.token, 'POST', '/auth/logout');
  await run.session.refresh();
  await eventually(() => expect(keychain.get('faodoi.signIn')).not.toContain(run.token));
  expect(run.remove).not.toHaveBeenCalled();
  return { ...run, ...(await launch()) };
}

test('a background task finds the token on a locked phone, without starting anything', async () => {
  const { userId } = await launchSignedIn();
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('faodoi.signIn', expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  const { api } = await launch();
  expect((await api.send({ url: '/me' })).data).toMatchObject({ userId });
});

test('after a 401 and a restart, the same user finds their data and is asked nothing', async () => {
  const { session, details, remove, userId } = await launchExpired();
  const ask = jest.fn(agree);
  await session.logIn(details, ask);
  expect(session.getState()).toMatchObject({ profile: { userId }, expired: null });
  expect([ask.mock.calls, remove.mock.calls]).toEqual([[], []]);
});

test('another user is warned of unsent messages, which go only if they agree', async () => {
  const { session, details, remove, userId } = await launchExpired();
  const other = registration();
  const refuse = jest.fn(async () => false);
  await session.register(other, refuse);
  expect(refuse.mock.calls).toEqual([[{ username: details.username, unsent: 2 }]]);
  expect(session.getState()).toMatchObject({ token: null, expired: { userId } });
  expect(remove).not.toHaveBeenCalled();

  await session.logIn(other, agree);
  expect(session.getState().profile?.username).toBe(other.username);
  expect(remove.mock.calls).toEqual([[userId]]);
});

test('the data of a user who asked for deletion elsewhere goes when this phone learns of it', async () => {
  const { session, details, token, remove, userId } = await launchSignedIn();
  await callWith(token, 'POST', '/me/deletion-request');
  await session.refresh();
  await expect(session.logIn(details, agree)).rejects.toMatchObject({ code: 'deletion_pending' });
  expect(remove.mock.calls).toEqual([[userId]]);
});

test('a 401 that overtakes the answer to a deletion request does not open Login', async () => {
  const { session, api } = await launchSignedIn();
  const { json } = api;
  jest.spyOn(api, 'json').mockImplementationOnce((...request) => json(...request).finally(session.refresh));
  const expiries = jest.fn();
  session.subscribe(({ expired }) => expired && expiries());
  await session.requestDeletion();
  expect(session.getState().token).toBeNull();
  expect(expiries).not.toHaveBeenCalled();
});

test('a deletion request with a token that had already ended keeps the data and asks for a login', async () => {
  const { session, token, remove, userId } = await launchSignedIn();
  await callWith(token, 'POST', '/auth/logout');
  await expect(session.requestDeletion()).rejects.toMatchObject({ code: 'unauthenticated' });
  await eventually(() => expect(session.getState().expired).toMatchObject({ userId }));
  expect(remove).not.toHaveBeenCalled();
});

test('a tab that slept through a change of user takes the new sign-in when its own is refused', async () => {
  const asleep = await launchSignedIn();
  const { session } = await launch();
  await callWith(asleep.token, 'POST', '/auth/logout');
  await session.register(registration(), agree);
  await asleep.session.refresh();
  await eventually(() => expect(asleep.session.getState().token).toBe(session.getState().token));
  expect(asleep.remove.mock.calls).toEqual([[asleep.userId]]);
});

test('a removal that failed at logout is done at the next start', async () => {
  const { session, remove, userId } = await launchSignedIn();
  remove.mockRejectedValue(new Error('The disk is busy'));
  await session.logOut();
  const next = await launch();
  next.session.start()();
  expect(next.session.getState().token).toBeNull();
  expect(next.remove.mock.calls).toEqual([[userId]]);
});

test('a fix that arrives after a change of user is sent for nobody', async () => {
  const { session } = await launchSignedIn();
  let arrive;
  gps.getCurrentPositionAsync.mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  const sending = session.location.send('manual');
  await session.logOut();
  await session.register(registration(), agree);
  await eventually(() => expect(session.getState().profile?.lastLocation).not.toBeNull());
  arrive(reading(20));
  await sending;
  const { data } = await callWith(session.getState().token, 'GET', '/me');
  expect(data.lastLocation).toMatchObject({ lat: 18.19393, reason: 'login' });
});

test('without consent no fix is taken and nothing is sent', async () => {
  const { session, api } = await launchSignedIn();
  await session.changeProfile({ locationConsent: false });
  setLocationPermission(true);
  const requests = jest.spyOn(api, 'json');
  await session.location.send('login');
  await session.location.share({ lat: 19, lon: 99, accuracyM: 5, capturedAt: Date.now() });
  expect(session.location.getState().problem).toMatchObject({ error: { code: 'consent_required' } });
  expect([requests.mock.calls, gps.requestForegroundPermissionsAsync.mock.calls]).toEqual([[], []]);
});

test('on a phone whose clock is hours ahead, a position keeps its true age', async () => {
  const { session } = await launchSignedIn();
  const wrongTime = Date.now() + 3 * HOUR;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(wrongTime);
  await session.location.share({ lat: 19, lon: 99, accuracyM: null, capturedAt: wrongTime - 4 * MINUTE });
  clock.mockRestore();
  const { capturedAt, receivedAt } = session.getState().profile!.lastLocation!;
  expect(Date.parse(receivedAt) - Date.parse(capturedAt)).toBe(4 * MINUTE);
});

test('a keychain that cannot be read yet is left as it is', async () => {
  const { token } = await launchSignedIn();
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));
  const locked = await launch();
  locked.session.start()();
  expect(locked.session.getState().token).toBeNull();
  expect((await launch()).session.getState().token).toBe(token);
});

test('a damaged record opens the app signed out', async () => {
  keychain.set('faodoi.signIn', '{"token":');
  expect((await launch()).session.getState()).toMatchObject({ token: null, profile: null });
});

test('a keychain that cannot be written is reported, and the sign-in works until the app closes', async () => {
  setLocationPermission(false);
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('No space left'));
  const { toasts, api } = await launchSignedIn();
  expect(toasts.getState().toast?.text).toMatch(/could not save your sign-in/);
  expect((await api.send({ url: '/me' })).status).toBe(200);
});
