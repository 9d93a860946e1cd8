import { bearingDeg, type LatLon } from '@faodoi/core/coordinates/geometry';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';

/** The direction on the map, where north is up. It is no compass, and does not turn with the phone. */
export function Pointer({ from, to, size }: { from: LatLon; to: LatLon; size?: 'sm' }): ReactNode {
  return (
    <View style={{ transform: [{ rotate: `${Math.round(bearingDeg(from, to))}deg` }] }}>
      <Icon glyph={ArrowUpIcon} color="accent" size={size} />
    </View>
  );
}
