// One conversation and its composer, the same for a member and for control.
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChatState, useConnection, useUserChat, useViewing } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { size, space, themedStyles } from '../../theme';
import { Banner } from '../Banner';
import { Composer } from './composer/Composer';
import { MessageList } from './messages/MessageList';

interface ThreadProps {
  threadId: string;
  recipient: string;
  /** Shown above the messages, unless the connection has something to say. */
  banner?: ReactNode;
}

export function Thread({ threadId, recipient, banner }: ThreadProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { engine } = useUserChat();
  const offline = useConnection() === 'offline';
  const behind = useChatState(({ conversations }) => {
    const conversation = conversations[threadId];
    return conversation?.failure?.of === 'latest' && conversation.messages.length > 0;
  });
  useViewing(threadId);

  function warning(): ReactNode {
    if (offline) {
      return <Banner tone="caution" glyph={WifiSlashIcon} text={t('chat.offlineDetail')} />;
    }
    if (!behind) return null;
    return (
      <Banner
        tone="caution"
        text={t('chat.behind')}
        action={{ label: t('common.retry'), onPress: engine.wake }}
      />
    );
  }

  return (
    <View style={styles.thread}>
      {/* The gap appears only beside a banner that draws something. */}
      <View style={styles.banner}>
        {warning() ?? banner}
        <View />
      </View>
      <MessageList threadId={threadId} />
      <Composer threadId={threadId} recipient={recipient} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  thread: { flex: 1 },
  banner: {
    gap: space.sm,
    paddingHorizontal: space.md,
    borderBottomWidth: size.hairline,
    borderBottomColor: palette.hairline,
  },
}));
