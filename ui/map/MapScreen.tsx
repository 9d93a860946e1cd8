// The home screen: the map edge to edge, controls floating over it, and a panel or a side column.
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReading } from '../../state/map/useReading';
import { useSelection } from '../../state/map/useSelection';
import { useServices } from '../../state/services';
import { size, space } from '../../theme';
import { mapScreen } from '../../theme/mapScreen';
import { DetailSheet } from '../hotspot/DetailSheet';
import { MapControls } from './controls/MapControls';
import { HotspotMap } from './HotspotMap';
import { FoldingPanel, type PanelStop } from './panel/FoldingPanel';
import type { PanelTab } from './panel/PanelBody';
import { SideColumn } from './panel/SideColumn';
import { useBackButton } from './useBackButton';
import { useMapLayout, useMeasuredHeight, type MapLayout } from './useMapLayout';
import { useRoundExpiry } from './useRoundExpiry';

interface MapScreenProps {
  /** Beside the operator's lists, which have their own ways to the account and the team. */
  embedded?: boolean;
}

export function MapScreen({ embedded = false }: MapScreenProps): ReactNode {
  const layout = useMapLayout();
  return (
    <View role={embedded ? undefined : 'main'} style={styles.screen} onLayout={layout.onLayout}>
      {(layout.measured || !embedded) && <LaidOut layout={layout} embedded={embedded} />}
    </View>
  );
}

function LaidOut({ layout, embedded }: { layout: MapLayout; embedded: boolean }): ReactNode {
  const { view } = useServices().map;
  const reading = useReading();
  const selection = useSelection(reading);
  const [stop, setStop] = useState<PanelStop>('folded');
  const [tab, setTab] = useState<PanelTab>('worst');
  const [controlsHeight, onControlsLayout] = useMeasuredHeight(mapScreen.estimate.controls);
  const [headHeight, onHeadLayout] = useMeasuredHeight(mapScreen.estimate.panel);
  const { height, insets, column } = layout;

  const fold = useCallback(() => setStop('folded'), []);
  const unfolded = column === null && stop !== 'folded';
  useBackButton(selection ? view.deselect : unfolded ? fold : null);
  useRoundExpiry(reading);

  const full = height - insets.top - size.target - space.gutter;
  const heights = { folded: headHeight, half: Math.round(height * mapScreen.share.panel), full };
  const sheetHeight = Math.round(height * mapScreen.share.sheet);
  const left = insets.left + (column === null ? 0 : column + space.gutter);
  const bottom =
    column !== null ? insets.bottom : selection ? sheetHeight : heights[unfolded ? 'half' : 'folded'];
  const padding = { top: insets.top + controlsHeight, right: insets.right + size.target, bottom, left };
  const panel = { reading, layout, tab, onTab: setTab };

  return (
    <>
      <HotspotMap reading={reading} selection={selection} padding={padding} unfolded={unfolded} />
      <MapControls
        reading={reading}
        embedded={embedded}
        edges={{ ...insets, left }}
        room={height - insets.top - bottom}
        crowded={column === null && (unfolded || selection !== null)}
        onLayout={onControlsLayout}
      />
      {column !== null ? (
        <SideColumn {...panel} width={column} selection={selection} />
      ) : (
        <>
          <FoldingPanel
            {...panel}
            {...{ stop, heights, onHeadLayout }}
            onStop={setStop}
            covered={selection !== null}
          />
          {selection && <DetailSheet reading={reading} selection={selection} heights={[sheetHeight, full]} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
