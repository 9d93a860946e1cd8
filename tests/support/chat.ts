// A bare chat client with no engine in it: frames in, frames out, and plain requests.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { ChatEngine, ChatState } from '@faodoi/core/chat/types';
import { historySchema, MAX_PAGE_SIZE, threadsSchema, type Message } from '@faodoi/core/contract/chat';
import { serverEventSchema } from '@faodoi/core/contract/chatEvents';
import sharp from 'sharp';
import { openChatSocket, photoForm } from '../../dev/chatDevice';

type Fields = Record<string, any>;

export function httpAs(url: string, { token }: { token: string }) {
  const request = (path: string, init: RequestInit = {}) =>
    fetch(url + path, { ...init, headers: { authorization: `Bearer ${token}`, ...init.headers } });
  const json = async (path: string): Promise<Fields> => (await request(path)).json();
  const history = async (threadId: string, query = '') =>
    historySchema.parse(await json(`/threads/${threadId}/messages?${query}`)).messages;
  const threads = async () => threadsSchema.parse(await json('/threads')).threads;
  return {
    request,
    json,
    history,
    threads,
    async wholeHistory(threadId: string) {
      const all: Message[] = [];
      for (;;) {
        const page = await history(threadId, `after=${all.at(-1)?.seq ?? 0}&limit=${MAX_PAGE_SIZE}`);
        if (page.length === 0) return all;
        all.push(...page);
      }
    },
    async upload(bytes: Buffer): Promise<Fields> {
      const response = await request('/photos', { method: 'POST', body: photoForm(new Blob([bytes])) });
      return { status: response.status, ...(await response.json()) };
    },
  };
}

export async function connectClient(url: string, user: { token: string }) {
  const socket = openChatSocket(url, user.token);
  const events: Fields[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('close', () => arrivals.emit('change'));
  socket.on('message', (data) => {
    events.push(serverEventSchema.parse(JSON.parse(String(data))));
    arrivals.emit('change');
  });
  await once(socket, 'open');

  const all = (match: Fields) =>
    events.filter((event) => Object.entries(match).every(([key, value]) => event[key] === value));
  const emit = (frame: Fields) => socket.send(JSON.stringify(frame));

  /** The nth event with these fields, whether it has come already or is yet to come. */
  async function heard(match: Fields, nth = 1): Promise<Fields> {
    while (all(match).length < nth) {
      if (socket.readyState === socket.CLOSED) throw new Error(`Closed before ${JSON.stringify(match)}`);
      await once(arrivals, 'change');
    }
    return all(match)[nth - 1]!;
  }

  return {
    ...httpAs(url, user),
    socket,
    events,
    closed,
    all,
    emit,
    heard,
    /** Resolves with the ack. */
    send(threadId: string, fields: Fields) {
      const match = { type: 'message.ack', clientId: fields.clientId ?? randomUUID() };
      emit({ type: 'message.send', clientId: match.clientId, threadId, ...fields });
      return heard(match, all(match).length + 1);
    },
    /** Resolves once everything that the server had already sent has come. */
    roundTrip() {
      emit({ type: 'ping' });
      return heard({ type: 'pong' }, all({ type: 'pong' }).length + 1);
    },
  };
}

export type ChatClient = Awaited<ReturnType<typeof connectClient>>;

/** A member's client, which knows its thread. */
export async function connectCrew<User extends { token: string }>(url: string, user: User) {
  const client = await connectClient(url, user);
  const threadId = (await client.threads())[0]!.id;
  return { ...client, user, threadId, say: (text: string) => client.send(threadId, { text }) };
}

export function plainPhoto(width = 64, height = 48, background = 'orange') {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

export function untilState(engine: ChatEngine, holds: (state: ChatState) => unknown) {
  return new Promise<ChatState>((resolve) => {
    const check = () => holds(engine.getState()) && (stop(), resolve(engine.getState()));
    const stop = engine.subscribe(check);
    check();
  });
}

export const countTo = (count: number, from = 1) => Array.from({ length: count }, (_, index) => from + index);
