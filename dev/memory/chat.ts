// The real routes and socket over threads in memory. It acks every send, and control echoes a member
// for as long as no operator is connected to answer.
import { randomUUID } from 'node:crypto';
import fp from 'fastify-plugin';
import { chatApi } from '../../server/chat/api';
import { createHub } from '../../server/chat/hub';
import type { SendRequest } from '../../server/chat/store';
import { createMemoryChat } from './chatStore';

export const memoryChat = fp(async (app) => {
  const hub = createHub();
  const store = createMemoryChat(app.profiles, hub);
  const echoed = new Set<string>();

  function echo({ peer, threadId, text }: SendRequest): void {
    const operator = [...app.profiles.values()].find(({ role }) => role === 'control');
    if (!operator || peer.user.role === 'control' || hub.operators.size > 0) return;
    store.send({
      peer: { ...peer, user: { id: operator.userId, role: 'control', tokenHash: '' }, send() {} },
      clientId: randomUUID(),
      threadId,
      text: `Received: ${text ?? 'a photo'}`,
      photoId: null,
      ageMs: 0,
      needsAnswer: true,
    });
  }

  function sendAndEcho(request: SendRequest): void {
    const send: SendRequest['peer']['send'] = (ack) => {
      request.peer.send(ack);
      if (ack.type !== 'message.ack' || ack.status === 'failed' || echoed.has(ack.id)) return;
      echoed.add(ack.id);
      echo(request);
    };
    store.send({ ...request, peer: { ...request.peer, send } });
  }

  await app.register(chatApi, {
    hub,
    writer: { ...store, send: sendAndEcho },
    reader: store,
    photos: store,
    listTeam: async () =>
      (await store.threads()).map((thread) => ({
        ...app.profiles.get(thread.memberUserId)!,
        threadId: thread.id,
        thread,
      })),
  });
});
