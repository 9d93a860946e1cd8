// Reads what the browser's map really draws. The app offers tests no handle, so the map is found the way
// React's developer tools would find it: in the state of the component that owns the element.
import type { Bbox, LatLon } from '@faodoi/core/coordinates/geometry';
import type { MapLibreMap } from 'maplibre-gl';
import type { JSHandle, Page } from 'playwright-core';
import sharp from 'sharp';

export interface Offset {
  dx?: number;
  dy?: number;
}

const hex = (channels: number[]) => `#${Buffer.from(channels).toString('hex').toUpperCase()}`;

function findVisibleMap() {
  for (const element of document.querySelectorAll('[data-testid="map-surface"]')) {
    if (!element.checkVisibility()) continue;
    const owner = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))].return;
    for (const fiber of [owner, owner.alternate]) {
      for (let hook = fiber?.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.map?.queryRenderedFeatures) return hook.memoizedState.map;
      }
    }
  }
}

async function comeToRest(map: MapLibreMap) {
  // React hands a change to the map just after the frame in which it shows it elsewhere.
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  const idle = map.once('idle');
  map.triggerRepaint();
  await idle;
}

/** Resolves with the first frame that holds a dot, whatever else is still loading: its time since navigation, in ms. */
export async function firstDots(page: Page): Promise<number> {
  const found: JSHandle<MapLibreMap> = await page.waitForFunction(findVisibleMap);
  return found.evaluate(async (map) => {
    const layers = map.getLayersOrder().filter((id) => id.startsWith('dots-'));
    map.triggerRepaint();
    for (;;) {
      await map.once('render');
      const drawnAt = performance.now();
      if (map.queryRenderedFeatures({ layers }).length > 0) return drawnAt;
    }
  });
}

/** Every call first waits until the map has drawn all that it has been given. */
export function drawnMap(page: Page) {
  async function read<Result, Argument>(
    ask: (map: MapLibreMap, argument: Argument) => Result,
    argument?: Argument,
  ) {
    const map: JSHandle<MapLibreMap> = await page.waitForFunction(findVisibleMap);
    await map.evaluate(comeToRest);
    return map.evaluate(ask, argument);
  }

  const project = (place: LatLon, { dx = 0, dy = 0 }: Offset = {}) =>
    read(
      (map, { lat, lon, right, down }) => {
        const { left, top } = map.getContainer().getBoundingClientRect();
        const { x, y } = map.project([lon, lat]);
        return { x: left + x + right, y: top + y + down };
      },
      { lat: place.lat, lon: place.lon, right: dx, down: dy },
    );

  /** The circles in view of the layers whose id starts with `prefix`. Places are as fine as the zoom draws them. */
  async function circles(prefix: string) {
    const found = await read((map, start) => {
      const bounds = map.getBounds();
      const channels = (color) =>
        (color ? [color.r, color.g, color.b] : []).map((share) => Math.round(share * 255));
      const layers = map.getLayersOrder().filter((id) => id.startsWith(start));
      // Small dots have no outline of their own, and get it from a layer beneath them.
      const shared = map.queryRenderedFeatures({ layers: ['underDots-outline'] });
      const outlineOf = (paint, { dayNight }) =>
        paint['circle-stroke-width'] > 0
          ? paint['circle-stroke-color']
          : shared.find(({ properties }) => properties.dayNight === dayNight)?.layer.paint['circle-color'];
      return map.queryRenderedFeatures({ layers }).flatMap(({ geometry, properties, layer: { paint } }) =>
        (geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates)
          .filter((place) => bounds.contains(place))
          .map(([lon, lat]) => ({
            lat,
            lon,
            color: channels(paint['circle-color']),
            outline: channels(outlineOf(paint, properties)),
            radius: paint['circle-radius'] as number,
          })),
      );
    }, prefix);
    return found.map((circle) => ({ ...circle, color: hex(circle.color), outline: hex(circle.outline) }));
  }

  return {
    read,
    project,
    idle: () => read(() => {}),
    dots: () => circles('dots-'),
    bounds: () => read((map) => map.getBounds().toArray().flat() as unknown as Bbox),
    zoom: () => read((map) => map.getZoom()),
    baseMap: () => read((map) => (map.getLayer('picture-imagery') ? 'satellite' : 'street')),
    hasBoundaries: () => read((map) => map.getSource('areaLines') !== undefined),
    labels: () =>
      read((map) => {
        const layers = map.getLayersOrder().filter((id) => map.getLayer(id).type === 'symbol');
        return map.queryRenderedFeatures({ layers }).map(({ layer }) => String(layer.layout['text-field']));
      }),
    async marks(kind: 'selected' | 'place' | 'position' | 'team'): Promise<LatLon[]> {
      const found = await circles(kind === 'team' ? 'team-pin' : `marks-${kind}-core`);
      return found.map(({ lat, lon }) => ({ lat, lon }));
    },
    async jumpTo({ lat, lon }: LatLon, zoom: number) {
      await read((map, view) => void map.jumpTo(view), { center: { lat, lon }, zoom });
    },
    async tap(place: LatLon, offset?: Offset) {
      const { x, y } = await project(place, offset);
      await page.mouse.click(x, y);
    },
    /** The colour on the screen, with whatever lies over the map. */
    async pixel(place: LatLon, offset?: Offset) {
      const { x, y } = await project(place, offset);
      const picture = await page.screenshot({
        clip: { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 },
      });
      return hex([...(await sharp(picture).raw().toBuffer()).subarray(0, 3)]);
    },
  };
}
