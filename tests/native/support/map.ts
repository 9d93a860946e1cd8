// Acts as MapLibre Native: sends the events it would send, and shows the props it would get.
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { mockMapModules } from './mapModules';

export const cameraStops = mockMapModules.setStop;

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };

export async function layOutMap() {
  fireEvent(await screen.findByTestId('map'), 'layout', LAYOUT);
  fireEvent(await screen.findByTestId('map-surface-view'), 'layout', LAYOUT);
  await mapEvent('onDidFinishLoadingStyle');
}

export async function mapEvent(name: string, nativeEvent: unknown = null) {
  await act(async () => screen.getByTestId('map-surface').props[name]({ nativeEvent, stopPropagation() {} }));
}

export function tapMap({ lat, lon }: LatLon) {
  return mapEvent('onPress', { lngLat: [lon, lat], point: [100, 100] });
}

export function nativeViews(name: RegExp) {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && name.test(type)).map(
    ({ props }) => props,
  );
}

export const nativeSource = (id: string) => nativeViews(/^MLRN.*Source$/).find((props) => props.id === id);
export const nativeLayer = (id: string) => nativeViews(/^MLRNLayer$/).find((props) => props.id === id);
