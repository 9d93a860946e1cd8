// The threads and, for control, the crews: fetched once for each connection, and then kept live by events.
import { z } from 'zod';
import { threadSchema, threadsSchema, type Thread } from '../contract/chat';
import type { ServerEvent } from '../contract/chatEvents';
import { crewSchema, teamSchema, type TeamMember } from '../contract/team';
import { readRecord, type Cache } from './cache';
import type { Context } from './context';
import { revisionOf } from './marks';
import { without } from './state';
import { createTask } from './task';

const KEY = 'lists';
const listsSchema = z.object({
  threads: z.record(z.string(), threadSchema),
  crews: z.record(z.string(), crewSchema),
});
type ListState = z.infer<typeof listsSchema>;
type ListEvent = Extract<ServerEvent, { type: 'message.new' | 'thread.unread' | 'team.member' }>;

export interface Lists {
  restore(): Promise<void>;
  refresh(): void;
  apply(event: ListEvent): void;
}

function withThread(lists: ListState, thread: Thread): ListState {
  const known = lists.threads[thread.id];
  if (known && revisionOf(known) > revisionOf(thread)) return lists;
  return { crews: lists.crews, threads: { ...lists.threads, [thread.id]: thread } };
}

function withMember(lists: ListState, userId: string, member: TeamMember | null): ListState {
  if (member) {
    const { thread, ...crew } = member;
    return withThread({ threads: lists.threads, crews: { ...lists.crews, [thread.id]: crew } }, thread);
  }
  const gone = Object.values(lists.crews).find((crew) => crew.userId === userId)?.threadId;
  return gone ? { threads: without(lists.threads, gone), crews: without(lists.crews, gone) } : lists;
}

/** Safe to repeat, and to apply late. Undefined if the event is about a thread that the lists lack. */
function withEvent(lists: ListState, event: ListEvent): ListState | undefined {
  if (event.type === 'team.member') return withMember(lists, event.userId, event.member);
  const thread = lists.threads[event.threadId];
  if (!thread) return undefined;
  if (event.type === 'thread.unread') {
    const { type, threadId, ...marks } = event;
    return withThread(lists, { ...thread, ...marks });
  }
  const { type, ...lastMessage } = event;
  if (lastMessage.seq <= (thread.lastMessage?.seq ?? 0)) return lists;
  return withThread(lists, { ...thread, lastMessage, lastMessageAt: lastMessage.createdAt });
}

export function createLists(context: Context, cache: Cache): Lists {
  const { api, store, user } = context;
  /** Set while a fetch is wanted. Its answer may be older than these events, so they are applied to it again. */
  let heardMeanwhile: ListEvent[] | undefined;

  async function fetchLists(signal: AbortSignal): Promise<ListState> {
    const lists: ListState = { threads: {}, crews: {} };
    if (user.role === 'member') {
      const { threads } = await api.json(threadsSchema, { url: '/threads', signal });
      for (const thread of threads) lists.threads[thread.id] = thread;
    } else {
      for (const { thread, ...crew } of (await api.json(teamSchema, { url: '/team', signal })).members) {
        lists.threads[thread.id] = thread;
        lists.crews[thread.id] = crew;
      }
    }
    return lists;
  }

  async function replace(signal: AbortSignal): Promise<void> {
    const heard: ListEvent[] = (heardMeanwhile = []);
    let lists = await fetchLists(signal);
    if (signal.aborted) return;
    heardMeanwhile = undefined;
    for (const event of heard) {
      const next = withEvent(lists, event);
      if (next) lists = next;
      else heardMeanwhile = [];
    }
    cache.save(KEY, lists);
    void cache.flush(KEY);
    store.set({ ...lists, listed: true, current: context.isOnline(), listFailure: null });
  }

  const fetching = createTask(context, {
    next: (signal) => heardMeanwhile && replace(signal),
    onFailure: (listFailure) => store.set({ listFailure }),
  });

  function refresh(): void {
    heardMeanwhile = [];
    fetching.restart();
  }

  return {
    async restore() {
      const saved = await readRecord(context.storage, KEY, listsSchema);
      if (saved) store.set({ ...saved, listed: true });
    },
    refresh,
    apply(event) {
      const { threads, crews } = store.getState();
      const lists = withEvent({ threads, crews }, event);
      heardMeanwhile?.push(event);
      if (!lists) return heardMeanwhile ? undefined : refresh();
      if (store.getState().listed) cache.save(KEY, lists);
      store.set(lists);
    },
  };
}
