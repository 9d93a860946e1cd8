import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../state/services';
import { corner, shadow, size, space, themedStyles } from '../../theme';
import { Text } from '../Text';

const SHOWN_MS = 3500;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { toasts } = useServices();
  const { toast } = useStore(toasts);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => toasts.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  return (
    <View role="status" style={[styles.host, { marginBottom: bottom }]}>
      {toast && (
        <View style={styles.toast}>
          <Text variant="label" color="card" centered>
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  host: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: size.target + space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.card,
    backgroundColor: palette.heading,
    ...shadow.floating,
  },
}));
