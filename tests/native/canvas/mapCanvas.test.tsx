import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRef } from 'react';
import { fileAddress } from '../../../device/mapFiles';
import { ServicesProvider } from '../../../state/ServicesProvider';
import { SchemeContext } from '../../../theme';
import { MapCanvas } from '../../../ui/map/canvas/MapCanvas';
import type { MapCamera, MapCanvasProps } from '../../../ui/map/canvas/types';
import {
  cameraStops,
  layOutMap,
  mapEvent,
  nativeLayer,
  nativeSource,
  nativeViews,
  tapMap,
} from '../support/map';
import { mockMapModules } from '../support/mapModules';

configure({ asyncUtilTimeout: 30_000 });

const HOT = { lat: 18.19, lon: 98.59 };
const CREW = { ...HOT, id: 'crew-1', name: 'Somchai', age: '5 min ago', stale: false };
const STREETS = {
  kind: 'vector',
  path: '/tiles/street/{z}/{x}/{y}?v=1',
  minZoom: 0,
  maxZoom: 14,
  tileSize: 512,
  bounds: [97.3, 14.9, 101.9, 20.5],
  credit: '© OpenStreetMap contributors',
};
const DOTS = JSON.stringify({
  type: 'Feature',
  properties: { round: 7, severity: 'High', dayNight: 'N', power: 1 },
  geometry: {
    type: 'MultiPoint',
    coordinates: Array.from({ length: 200_000 }, (_, row) => [98 + row / 1e5, 18]),
  },
});

