// All of the app's state, made by one factory so that each test gets its own.
import { createContext, use } from 'react';
import { createSession, type Session } from './account/createSession';
import { createBaseServices, type BaseServices } from './baseServices';
import { createChat, type Chat } from './chat/createChat';
import { stopAll, type Startable } from './lifecycle';
import { createMapState, type MapState } from './map/createMapState';

export interface Services extends BaseServices, Startable {
  map: MapState;
  session: Session;
  chat: Chat;
  /** Resolves when what the first screen depends on has been read from the device. */
  restored: Promise<unknown>;
}

export function createServices(apiUrl: string): Services {
  const base = createBaseServices(apiUrl);
  const map = createMapState(base);
  const session = createSession(base);
  const chat = createChat(base, session);
  return {
    ...base,
    map,
    session,
    chat,
    restored: Promise.all([base.preferences.restored, map.restored, session.restored]),
    start: () =>
      stopAll([
        ...[base.presence, base.position, map, session, chat].map((service) => service.start()),
        () => base.queryClient.clear(),
      ]),
  };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it');
  return services;
}
