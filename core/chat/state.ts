// The engine's observable state, in the shape that React's useSyncExternalStore and zustand's useStore take.
import type { ChatEngine, ChatState } from './types';

const INITIAL_STATE: ChatState = {
  restored: false,
  connection: 'connecting',
  listed: false,
  current: false,
  listFailure: null,
  threads: {},
  crews: {},
  conversations: {},
  drafts: {},
  outbox: [],
};

type Listener = (state: ChatState, before: ChatState) => void;

export interface StateStore extends Pick<ChatEngine, 'getState' | 'getInitialState' | 'subscribe'> {
  set(change: Partial<ChatState>): void;
  /** Subscribers see everything that `work` sets as one change. */
  together(work: () => void): void;
  /** For the engine's own parts. Subscribers see a change only after these have added theirs. */
  follow(listener: Listener): void;
}

export function createStateStore(): StateStore {
  const parts = { listeners: new Set<Listener>(), seen: INITIAL_STATE };
  const subscribers = { listeners: new Set<Listener>(), seen: INITIAL_STATE };
  let state = INITIAL_STATE;
  let holding = false;

  function together(work: () => void): void {
    if (holding) return work();
    holding = true;
    try {
      work();
      // What a listener sets in turn is announced next, so that every listener sees the changes in order.
      while (subscribers.seen !== state) {
        const audience = parts.seen === state ? subscribers : parts;
        const before = audience.seen;
        audience.seen = state;
        for (const listener of audience.listeners) listener(audience.seen, before);
      }
    } finally {
      holding = false;
    }
  }

  return {
    getState: () => state,
    getInitialState: () => INITIAL_STATE,
    subscribe(listener) {
      subscribers.listeners.add(listener);
      return () => void subscribers.listeners.delete(listener);
    },
    follow: (listener) => void parts.listeners.add(listener),
    set: (change) => together(() => (state = { ...state, ...change })),
    together,
  };
}

export function without<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const rest = { ...record };
  delete rest[key];
  return rest;
}
