// The server's detailed map, laid over the overview so that a missing tile is never a hole.
import type { DetailedMap } from '@faodoi/core/contract/tiles';
import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { layers, namedFlavor, type Flavor } from '@protomaps/basemaps';
import { byZoom, has, textPaint, type Look, type StylePart } from './parts';

/** Further out, the overview's relief says more than streets do, and costs no request. */
const EARLIEST_ZOOM = 8;

export function detailStartZoom({ minZoom, tileSize }: DetailedMap): number {
  return Math.max(EARLIEST_ZOOM, minZoom + Math.log2(tileSize / 512));
}

/** Protomaps' colours, brought into our palette. Tracks are drawn darker, since crews walk them. */
function flavor({ scheme, colors }: Look): Flavor {
  const stock = namedFlavor(scheme);
  const rules: [RegExp, string][] = [
    [/casing/, colors.roadEdge],
    [/other$|^railway$/, colors.track],
    [/^(bridges_)?(minor|link|major|highway)/, colors.road],
    [/^(park|wood|scrub|zoo)/, colors.wood],
    [/^(buildings|hospital|industrial|school|pedestrian|aerodrome|military)$/, colors.builtUp],
    [/^earth$/, colors.land],
    [/^water$/, colors.water],
  ];
  const ours = Object.keys(stock).flatMap((name) => {
    const rule = rules.find(([pattern]) => pattern.test(name));
    return rule ? [[name, rule[1]]] : [];
  });
  return { ...stock, ...Object.fromEntries(ours), landcover: undefined };
}

/** Protomaps' own labels have no Thai and need its icons, so these take their place. */
function labels({ language, colors }: Look, source: string): SymbolLayerSpecification[] {
  const name: ExpressionSpecification =
    language === 'th' ? ['get', 'name'] : ['coalesce', ['get', 'name:en'], ['get', 'name']];
  const label = (
    from: string,
    kinds: string[],
    minzoom: number,
    along: 'line' | 'point',
    color: string,
  ): SymbolLayerSpecification => ({
    id: `${kinds[0]}_names`,
    type: 'symbol',
    source,
    'source-layer': from,
    minzoom,
    filter: has('kind', ...kinds),
    layout: {
      'symbol-placement': along,
      'symbol-sort-key': ['to-number', ['get', 'min_zoom']],
      'text-field': name,
      'text-font': [from === 'places' ? 'Strong' : 'Regular'],
      'text-size': byZoom([8, 12], [14, 13.5]),
      'text-padding': 8,
    },
    paint: textPaint(color, colors),
  });
  return [
    label('water', ['river', 'stream'], 12, 'line', colors.waterText),
    label('water', ['lake', 'water'], 10, 'point', colors.waterText),
    label('roads', ['minor_road', 'other', 'path'], 14, 'line', colors.areaText),
    label('roads', ['highway', 'major_road'], 11, 'line', colors.areaText),
    label(
      'pois',
      ['school', 'place_of_worship', 'hospital', 'fire_station', 'townhall'],
      14,
      'point',
      colors.areaText,
    ),
    label('pois', ['peak', 'national_park', 'nature_reserve', 'forest'], 11, 'point', colors.areaText),
    label('places', ['locality', 'neighbourhood'], 0, 'point', colors.townText),
  ];
}

function streets(look: Look, source: string): LayerSpecification[] {
  // Its background would hide the overview, and its boundaries would double the official ones.
  const shapes = (layers(source, flavor(look)) as LayerSpecification[]).filter(
    ({ id, type }) => type !== 'background' && !id.startsWith('boundaries'),
  );
  return [...shapes, ...labels(look, source)];
}

export function detail(look: Look, map: DetailedMap, serverUrl: string): StylePart {
  // A phone reads a source's address only once, so another address must be another source.
  const source = `detail ${map.path}`;
  const tiles = {
    tiles: [serverUrl + map.path],
    minzoom: map.minZoom,
    maxzoom: map.maxZoom,
    bounds: map.bounds,
  };
  const drawn: LayerSpecification[] =
    map.kind === 'vector'
      ? streets(look, source)
      : [
          {
            id: look.baseMap,
            type: 'raster',
            source,
            paint: { 'raster-brightness-max': look.scheme === 'dark' ? 0.62 : 1 },
          },
        ];
  return {
    sources: {
      [source]:
        map.kind === 'vector'
          ? { type: 'vector', ...tiles }
          : { type: 'raster', tileSize: map.tileSize, ...tiles },
    },
    layers: drawn.map((layer) => ({
      ...layer,
      id: `detail-${layer.id}`,
      minzoom: Math.max(layer.minzoom ?? 0, detailStartZoom(map)),
    })),
  };
}
