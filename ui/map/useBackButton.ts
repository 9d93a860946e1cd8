import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { onBack } from '../../device/backButton';

/** While this screen is in front and `close` is given, going back calls it and stays on the screen. */
export function useBackButton(close: (() => void) | null): void {
  useFocusEffect(useCallback(() => (close ? onBack(close) : undefined), [close]));
}
