// The screen lays itself out by its own size, not the window's, so it also serves as a column of the desk.
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { size } from '../../theme';
import { mapScreen } from '../../theme/mapScreen';

export interface MapLayout {
  measured: boolean;
  height: number;
  insets: EdgeInsets;
  /** The side column's width, or null where the panel lies along the bottom. */
  column: number | null;
  tall: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

export function useMapLayout(): MapLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [own, setOwn] = useState<{ width: number; height: number }>();
  const { width, height } = own ?? window;
  const { sideways } = mapScreen;
  const narrowColumn = height < sideways.below && width >= sideways.from ? sideways.column : null;
  return {
    measured: own !== undefined,
    height,
    insets,
    column: narrowColumn ?? (width >= size.wideFrom ? size.sideColumn : null),
    tall: height / Math.max(1, window.fontScale) >= mapScreen.tallFrom,
    // A browser measures a screen as nothing while another lies over it.
    onLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setOwn(layout),
  };
}

export function useMeasuredHeight(estimate: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(estimate);
  return [height, ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)];
}
