import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../state/services';
import { corner, motion, shadow, themedStyles } from '../../theme';
import { Grabber } from '../map/Grabber';
import { Detail, type DetailProps } from './Detail';

interface DetailSheetProps extends Omit<DetailProps, 'Scroller'> {
  heights: [resting: number, full: number];
}

/** The library's own background announces itself as a slider, in English. */
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

/** It has no backdrop, so the map above it can still be moved and tapped. */
export function DetailSheet({ heights: [resting, full], ...detail }: DetailSheetProps): ReactNode {
  const { view } = useServices().map;
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={useMemo(() => [resting, full], [resting, full])}
      enableDynamicSizing={false}
      enablePanDownToClose
      animationConfigs={motion.spring}
      handleComponent={Grabber}
      backgroundComponent={Background}
      onClose={view.deselect}
    >
      <Detail {...detail} Scroller={BottomSheetScrollView} />
    </BottomSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  background: {
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    backgroundColor: palette.card,
    ...shadow.floating,
  },
}));
