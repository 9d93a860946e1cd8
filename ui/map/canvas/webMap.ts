// Drives maplibre-gl for the browser's map.
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import {
  getVersion,
  LngLat,
  MapLibreMap,
  Marker,
  setWorkerUrl,
  type MapOptions,
  type Point,
} from 'maplibre-gl';
import { keepInside, MAX_ZOOM, type MapFrame, type MapView } from './camera';
import { changeStyle } from './changeStyle';
import { DOTS_SOURCE } from './style/dots';
import { TEAM_NAMES_LAYER } from './style/team';
import { lngLat, MOVE_MS, type MapSurfaceProps } from './surface';
import { createTextAddresses } from './textAddresses';
import 'maplibre-gl/dist/maplibre-gl.css';

// scripts/expo.ts puts the worker there.
setWorkerUrl(`/maplibre-gl-worker.mjs?v=${getVersion()}`);

export interface WebMap {
  map: MapLibreMap;
  ringHolder: HTMLElement;
  setStyle(style: StyleSpecification): void;
  setLabel(label: string): void;
  setFrame(frame: MapFrame): void;
  placeRing(position: LatLon | null): void;
  moveTo(view: MapView): void;
  /** Asks again for the pictures, lines and tiles that did not arrive. */
  retrySources(): void;
  close(): void;
}

const toView = ({ lat, lng }: LngLat, zoom: number): MapView => ({ lat, lon: lng, zoom });

function withoutSources(style: StyleSpecification, ids: Set<string>): StyleSpecification {
  return {
    ...style,
    sources: Object.fromEntries(Object.entries(style.sources).filter(([id]) => !ids.has(id))),
    layers: style.layers.filter((layer) => !('source' in layer && ids.has(layer.source))),
  };
}

/** Throws where there is no WebGL. `onOpen` is called once the map can take changes. */
export function openWebMap(
  container: HTMLElement,
  props: () => MapSurfaceProps,
  onOpen: (map: WebMap) => void,
): WebMap {
  const { style, initialView } = props();
  let { frame } = props();
  const failedSources = new Set<string>();
  const addresses = createTextAddresses();
  let shown = addresses.swapIn(style);
  const map = new MapLibreMap({
    container,
    style: shown as MapOptions['style'],
    validateStyle: false,
    center: lngLat(initialView),
    zoom: initialView.zoom,
    maxZoom: MAX_ZOOM,
    transformConstrain(centre, zoom) {
      const allowed = keepInside(toView(centre, zoom), frame);
      return { center: new LngLat(allowed.lon, allowed.lat), zoom: allowed.zoom };
    },
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    renderWorldCopies: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  const ringHolder = document.createElement('div');
  ringHolder.inert = true;
  const ring = new Marker({ element: ringHolder });
  const pinAt = (point: Point): string | undefined =>
    map.queryRenderedFeatures(point, { layers: [TEAM_NAMES_LAYER] })[0]?.properties.id;

  const webMap: WebMap = {
    map,
    ringHolder,
    setStyle(next) {
      const before = shown;
      shown = addresses.swapIn(next);
      changeStyle(map, before, shown);
    },
    setLabel: (label) => map.getCanvas().setAttribute('aria-label', label),
    setFrame: (next) => void (frame = next),
    placeRing: (position) => void (position ? ring.setLngLat(lngLat(position)).addTo(map) : ring.remove()),
    moveTo: (view) => void map.easeTo({ center: lngLat(view), zoom: view.zoom, duration: MOVE_MS }),
    retrySources() {
      if (failedSources.size === 0) return;
      const whole = props().style;
      webMap.setStyle(withoutSources(whole, failedSources));
      failedSources.clear();
      webMap.setStyle(whole);
    },
    close() {
      map.remove();
      addresses.release();
    },
  };

  map.once('style.load', () => onOpen(webMap));
  map.on('moveend', ({ originalEvent }) =>
    props().onSettle(toView(map.getCenter(), map.getZoom()), originalEvent !== undefined),
  );
  map.on('click', (click) => props().onPress(toView(click.lngLat, map.getZoom()), pinAt(click.point)));
  map.on('sourcedata', ({ sourceId, isSourceLoaded }) => {
    if (sourceId === DOTS_SOURCE && isSourceLoaded) props().onReady();
  });
  // A missing picture or tile leaves a plainer map. Without its worker or its dots, the map would mislead.
  map.on('error', (event) => {
    if (!('sourceId' in event) || event.sourceId === DOTS_SOURCE) props().onFailure();
    else failedSources.add(String(event.sourceId));
  });
  map.on('webglcontextlost', () => props().onFailure());
  return webMap;
}
