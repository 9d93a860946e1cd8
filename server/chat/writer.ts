// Stores messages and read marks in batches. The ack and local delivery follow the commit at once.
import { CLOSE_CODES } from '@faodoi/core/contract/chatEvents';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { createLane } from '../db/lane';
import { Refusal } from '../http/Refusal';
import type { Delivery } from './delivery';
import { refuse } from './frames';
import type { Peer } from './peer';
import { toMessage } from './rows';
import { appendMessages, markRead } from './statements';
import type { ChatWriter, ReadRequest, SendRequest } from './store';

export function createWriter(
  app: FastifyInstance,
  messagePool: Pool,
  delivery: Delivery,
): ChatWriter & { turn(): Promise<void> } {
  const cutOff = new WeakSet<Peer>();

  // Nothing later from these sockets may be stored, or it would pass what failed. They reconnect and resend in order.
  function giveUp(batch: { peer: Peer }[], err: unknown): void {
    app.log.error({ err }, 'could not write to the chat');
    for (const peer of new Set(batch.map((request) => request.peer))) {
      cutOff.add(peer);
      peer.close(CLOSE_CODES.unavailable);
    }
  }

  const messages = createLane<SendRequest>({
    async run(requests) {
      const batch = requests.filter(({ peer }) => !cutOff.has(peer));
      if (batch.length === 0) return;
      const rows = await appendMessages(messagePool, batch, app.now());
      delivery.deliver(rows.filter((row) => row.thread_key !== null));
      rows.forEach((row, index) => {
        const { peer, clientId } = batch[index]!;
        if (row.refusal === null) peer.send({ type: 'message.ack', ...toMessage(row) });
        else refuse(peer, new Refusal(row.refusal), clientId);
      });
    },
    giveUp,
  });

  const marks = createLane<ReadRequest>({
    async run(requests) {
      for (const { peer, refusal } of await markRead(app.pool, requests, app.now()))
        refuse(peer, new Refusal(refusal));
    },
    giveUp,
  });

  return {
    send: messages.add,
    markRead: marks.add,
    turn: messages.turn,
    drained: () => Promise.all([messages.drained(), marks.drained()]),
  };
}
