// The Map screen on a phone, down to what native code is handed.
import { afterAll, afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Share } from 'react-native';
import { startBackend } from '../support/backend';
import { layOutMap, nativeLayer, nativeSource, tapMap } from '../support/map';
import { openApp } from '../support/openApp';

// expo-router's test library puts Reanimated's own mock in its place, and that lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

const mockEmbedded: { hash: string | null; text: string | null } = { hash: null, text: null };
jest.mock('../../../device/embeddedAreas', () => ({
  get embeddedAreasHash() {
    return mockEmbedded.hash;
  },
  readEmbeddedAreas: async () => mockEmbedded.text,
}));

let backend: Awaited<ReturnType<typeof startBackend>>;
beforeAll(async () => void (backend = await startBackend()));
afterAll(() => backend.close());
beforeEach(async () => {
  await AsyncStorage.clear();
  new Directory(Paths.document).list().forEach((entry) => entry.delete());
  Object.assign(mockEmbedded, { hash: null, text: null });
});
afterEach(() => void jest.clearAllMocks());

const drawnPlaces = () =>
  JSON.parse(nativeSource('dots').data)
    .features.flatMap(({ geometry }) => geometry.coordinates)
    .map(([lon, lat]) => ({ lat, lon }));

async function openMap(url = backend.url, path = '/') {
  const app = openApp(url, path);
  await layOutMap();
  await screen.findByText(/^\d+ hotspots$/);
  await waitFor(() => expect(screen.queryByText(/Includes hotspots beyond/)).toBeNull());
  await waitFor(() => expect(drawnPlaces().length).toBeGreaterThan(0));
  return app;
}

test("a tap opens the sheet, Share goes to the system, and Android's back button closes the sheet", async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openMap();
  const [place] = drawnPlaces();
  const degrees = `${place.lat.toFixed(5)}, ${place.lon.toFixed(5)}`;
  await tapMap(place);
  expect(await screen.findByText(degrees)).toBeOnTheScreen();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share' })));
  const { message } = share.mock.calls[0][0];
  expect(message).toContain(degrees);
  expect(message).toContain(`${backend.url}/?hotspot=`);

  const [, goBack] = listening.mock.calls.at(-1);
  await act(async () => expect(goBack()).toBe(true));
  expect(screen.queryByText(degrees)).toBeNull();
});

test("a screen reader's scrub and a hidden severity change a layer's filter, and never the dots", async () => {
  await openMap();
  const [{ data }, { filter }] = [nativeSource('dots'), nativeLayer('dots-Medium')];
  fireEvent.press(screen.getByRole('checkbox', { name: /^Low/ }));
  fireEvent.press(screen.getByTestId('panel-toggle'));
  await screen.findAllByTestId('ranked-area');
  const slider = screen.getByLabelText('Round shown on the map');
  await act(async () =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );

  expect(slider).toHaveAccessibilityValue({ now: 1, text: /round.*hotspots/ });
  expect(screen.getByText('Low hidden')).toBeOnTheScreen();
  expect(nativeLayer('dots-Medium').filter).not.toEqual(filter);
  expect(nativeSource('dots').data).toBe(data);
});

test('an export is a file with every drawn hotspot, handed to the share sheet', async () => {
  await openMap();
  fireEvent.press(screen.getByTestId('panel-toggle'));
  fireEvent.press(screen.getByRole('tab', { name: 'Data and export' }));
  fireEvent.press(screen.getByText('Export GeoJSON'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(options).toEqual({ mimeType: 'application/geo+json' });
  expect(JSON.parse(new File(uri).textSync()).features).toHaveLength(drawnPlaces().length);
});

test('started with no way to the server, it draws the last hotspots over outlines and names', async () => {
  const soonGone = await startBackend();
  const first = await openMap(soonGone.url, '/?days=3').finally(soonGone.close);
  const places = drawnPlaces();
  first.unmount();

  await openMap(soonGone.url);
  expect(await screen.findByText('Internet required')).toBeOnTheScreen();
  expect(screen.getByText(/^Loaded /)).toBeOnTheScreen();
  expect(screen.getByText('3 days')).toBeOnTheScreen();
  expect(drawnPlaces()).toEqual(places);
  await waitFor(() => expect(nativeSource('areaNames').data).toContain('เชียงใหม่'));
  expect(nativeSource('areaLines').data).toContain('subdistrict');
});

test("the embedded boundaries are used when they are the server's, and any other is fetched only once", async () => {
  const opened = jest.spyOn(XMLHttpRequest.prototype, 'open');
  const downloads = () => opened.mock.calls.filter(([, url]) => String(url).includes('/areas/')).length;
  (await openMap()).unmount();
  (await openMap()).unmount();
  expect(downloads()).toBe(1);

  const kept = new File(Paths.document, 'kept', 'areas-1');
  const [hash, text] = kept.textSync().split(/\n(.*)/s);
  kept.delete();
  Object.assign(mockEmbedded, { hash, text });
  (await openMap()).unmount();
  expect(downloads()).toBe(1);

  mockEmbedded.hash = 'of an earlier release';
  await openMap();
  await waitFor(() => expect(kept.exists).toBe(true));
  expect(downloads()).toBe(2);
});
