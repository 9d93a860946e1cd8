// What stands in a list's or a screen's place while it loads, or when there is nothing to show.
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWords } from '../state/hooks';
import { size, space, usePalette } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  /** Says what to do next. */
  detail?: string;
  action?: ButtonProps;
}

export function EmptyState({ glyph, title, detail, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.middle}>
      <Icon glyph={glyph} size="lg" color="muted" />
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="muted" centered style={styles.detail}>
          {detail}
        </Text>
      )}
      {action && <Button kind="main" {...action} style={styles.action} />}
    </View>
  );
}

export function Loading(): ReactNode {
  const { t } = useWords();
  return (
    <View style={styles.middle}>
      <ActivityIndicator size="large" color={usePalette().accent} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  detail: { maxWidth: size.dialog },
  action: { marginTop: space.sm, paddingHorizontal: space.lg },
});
