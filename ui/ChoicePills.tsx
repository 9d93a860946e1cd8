// One choice out of a few. The pills wrap, so every option stays in sight at 320 pt and in large text.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { feelChoice } from '../device/haptics';
import { corner, size, space, themedStyles } from '../theme';
import { AccentFill } from './AccentFill';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
            style={[styles.pill, chosen && styles.chosen]}
          >
            {chosen && <AccentFill />}
            {choice.glyph && <Icon glyph={choice.glyph} size="sm" color={ink} filled={chosen} />}
            <Text variant="label" color={ink}>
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
  chosen: { backgroundColor: palette.gradientTo },
}));
