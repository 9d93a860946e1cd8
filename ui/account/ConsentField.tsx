import type { RegisterInput } from '@faodoi/core/contract/accountInputs';
import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import { useId, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { feelChoice } from '../../device/haptics';
import { useWords } from '../../state/hooks';
import { size, space } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The tick box for location sharing, with who sees the position. */
export function ConsentField({ disabled }: { disabled?: boolean }): ReactNode {
  const { t } = useWords();
  const detailId = useId();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<RegisterInput, 'locationConsent'>({ name: 'locationConsent' });

  function toggle(): void {
    feelChoice();
    onChange(!value);
  }

  return (
    <View style={styles.field}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        aria-describedby={detailId}
        disabled={disabled}
        onPress={toggle}
        style={styles.row}
      >
        <Icon
          glyph={value ? CheckSquareIcon : SquareIcon}
          color={error ? 'danger' : 'accent'}
          filled={value}
        />
        <Text weight="strong" color="heading" style={styles.label}>
          {t('account.consent')}
        </Text>
      </Touchable>
      {error && (
        <Text role="alert" variant="note" color="danger">
          {error.message}
        </Text>
      )}
      <Text id={detailId} variant="note">
        {t('account.consentDetail')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
