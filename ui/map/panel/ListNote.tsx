import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { space } from '../../../theme';
import { Loading } from '../../EmptyState';
import { Text, type TextProps } from '../../Text';

export function ListNote(props: TextProps): ReactNode {
  return <Text variant="note" {...props} style={styles.note} />;
}

/** In an empty list's place. Like the banner, it says "No hotspots" only where the data vouches for that. */
export function NothingListed({ reading, pending }: { reading: Reading; pending: boolean }): ReactNode {
  const { t } = useWords();
  if (pending && (reading.scene || !reading.trouble)) return <Loading />;
  if (reading.isClear) return <ListNote>{t('panel.nothingSeen')}</ListNote>;
  return <ListNote>{t(reading.count === null ? 'panel.nothingKnown' : 'panel.nothingToList')}</ListNote>;
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.gutter, paddingVertical: space.sm } });
