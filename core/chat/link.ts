// Keeps one socket open. On a weak signal a socket dies without a word, so silence counts as a drop.
import { serverEventSchema, type ClientEvent, type ServerEvent } from '../contract/chatEvents';
import { SECOND } from '../time/units';
import type { Context } from './context';
import { parseJson } from './json';
import type { ChatSocket } from './ports';
import { backoffMs } from './task';

const IDLE_PING_MS = 25 * SECOND;
/** For a handshake, and for any answer to a frame. */
export const ANSWER_PATIENCE_MS = 15 * SECOND;
const QUICK_HANDSHAKE_MS = 2 * SECOND;

export interface Link {
  /** Connects now, unless a socket is open or opening. */
  connect(): void;
  send(event: ClientEvent): void;
  wake(): void;
  /** Gives up on the socket, and connects again after a backoff. */
  drop(): void;
}

interface LinkListener {
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  onDrop(): void;
}

export function createLink(context: Context, { onOpen, onEvent, onDrop }: LinkListener): Link {
  const { store, isOnline } = context;
  const timer = context.newTimer();
  const stopping = new AbortController();
  let socket: ChatSocket | undefined;
  let awaitingAnswer = false;
  let checkingSignIn = false;
  let failures = 0;
  let begunAt = 0;

  function close(): void {
    const closed = socket;
    socket = undefined;
    closed?.close();
  }

  function drop(): void {
    close();
    timer.set(backoffMs(failures++, context.random), connect);
    store.together(() => {
      store.set({ connection: isOnline() ? 'connecting' : 'offline', current: false });
      onDrop();
    });
  }

  function send(event: ClientEvent): void {
    if (!isOnline()) return;
    socket?.send(JSON.stringify(event));
    if (!awaitingAnswer) timer.set(ANSWER_PATIENCE_MS, drop);
    awaitingAnswer = true;
  }

  function heard(): void {
    awaitingAnswer = false;
    timer.set(IDLE_PING_MS, () => send({ type: 'ping' }));
  }

  function opened(): void {
    heard();
    store.together(() => {
      store.set({ connection: 'online' });
      onOpen();
    });
  }

  function received(data: unknown): void {
    heard();
    failures = 0;
    const event = serverEventSchema.safeParse(parseJson(String(data))).data;
    if (event) store.together(() => onEvent(event));
  }

  // A browser cannot see a handshake's 401. The API client ends the sign-in if this request gets one.
  async function checkSignIn(): Promise<void> {
    checkingSignIn = true;
    await context.api.send({ url: '/me', signal: stopping.signal }).catch(() => {});
    checkingSignIn = false;
  }

  function closed(): void {
    if (!isOnline() && !checkingSignIn) void checkSignIn();
    drop();
  }

  function connect(): void {
    if (socket || context.isStopped() || !store.getState().restored) return;
    const own = context.openSocket();
    socket = own;
    begunAt = context.now();
    timer.set(ANSWER_PATIENCE_MS, drop);
    own.addEventListener('open', () => own === socket && opened());
    own.addEventListener('message', ({ data }) => own === socket && received(data));
    own.addEventListener('error', () => own === socket && closed());
    own.addEventListener('close', () => own === socket && closed());
  }

  context.onStop(close);
  context.onStop(() => stopping.abort());
  return {
    connect,
    send,
    drop,
    wake() {
      if (isOnline()) return send({ type: 'ping' });
      // A handshake begun with no network may hang long after the network is back.
      if (failures > 0 || context.now() - begunAt > QUICK_HANDSHAKE_MS) close();
      failures = 0;
      connect();
    },
  };
}
