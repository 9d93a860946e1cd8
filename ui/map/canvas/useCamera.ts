// Turns requests to look somewhere into moves, once the map's size and padding are known.
import { NORTH_BBOX, type Bbox } from '@faodoi/core/coordinates/geometry';
import { useImperativeHandle, useState, type Ref } from 'react';
import {
  keepInside,
  looksTheSame,
  viewOfBounds,
  viewOfPlace,
  viewReframed,
  viewRevealing,
  type MapFrame,
  type MapView,
} from './camera';
import type { MapCamera } from './types';

type Aim = (from: MapView, frame: MapFrame) => MapView;

interface CameraState {
  waiting: Aim[];
  /** What the map is meant to show, to aim at again when the room for it changes. */
  subject: Aim;
  /** Where the map rests or is heading. */
  view: MapView | null;
  /** A new object for each move to make. */
  destination: MapView | null;
}

interface Camera extends Pick<CameraState, 'view' | 'destination'> {
  onSettle(view: MapView, byUser: boolean): void;
}

function fitting(bounds: Bbox): Aim {
  return (_from, frame) => viewOfBounds(bounds, frame);
}

/** A move that a newer one cuts short also reports where it stopped. */
function isStillHeading({ view, destination }: CameraState, settled: MapView): boolean {
  return destination !== null && view === destination && !looksTheSame(settled, destination);
}

export function useCamera(
  ref: Ref<MapCamera> | undefined,
  frame: MapFrame | null,
  initialBounds: Bbox = NORTH_BBOX,
): Camera {
  const [state, setState] = useState<CameraState>({
    waiting: [],
    subject: fitting(initialBounds),
    view: null,
    destination: null,
  });

  useImperativeHandle(ref, () => {
    const ask = (aim?: Aim): void =>
      setState((now) => ({ ...now, waiting: [...now.waiting, aim ?? now.subject] }));
    const show = (subject: Aim): void => setState((now) => ({ ...now, subject, waiting: [subject] }));
    return {
      fit: (bounds) => show(fitting(bounds)),
      flyTo: (place) => show((from, within) => viewOfPlace(place, from, within)),
      reveal: (place) => ask((from, within) => viewRevealing(place, from, within)),
      reframe: () => ask(),
    };
  }, []);

  const view = state.view ?? (frame && viewOfBounds(initialBounds, frame));
  if (frame && view) {
    const next = keepInside(
      state.waiting.reduce((from, aim) => aim(from, frame), view),
      frame,
    );
    if (state.waiting.length > 0 || !looksTheSame(view, next))
      setState({ ...state, waiting: [], view: next, destination: next });
  }

  function onSettle(settled: MapView, byUser: boolean): void {
    setState((now) => ({
      ...now,
      view: !byUser && isStillHeading(now, settled) ? now.view : settled,
      subject: byUser && frame ? (_from, within) => viewReframed(settled, frame, within) : now.subject,
    }));
  }

  return { view, destination: state.destination, onSettle };
}
