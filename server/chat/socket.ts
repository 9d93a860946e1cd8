// The /ws route: admits a signed-in user's socket, and at shutdown acks what was taken before it lets go.
import { CLOSE_CODES } from '@faodoi/core/contract/chatEvents';
import websocket from '@fastify/websocket';
import type { FastifyPluginAsync } from 'fastify';
import { LRUCache } from 'lru-cache';
import { createAllowance, type Allowance } from './allowance';
import { takeFrame } from './frames';
import { sendToCatchUp, type Hub } from './hub';
import { createPeer, type Peer } from './peer';
import type { ChatWriter } from './store';

/** The longest message, with every character escaped, is 24 kB. */
export const MAX_FRAME_BYTES = 64 * 1024;
const REMEMBERED_USERS = 20_000;

export const socketRoute: FastifyPluginAsync<{ hub: Hub; writer: ChatWriter }> = async (
  app,
  { hub, writer },
) => {
  // Kept by user, so that another socket or a reconnect gains nothing.
  const allowances = new LRUCache<string, Allowance>({ max: REMEMBERED_USERS, memoMethod: createAllowance });
  let closing = false;

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, clientTracking: false },
    // The socket closes by itself with the code that says why, such as 1009 for a frame over the limit.
    errorHandler: (err, _socket, request) => request.log.info({ err }, 'a socket failed'),
    async preClose() {
      closing = true;
      for (const peer of hub.all()) peer.stopListening();
      await writer.drained();
      sendToCatchUp(hub.all());
    },
  });

  app.get('/ws', { websocket: true, config: { access: 'signedIn' } }, (socket, { user, raw }) => {
    const peer: Peer = createPeer({
      user,
      socket,
      wire: raw.socket,
      allowance: allowances.memo(user.id),
      onFrame: (frame) => takeFrame(peer, frame, writer),
    });
    if (closing) return sendToCatchUp([peer]);
    socket.on('close', hub.add(peer));
    socket.on(
      'close',
      app.watchSession(user, () => peer.close(CLOSE_CODES.signedOut)),
    );
  });
};
