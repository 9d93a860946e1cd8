// The frame of every screen but the map: clear of the system's bars and the keyboard, at a readable width.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The ground alone, for a screen that lays itself out. */
export function ScreenGround({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  // Android draws edge to edge and no longer resizes the window for the keyboard, so both systems pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <SafeAreaView role="main" style={styles.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  /** Stays in view under the content: the screen's main button. */
  footer?: ReactNode;
  /** The content is a list that scrolls itself. */
  ownScroll?: boolean;
  children: ReactNode;
}

export function Screen({ footer, ownScroll, children, ...header }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <ScreenGround>
      <View style={styles.column}>
        <ScreenHeader {...header} />
      </View>
      {ownScroll ? (
        <View style={[styles.column, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </ScreenGround>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.ground },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: space.lg,
    padding: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
