// The threads that are open on this device: keeps them in step with the lists, and marks the one in view as read.
import type { Message } from '../contract/chat';
import { idsUnder, type Cache } from './cache';
import type { Context } from './context';
import { HISTORY_PREFIX, openConversation, type OpenConversation } from './conversation';
import type { Link } from './link';
import { readSeqOf, unreadFor } from './marks';
import type { ChatState } from './types';

export interface Conversations {
  viewing(): string | null;
  setViewing(threadId: string | null): void;
  restored(): Promise<unknown>;
  add(message: Message): void;
  /** Resolves once what is held of the thread has been written to the device. */
  saved(threadId: string): Promise<void>;
  loadOlder(threadId: string): Promise<void>;
  hurry(): void;
}

export function createConversations(context: Context, cache: Cache, link: Pick<Link, 'send'>): Conversations {
  const { store, user } = context;
  const opened = new Map<string, OpenConversation>();
  let viewing: string | null = null;
  /** The mark already sent on this socket for the thread in view. */
  let sentMark = 0;

  function open(threadId: string): void {
    if (!opened.has(threadId))
      store.together(() => opened.set(threadId, openConversation(context, cache, threadId)));
  }

  function markRead(): void {
    const thread = store.getState().threads[viewing ?? ''];
    if (!thread || !context.isOnline() || unreadFor(user.role, thread) === 0) return;
    const upTo = opened.get(thread.id)?.unbroken() ?? 0;
    if (upTo <= Math.max(sentMark, readSeqOf(user.role, thread))) return;
    sentMark = upTo;
    link.send({ type: 'message.read', threadId: thread.id, upTo });
  }

  function followThreads({ threads, current }: ChatState, before: ChatState): void {
    for (const [threadId, conversation] of opened) {
      const [thread, was] = [threads[threadId], before.threads[threadId]];
      if (was && !thread) {
        opened.delete(threadId);
        conversation.forget();
      } else if (current && !before.current) conversation.catchUp.hurry();
      else if (thread !== was) conversation.catchUp.ensure();
    }
    if (user.role === 'member') Object.keys(threads).forEach(open);
    else if (viewing && threads[viewing]) open(viewing);
  }

  /** A member who asked for deletion while this device was away. */
  async function forgetUnlisted(): Promise<void> {
    for (const threadId of await idsUnder(context.storage, HISTORY_PREFIX).catch(() => [])) {
      if (!store.getState().threads[threadId]) cache.save(HISTORY_PREFIX + threadId, undefined);
    }
  }

  store.follow((state, before) => {
    if (state.connection === 'online' && before.connection !== 'online') {
      sentMark = 0;
      opened.forEach(({ doubt }) => doubt());
    }
    if (state.threads !== before.threads) followThreads(state, before);
    if (state.current && !before.current) void forgetUnlisted();
    markRead();
  });

  return {
    viewing: () => viewing,
    setViewing(threadId) {
      viewing = threadId;
      sentMark = 0;
      if (threadId && store.getState().threads[threadId]) open(threadId);
      markRead();
    },
    restored: () => Promise.all(Array.from(opened.values(), ({ restored }) => restored)),
    add: (message) => opened.get(message.threadId)?.add(message),
    saved: async (threadId) => opened.get(threadId)?.saved(),
    loadOlder: async (threadId) => opened.get(threadId)?.loadOlder(),
    hurry: () => opened.forEach(({ catchUp }) => catchUp.hurry()),
  };
}
