import { totalUnread } from '@faodoi/core/chat/marks';
import { useRouter } from 'expo-router';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChatState, useUserChat } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { corner, space, themedStyles } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SignedInChat } from './SignedInChat';

const DESTINATIONS = {
  member: { glyph: ChatCircleTextIcon, label: 'chat.open', path: '/chat' },
  control: { glyph: UsersThreeIcon, label: 'team.title', path: '/crews' },
} as const;

function Counting(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const router = useRouter();
  const { role } = useUserChat();
  const unread = useChatState(({ threads }) => totalUnread(role, threads));
  const unsent = useChatState(({ outbox }) => outbox.length);
  const { glyph, label, path } = DESTINATIONS[role];
  const words = [
    t(label),
    unread && t('chat.unread', { n: unread }),
    unsent && t('chat.unsent', { n: unsent }),
  ];
  return (
    <View>
      <IconButton
        kind="floating"
        glyph={glyph}
        label={words.filter(Boolean).join(', ')}
        badge={unread}
        onPress={() => router.navigate(path)}
      />
      {unsent > 0 && (
        <View style={styles.unsent}>
          <Icon glyph={ClockIcon} color="caution" filled />
        </View>
      )}
    </View>
  );
}

/** The map's way into the chat. It also shows that a report has not yet got through. */
export function ChatButton(): ReactNode {
  return <SignedInChat member={<Counting />} control={<Counting />} />;
}

const useStyles = themedStyles((palette) => ({
  unsent: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
}));
