// One thread's messages: restored from the device, caught up from the server, and paged backwards.
import { ApiError } from '../api/ApiError';
import { historySchema, MAX_PAGE_SIZE, PAGE_SIZE, type Message } from '../contract/chat';
import { readRecord, type Cache } from './cache';
import type { Context } from './context';
import { mergeMessages, missingPage, unbrokenSeq, type Page } from './history';
import { without } from './state';
import { createTask, failureOf, type Task } from './task';
import type { Conversation } from './types';

export const HISTORY_PREFIX = 'history.';

export interface OpenConversation {
  restored: Promise<void>;
  catchUp: Task;
  /** The highest number up to which nothing is missing, or 0 while that is in doubt. */
  unbroken(): number;
  /** For a new connection. A server restored from a backup gives old numbers to new messages. */
  doubt(): void;
  add(message: Message): void;
  /** Resolves once what is held has been written. */
  saved(): Promise<void>;
  loadOlder(): Promise<void>;
  /** Takes it off the screen and the device. */
  forget(): void;
}

export function openConversation(context: Context, cache: Cache, threadId: string): OpenConversation {
  const { api, store } = context;
  const key = HISTORY_PREFIX + threadId;
  const closing = new AbortController();
  let held: Conversation = { messages: [], hasOlder: false, loading: 'latest', failure: null };
  /** Undefined until it is known where the messages held begin. */
  let unbroken: number | undefined;
  /** A held message that the server must show it still has. The next catch-up starts with it. */
  let anchor: Message | undefined;
  let isRestored = false;

  function show(change: Partial<Conversation>): void {
    const first = (change.messages ?? held.messages)[0];
    held = { ...held, ...change, hasOlder: first !== undefined && first.seq > 1 };
    if (closing.signal.aborted) return;
    store.set({ conversations: { ...store.getState().conversations, [threadId]: held } });
  }

  function take(arrivals: Message[], change?: Partial<Conversation>): void {
    const messages = mergeMessages(held.messages, arrivals);
    if (unbroken !== undefined) {
      unbroken = unbrokenSeq(messages, unbroken);
      cache.save(key, { messages: messages.slice(-PAGE_SIZE) });
    }
    show({ messages, ...change });
  }

  async function fetchPage(params: Page, signal: AbortSignal): Promise<Message[]> {
    const { messages } = await api.json(historySchema, {
      url: `/threads/${threadId}/messages`,
      params,
      signal,
    });
    if (signal.aborted) throw new ApiError('cancelled');
    return messages;
  }

  async function fetchMissing(page: Page, signal: AbortSignal): Promise<void> {
    if (!held.loading) show({ loading: 'latest' });
    const arrivals = await fetchPage(page, signal);
    if (!arrivals[0]) throw new ApiError('bad_response');
    unbroken ??= Math.min(arrivals[0].seq, held.messages[0]?.seq ?? Infinity) - 1;
    take(arrivals);
    void cache.flush(key);
  }

  async function fetchFromAnchor({ seq }: Message, signal: AbortSignal): Promise<void> {
    const doubted = held.messages.filter(
      (message) => message.seq >= seq && message.seq < seq + MAX_PAGE_SIZE,
    );
    if (!held.loading) show({ loading: 'latest' });
    const arrivals = await fetchPage({ after: seq - 1, limit: MAX_PAGE_SIZE }, signal);
    anchor = undefined;
    if (doubted.every((message) => arrivals[message.seq - seq]?.id === message.id)) {
      return take(arrivals);
    }
    unbroken = undefined;
    cache.save(key, undefined);
    show({ messages: [] });
  }

  const catchUp = createTask(context, {
    next(signal) {
      const { threads, current } = store.getState();
      const thread = threads[threadId];
      if (!isRestored || !thread) return undefined;
      const { lastMessage } = thread;
      if (current && lastMessage?.id === anchor?.id && lastMessage?.senderUserId === anchor?.senderUserId)
        anchor = undefined;
      if (anchor) return fetchFromAnchor(anchor, signal);
      if (thread.lastSeq === 0) unbroken ??= unbrokenSeq(held.messages, 0);
      const page = missingPage(held.messages, unbroken, thread.lastSeq);
      if (page) return fetchMissing(page, signal);
      if (held.loading === 'latest') show({ loading: null });
      if (held.failure?.of === 'latest') show({ failure: null });
      return undefined;
    },
    onFailure: (code) => show({ loading: null, failure: { of: 'latest', code } }),
  });

  async function restore(): Promise<void> {
    const saved = (await readRecord(context.storage, key, historySchema))?.messages ?? [];
    isRestored = true;
    // The catch-up fetches the saved page again, since a purge may have blanked some of it.
    anchor = saved[0];
    if (anchor) unbroken = anchor.seq - 1;
    show({ messages: mergeMessages(saved, held.messages) });
    catchUp.hurry();
  }

  context.onStop(() => closing.abort());
  show({});
  return {
    restored: restore(),
    catchUp,
    unbroken: () => (anchor ? 0 : (unbroken ?? 0)),
    doubt() {
      anchor ??= held.messages.find(({ seq }) => seq === unbroken);
    },
    add(message) {
      // The ack of a repeat can be for a message far back, which belongs to an older page.
      if (message.seq <= (unbroken ?? 0) && message.seq < (held.messages[0]?.seq ?? 0)) return;
      take([message]);
      catchUp.ensure();
    },
    saved: () => cache.flush(key),
    async loadOlder() {
      if (held.loading === 'older' || !held.hasOlder) return;
      show({ loading: 'older', failure: null });
      try {
        take(await fetchPage({ before: held.messages[0]?.seq, limit: PAGE_SIZE }, closing.signal), {
          loading: null,
        });
      } catch (error) {
        show({ loading: null, failure: { of: 'older', code: failureOf(error) } });
      }
    },
    forget() {
      closing.abort();
      catchUp.cancel();
      cache.save(key, undefined);
      store.set({ conversations: without(store.getState().conversations, threadId) });
    },
  };
}
