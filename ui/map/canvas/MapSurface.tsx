// The phone's map, on MapLibre Native.
import { OVERVIEW_BBOX } from '@faodoi/core/contract/tiles';
import {
  Camera,
  Map as NativeMap,
  Marker,
  type CameraRef,
  type LngLatBounds,
  type MapRef,
  type PressEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_ZOOM, minZoom } from './camera';
import { emptySlots, NativeStyle } from './NativeStyle';
import { PositionRing } from './PositionRing';
import { TEAM_NAMES_LAYER } from './style/team';
import { lngLat, MOVE_MS, type MapSurfaceProps } from './surface';

/** The native bounds hold only the centre. A drag that shows the edge springs back when it ends. */
const CENTRE_BOUNDS: LngLatBounds = [...OVERVIEW_BBOX];

export function MapSurface(props: MapSurfaceProps): ReactNode {
  const { style, label, frame, initialView, destination, position } = props;
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const [slots] = useState(() => emptySlots(style));
  const [start] = useState(() => ({ center: lngLat(initialView), zoom: initialView.zoom }));
  const [loaded, setLoaded] = useState(false);

  const duration = useReducedMotion() ? 0 : MOVE_MS;
  useEffect(() => {
    if (loaded && destination)
      camera.current?.easeTo({ center: lngLat(destination), zoom: destination.zoom, duration });
  }, [loaded, destination, duration]);

  async function press(event: NativeSyntheticEvent<PressEvent>): Promise<void> {
    event.stopPropagation();
    if (!map.current) return;
    const { lngLat: at, point } = event.nativeEvent;
    const [zoom, [name]] = await Promise.all([
      map.current.getZoom(),
      map.current.queryRenderedFeatures(point, { layers: [TEAM_NAMES_LAYER] }),
    ]);
    props.onPress({ lon: at[0], lat: at[1], zoom }, name?.properties?.id);
  }

  return (
    <NativeMap
      ref={map}
      testID="map-surface"
      accessible
      accessibilityLabel={label}
      mapStyle={slots}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={press}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction } }) =>
        loaded && props.onSettle({ lon: center[0], lat: center[1], zoom }, userInteraction)
      }
      onDidFinishLoadingStyle={() => {
        setLoaded(true);
        props.onReady();
      }}
      onDidFailLoadingMap={props.onFailure}
    >
      <Camera
        ref={camera}
        initialViewState={start}
        minZoom={minZoom(frame)}
        maxZoom={MAX_ZOOM}
        maxBounds={CENTRE_BOUNDS}
      />
      <NativeStyle style={style} />
      {position && (
        // A marker takes the taps that land on it, and the nearest fire may lie right under this one.
        <Marker lngLat={lngLat(position)} onPress={press}>
          <PositionRing />
        </Marker>
      )}
    </NativeMap>
  );
}
