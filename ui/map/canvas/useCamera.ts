// Turns requests to look somewhere into moves, once the map's size and padding are known.
import { NORTH_BBOX, type Bbox } from '@faodoi/core/coordinates/geometry';
import { useImperativeHandle, useState, type Ref } from 'react';
import { viewOfBounds, viewOfPlace, viewRevealing, type MapFrame, type MapView } from './camera';
import type { MapCamera } from './types';

type Aim = (from: MapView, frame: MapFrame) => MapView;

interface CameraState {
  /** Where the map rests or is heading. Null until it has a size. */
  view: MapView | null;
  /** A new object for each move that was asked for. */
  destination: MapView | null;
  onSettle(view: MapView): void;
}

export function useCamera(
  ref: Ref<MapCamera> | undefined,
  frame: MapFrame | null,
  initialBounds: Bbox = NORTH_BBOX,
): CameraState {
  const [requests, setRequests] = useState<Aim[]>([]);
  const [known, setKnown] = useState<MapView | null>(null);
  const [destination, setDestination] = useState<MapView | null>(null);

  useImperativeHandle(ref, () => {
    const ask = (aim: Aim): void => setRequests((waiting) => [...waiting, aim]);
    return {
      fit: (bounds) => ask((_from, within) => viewOfBounds(bounds, within)),
      flyTo: (place) => ask((from, within) => viewOfPlace(place, from, within)),
      reveal: (place) => ask((from, within) => viewRevealing(place, from, within)),
    };
  }, []);

  const view = known ?? (frame && viewOfBounds(initialBounds, frame));
  if (frame && view && requests.length > 0) {
    const next = requests.reduce((from, aim) => aim(from, frame), view);
    setRequests([]);
    setKnown(next);
    setDestination(next);
  }
  return { view, destination, onSettle: setKnown };
}
