// The services that every subject builds on.
import { createApi, type Api } from '@faodoi/core/api/client';
import { createTranslator } from '@faodoi/core/i18n/translator';
import { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { createPosition, type Position } from './position';
import { chosenLanguage, preferencesSchema, type Preferences } from './preferences';
import { createPresence, type Presence } from './presence';
import { createServerClock, type ServerClock } from './serverClock';
import { createStoredStore, type StoredStore } from './storedStore';
import { createToasts, type Toasts } from './toasts';

export interface BaseServices {
  api: Api;
  queryClient: QueryClient;
  translator: i18n;
  preferences: StoredStore<Preferences>;
  presence: Presence;
  position: Position;
  clock: ServerClock;
  toasts: Toasts;
}

export function createBaseServices(apiUrl: string): BaseServices {
  const presence = createPresence(apiUrl);
  const preferences = createStoredStore('preferences', preferencesSchema);
  const translator = createTranslator(chosenLanguage(preferences.getState()));
  const followLanguage = (): void => {
    const language = chosenLanguage(preferences.getState());
    if (language !== translator.language) void translator.changeLanguage(language);
  };
  preferences.subscribe(followLanguage);
  // Android keeps the app running while its language is changed in the system's settings.
  presence.subscribe(followLanguage);

  // Requests are always tried: on one bar of signal, the device's own idea of "offline" is often wrong.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  return {
    api: createApi(apiUrl),
    queryClient,
    translator,
    preferences,
    presence,
    position: createPosition(presence),
    clock: createServerClock(),
    toasts: createToasts(),
  };
}
