// A socket passes the guard once and then stays open for days. This tells it when its session has ended.
import { MINUTE, SECOND } from '@faodoi/core/time/units';
import type { FastifyInstance } from 'fastify';
import { renewSessions, type SignedInUser } from './sessions';

/** Calls `onEnded` once, whichever process ended the session. Returns the function that stops watching. */
export type WatchSession = (user: SignedInUser, onEnded: () => void) => () => void;

interface Watcher {
  user: SignedInUser;
  onEnded: () => void;
}

const RETRY_MS = SECOND;
/** An open socket counts as use, so its session is renewed although it makes no request. */
const RENEW_MS = 10 * MINUTE;

export function createSessionWatch(app: FastifyInstance): WatchSession {
  const watchers = new Set<Watcher>();
  const inDoubt = new Set<Watcher>();
  let checking = false;

  async function check(batch: Watcher[]): Promise<void> {
    const tokenHashes = batch.map(({ user }) => user.tokenHash);
    const standing = await renewSessions(app.pool, tokenHashes, app.now());
    const live = new Set(standing.map(({ tokenHash }) => tokenHash));
    for (const watcher of batch) {
      if (!live.has(watcher.user.tokenHash) && watchers.delete(watcher)) watcher.onEnded();
    }
  }

  // One query at a time: whatever comes up meanwhile shares the next one.
  async function settleDoubts(): Promise<void> {
    if (checking) return;
    checking = true;
    while (inDoubt.size > 0) {
      const batch = Array.from(inDoubt);
      inDoubt.clear();
      try {
        await check(batch);
      } catch (err) {
        app.log.warn({ err }, 'could not recheck open sessions');
        for (const watcher of batch) if (watchers.has(watcher)) inDoubt.add(watcher);
        break;
      }
    }
    checking = false;
  }

  function doubt(doubted: Iterable<Watcher>): void {
    for (const watcher of doubted) inDoubt.add(watcher);
    void settleDoubts();
  }

  app.bus.subscribe('sessions', (userId) =>
    doubt(Array.from(watchers).filter(({ user }) => user.id === userId)),
  );
  app.bus.onResume(() => doubt(watchers));
  const timers = [setInterval(() => doubt([]), RETRY_MS), setInterval(() => doubt(watchers), RENEW_MS)];
  app.addHook('onClose', async () => timers.forEach(clearInterval));

  return (user, onEnded) => {
    const watcher = { user, onEnded };
    watchers.add(watcher);
    // The session may have ended between the guard's look and now, while nobody was listening for it.
    doubt([watcher]);
    return () => {
      watchers.delete(watcher);
      inDoubt.delete(watcher);
    };
  };
}
