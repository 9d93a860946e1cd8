// A member's one thread, with central control.
import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChatState, useOwnThreadId } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { chatSize } from '../../theme/chat';
import { RequireRole } from '../account/RequireRole';
import { ScreenGround } from '../Screen';
import { ConnectionLine } from './ConnectionLine';
import { NoticeOffer } from './NoticeOffer';
import { NotLoaded } from './NotLoaded';
import { SignedInChat } from './SignedInChat';
import { Thread } from './Thread';
import { ThreadHeader } from './ThreadHeader';

function OwnThread(): ReactNode {
  const { t } = useWords();
  const threadId = useOwnThreadId();
  const failure = useChatState(({ listFailure }) => listFailure);
  return (
    <ScreenGround>
      <View style={styles.column}>
        <ThreadHeader title={t('chat.control')} glyph={HeadsetIcon}>
          <ConnectionLine />
        </ThreadHeader>
        {threadId ? (
          <Thread threadId={threadId} recipient={t('chat.control')} banner={<NoticeOffer />} />
        ) : (
          <NotLoaded title={t('chat.notLoaded')} failure={failure} />
        )}
      </View>
    </ScreenGround>
  );
}

export function ChatScreen(): ReactNode {
  return (
    <RequireRole role="member">
      <SignedInChat member={<OwnThread />} />
    </RequireRole>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: chatSize.thread, alignSelf: 'center' },
});
