import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../state/hooks';
import { size, space, themedStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useGoBack } from '../useGoBack';
import { DeskContext } from './navigation';

interface ThreadHeaderProps {
  title: string;
  avatar?: ReactNode;
  actions?: ReactNode;
  /** The lines under the title. */
  children?: ReactNode;
}

export function ThreadHeader({ title, avatar, actions, children }: ThreadHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const goBack = useGoBack();
  const { listBeside } = use(DeskContext);
  return (
    <View style={[styles.header, listBeside && styles.inColumn]}>
      {!listBeside && <IconButton glyph={CaretLeftIcon} label={t('common.back')} onPress={goBack} />}
      {avatar && <View style={styles.avatar}>{avatar}</View>}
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

const useStyles = themedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderBottomWidth: size.hairline,
    borderBottomColor: palette.hairline,
  },
  inColumn: { paddingLeft: space.gutter },
  avatar: { marginRight: space.md },
  words: { flex: 1 },
}));
