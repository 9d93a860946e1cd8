// All that floats over the top of the map. Only the controls themselves take touches.
import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Reading } from '../../../state/map/reading';
import { size, space } from '../../../theme';
import { AccountButton } from '../../account/AccountButton';
import { AreaPill } from './AreaPill';
import { FilterChips } from './FilterChips';
import { MapBanners } from './MapBanners';
import { MapButtons } from './MapButtons';

const BUTTON_PITCH = size.target + space.sm;

interface MapControlsProps {
  reading: Reading;
  embedded: boolean;
  edges: EdgeInsets;
  /** The height above the panel or the sheet. */
  room: number;
  /** The panel or the sheet is up, so only what matters most stays. */
  crowded: boolean;
  /** Of the pill, the chips and the banners together. */
  onLayout(event: LayoutChangeEvent): void;
}

export function MapControls({
  reading,
  embedded,
  edges,
  room,
  crowded,
  onLayout,
}: MapControlsProps): ReactNode {
  const { top, left, right } = edges;
  const slots = Math.floor((room - space.sm) / BUTTON_PITCH) - (embedded ? 0 : 1);
  return (
    <View style={[styles.controls, { top, left, right }]}>
      <View style={styles.words} onLayout={onLayout}>
        <AreaPill areaId={reading.query.areaId} />
        <FilterChips reading={reading} brief={crowded} />
        <MapBanners reading={reading} brief={crowded} />
      </View>
      <View style={styles.buttons}>
        {!embedded && <AccountButton />}
        <MapButtons slots={Math.max(1, slots)} oneColumn={crowded} withChat={!embedded} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, maxWidth: size.readable, paddingTop: space.sm, pointerEvents: 'box-none' },
  buttons: { paddingTop: space.sm, alignItems: 'flex-end', gap: space.sm, pointerEvents: 'box-none' },
});
