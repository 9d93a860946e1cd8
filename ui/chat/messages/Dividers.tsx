import { formatTime } from '@faodoi/core/time/format';
import { bangkokDayNumber } from '@faodoi/core/time/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow, useWords } from '../../../state/hooks';
import { corner, size, space, themedStyles } from '../../../theme';
import { Text } from '../../Text';

export function DayDivider({ time }: { time: number }): ReactNode {
  const styles = useStyles();
  const { t, language } = useWords();
  const daysAgo = bangkokDayNumber(useNow()) - bangkokDayNumber(time);
  return (
    <View style={styles.day}>
      <Text variant="fine" weight="strong" color="body">
        {[t('chat.today'), t('chat.yesterday')][daysAgo] ?? formatTime(time, 'date', language)}
      </Text>
    </View>
  );
}

export function UnreadDivider(): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="fine" weight="strong" color="accent">
        {t('chat.unreadFromHere')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  day: {
    alignSelf: 'center',
    marginTop: space.gutter,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
    backgroundColor: palette.pressed,
  },
  unread: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.md },
  rule: { flex: 1, height: size.hairline, backgroundColor: palette.accent },
}));
