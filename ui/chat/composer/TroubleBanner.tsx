import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/hooks';
import { space } from '../../../theme';
import { Banner } from '../../Banner';
import type { Trouble } from './useSend';

export function TroubleBanner({
  trouble,
  onDismiss,
}: {
  trouble: Trouble | null;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useWords();
  if (!trouble) return null;
  const settings = { label: t('chat.settings'), onPress: () => void openSettings() };
  return (
    <View style={styles.inset}>
      <Banner
        tone="danger"
        text={trouble.text}
        action={trouble.inSettings && Platform.OS !== 'web' ? settings : undefined}
        onDismiss={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.md, paddingVertical: space.xs } });
