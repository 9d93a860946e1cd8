// Decides which messages deserve a sound or a notification: the other side's newest in a thread, once, if unread.
import type { Message } from '../contract/chat';
import type { Context } from './context';
import { isRead } from './marks';
import type { ChatEngine } from './types';

export function watchIncoming({ store, user }: Context): ChatEngine['onIncoming'] {
  const listeners = new Set<(message: Message) => void>();
  const announcedSeqs = new Map<string, number>();
  const isTheirs = (message: Message): boolean => message.senderRole !== user.role;

  store.subscribe(({ threads, conversations }, before) => {
    if (threads === before.threads && conversations === before.conversations) return;
    for (const thread of Object.values(threads)) {
      const { id, lastSeq, lastMessage } = thread;
      if (!before.listed) announcedSeqs.set(id, lastSeq);
      if (!lastMessage || (thread === before.threads[id] && conversations[id] === before.conversations[id]))
        continue;

      // After a time offline, our own outbox may land behind the order that we missed.
      const newest = isTheirs(lastMessage)
        ? lastMessage
        : conversations[id]?.messages.filter(isTheirs).at(-1);
      // Its counts come just after it, and listeners need them.
      if (!newest || newest.seq > lastSeq || newest.seq <= (announcedSeqs.get(id) ?? 0)) continue;
      announcedSeqs.set(id, newest.seq);
      if (!isRead(newest, thread)) for (const listener of listeners) listener(newest);
    }
  });

  return (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
}
