// The panel along the bottom of a phone. Its head is always there, and its body is pulled up from under it.
import { useEffect, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useWords } from '../../../state/hooks';
import { corner, motion, shadow, space, themedStyles } from '../../../theme';
import { Grabber } from '../Grabber';
import type { MapLayout } from '../useMapLayout';
import { Coverable } from './Coverable';
import { Headline } from './Headline';
import { Legend } from './Legend';
import { PanelBody, type PanelBodyProps } from './PanelBody';
import { SmallPrint } from './SmallPrint';

const STOPS = ['folded', 'half', 'full'] as const;
export type PanelStop = (typeof STOPS)[number];

/** A flick lands where the finger would have been this many seconds later. */
const FLICK_S = 0.2;

interface FoldingPanelProps extends PanelBodyProps {
  layout: MapLayout;
  stop: PanelStop;
  /** Of the whole panel, at each stop. */
  heights: Record<PanelStop, number>;
  covered: boolean;
  onStop(stop: PanelStop): void;
  onHeadLayout(event: LayoutChangeEvent): void;
}

export function FoldingPanel({
  layout,
  stop,
  heights,
  covered,
  onStop,
  onHeadLayout,
  ...body
}: FoldingPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { reading } = body;
  const open = stop !== 'folded';
  const bodyAt = (at: PanelStop): number => Math.max(0, heights[at] - heights.folded);
  const resting = bodyAt(stop);

  const [dragging, setDragging] = useState(false);
  const pulled = useSharedValue(resting);
  const pulledStyle = useAnimatedStyle(() => ({ height: pulled.get() }));
  useEffect(() => {
    if (!dragging) pulled.set(withSpring(resting, motion.spring));
  }, [dragging, pulled, resting]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-space.sm, space.sm])
    .onStart(() => setDragging(true))
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, Math.min(bodyAt('full'), resting - translationY))))
    .onEnd(({ translationY, velocityY }) => {
      const miss = (at: PanelStop): number =>
        Math.abs(resting - translationY - velocityY * FLICK_S - bodyAt(at));
      onStop(STOPS.reduce((best, at) => (miss(at) < miss(best) ? at : best)));
    })
    // A mouse that ends a drag also clicks, and that click must find the drag still going.
    .onFinalize(() => setTimeout(() => setDragging(false)));

  return (
    <Coverable role="region" aria-label={t('panel.title')} covered={covered} style={styles.panel}>
      <GestureDetector gesture={drag}>
        <View
          onLayout={onHeadLayout}
          style={!open && { paddingBottom: Math.max(layout.insets.bottom, space.sm) }}
        >
          <Grabber />
          <Headline
            brief={!layout.tall}
            reading={reading}
            fold={{ open, toggle: () => dragging || onStop(open ? 'folded' : 'half') }}
          />
          {(layout.tall || !open) && <Legend reading={reading} />}
          {!open && <SmallPrint reading={reading} brief={!layout.tall} />}
        </View>
      </GestureDetector>
      <Animated.View style={[styles.window, pulledStyle]}>
        {(open || dragging) && (
          <View style={{ height: dragging ? bodyAt('full') : resting, paddingBottom: layout.insets.bottom }}>
            <PanelBody {...body} />
          </View>
        )}
      </Animated.View>
    </Coverable>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    backgroundColor: palette.card,
    ...shadow.floating,
  },
  window: { overflow: 'hidden' },
}));
