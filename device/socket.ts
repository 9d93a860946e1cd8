import type { ChatSocket } from '@faodoi/core/chat/ports';

/** React Native's WebSocket takes headers, which the browser's types know nothing of. */
type SocketWithHeaders = new (url: string, protocols: undefined, options: { headers: object }) => WebSocket;

export function openSocket(url: string, token: string): ChatSocket {
  const headers = { Authorization: `Bearer ${token}` };
  return new (WebSocket as SocketWithHeaders)(url, undefined, { headers });
}
