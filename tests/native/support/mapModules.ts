// MapLibre's components render for real, down to the props that native code gets. Only its modules are replaced.
import { jest } from '@jest/globals';

export const mockMapModules = {
  setStop: jest.fn(async (_view: number, _stop: { center: [number, number]; zoom: number }) => {}),
  getZoom: jest.fn(async () => 12),
  queryRenderedFeaturesWithPoint: jest.fn(async (): Promise<unknown[]> => []),
  setLogLevel() {},
  onLog: () => ({ remove() {} }),
};

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    getEnforcing: (name: string) => (name.startsWith('MLRN') ? mockMapModules : registry.getEnforcing(name)),
  };
});

// The test renderer gives views no native tags, and MapLibre sends no command to a view without one.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: (view: unknown) => (view ? 1 : null),
}));

// tests/native/canvas/mapFiles.test.ts runs the real one.
jest.mock('../../../device/mapFiles', () => ({
  fileAddress: jest.fn(async () => 'file:///app/asset'),
  glyphTemplate: async () => 'file:///app/glyphs/{fontstack}/{range}.pbf',
}));

for (const name of ['land.geojson', 'towns.geojson']) jest.doMock(`../../../assets/basemap/${name}`, () => 1);
