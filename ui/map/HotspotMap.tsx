// Joins the drawn map to the app's state: what it shows, where it looks, and what a tap selects.
import { countOf } from '@faodoi/core/hotspots/tally';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { feelChoice } from '../../device/haptics';
import { useOwnPosition } from '../../state/hooks';
import type { Reading } from '../../state/map/reading';
import { useAreas } from '../../state/map/useAreas';
import { findTapped, type Selection } from '../../state/map/useSelection';
import type { CameraRequest } from '../../state/map/view';
import { useServices } from '../../state/services';
import { useTeamPins } from '../team/useTeamPins';
import { MapCanvas } from './canvas/MapCanvas';
import type { MapCamera, MapPadding, MapTap } from './canvas/types';

interface HotspotMapProps {
  reading: Reading;
  selection: Selection | null;
  padding: MapPadding;
  unfolded: boolean;
}

export function HotspotMap({ reading, selection, padding, unfolded }: HotspotMapProps): ReactNode {
  const { view, filter } = useServices().map;
  const baseMap = useStore(filter, (state) => state.baseMap);
  const mark = useStore(view, (state) => state.mark);
  const request = useStore(view, (state) => state.camera);
  const [firstRequest] = useState(request);
  const camera = useRef<MapCamera>(null);
  const obeyed = useRef<CameraRequest>(null);
  const { scene, query, lens, tally } = reading;

  const framedUnfolded = useRef(unfolded);
  useEffect(() => {
    if (unfolded !== framedUnfolded.current) camera.current?.reframe();
    framedUnfolded.current = unfolded;
  }, [unfolded]);

  const selectedPlace = selection?.place;
  useEffect(() => {
    // A selection that came with a flight is brought into view by that flight.
    if (selectedPlace && view.getState().camera === obeyed.current) camera.current?.reveal(selectedPlace);
  }, [selectedPlace, view]);

  useFocusEffect(
    useCallback(() => {
      if (!request || request === obeyed.current) return;
      obeyed.current = request;
      if ('bbox' in request) camera.current?.fit(request.bbox);
      else camera.current?.flyTo(request.place);
    }, [request]),
  );

  const onTap = (tap: MapTap): void => {
    const tapped = findTapped(reading, mark, tap);
    if (!tapped) return view.deselect();
    feelChoice();
    view.select(tapped, tapped.id ?? null, tap);
  };

  return (
    <MapCanvas
      {...useTeamPins()}
      ref={camera}
      initialBounds={firstRequest && 'bbox' in firstRequest ? firstRequest.bbox : undefined}
      padding={padding}
      baseMap={baseMap}
      dots={scene?.dots ?? null}
      shownCount={countOf(tally, lens)}
      round={lens.round}
      hiddenSeverities={lens.hidden}
      areas={useAreas().data ?? null}
      areaId={query.areaId}
      selected={selection?.found?.hotspot ?? null}
      markedPlace={selection && !selection.found ? selection.place : mark}
      position={useOwnPosition()}
      onTap={onTap}
    />
  );
}
