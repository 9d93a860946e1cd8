import { formatDegrees, formatUtm } from '@faodoi/core/coordinates/format';
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../state/hooks';
import { size, space } from '../../theme';
import { Hairline } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCopy } from '../useCopy';

/** Degrees for district offices and UTM for foresters. A tap copies either. */
export function Coordinates({ place }: { place: LatLon }): ReactNode {
  const { t } = useWords();
  const copy = useCopy();
  const line = (action: string, text: string): ReactNode => (
    <Touchable aria-label={`${action}: ${text}`} onPress={() => copy(text)} style={styles.line}>
      <Text color="heading" style={styles.text}>
        {text}
      </Text>
      <Icon glyph={CopyIcon} color="accent" />
    </Touchable>
  );
  return (
    <View style={styles.lines}>
      {line(t('hotspot.copyDegrees'), formatDegrees(place))}
      <Hairline />
      {line(t('hotspot.copyUtm'), formatUtm(place))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { marginVertical: -space.sm },
  line: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flex: 1 },
});
