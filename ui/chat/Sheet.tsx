// A task over the screen, with a body that fills it: the whole screen on a phone, a card on a desk.
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../state/hooks';
import { corner, size, space, themedStyles } from '../../theme';
import { chatSize } from '../../theme/chat';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';
import { Text } from '../Text';
import { useIsWide } from '../useIsWide';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.sheet, wide ? styles.card : { paddingTop: top, paddingBottom: bottom }]}>
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton glyph={XIcon} label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
  sheet: { flex: 1, width: '100%', backgroundColor: palette.ground },
  card: {
    maxWidth: size.readable,
    maxHeight: chatSize.sheetHeight,
    margin: space.lg,
    padding: space.sm,
    borderRadius: corner.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.gutter },
  title: { flex: 1 },
}));
