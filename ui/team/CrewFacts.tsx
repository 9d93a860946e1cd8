// What is said about a crew wherever it is listed: its unit, how old its position is, and how to call it.
import type { Crew } from '@faodoi/core/contract/team';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dial } from '../../device/links';
import { useNow, useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { positionAge } from '../../state/team/ages';
import { space } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function UnitAndPosition({ crew: { unit, lastLocation } }: { crew: Crew }): ReactNode {
  const { t } = useWords();
  const now = useNow();
  const { age, stale } = lastLocation
    ? positionAge(lastLocation, now, t)
    : { age: t('team.noPosition'), stale: true };
  return (
    <View style={styles.line}>
      <Text variant="fine" numberOfLines={1} style={styles.unit}>
        {unit}
      </Text>
      <View role="img" aria-label={t('team.lastPosition')}>
        <Icon glyph={MapPinIcon} size="sm" color={stale ? 'muted' : 'accent'} filled={!stale} />
      </View>
      <Text variant="fine" style={styles.age}>
        {age}
      </Text>
    </View>
  );
}

export function CallButton({ crew: { fullName, phone }, urged }: { crew: Crew; urged: boolean }): ReactNode {
  const { t } = useWords();
  const { toasts } = useServices();
  return (
    <IconButton
      kind={urged ? 'main' : 'bare'}
      glyph={PhoneIcon}
      label={t('team.call', { name: fullName })}
      onPress={() => dial(phone).catch(() => toasts.show(t('team.cannotCall', { phone })))}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  age: { flexShrink: 0 },
  unit: { flexShrink: 1, marginRight: space.xs },
});
