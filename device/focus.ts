import { AccessibilityInfo, type View } from 'react-native';

/** Takes a screen reader to a view that has just appeared. The system itself returns it afterwards. */
export function lendFocus(view: View): () => void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  return () => {};
}
