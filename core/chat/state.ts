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

export interface StateStore extends Pick<ChatEngine, 'getState' | 'getInitialState' | 'subscribe'> {
  set(change: Partial<ChatState>): void;
  /** Subscribers see everything that `work` sets as one change. */
  together(work: () => void): void;
}

export function createStateStore(): StateStore {
  const listeners = new Set<(state: ChatState, before: ChatState) => void>();
  let state = INITIAL_STATE;
  let announced = state;
  let holding = false;

  function together(work: () => void): void {
    if (holding) return work();
    holding = true;
    try {
      work();
      // What a subscriber sets in turn is announced next, so that every subscriber sees the changes in order.
      while (announced !== state) {
        const before = announced;
        announced = state;
        for (const listener of listeners) listener(announced, before);
      }
    } finally {
      holding = false;
    }
  }

  return {
    getState: () => state,
    getInitialState: () => INITIAL_STATE,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set: (change) => together(() => (state = { ...state, ...change })),
    together,
  };
}

export function without<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const rest = { ...record };
  delete rest[key];
  return rest;
}
