// Hands the style to MapLibre Native piece by piece. A new `mapStyle` would make it read every dot again,
// so that one never changes: it holds the fonts and an invisible layer to mark the top of each slot.
import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import {
  GeoJSONSource,
  ImageSource,
  Layer,
  RasterSource,
  VectorSource,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactNode } from 'react';
import { slotOf, SLOTS } from './style/parts';

export function emptySlots(style: StyleSpecification): StyleSpecification {
  return {
    ...style,
    sources: {},
    layers: SLOTS.map((id) => ({ id, type: 'background', layout: { visibility: 'none' } })),
  };
}

function sourceElement(id: string, source: SourceSpecification, layers: ReactNode): ReactNode {
  const shared = { id, children: layers };
  switch (source.type) {
    case 'geojson': {
      const { data, buffer, maxzoom } = source;
      return <GeoJSONSource key={id} {...shared} {...{ data, buffer, maxzoom }} />;
    }
    case 'image':
      return <ImageSource key={id} {...shared} url={source.url!} coordinates={source.coordinates} />;
    case 'raster':
    case 'vector': {
      const { type, ...tiles } = source;
      const Tiles = type === 'raster' ? RasterSource : VectorSource;
      return <Tiles key={id} {...shared} {...tiles} />;
    }
  }
}

export const NativeStyle = memo(function NativeStyle({ style }: { style: StyleSpecification }): ReactNode {
  const layersOf = (source?: string): ReactNode =>
    style.layers
      .filter((layer) => ('source' in layer ? layer.source : undefined) === source)
      .map((layer) => <Layer key={layer.id} {...layer} beforeId={slotOf(layer)} />);
  return (
    <>
      {layersOf()}
      {Object.entries(style.sources).map(([id, source]) => sourceElement(id, source, layersOf(id)))}
    </>
  );
});
