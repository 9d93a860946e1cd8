import type { Hotspot } from '@faodoi/core/hotspots/model';
import { formatCount } from '@faodoi/core/i18n/digits';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../state/hooks';
import type { Found } from '../../state/map/useSelection';
import { size, space, themedStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { ChromeText } from '../map/ChromeText';

type OverlapStepperProps = NonNullable<Found['overlap']> & { onStep(to: Hotspot): void };

/** Steps through the dots under one fingertip, nearest first. */
export function OverlapStepper({ position, count, previous, next, onStep }: OverlapStepperProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View style={styles.stepper}>
      <IconButton glyph={CaretLeftIcon} label={t('hotspot.previous')} onPress={() => onStep(previous)} />
      <ChromeText variant="label" color="muted" centered aria-live="polite" style={styles.position}>
        {t('hotspot.position', { position: formatCount(position), n: formatCount(count) })}
      </ChromeText>
      <IconButton glyph={CaretRightIcon} label={t('hotspot.next')} onPress={() => onStep(next)} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stepper: {
    marginVertical: space.xs,
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: size.hairline,
    borderBottomWidth: size.hairline,
    borderColor: palette.hairline,
  },
  position: { flex: 1 },
}));
