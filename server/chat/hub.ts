// This process's open sockets, and the one rule for who hears of a thread: its member and control.
import { CLOSE_CODES, type ServerEvent } from '@faodoi/core/contract/chatEvents';
import type { Peer } from './peer';

export const MAX_SOCKETS_PER_USER = 32;

export interface Hub {
  /** Returns the function that removes it. */
  add(peer: Peer): () => void;
  all(): Peer[];
  operators: ReadonlySet<Peer>;
  tellThread(memberId: string, event: ServerEvent): void;
  tellOperators(event: ServerEvent): void;
}

export function createHub(): Hub {
  const byUser = new Map<string, Set<Peer>>();
  const operators = new Set<Peer>();

  function remove(peer: Peer): void {
    const own = byUser.get(peer.user.id);
    own?.delete(peer);
    if (own?.size === 0) byUser.delete(peer.user.id);
    operators.delete(peer);
  }

  function tell(event: ServerEvent, members: Iterable<Peer> = []): void {
    const frame = JSON.stringify(event);
    for (const peer of operators) peer.sendFrame(frame);
    for (const peer of members) peer.sendFrame(frame);
  }

  return {
    add(peer) {
      const own = (byUser.get(peer.user.id) ?? new Set<Peer>()).add(peer);
      byUser.set(peer.user.id, own);
      if (peer.user.role === 'control') operators.add(peer);
      // The oldest goes, since a phone that keeps losing its signal leaves dead sockets behind.
      const [oldest] = own;
      if (oldest && own.size > MAX_SOCKETS_PER_USER) {
        remove(oldest);
        oldest.close(CLOSE_CODES.tooManySockets);
      }
      return () => remove(peer);
    },
    all: () => [...byUser.values()].flatMap((own) => [...own]),
    operators,
    tellThread: (memberId, event) => tell(event, byUser.get(memberId)),
    tellOperators: (event) => tell(event),
  };
}

/** For sockets that may have missed an event. Any client fetches what it lacks after a reconnect. */
export function sendToCatchUp(peers: Iterable<Peer>): void {
  for (const peer of peers) peer.close(CLOSE_CODES.catchUp);
}
