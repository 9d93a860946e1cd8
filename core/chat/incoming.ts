// Decides which messages deserve a sound or a notification: the other side's newest in a thread, once, if unread.
import type { Message } from '../contract/chat';
import type { Context } from './context';
import { isRead } from './marks';
import type { ChatEngine } from './types';

/** By time too, since a server restored from a backup gives old numbers to new messages. */
function isNewer(message: Message, than?: Message | null): boolean {
  return !than || message.seq > than.seq || message.createdAt > than.createdAt;
}

export function watchIncoming({ store, user }: Context): ChatEngine['onIncoming'] {
  const listeners = new Set<(message: Message) => void>();
  const announced = new Map<string, Message | null>();
  const isTheirs = (message: Message): boolean => message.senderRole !== user.role;

  store.subscribe(({ threads, conversations }, before) => {
    if (threads === before.threads && conversations === before.conversations) return;
    for (const thread of Object.values(threads)) {
      const { id, lastSeq, lastMessage } = thread;
      if (!before.listed) announced.set(id, lastMessage);
      if (!lastMessage || (thread === before.threads[id] && conversations[id] === before.conversations[id]))
        continue;

      // After a time offline, our own outbox may land behind the order that we missed.
      const newest = isTheirs(lastMessage)
        ? lastMessage
        : conversations[id]?.messages.filter(isTheirs).at(-1);
      // Its counts come just after it, and listeners need them.
      if (!newest || newest.seq > lastSeq || !isNewer(newest, announced.get(id))) continue;
      announced.set(id, newest);
      if (!isRead(newest, thread)) for (const listener of listeners) listener(newest);
    }
  });

  return (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
}
