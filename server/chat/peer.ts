// One open socket: paces what it sends us, and drops it when it stops answering or stops reading.
import type { Writable } from 'node:stream';
import type { ServerEvent } from '@faodoi/core/contract/chatEvents';
import { SECOND } from '@faodoi/core/time/units';
import type { WebSocket } from '@fastify/websocket';
import type { SignedInUser } from '../accounts/sessions';
import type { Allowance } from './allowance';

export const HEARTBEAT_MS = 25 * SECOND;
/** A pong can sit behind a photo on a weak link, so one missed beat proves nothing. */
const MAX_SILENT_BEATS = 2;
/** One burst can queue megabytes for a good reader, so it is staying behind that marks a slow one. */
const LAG = { bytes: 1024 * 1024, forMs: 5 * SECOND, maxBytes: 8 * 1024 * 1024 };
const CLOSE_PATIENCE_MS = 2 * SECOND;

export interface Peer {
  user: SignedInUser;
  send(event: ServerEvent): void;
  /** For an event that was serialised once for many. */
  sendFrame(frame: string): void;
  /** Takes no more frames. Those that were waiting get no ack, so the client sends them again. */
  stopListening(): void;
  close(code: number): void;
}

interface PeerParts {
  user: SignedInUser;
  socket: WebSocket;
  /** The connection under the socket. */
  wire: Writable;
  allowance: Allowance;
  onFrame(frame: string): void;
}

export function createPeer({ user, socket, wire, allowance, onFrame }: PeerParts): Peer {
  const waiting: string[] = [];
  let pacing: NodeJS.Timeout | undefined;
  let silentBeats = 0;
  let laggingSince: number | undefined;

  function takeWaiting(): void {
    pacing = undefined;
    silentBeats = 0;
    while (waiting.length > 0) {
      const wait = allowance();
      if (wait > 0) {
        // TCP holds the rest back at the sender, so it costs us no memory.
        socket.pause();
        pacing = setTimeout(takeWaiting, wait);
        return;
      }
      onFrame(waiting.shift()!);
    }
    if (socket.isPaused) socket.resume();
  }

  function receive(data: Buffer): void {
    waiting.push(data.toString());
    if (!pacing) takeWaiting();
  }

  function stopListening(): void {
    clearTimeout(pacing);
    socket.off('message', receive).resume();
  }

  function isTooSlow(): boolean {
    const now = performance.now();
    laggingSince = socket.bufferedAmount > LAG.bytes ? (laggingSince ?? now) : undefined;
    return socket.bufferedAmount > LAG.maxBytes || now - (laggingSince ?? now) > LAG.forMs;
  }

  function sendFrame(frame: string): void {
    if (socket.readyState !== socket.OPEN) return;
    if (!wire.writableCorked) {
      if (isTooSlow()) return socket.terminate();
      // The frames of one batch leave in one write.
      wire.cork();
      queueMicrotask(() => wire.uncork());
    }
    socket.send(frame);
  }

  const heartbeat = setInterval(
    () => (silentBeats++ < MAX_SILENT_BEATS ? socket.ping() : socket.terminate()),
    HEARTBEAT_MS,
  );
  socket.on('message', receive);
  socket.on('pong', () => (silentBeats = 0));
  socket.on('close', () => {
    clearInterval(heartbeat);
    clearTimeout(pacing);
  });

  return {
    user,
    send: (event) => sendFrame(JSON.stringify(event)),
    sendFrame,
    stopListening,
    close(code) {
      stopListening();
      socket.close(code);
      setTimeout(() => socket.terminate(), CLOSE_PATIENCE_MS).unref();
    },
  };
}
