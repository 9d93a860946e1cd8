import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/hooks';
import { corner, space, usePalette } from '../../theme';
import { chatSize } from '../../theme/chat';
import { Icon, type Glyph } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useGoBack } from '../useGoBack';
import { DeskContext } from './navigation';

interface ThreadHeaderProps {
  title: string;
  glyph?: Glyph;
  actions?: ReactNode;
  /** The lines under the title. */
  children?: ReactNode;
}

export function ThreadHeader({ title, glyph, actions, children }: ThreadHeaderProps): ReactNode {
  const { t } = useWords();
  const { accentWash } = usePalette();
  const goBack = useGoBack();
  const { listBeside } = use(DeskContext);
  return (
    <View style={[styles.header, listBeside && styles.inColumn]}>
      {!listBeside && <IconButton glyph={CaretLeftIcon} label={t('common.back')} onPress={goBack} />}
      {glyph && (
        <View style={[styles.avatar, { backgroundColor: accentWash }]}>
          <Icon glyph={glyph} color="accent" filled />
        </View>
      )}
      <View style={styles.words}>
        <Text
          role="heading"
          aria-level={listBeside ? 2 : 1}
          weight="strong"
          color="heading"
          numberOfLines={1}
        >
          {title}
        </Text>
        {children}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  inColumn: { paddingLeft: space.gutter },
  avatar: {
    width: chatSize.avatar,
    height: chatSize.avatar,
    marginRight: space.md,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
