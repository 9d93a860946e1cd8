import { createStore, type StoreApi } from 'zustand';

export interface Toasts extends StoreApi<{ toast: { text: string } | null }> {
  /** Confirms something briefly. What the user must act on belongs in a banner. */
  show(text: string): void;
}

export function createToasts(): Toasts {
  const store = createStore<{ toast: { text: string } | null }>(() => ({ toast: null }));
  return { ...store, show: (text) => store.setState({ toast: { text } }) };
}
