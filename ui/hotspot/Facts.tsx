import { formatHeading } from '@faodoi/core/coordinates/format';
import { bearingDeg, type LatLon } from '@faodoi/core/coordinates/geometry';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnPosition, useWords } from '../../state/hooks';
import { space } from '../../theme';
import { Button } from '../Button';
import { useLocate, useOldFixText } from '../map/useLocate';
import { joinParts } from '../map/wording';
import { Text } from '../Text';
import { Pointer } from './Pointer';

export function Fact({
  icon,
  title,
  detail,
}: {
  icon: ReactNode;
  title: string;
  detail?: string;
}): ReactNode {
  return (
    <View style={styles.fact}>
      {icon}
      <View style={styles.words}>
        <Text weight="strong" color="heading">
          {title}
        </Text>
        {detail !== undefined && <Text variant="note">{detail}</Text>}
      </View>
    </View>
  );
}

export function Distance({ to }: { to: LatLon }): ReactNode {
  const { t } = useWords();
  const from = useOwnPosition();
  const { locate, locating } = useLocate();
  const oldFix = useOldFixText();
  if (!from) {
    return (
      <Button
        kind="link"
        glyph={CrosshairIcon}
        label={t('hotspot.howFar')}
        busy={locating}
        onPress={locate}
        style={styles.ask}
      />
    );
  }
  return (
    <Fact
      icon={<Pointer from={from} to={to} />}
      title={t('hotspot.fromYou', { heading: formatHeading(from, to, t) })}
      detail={joinParts([t('hotspot.bearing', { degrees: Math.round(bearingDeg(from, to)) % 360 }), oldFix])}
    />
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  ask: {
    marginVertical: -space.sm,
    paddingHorizontal: 0,
    borderRadius: 0,
    justifyContent: 'flex-start',
    gap: space.md,
  },
});
