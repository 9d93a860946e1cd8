import { Platform } from 'react-native';
import { useIsWide } from '../../useIsWide';

/** A wide browser window, which has a keyboard at hand and no camera to point at a fire. */
export function useIsComputer(): boolean {
  return useIsWide() && Platform.OS === 'web';
}
