// The whole style, for the phone and the browser alike. It names no address that must answer before the dots
// can be drawn: each part has sources of its own, and labels share none with dots or lines.
import type { Area } from '@faodoi/core/areas/model';
import type { DetailedMap } from '@faodoi/core/contract/tiles';
import { NORTH_BBOX } from '@faodoi/core/coordinates/geometry';
import type { Language } from '@faodoi/core/i18n/language';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { mapColors } from '../../../../theme/map';
import type { Scheme } from '../../../../theme/palettes';
import type { MapContent } from '../types';
import { areas, type AreaShapes } from './areas';
import { detail, detailStartZoom } from './detail';
import { dots, dotScale, roomyFromZoom } from './dots';
import { marks } from './marks';
import { areaNames, townNames } from './names';
import { margin, overview } from './overview';
import { FONTS, NOTHING, slotOf, SLOTS, type Look, type MapFiles } from './parts';
import { team } from './team';

export interface MapScene extends Omit<MapContent, 'areas' | 'areaId'> {
  scheme: Scheme;
  language: Language;
  files: MapFiles;
  shapes: AreaShapes | null;
  chosen: Pick<Area, 'id' | 'bbox'> | null;
  detailedMap: DetailedMap | null;
  serverUrl: string;
}

/** Only a font file gets Thai shaped properly: from glyph ranges, tone marks collide with vowels. */
function fontFaces({ fonts }: MapFiles): StyleSpecification['font-faces'] {
  const faces = FONTS.map((font) => [
    font,
    [
      { url: fonts[font].latin, 'unicode-range': ['U+0000-00FF'] },
      { url: fonts[font].thai, 'unicode-range': ['U+0E00-0E7F'] },
    ],
  ]);
  return Object.fromEntries(faces);
}

export function mapStyle(scene: MapScene): StyleSpecification {
  const { baseMap, scheme, language, files, shapes, chosen, detailedMap } = scene;
  const look: Look = { baseMap, scheme, language, colors: mapColors[baseMap][scheme] };
  const scale = dotScale(scene.shownCount, chosen?.bbox ?? NORTH_BBOX);
  const roomyFrom = roomyFromZoom(scale);
  const townsCoveredFrom = detailedMap && baseMap === 'street' ? detailStartZoom(detailedMap) : undefined;

  const parts = [
    dots(look, scene, scale),
    overview(look, files, shapes !== null),
    detailedMap ? detail(look, detailedMap, scene.serverUrl) : NOTHING,
    margin(look),
    shapes ? areas(look, shapes, chosen !== null) : NOTHING,
    shapes ? areaNames(look, shapes.labels, roomyFrom, chosen?.id) : NOTHING,
    townNames(look, files.overview.towns, roomyFrom, townsCoveredFrom),
    marks(look, scene),
    team(look, scene.teamPins),
  ];
  const layers = parts.flatMap((part) => part.layers);
  return {
    version: 8,
    'font-faces': fontFaces(files),
    ...(files.glyphs && { glyphs: files.glyphs }),
    transition: { duration: 0, delay: 0 },
    sources: Object.assign({}, ...parts.map((part) => part.sources)),
    layers: SLOTS.flatMap((slot) => layers.filter((layer) => slotOf(layer) === slot)),
  };
}
