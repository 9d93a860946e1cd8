// The chat of one signed-in user, member or operator. Screens only subscribe to it and call its actions.
import type { Message } from '../contract/chat';
import type { ServerEvent } from '../contract/chatEvents';
import { createCache } from './cache';
import { createContext } from './context';
import { createConversations } from './conversations';
import { createDrafts, restoreDrafts } from './drafts';
import { watchIncoming } from './incoming';
import { createLink } from './link';
import { createLists } from './lists';
import { createOutbox } from './outbox';
import type { ChatPorts } from './ports';
import type { ChatEngine, ChatState } from './types';

export function createChatEngine(ports: ChatPorts): ChatEngine {
  const context = createContext(ports);
  const { store, user } = context;
  const cache = createCache(context);
  const link = createLink(context, { onOpen, onEvent, onDrop });
  const lists = createLists(context, cache);
  const conversations = createConversations(context, cache, link);
  const outbox = createOutbox(context, link, conversations.viewing);

  function onOpen(): void {
    lists.refresh();
    void outbox.connected();
  }

  function onDrop(): void {
    outbox.disconnected();
    // A first start with no socket still gets its lists, or else the reason why not.
    if (!store.getState().listed) lists.refresh();
  }

  function settle({ senderUserId, clientId, threadId }: Message): void {
    if (senderUserId === user.userId) outbox.delivered(clientId, () => conversations.saved(threadId));
  }

  function onEvent(event: ServerEvent): void {
    if (event.type === 'pong' || event.type === 'error') return;
    if (event.type !== 'message.ack') lists.apply(event);
    if (event.type === 'thread.unread' || event.type === 'team.member') return;
    if (event.status === 'failed') return outbox.refused(event.clientId, event.code);
    const { type, ...message } = event;
    conversations.add(message);
    settle(message);
  }

  /** A message whose ack was lost turns up in the history. */
  function settleFromHistory({ outbox: unsent, conversations: held }: ChatState, before: ChatState): void {
    const clientIds = new Set(unsent.map(({ clientId }) => clientId));
    for (const threadId of new Set(unsent.map((message) => message.threadId))) {
      const messages = held[threadId]?.messages ?? [];
      if (messages === before.conversations[threadId]?.messages && unsent.length <= before.outbox.length)
        continue;
      messages.filter(({ clientId }) => clientIds.has(clientId)).forEach(settle);
    }
  }

  async function restore(): Promise<void> {
    await Promise.all([lists.restore(), outbox.restore(), restoreDrafts(context)]);
    await conversations.restored();
    store.set({ restored: true });
  }

  store.follow(settleFromHistory);
  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    onIncoming: watchIncoming(context),
    start: () => void restore().then(link.connect),
    stop: context.stop,
    wake() {
      link.wake();
      conversations.hurry();
      if (store.getState().listFailure) lists.refresh();
    },
    setViewing(threadId) {
      if (threadId === conversations.viewing()) return;
      conversations.setViewing(threadId);
      outbox.endPause();
    },
    loadOlder: conversations.loadOlder,
    ...createDrafts(context, cache, outbox.send),
    send: outbox.send,
    retry: outbox.retry,
    discard: outbox.discard,
  };
}
