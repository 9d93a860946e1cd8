// The selected hotspot, found again in each new scene, and the dots that overlap it.
import { distanceM, padBbox, type LatLon } from '@faodoi/core/coordinates/geometry';
import { hotspotAt, type Rows } from '@faodoi/core/hotspots/columns';
import { rowOfId } from '@faodoi/core/hotspots/link';
import type { Hotspot } from '@faodoi/core/hotspots/model';
import { rowsUnderFinger, seenNearby, type Sightings } from '@faodoi/core/hotspots/nearby';
import { applyLens, rowsInBox, type Lens } from '@faodoi/core/hotspots/select';
import { runNow } from '@faodoi/core/slices';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services';
import type { Reading } from './reading';
import type { Scene } from './scene';
import type { Focus } from './view';

export interface Found {
  hotspot: Hotspot;
  sightings: Sightings;
  /** Its place among the overlapping dots, from 1. Null where it lies alone. */
  overlap: { position: number; count: number; previous: Hotspot; next: Hotspot } | null;
}

export interface Selection extends Focus {
  /** Null for a plain place, and for a detection that is not among the loaded ones. */
  found: Found | null;
}

/** The box goes before the lens, so that a tap never reads every row. */
function rowsDrawnAt({ columns, rows }: Scene, lens: Lens, spot: Focus['spot']): Rows {
  const around = rowsInBox(columns, rows, padBbox([spot.lon, spot.lat, spot.lon, spot.lat], spot.radiusM));
  return rowsUnderFinger(columns, runNow(applyLens(columns, around, lens)), spot, spot.radiusM);
}

/** The dot, or else the marked place, that a fingertip has landed nearest to. */
export function findTapped(
  { scene, lens }: Reading,
  mark: LatLon | null,
  spot: Focus['spot'],
): (LatLon & { id?: string }) | undefined {
  const row = scene ? rowsDrawnAt(scene, lens, spot)[0] : undefined;
  const dot = scene && row !== undefined ? hotspotAt(scene.columns, row) : undefined;
  return mark && distanceM(spot, mark) < (dot ? distanceM(spot, dot) : spot.radiusM) ? mark : dot;
}

function find(scene: Scene, lens: Lens, { hotspotId, spot }: Focus): Found | null {
  const { columns } = scene;
  const row = hotspotId ? rowOfId(columns, scene.rows, hotspotId) : undefined;
  if (row === undefined) return null;
  const stack = rowsDrawnAt(scene, lens, spot);
  const at = stack.indexOf(row);
  const beside = (step: number): Hotspot =>
    hotspotAt(columns, stack[(at + step + stack.length) % stack.length]!);
  return {
    hotspot: hotspotAt(columns, row),
    sightings: seenNearby(columns, row),
    overlap:
      at >= 0 && stack.length > 1
        ? { position: at + 1, count: stack.length, previous: beside(-1), next: beside(1) }
        : null,
  };
}

export function useSelection({ scene, lens }: Reading): Selection | null {
  const focus = useStore(useServices().map.view, (state) => state.focus);
  return useMemo(() => focus && { ...focus, found: scene && find(scene, lens, focus) }, [focus, scene, lens]);
}
