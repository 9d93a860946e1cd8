// A row reads its own crew and thread, so a message redraws one row of the thousand.
import { formatTime } from '@faodoi/core/time/format';
import { bangkokDayNumber } from '@faodoi/core/time/units';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useChatState } from '../../state/chat/hooks';
import { summarise } from '../../state/chat/summary';
import { useNow, useWords } from '../../state/hooks';
import { describeDelay } from '../../state/team/ages';
import { corner, size, space, themedStyles, usePalette, type ColorName } from '../../theme';
import { Badge } from '../Badge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CallButton, UnitAndPosition } from './CrewFacts';

interface CrewRowProps {
  threadId: string;
  open: boolean;
  /** Its place in its group's card. */
  first: boolean;
  last: boolean;
  onOpen: (threadId: string) => void;
}

interface TagProps {
  tone: 'accent' | 'caution' | 'danger';
  label: string;
  ground?: ColorName;
}

function Tag({ tone, label, ground }: TagProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[ground ?? `${tone}Wash`] }]}>
      <Text variant="fine" weight="strong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export const CrewRow = memo(function CrewRow({
  threadId,
  open,
  first,
  last,
  onOpen,
}: CrewRowProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useWords();
  const now = useNow();
  const crew = useChatState(({ crews }) => crews[threadId]);
  const thread = useChatState(({ threads }) => threads[threadId]);
  const failed = useChatState(({ outbox }) =>
    outbox.some((unsent) => unsent.threadId === threadId && unsent.status === 'failed'),
  );
  if (!crew) return null;

  const { lastMessage, waitingSince, unseenSince, unreadForControl: unread = 0 } = thread ?? {};
  const said = lastMessage && summarise(lastMessage, t);
  const today = lastMessage && bangkokDayNumber(Date.parse(lastMessage.createdAt)) === bangkokDayNumber(now);
  return (
    <View testID="crew" style={[styles.row, first && styles.first, last && styles.last, open && styles.open]}>
      <Touchable aria-current={open} onPress={() => onOpen(threadId)} style={styles.words}>
        <View style={styles.line}>
          <Text weight="strong" color="heading" numberOfLines={2} style={styles.fill}>
            {crew.fullName}
          </Text>
          {lastMessage && (
            <Text variant="fine">{formatTime(lastMessage.createdAt, today ? 'time' : 'day', language)}</Text>
          )}
        </View>
        <UnitAndPosition crew={crew} />
        {lastMessage && (
          <View style={styles.line}>
            <Text
              variant={unread > 0 ? 'label' : 'note'}
              color={unread > 0 ? 'heading' : 'body'}
              numberOfLines={1}
              style={styles.fill}
            >
              {lastMessage.senderRole === 'control' && `${t('team.fromControl')} `}
              {said}
            </Text>
            <Badge role="img" aria-label={t('chat.unread', { n: unread })} count={unread} />
          </View>
        )}
        {(waitingSince || unseenSince || failed) && (
          <View style={styles.tags}>
            {waitingSince && (
              <Tag
                tone="accent"
                ground={open ? 'card' : undefined}
                label={describeDelay('waiting', waitingSince, now, t)}
              />
            )}
            {unseenSince && <Tag tone="caution" label={describeDelay('unseen', unseenSince, now, t)} />}
            {failed && <Tag tone="danger" label={t('team.notSent')} />}
          </View>
        )}
      </Touchable>
      <CallButton crew={crew} urged={Boolean(unseenSince)} />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderTopWidth: size.hairline,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 0, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
  open: { backgroundColor: palette.accentWash },
  words: {
    flex: 1,
    gap: space.hair,
    paddingVertical: space.md,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.hair },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: corner.field,
  },
}));
