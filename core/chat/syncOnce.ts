// One visit to the server, for a background task: sends the outbox, and learns what is unread.
import { createChatEngine } from './engine';
import type { ChatPorts } from './ports';
import type { ChatState } from './types';

function isSettled({ current, outbox, conversations }: ChatState): boolean {
  const caughtUp = Object.values(conversations).every(({ loading }) => !loading);
  return current && caughtUp && outbox.every(({ refusal }) => refusal);
}

/** Resolves with the last state once all is through, or at the limit. It may run beside the app's own engine. */
export async function syncOnce(ports: ChatPorts, limitMs: number): Promise<ChatState> {
  const engine = createChatEngine(ports);
  let limit: ReturnType<typeof setTimeout> | undefined;
  await new Promise<void>((resolve) => {
    limit = setTimeout(resolve, limitMs);
    engine.subscribe(() => isSettled(engine.getState()) && resolve());
    engine.start();
  });
  clearTimeout(limit);
  await engine.stop();
  return engine.getState();
}
