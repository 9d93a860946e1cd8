// A socket passes the guard once and then stays open for days. This tells it when its session has ended.
import { MINUTE, SECOND } from '@faodoi/core/time/units';
import type { FastifyInstance } from 'fastify';
import type { FindUser } from './sessionLookup';
import type { SignedInUser } from './sessions';

/** Calls `onEnded` once, whichever process ended the session. Returns the function that stops watching. */
export type WatchSession = (user: SignedInUser, onEnded: () => void) => () => void;

interface Watcher {
  user: SignedInUser;
  onEnded: () => void;
  /** Its last check could not reach the database. */
  inDoubt: boolean;
}

const RETRY_MS = SECOND;
/** An open socket counts as use, so its session is renewed although it makes no request. */
const RENEW_MS = 10 * MINUTE;

export function createSessionWatch(app: FastifyInstance, findUser: FindUser): WatchSession {
  const watchers = new Set<Watcher>();

  function check(watcher: Watcher): void {
    watcher.inDoubt = false;
    findUser(watcher.user.tokenHash).then(
      (user) => !user && watchers.delete(watcher) && watcher.onEnded(),
      () => (watcher.inDoubt = true),
    );
  }

  function checkEach(isDue: (watcher: Watcher) => boolean = () => true): void {
    for (const watcher of watchers) if (isDue(watcher)) check(watcher);
  }

  app.bus.subscribe('sessions', (userId) => checkEach(({ user }) => user.id === userId));
  app.bus.onResume(() => checkEach());
  const timers = [
    setInterval(() => checkEach(({ inDoubt }) => inDoubt), RETRY_MS),
    setInterval(() => checkEach(), RENEW_MS),
  ];
  app.addHook('onClose', async () => timers.forEach(clearInterval));

  return (user, onEnded) => {
    const watcher = { user, onEnded, inDoubt: false };
    watchers.add(watcher);
    // The session may have ended between the guard's look and now, while nobody was listening for it.
    check(watcher);
    return () => void watchers.delete(watcher);
  };
}
