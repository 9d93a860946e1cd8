import { OVERVIEW_BBOX } from '@faodoi/core/contract/tiles';
import { NORTH_BBOX, type Bbox, type LatLon } from '@faodoi/core/coordinates/geometry';
import { fromWorld, toWorld } from '@faodoi/core/coordinates/mercator';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  fingertipReachM,
  keepInside,
  looksTheSame,
  viewOfBounds,
  viewOfPlace,
  viewRevealing,
  worldSize,
  type MapFrame,
  type MapView,
} from '../../../ui/map/canvas/camera';

const frameOf = (width: number, height: number, [top, right, bottom, left]: number[]): MapFrame => ({
  width,
  height,
  padding: { top, right, bottom, left },
});
const FRAMES = {
  'a small phone': frameOf(320, 568, [110, 0, 150, 0]),
  'a phone': frameOf(390, 844, [150, 0, 180, 0]),
  'a desktop': frameOf(1440, 900, [70, 64, 0, 400]),
  'a very wide window': frameOf(3440, 1200, [70, 64, 0, 400]),
};
const phone = FRAMES['a phone'];

function onScreen(place: LatLon, view: MapView, { width, height }: MapFrame) {
  const [point, centre] = [toWorld(place), toWorld(view)];
  const size = worldSize(view.zoom);
  return { x: width / 2 + (point.x - centre.x) * size, y: height / 2 + (point.y - centre.y) * size };
}

function isInTheClear(place: LatLon, view: MapView, frame: MapFrame) {
  const { x, y } = onScreen(place, view, frame);
  const { top, right, bottom, left } = frame.padding;
  return x >= left && x <= frame.width - right && y >= top && y <= frame.height - bottom;
}

const cornersOf = ([west, south, east, north]: Bbox) => [
  { lat: north, lon: west },
  { lat: south, lon: east },
];
const range = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);

test('the projection puts Chiang Mai in its tile, and finds it again', () => {
  const { x, y } = toWorld({ lat: 18.7883, lon: 98.9853 });
  expect([x, y].map((share) => Math.floor(share * 2 ** 10))).toEqual([793, 457]);
  expect(fromWorld({ x, y })).toEqual({ lat: expect.closeTo(18.7883, 9), lon: expect.closeTo(98.9853, 9) });
});

describe.each(Object.entries(FRAMES))('on %s', (_name, frame) => {
  test.each([
    ['the north', NORTH_BBOX],
    ['a district on the border', [97.34, 17.9, 98.2, 18.7]],
  ])('%s fits clear of the controls, and fills what they leave', (_area, bounds) => {
    const view = viewOfBounds(bounds, frame);
    const fits = (zoom: number) =>
      cornersOf(bounds).every((corner) => isInTheClear(corner, { ...view, zoom }, frame));
    expect([fits(view.zoom), fits(view.zoom + 0.2)]).toEqual([true, false]);
  });

  test('no drag or pinch shows more of the outside than the whole north needs', () => {
    const anyView = fc.record({ lat: range(-80, 80), lon: range(-180, 180), zoom: range(0, 22) });
    fc.assert(
      fc.property(anyView, (wanted) => {
        const view = keepInside(wanted, frame);
        const [northWest, southEast] = cornersOf(OVERVIEW_BBOX).map((corner) =>
          onScreen(corner, view, frame),
        );
        for (const [axis, from, to] of [
          ['x', frame.padding.left, frame.width],
          ['y', 0, frame.height - frame.padding.bottom],
        ] as const) {
          const shown = Math.min(southEast[axis], to) - Math.max(northWest[axis], from);
          expect(shown).toBeCloseTo(Math.min(southEast[axis] - northWest[axis], to - from), 0);
        }
      }),
    );
  });
});

test('a hotspot anywhere in the north is brought out from under a tall sheet', () => {
  const withSheet = frameOf(390, 844, [110, 0, 520, 0]);
  const from = viewOfBounds(NORTH_BBOX, phone);
  fc.assert(
    fc.property(fc.record({ lat: range(14.9, 20.5), lon: range(97.3, 101.9) }), (place) =>
      isInTheClear(place, viewRevealing(place, from, withSheet), withSheet),
    ),
  );
});

test('a drag to the south stops with the edge of the overview at the edge of the screen', () => {
  const view = keepInside({ lat: 0, lon: 99, zoom: 6 }, phone);
  expect(onScreen({ lat: OVERVIEW_BBOX[1], lon: 99 }, view, phone).y).toBeCloseTo(phone.height);
});

test('the whole north fits in the strip above an open panel', () => {
  const withPanel = frameOf(390, 844, [150, 0, 540, 0]);
  const view = viewOfBounds(NORTH_BBOX, withPanel);
  expect(cornersOf(NORTH_BBOX).map((corner) => isInTheClear(corner, view, withPanel))).toEqual([true, true]);
});

test('a hotspot already in the clear moves nothing', () => {
  const from = { lat: 18.2, lon: 98.6, zoom: 10 };
  expect(looksTheSame(viewRevealing({ lat: 18.22, lon: 98.61 }, from, phone), from)).toBe(true);
});

test('flying to a place zooms in, and never out', () => {
  const place = { lat: 18.2, lon: 98.6 };
  expect([6, 15].map((zoom) => viewOfPlace(place, { ...place, zoom }, phone).zoom)).toEqual([12, 15]);
});

test('the bounds of one point, under controls that claim the whole screen, still give a view of it', () => {
  const crowded = frameOf(320, 300, [200, 0, 400, 0]);
  const view = viewOfBounds([98.6, 18.2, 98.6, 18.2], crowded);
  expect(isInTheClear({ lat: 18.2, lon: 98.6 }, view, frameOf(320, 300, [0, 0, 0, 0]))).toBe(true);
});

test('a fingertip reaches 24 points', () => {
  // At the equator a point of zoom 12 is 19.11 m.
  expect(fingertipReachM({ lat: 0, lon: 0, zoom: 12 })).toBeCloseTo(24 * 19.11, 0);
});
