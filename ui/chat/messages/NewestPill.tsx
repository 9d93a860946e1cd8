import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countNew } from '../../../state/chat/announce';
import { useWords } from '../../../state/hooks';
import { shadow, space } from '../../../theme';
import { Button } from '../../Button';
import { IconButton } from '../../IconButton';

/** The way back down for a reader who has scrolled up, with a count of what has come since. */
export function NewestPill({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const { t } = useWords();
  const shared = { glyph: ArrowDownIcon, onPress };
  if (count > 0) return <Button {...shared} kind="main" label={countNew(count, t)} style={styles.pill} />;
  return <IconButton {...shared} kind="floating" label={t('chat.toLatest')} style={styles.arrow} />;
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', bottom: space.sm, alignSelf: 'center', ...shadow.floating },
  arrow: { position: 'absolute', bottom: space.sm, right: space.md },
});
