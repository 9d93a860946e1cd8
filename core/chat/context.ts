// What the engine's parts share: the ports, the state, and one lifetime that ends every timer, request and write.
import type { ChatPorts } from './ports';
import { createStateStore, type StateStore } from './state';

export interface Timer {
  /** Replaces whatever it was set to do. */
  set(ms: number, action: () => void): void;
  clear(): void;
}

export interface Context extends ChatPorts {
  store: StateStore;
  isOnline(): boolean;
  isStopped(): boolean;
  newTimer(): Timer;
  onStop(action: () => void): void;
  /** Makes `stop` wait for this write. */
  track<Result>(write: Promise<Result>): Promise<Result>;
  stop(): Promise<void>;
}

export function createContext(ports: ChatPorts): Context {
  const store = createStateStore();
  const stopActions = new Set<() => void>();
  const writes = new Set<Promise<unknown>>();
  let stopped = false;

  function newTimer(): Timer {
    let handle: ReturnType<typeof setTimeout> | undefined;
    function clear(): void {
      clearTimeout(handle);
      stopActions.delete(clear);
    }
    return {
      clear,
      set(ms, action) {
        clear();
        if (stopped) return;
        stopActions.add(clear);
        handle = setTimeout(() => {
          clear();
          action();
        }, ms);
      },
    };
  }

  return {
    ...ports,
    store,
    isOnline: () => !stopped && store.getState().connection === 'online',
    isStopped: () => stopped,
    newTimer,
    onStop: (action) => void stopActions.add(action),
    track(write) {
      const forget = (): boolean => writes.delete(write);
      writes.add(write);
      write.then(forget, forget);
      return write;
    },
    async stop() {
      stopped = true;
      for (const action of stopActions) action();
      stopActions.clear();
      while (writes.size > 0) await Promise.allSettled(Array.from(writes));
    },
  };
}

export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs storage work one piece at a time, in the order it was asked for. */
export function createTurns({ track }: Context): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = track(last.then(work, work));
    last = result;
    return result;
  };
}
