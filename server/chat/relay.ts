// Brings in what other processes stored. A notification is "thread seq", or the thread alone for a read mark.
import type { FastifyInstance } from 'fastify';
import type { Delivery } from './delivery';
import { sendToCatchUp, type Hub } from './hub';
import { createLane } from '../db/lane';
import { threadsSince } from './threads';

interface RelayParts {
  hub: Hub;
  delivery: Delivery;
  /** Resolves when this process's write under way has been delivered. */
  ownWrite(): Promise<void>;
}

export async function startRelay(
  app: FastifyInstance,
  { hub, delivery, ownWrite }: RelayParts,
): Promise<void> {
  const notifications = createLane<string>({
    async run(payloads) {
      // Our own notification can outrun our write's answer, which needs no second query.
      await ownWrite();
      const behind = new Map<string, number>();
      for (const payload of payloads) {
        const [threadId = '', seq = Infinity] = payload.split(' ');
        const delivered = delivery.deliveredSeq(threadId);
        if (Number(seq) > delivered) behind.set(threadId, delivered);
      }
      if (behind.size > 0) delivery.deliver(await threadsSince(app.db, behind));
    },
    giveUp(_payloads, err) {
      app.log.error({ err }, 'could not read new messages');
      sendToCatchUp(hub.all());
    },
  });

  await delivery.skipToPresent();
  app.bus.subscribe('chat', notifications.add);
  app.bus.onResume(() => delivery.skipToPresent().finally(() => sendToCatchUp(hub.all())));
}
