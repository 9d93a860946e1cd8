import { readSeqOf, unreadFor } from '@faodoi/core/chat/marks';
import type { Message } from '@faodoi/core/contract/chat';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useChatState, useUserChat } from '../../../state/chat/hooks';
import { threadRows, type ThreadRow } from '../../../state/chat/threadRows';
import { useNow, useWords } from '../../../state/hooks';
import { EmptyState } from '../../EmptyState';
import { NotLoaded } from '../NotLoaded';
import { PhotoViewer } from '../photos/PhotoViewer';
import { MessageRow } from './MessageRow';
import { MessageScroller, type ScrollerHandle } from './MessageScroller';
import { NewestPill } from './NewestPill';
import { ThreadTop } from './ThreadTop';

const NONE: Message[] = [];

export function MessageList({ threadId }: { threadId: string }): ReactNode {
  const { t } = useWords();
  const now = useNow();
  const reader = useUserChat();
  const { engine, role } = reader;
  const marks = useChatState(({ threads }) => threads[threadId]);
  const conversation = useChatState(({ conversations }) => conversations[threadId]);
  const outbox = useChatState(
    useShallow((state) => state.outbox.filter((unsent) => unsent.threadId === threadId)),
  );
  const messages = conversation?.messages ?? NONE;

  const [unreadAfter] = useState(() => (marks && unreadFor(role, marks) > 0 ? readSeqOf(role, marks) : null));
  const rows = useMemo(
    () => threadRows({ messages, outbox, marks, reader, unreadAfter, now }),
    [messages, outbox, marks, reader, unreadAfter, now],
  );

  const scroller = useRef<ScrollerHandle>(null);
  const [openPhoto, setOpenPhoto] = useState<ThreadRow | null>(null);
  // The newest message when the reader scrolled away from it.
  const [leftAtSeq, setLeftAtSeq] = useState<number | null>(null);

  useEffect(
    () =>
      engine.subscribe((state, before) => {
        if (state.outbox.length > before.outbox.length) scroller.current?.showNewest();
      }),
    [engine],
  );

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.grow}>
        {marks?.lastSeq === 0 ? (
          <EmptyState
            glyph={ChatCircleTextIcon}
            title={t('chat.emptyTitle')}
            detail={t(role === 'member' ? 'chat.emptyForMember' : 'chat.emptyForControl')}
          />
        ) : (
          <NotLoaded title={t('chat.notLoaded')} failure={conversation?.failure?.code} />
        )}
      </ScrollView>
    );
  }

  const loadOlder = (): void => void engine.loadOlder(threadId);
  const mayLoadOlder = conversation?.hasOlder && !conversation.loading && !conversation.failure;
  return (
    <View style={styles.fill}>
      <MessageScroller
        ref={scroller}
        label={t('chat.messages')}
        rows={rows}
        renderRow={(row) => <MessageRow {...row} onOpenPhoto={setOpenPhoto} />}
        top={<ThreadTop conversation={conversation} onLoadOlder={loadOlder} />}
        onNearTop={() => mayLoadOlder && loadOlder()}
        onAtNewest={(atNewest) =>
          setLeftAtSeq((seq) => (atNewest ? null : (seq ?? messages.at(-1)?.seq ?? 0)))
        }
      />
      {leftAtSeq !== null && (
        <NewestPill
          count={
            messages.filter(({ seq, senderUserId }) => seq > leftAtSeq && senderUserId !== reader.userId)
              .length
          }
          onPress={() => scroller.current?.showNewest()}
        />
      )}
      {openPhoto && <PhotoViewer row={openPhoto} onClose={() => setOpenPhoto(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
