// One user's running chat: the engine, their photos, and the ways they are told of a message.
import { createChatEngine } from '@faodoi/core/chat/engine';
import { totalUnread, unreadFor } from '@faodoi/core/chat/marks';
import type { ChatEngine, ChatState } from '@faodoi/core/chat/types';
import type { Role, SignIn } from '@faodoi/core/contract/accounts';
import type { Message } from '@faodoi/core/contract/chat';
import { SECOND } from '@faodoi/core/time/units';
import { signalArrival } from '../../device/arrivalSignal';
import { withdrawNotices } from '../../device/notifications';
import { showUnreadCount } from '../../device/unreadCount';
import type { BaseServices } from '../baseServices';
import { stopAll, type Stop } from '../lifecycle';
import { announceUnread } from './announce';
import { openChatPorts } from './chatPorts';
import { createPhotoLoader, type PhotoLoader } from './photoLoader';

/** Sixty crews coming back into signal together make one chime. */
const QUIET_AFTER_SIGNAL_MS = 2 * SECOND;

export interface UserChat {
  userId: string;
  role: Role;
  engine: ChatEngine;
  loadPhoto: PhotoLoader;
  /** Puts a thread in view. The last screen may let go after the next has taken over. */
  view(threadId: string): Stop;
  /** Resolves once nothing more will be saved. */
  stop(): Promise<void>;
}

export function startUserChat({ api, presence, translator }: BaseServices, signIn: SignIn): UserChat {
  const ports = openChatPorts(api, signIn);
  const { role } = ports.user;
  const engine = createChatEngine(ports);
  let signalledAt = -Infinity;
  let views = 0;

  function tell({ threadId }: Message): void {
    if (!presence.getState().foreground)
      void announceUnread(threadId, engine.getState(), ports, translator.t);
    if (performance.now() - signalledAt < QUIET_AFTER_SIGNAL_MS) return;
    signalledAt = performance.now();
    signalArrival();
  }

  const showCount = (count: number): void => showUnreadCount(count, translator.t('common.appName'));

  function followUnread({ threads }: ChatState, before: ChatState): void {
    if (threads === before.threads) return;
    showCount(totalUnread(role, threads));
    for (const [id, was] of Object.entries(before.threads)) {
      const stillUnread = threads[id] !== undefined && unreadFor(role, threads[id]) > 0;
      if (unreadFor(role, was) > 0 && !stillUnread) withdrawNotices(id).catch(() => {});
    }
  }

  const stopListening = stopAll([
    engine.onIncoming(tell),
    engine.subscribe(followUnread),
    presence.subscribe(({ online, foreground }, before) => {
      if (online !== before.online || (foreground && !before.foreground)) engine.wake();
    }),
  ]);
  engine.start();

  return {
    ...ports.user,
    engine,
    loadPhoto: createPhotoLoader(api, ports.cache),
    view(threadId) {
      const own = ++views;
      engine.setViewing(threadId);
      return () => {
        if (own === views) engine.setViewing(null);
      };
    },
    stop() {
      stopListening();
      showCount(0);
      return engine.stop();
    },
  };
}
