// Our own dialog, because Alert.alert does nothing on the web.
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../state/hooks';
import { size, space, themedStyles } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  body?: string;
  confirm?: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. Escape and Android's back button cancel it. */
export function Dialog({ title, body, confirm, cancelLabel, onCancel, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay transparent label={title} onClose={onCancel}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.middle}
        keyboardShouldPersistTaps="handled"
      >
        <Card style={[styles.card, { marginTop: top, marginBottom: bottom }]}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {body !== undefined && <Text>{body}</Text>}
          {children}
          {confirm && <Button kind="main" {...confirm} />}
          <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  card: { width: '100%', maxWidth: size.dialog, padding: space.lg },
}));
