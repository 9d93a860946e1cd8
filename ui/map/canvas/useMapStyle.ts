// Gathers what the style is made of, and makes a new one only when some of it has changed.
import type { DetailedMap } from '@faodoi/core/contract/tiles';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { useWords } from '../../../state/hooks';
import { useServices } from '../../../state/services';
import { useScheme } from '../../../theme';
import { mapStyle, type MapScene } from './style/mapStyle';
import type { MapFiles } from './style/parts';
import type { MapContent } from './types';
import { useAreaShapes } from './useAreaShapes';

export function useMapStyle(
  { areas, areaId, ...content }: MapContent,
  files: MapFiles | undefined,
  detailedMap: DetailedMap | null,
): StyleSpecification | undefined {
  const chosen = areas?.byId(areaId) ?? null;
  const unlessChanged = useShallow((fresh: Omit<MapScene, 'files'>) => fresh);
  const scene = unlessChanged({
    ...content,
    detailedMap,
    scheme: useScheme(),
    language: useWords().language,
    shapes: useAreaShapes(areas, chosen),
    chosen,
    serverUrl: useServices().api.baseUrl,
  });
  return useMemo(() => files && mapStyle({ ...scene, files }), [scene, files]);
}
