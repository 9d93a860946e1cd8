// One choice out of a few. The pills wrap, so every option stays in sight at 320 pt and in large text.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { feelChoice } from '../device/haptics';
import { corner, size, space, themedStyles } from '../theme';
import { AccentFill } from './AccentFill';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsWide } from './useIsWide';

const MOST_ACROSS_A_PHONE = 3;

export interface Choice<Value> {
  value: Value;
  label: string;
  glyph?: Glyph;
}

interface ChoicePillsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoicePills<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoicePillsProps<Value>): ReactNode {
  const styles = useStyles();
  const inTwoRows = !useIsWide() && choices.length > MOST_ACROSS_A_PHONE;
  // With the gaps, one pill more than half of them does not fit.
  const evenShare = inTwoRows && ({ flexBasis: `${100 / (Math.ceil(choices.length / 2) + 1)}%` } as const);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const ink = chosen ? 'onAccent' : 'heading';
        const choose = (): void => {
          feelChoice();
          onChange(choice.value);
        };
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            onPress={choose}
            style={[styles.pill, evenShare, chosen && styles.chosen]}
          >
            {chosen && <AccentFill />}
            {choice.glyph && <Icon glyph={choice.glyph} size="sm" color={ink} filled={chosen} />}
            <Text variant="label" color={ink} centered style={styles.label}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    overflow: 'hidden',
    backgroundColor: palette.well,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  label: { flexShrink: 1 },
  chosen: { backgroundColor: palette.gradientTo },
}));
