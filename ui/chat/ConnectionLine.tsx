import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { corner, space, usePalette } from '../../theme';
import { chatSize } from '../../theme/chat';
import { Text } from '../Text';

const INK = { online: 'success', connecting: 'muted', offline: 'caution' } as const;

export function ConnectionLine(): ReactNode {
  const { t } = useWords();
  const connection = useConnection();
  const ink = INK[connection];
  return (
    <View role="status" aria-live="polite" style={styles.line}>
      <View style={[styles.dot, { backgroundColor: usePalette()[ink] }]} />
      <Text variant="note" color={ink} numberOfLines={1} style={styles.words}>
        {t(`chat.${connection}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: chatSize.statusDot, height: chatSize.statusDot, borderRadius: corner.pill },
  words: { flexShrink: 1 },
});
