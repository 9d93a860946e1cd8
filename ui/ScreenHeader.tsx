import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../state/hooks';
import { space } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

export interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  /** Buttons at the end of the title's row. */
  actions?: ReactNode;
}

/** A title is large already, and at twice its size one word would not fit a small phone. */
const TITLE_MAX_SCALE = 1.25;

export function ScreenHeader({ title, onBack, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useWords();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton glyph={CaretLeftIcon} label={t('common.back')} onPress={onBack ?? goBack} />
      <Text
        role="heading"
        aria-level={1}
        variant="title"
        maxFontSizeMultiplier={TITLE_MAX_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  title: { flex: 1 },
});