let server, url: string, street: typeof STREETS | 'no signal';
beforeEach(async () => {
  street = 'no signal';
  server = createServer((request, response) =>
    request.url === '/tiles' && street !== 'no signal'
      ? response.end(JSON.stringify({ street, satellite: null }))
      : request.socket.destroy(),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${server.address().port}`;
  await AsyncStorage.clear();
  cameraStops.mockClear();
});
afterEach(() => server.close().closeAllConnections());

function showMap() {
  const handlers = { ref: createRef<MapCamera>(), onTap: jest.fn(), onTeamPinPress: jest.fn() };
  const tree = ({
    scheme = 'light',
    ...changes
  }: Partial<MapCanvasProps> & { scheme?: 'light' | 'dark' }) => (
    <ServicesProvider apiUrl={url}>
      <SchemeContext value={scheme}>
        <MapCanvas
          {...{ round: null, areas: null, areaId: null, selected: null, markedPlace: null, position: null }}
          {...{ baseMap: 'street', dots: DOTS, shownCount: 200_000, hiddenSeverities: [], teamPins: [] }}
          padding={{ top: 100, right: 0, bottom: 200, left: 0 }}
          {...handlers}
          {...changes}
        />
      </SchemeContext>
    </ServicesProvider>
  );
  render(tree({}));
  return { ...handlers, change: (changes: Parameters<typeof tree>[0]) => screen.rerender(tree(changes)) };
}

const nativeStyle = (): string => screen.getByTestId('map-surface').props.mapStyle;
const dotsView = () =>
  screen.UNSAFE_root.find(({ type, props }) => type === 'MLRNGeoJSONSource' && props.id === 'dots');

test('200,000 dots are handed over once, whatever is scrubbed, hidden, tapped or switched', async () => {
  const { change } = showMap();
  await layOutMap();
  const [view, style] = [dotsView(), nativeStyle()];

  for (const changes of [
    { baseMap: 'satellite', scheme: 'dark' },
    { selected: { ...HOT, scan: 0.4, track: 0.4, dayNight: 'N' }, markedPlace: HOT },
    { position: { ...HOT, accuracyM: 12 }, teamPins: [CREW] },
    { round: 7, hiddenSeverities: ['Low'], shownCount: 9000 },
  ]) {
    change(changes);
    // React Native sends only props that differ, and MapLibre reads its sources again only for a new style.
    expect([dotsView() === view, view.props.data === DOTS, nativeStyle() === style]).toEqual([
      true,
      true,
      true,
    ]);
    const others = nativeViews(/^MLRN(Layer|.*Source)$/).filter(({ id }) => id !== 'dots');
    const sent = JSON.stringify(others.map(({ data, filter, reactStyle }) => [data, filter, reactStyle]));
    expect(sent.length).toBeLessThan(DOTS.length / 30);
  }
  expect(nativeLayer('dots-High').filter).toEqual([
    'all',
    ['any', ['==', ['get', 'severity'], 'High']],
    ['!=', ['get', 'severity'], 'Low'],
    ['any', ['==', ['get', 'round'], 7]],
  ]);
});

test('with no signal, all that the map reads is a file on the phone', async () => {
  showMap();
  await layOutMap();
  const sources = nativeViews(/^MLRN.*Source$/).map((source) => source.url ?? source.data);
  const addresses = [nativeStyle(), ...sources].join(' ').match(/\b[a-z]+:\/\//g);
  expect(new Set(addresses)).toEqual(new Set(['file://']));
  expect(Object.keys(JSON.parse(nativeStyle()))).toEqual(expect.arrayContaining(['font-faces', 'glyphs']));
  expect(screen.getByLabelText(/^Street map of hotspots/)).toBeOnTheScreen();
});

test('a detailed map that arrives late goes under the dots, and is remembered for a start with no signal', async () => {
  street = STREETS;
  showMap();
  await layOutMap();
  await screen.findByText(/© OpenStreetMap contributors/);
  const slots = JSON.parse(nativeStyle()).layers.map(({ id }) => id);
  const height = (id: string) => slots.indexOf(nativeLayer(id).beforeId);
  expect(nativeViews(/^MLRNLayer$/).filter(({ beforeId }) => !slots.includes(beforeId))).toEqual([]);
  expect(height('detail-earth')).toBeGreaterThan(height('land-roads'));
  expect(height('detail-earth')).toBeLessThan(height('dots-Low'));

  screen.unmount();
  street = 'no signal';
  showMap();
  await layOutMap();
  await waitFor(() => expect(nativeSource(`detail ${STREETS.path}`).tiles).toEqual([url + STREETS.path]));
});

test('a move asked for before the map has loaded is made once it has, and new rows or panels make none', async () => {
  const { ref, change } = showMap();
  await screen.findByTestId('map');
  act(() => ref.current.flyTo(HOT));
  await layOutMap();
  change({ dots: null, padding: { top: 200, right: 0, bottom: 400, left: 0 } });
  expect(cameraStops.mock.calls.map(([, stop]) => stop)).toMatchObject([
    { center: [expect.closeTo(HOT.lon), expect.closeTo(HOT.lat, 1)], zoom: 12 },
  ]);
});

test('when a panel opens, the north is fitted again, unless the user has moved on to a spot of their own', async () => {
  const { ref, change } = showMap();
  await layOutMap();
  function movePanel(bottom: number) {
    change({ padding: { top: 100, right: 0, bottom, left: 0 } });
    act(() => ref.current.reframe());
    return cameraStops.mock.lastCall[1];
  }
  expect([500, 200].map((height) => movePanel(height).zoom)).toEqual([
    expect.closeTo(4.6, 1),
    expect.closeTo(5.8, 1),
  ]);
  await mapEvent('onRegionDidChange', { center: [99, 18], zoom: 10, userInteraction: true });
  expect(movePanel(500)).toMatchObject({ center: [expect.closeTo(99), expect.closeTo(17.902)], zoom: 10 });
});

test('a flight that cuts another move short is not undone by where that one stopped', async () => {
  const { ref } = showMap();
  await layOutMap();
  act(() => ref.current.flyTo(HOT));
  await mapEvent('onRegionDidChange', { center: [99.6, 15], zoom: 4.5, userInteraction: false });
  expect(cameraStops.mock.calls.map(([, { zoom }]) => zoom)).toEqual([12]);
});

test('a drag past the edge of the overview springs back, and a close view says that it is an overview', async () => {
  showMap();
  await layOutMap();
  expect(screen.queryByText(/^Overview map/)).toBeNull();
  await mapEvent('onRegionDidChange', { center: [99, 18], zoom: 10, userInteraction: true });
  expect(cameraStops).not.toHaveBeenCalled();
  expect(screen.getByText(/^Overview map/)).toBeOnTheScreen();
  await mapEvent('onRegionDidChange', { center: [95.7, 18], zoom: 10, userInteraction: true });
  expect(cameraStops.mock.lastCall[1].center[0]).toBeCloseTo(95.834);
});

test('a tap is for the crew whose pin or name it hits, and otherwise for the hotspots around it', async () => {
  const { change, onTap, onTeamPinPress } = showMap();
  await layOutMap();
  change({ teamPins: [{ ...CREW, id: 'crew-2', lat: 18.193 }, CREW] });
  await tapMap({ ...HOT, lat: 18.191 });
  mockMapModules.queryRenderedFeaturesWithPoint.mockResolvedValueOnce([{ properties: { id: 'crew-2' } }]);
  await tapMap({ ...HOT, lat: 18.2 });
  await tapMap({ ...HOT, lat: 18.2 });
  expect(onTeamPinPress.mock.calls).toEqual([['crew-1'], ['crew-2']]);
  expect(onTap.mock.calls).toEqual([[{ lat: 18.2, lon: HOT.lon, radiusM: expect.closeTo(436, 0) }]]);
});

test('a map that cannot load says so, and Retry draws it', async () => {
  jest.mocked(fileAddress).mockRejectedValueOnce(new Error('No space left on device'));
  showMap();
  expect(await screen.findByText(/does not mean there are no fires/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await layOutMap();
  expect(nativeSource('dots').data === DOTS).toBe(true);

  await mapEvent('onDidFailLoadingMap');
  expect(screen.getByText('The map cannot be drawn')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-surface')).toBeNull();
});
