import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useChatState, useUserChat } from '../../../state/chat/hooks';
import type { ThreadRow } from '../../../state/chat/threadRows';
import { useThreadView } from '../../../state/chat/useThreadView';
import { useWords } from '../../../state/hooks';
import { EmptyState } from '../../EmptyState';
import { NotLoaded } from '../NotLoaded';
import { PhotoViewer } from '../photos/PhotoViewer';
import { MessageRow } from './MessageRow';
import { MessageScroller, type ScrollerHandle } from './MessageScroller';
import { NewestPill } from './NewestPill';
import { ThreadTop } from './ThreadTop';

export function MessageList({ threadId }: { threadId: string }): ReactNode {
  const { t } = useWords();
  const { engine, role } = useUserChat();
  const isEmpty = useChatState(({ threads }) => threads[threadId]?.lastSeq === 0);
  const { rows, conversation, hasOlder, showOlder, onNearTop, arrived, onAtNewest } = useThreadView(threadId);
  const scroller = useRef<ScrollerHandle>(null);
  const [openPhoto, setOpenPhoto] = useState<ThreadRow | null>(null);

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
        {isEmpty ? (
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

  return (
    <View style={styles.fill}>
      <MessageScroller
        ref={scroller}
        label={t('chat.messages')}
        rows={rows}
        renderRow={(row) => <MessageRow {...row} onOpenPhoto={setOpenPhoto} />}
        top={
          conversation && hasOlder ? <ThreadTop conversation={conversation} onLoadOlder={showOlder} /> : null
        }
        onNearTop={onNearTop}
        onAtNewest={onAtNewest}
      />
      {arrived !== null && <NewestPill count={arrived} onPress={() => scroller.current?.showNewest()} />}
      {openPhoto && <PhotoViewer row={openPhoto} onClose={() => setOpenPhoto(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
