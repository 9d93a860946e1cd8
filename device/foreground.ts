import { AppState } from 'react-native';

export function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** iOS is "inactive" under a permission prompt, which still counts as being in front. */
export function watchForeground(onChange: (foreground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state !== 'background'));
  return () => subscription.remove();
}
