// Makes a row of equal steps a slider: by tap, by drag, by arrow keys and by a screen reader's swipes.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { space } from '../../../theme';

/** The place before the first step, where none is chosen. */
const NONE = -1;

interface StepSliderProps {
  label: string;
  steps: number;
  at: number;
  valueText: string;
  onScrub(step: number): void;
  children: ReactNode;
}

export function StepSlider({ label, steps, at, valueText, onScrub, children }: StepSliderProps): ReactNode {
  const [width, setWidth] = useState(1);
  const stepAt = (x: number): number => Math.max(0, Math.min(steps - 1, Math.floor((x / width) * steps)));
  const back = Math.max(NONE, at - 1);
  const forward = Math.min(steps - 1, at + 1);

  const touch = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-space.sm, space.sm])
      .failOffsetY([-space.gutter, space.gutter])
      .onUpdate(({ x }) => onScrub(stepAt(x))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(space.gutter)
      .onEnd(({ x }) => onScrub(stepAt(x) === at ? NONE : stepAt(x))),
  );
  const keys: Record<string, number> = {
    ...{ ArrowLeft: back, ArrowDown: back, ArrowRight: forward, ArrowUp: forward },
    ...{ Home: NONE, End: steps - 1 },
  };
  const keyboard = {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      const step = keys[event.key ?? ''];
      if (step === undefined) return;
      event.preventDefault();
      onScrub(step);
    },
  };

  return (
    <GestureDetector gesture={touch} touchAction="pan-y">
      <View
        {...keyboard}
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={steps}
        aria-valuenow={at + 1}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onScrub(nativeEvent.actionName === 'increment' ? forward : back)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ track: { flex: 1, cursor: 'pointer' } });
