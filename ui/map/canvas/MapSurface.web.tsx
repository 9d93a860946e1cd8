// The browser's map. maplibre-gl is fetched apart from the app, so no other screen waits for it.
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useOnline } from '../../../state/hooks';
import { PositionRing } from './PositionRing';
import type { MapSurfaceProps } from './surface';
import type { WebMap } from './webMap';

/** Isolated, or the map's own layers would show through a sheet above it. */
const FILL = { position: 'absolute', inset: 0, isolation: 'isolate' } as const;

export function MapSurface(props: MapSurfaceProps): ReactNode {
  const { style, label, frame, destination, position } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap | null>(null);
  const online = useOnline();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    let wanted = true;
    let opened: WebMap | undefined;
    import('./webMap')
      .then(({ openWebMap }) => {
        if (wanted) opened = openWebMap(container.current!, () => latest(), setMap);
      })
      .catch(() => wanted && latest().onFailure());
    return () => {
      wanted = false;
      opened?.close();
    };
  }, []);

  useEffect(() => map?.setStyle(style), [map, style]);
  useEffect(() => {
    if (online) map?.retrySources();
  }, [map, online]);
  useEffect(() => map?.setLabel(label), [map, label]);
  useEffect(() => map?.setFrame(frame), [map, frame]);
  useEffect(() => map?.placeRing(position), [map, position]);
  useEffect(() => {
    if (destination) map?.moveTo(destination);
  }, [map, destination]);

  return (
    <>
      <div ref={container} data-testid="map-surface" style={FILL} />
      {map && position && createPortal(<PositionRing />, map.ringHolder)}
    </>
  );
}
