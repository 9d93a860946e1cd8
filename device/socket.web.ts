import type { ChatSocket } from '@faodoi/core/chat/ports';

/** A browser can put no header on a handshake. */
export function openSocket(url: string, token: string): ChatSocket {
  return new WebSocket(`${url}?${new URLSearchParams({ token })}`);
}
