// A store that is saved on the device, and checked against its schema when it is read back.
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValue } from '../device/keyValue';

export interface StoredStore<State> extends StoreApi<State> {
  /** Resolves once the saved state has been read, or found unreadable. */
  restored: Promise<void>;
}

/** Every field of the schema needs a `.catch()` default, so that one damaged field costs only itself. */
export function createStoredStore<Schema extends z.ZodObject>(
  name: string,
  schema: Schema,
): StoredStore<z.output<Schema>> {
  let finish: () => void;
  const restored = new Promise<void>((resolve) => (finish = resolve));
  const store = createStore<z.output<Schema>>()(
    persist(() => schema.parse({}), {
      name: `faodoi.${name}`,
      version: 1,
      storage: createJSONStorage(() => keyValue),
      merge: (saved, defaults) => schema.safeParse(saved).data ?? defaults,
      onRehydrateStorage: () => () => finish(),
    }),
  );
  return Object.assign(store, { restored });
}
