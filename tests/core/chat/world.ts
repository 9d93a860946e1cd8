// The engine against the in-memory backend's own logic, with no sockets between them, so that time can be faked.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { ApiError } from '@faodoi/core/api/ApiError';
import type { ApiRequest } from '@faodoi/core/api/client';
import { createChatEngine } from '@faodoi/core/chat/engine';
import type { ChatPorts } from '@faodoi/core/chat/ports';
import type { Profile, Role } from '@faodoi/core/contract/accounts';
import { photoPathOf } from '@faodoi/core/contract/chat';
import { onTestFinished, vi } from 'vitest';
import { createMemoryDisk } from '../../../dev/chatDevice';
import { createMemoryChat } from '../../../dev/memory/chatStore';
import { takeFrame } from '../../../server/chat/frames';
import { createHub } from '../../../server/chat/hub';
import type { Peer } from '../../../server/chat/peer';

type User = ChatPorts['user'];

export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
export const PHOTO = { uri: 'data:image/jpeg;base64,AAAA', width: 1600, height: 1200, bytes: 400_000 };

function peerOf({ userId, role }: User, sendFrame: (frame: string) => void = () => {}): Peer {
  const send = (event: object) => sendFrame(JSON.stringify(event));
  return { user: { id: userId, role, tokenHash: '' }, send, sendFrame, stopListening() {}, close() {} };
}

export async function createWorld() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const profiles = new Map<string, Profile>();
  const hub = createHub();
  const server = createMemoryChat(profiles, hub);

  async function addUser(role: Role) {
    const user = { userId: randomUUID(), role };
    profiles.set(user.userId, {
      ...user,
      fullName: role,
      unit: 'Hot',
      phone: '0800000001',
      lastLocation: null,
    } as Profile);
    return { ...user, threadId: (await server.threads([user.userId]))[0]?.id ?? '' };
  }

  const team = async () =>
    (await server.threads()).map((thread) => ({
      ...profiles.get(thread.memberUserId)!,
      threadId: thread.id,
      thread,
    }));

  function createDevice(user: User, disk = createMemoryDisk()) {
    /** `refused` fails at once. `silent` swallows everything, and `deaf` only what the server sends. */
    const network = { mode: 'up' as 'up' | 'refused' | 'silent' | 'deaf', httpDelayMs: 0, httpFails: false };
    const sockets: { openedAt: number; cut(): void }[] = [];
    const frames: Record<string, unknown>[] = [];
    const requests: ApiRequest[] = [];
    const uploads: (ApiRequest & { finish(photoId?: string): Promise<void>; fail(error: ApiError): void })[] =
      [];

    function openSocket() {
      const events = new EventEmitter();
      const peer = peerOf(
        user,
        (data) => network.mode === 'up' && queueMicrotask(() => events.emit('message', { data })),
      );
      let leave = () => {};
      const cut = () => (leave(), void events.emit('close'));
      sockets.push({ openedAt: Date.now(), cut });
      queueMicrotask(() => {
        if (network.mode === 'refused') cut();
        if (network.mode !== 'up') return;
        leave = hub.add(peer);
        events.emit('open');
      });
      return {
        addEventListener: (type: string, listener: (event: object) => void) => void events.on(type, listener),
        close: () => leave(),
        send(frame: string) {
          frames.push(JSON.parse(frame));
          if (network.mode === 'up' || network.mode === 'deaf')
            queueMicrotask(() => takeFrame(peer, frame, server));
        },
      };
    }

    function upload(request: ApiRequest) {
      return new Promise((resolve, fail) => {
        const photo = {
          digest: randomUUID(),
          width: 1600,
          height: 1200,
          files: { full: Buffer.of(), thumbnail: Buffer.of() },
        };
        async function finish(sweptId?: string) {
          const photoId = sweptId ?? (await server.save(user.userId, photo));
          resolve({ photoId, photoPath: photoPathOf(photoId), photoWidth: 1600, photoHeight: 1200 });
          await pass();
        }
        uploads.push({ ...request, finish, fail });
      });
    }

    async function answer(request: ApiRequest) {
      const { url, params } = request;
      requests.push(request);
      if (network.mode !== 'up' || network.httpFails) throw new ApiError('offline');
      if (url === '/photos') return upload(request);
      if (url === '/team') return { members: await team() };
      if (url === '/threads') return { threads: await server.threads([user.userId]) };
      return url === '/me' ? {} : { messages: await server.history(url.split('/')[2]!, params) };
    }

    const api = {
      send: answer,
      async json(schema, request) {
        const body = schema.parse(await answer(request));
        if (network.httpDelayMs) await new Promise((resolve) => setTimeout(resolve, network.httpDelayMs));
        return body;
      },
    } as ChatPorts['api'];
    const ports: ChatPorts = {
      user,
      api,
      openSocket,
      ...disk,
      now: () => Date.now(),
      newId: randomUUID,
      random: () => 0.5,
    };
    const engine = createChatEngine(ports);
    onTestFinished(engine.stop);

    return {
      ...engine,
      ports,
      disk,
      network,
      sockets,
      frames,
      requests,
      uploads,
      texts: (threadId: string) =>
        engine.getState().conversations[threadId]?.messages.map(({ text }) => text),
      unsent: () => engine.getState().outbox.map(({ text, status }) => `${text}: ${status}`),
      idOf: (text: string) => engine.getState().outbox.find((message) => message.text === text)!.clientId,
      async say(threadId: string, text: string, photo?: typeof PHOTO) {
        const problem = await engine.send(threadId, { text, photo });
        await pass();
        return problem;
      },
      async goOffline() {
        network.mode = 'refused';
        sockets.at(-1)?.cut();
        await pass();
      },
      async goOnline() {
        network.mode = 'up';
        engine.wake();
        await pass();
      },
    };
  }

  const [member, operator] = [await addUser('member'), await addUser('control')];
  return {
    member,
    operator,
    hub,
    profiles,
    addUser,
    team,
    createDevice,
    threadId: member.threadId,
    async startDevice(user: User, { disk = createMemoryDisk(), offline = false } = {}) {
      const device = createDevice(user, disk);
      if (offline) device.network.mode = 'refused';
      device.start();
      await pass();
      return device;
    },
    /** Sends from some other device of that user. */
    async post(user: User, texts: unknown[], threadId = member.threadId) {
      for (const text of texts) {
        takeFrame(
          peerOf(user),
          JSON.stringify({ type: 'message.send', clientId: randomUUID(), threadId, text: String(text) }),
          server,
        );
      }
      await pass();
    },
    stored: (threadId = member.threadId) => server.history(threadId, { limit: Infinity }),
    storedTexts: async (threadId = member.threadId) =>
      (await server.history(threadId, { limit: Infinity })).map(({ text }) => text),
  };
}
