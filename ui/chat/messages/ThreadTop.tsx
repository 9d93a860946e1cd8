import type { Conversation } from '@faodoi/core/chat/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/hooks';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { Text } from '../../Text';

interface ThreadTopProps {
  conversation: Conversation;
  onLoadOlder: () => void;
}

/** Above the oldest row. Scrolling loads older pages by itself, so the button is for when that failed. */
export function ThreadTop({ conversation, onLoadOlder }: ThreadTopProps): ReactNode {
  const { t } = useWords();
  const { loading, failure } = conversation;
  return (
    <View style={styles.top}>
      {failure?.of === 'older' && (
        <Text role="alert" variant="note" color="caution" centered>
          {t(`errors.${failure.code}`)}
        </Text>
      )}
      <Button kind="link" label={t('chat.loadOlder')} busy={loading === 'older'} onPress={onLoadOlder} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', paddingTop: space.sm, paddingHorizontal: space.gutter },
});
