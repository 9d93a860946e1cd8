// The part of a thread that is drawn: the newest page, and one more each time the reader nears the top.
// However much the engine holds after a long catch-up, a thread opens with the same work.
import { readSeqOf, unreadFor } from '@faodoi/core/chat/marks';
import type { Conversation } from '@faodoi/core/chat/types';
import { PAGE_SIZE, type Message } from '@faodoi/core/contract/chat';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useNow } from '../hooks';
import { useChatState, useUserChat } from './hooks';
import { threadRows, type ThreadRow } from './threadRows';

const NONE: Message[] = [];

export interface ThreadView {
  rows: ThreadRow[];
  conversation: Conversation | undefined;
  hasOlder: boolean;
  /** How many messages others have sent since the reader scrolled up, or null while they are at the newest. */
  arrived: number | null;
  showOlder(): void;
  onNearTop(): void;
  onAtNewest(atNewest: boolean): void;
}

export function useThreadView(threadId: string): ThreadView {
  const now = useNow();
  const reader = useUserChat();
  const { engine, role, userId } = reader;
  const marks = useChatState(({ threads }) => threads[threadId]);
  const conversation = useChatState(({ conversations }) => conversations[threadId]);
  const outbox = useChatState(
    useShallow((state) => state.outbox.filter((unsent) => unsent.threadId === threadId)),
  );
  const held = conversation?.messages ?? NONE;

  const [unreadAfter] = useState(() => (marks && unreadFor(role, marks) > 0 ? readSeqOf(role, marks) : null));
  const [depth, setDepth] = useState(PAGE_SIZE);
  const [leftAtSeq, setLeftAtSeq] = useState<number | null>(null);
  const since = leftAtSeq === null ? NONE : held.filter(({ seq }) => seq > leftAtSeq);
  const undrawn = Math.max(0, held.length - since.length - depth);

  const rows = useMemo(() => {
    // The message above the first row decides that row's dividers.
    const above = Math.min(undrawn, 1);
    return threadRows({
      messages: held.slice(undrawn - above),
      outbox,
      marks,
      reader,
      unreadAfter,
      now,
    }).slice(above);
  }, [held, undrawn, outbox, marks, reader, unreadAfter, now]);

  function showOlder(): void {
    setDepth(Math.min(depth, held.length) + PAGE_SIZE);
    if (undrawn === 0) void engine.loadOlder(threadId);
  }

  return {
    rows,
    conversation,
    hasOlder: undrawn > 0 || conversation?.hasOlder === true,
    arrived: leftAtSeq === null ? null : since.filter(({ senderUserId }) => senderUserId !== userId).length,
    showOlder,
    onNearTop() {
      if (undrawn > 0 || (conversation?.hasOlder && !conversation.loading && !conversation.failure))
        showOlder();
    },
    onAtNewest: (atNewest) => setLeftAtSeq((seq) => (atNewest ? null : (seq ?? held.at(-1)?.seq ?? 0))),
  };
}
