// Boundaries and names as GeoJSON text, ready to hand to a map source.
import { inChunks, type Work } from '../slices';
import { GRID } from './bundle';
import { arcsIn, type Area, type AreaLevel, type Areas } from './model';

export interface OutlineProperties {
  /** The highest level that the line divides. Each line is present once. */
  level: 'north' | AreaLevel;
}

export type LabelProperties = Pick<Area, 'id' | 'level' | 'nameTh' | 'nameEn'>;

interface ChosenAreaProperties {
  /** The area itself, or everything else, to be dimmed. */
  part: 'inside' | 'outside';
}

const WORLD = '[[-180,-85],[180,-85],[180,85],[-180,85],[-180,-85]]';
const IN_DEGREES = `e-${Math.log10(GRID)}`;

const list = (items: string[]): string => `[${items.join(',')}]`;
/** One join, because each copy of these megabytes holds the thread. */
const collection = (features: string[]): string =>
  [
    '{"type":"FeatureCollection","features":[',
    ...features.flatMap((text) => [',', text]).slice(1),
    ']}',
  ].join('');
const feature = (
  properties: OutlineProperties | LabelProperties | ChosenAreaProperties,
  type: string,
  coordinates: string,
): string =>
  `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":{"type":"${type}","coordinates":${coordinates}}}`;

/** An arc's positions, without the brackets around them all, and without the first `skipped`. */
function positionsOf(areas: Areas, arc: number, skipped = 0): string {
  const points = areas.arc(arc < 0 ? ~arc : arc);
  const between = `${IN_DEGREES},`;
  const pairs = [];
  for (let at = 0; at < points.length; at += 2) pairs[at / 2] = points[at] + between + points[at + 1];
  if (arc < 0) pairs.reverse();
  return `[${pairs.slice(skipped).join(`${IN_DEGREES}],[`)}${IN_DEGREES}]`;
}

export function* outlinesJson(areas: Areas): Work<string> {
  const drawn = new Set<number>();
  const features = [];
  // An area comes before those inside it, so a line is first met at the highest level that it divides.
  for (const area of [null, ...areas.all]) {
    const fresh = arcsIn(areas.shapeOf(area)).filter((arc) => !drawn.has(arc) && drawn.add(arc));
    const lines = fresh.map((arc) => `[${positionsOf(areas, arc)}]`);
    if (lines.length > 0)
      features.push(feature({ level: area?.level ?? 'north' }, 'MultiLineString', list(lines)));
    yield;
  }
  return collection(features);
}

export function* labelsJson(areas: Areas): Work<string> {
  const features: string[] = [];
  const addRange = (from: number, to: number): void => {
    for (const { id, level, nameTh, nameEn, label } of areas.all.slice(from, to)) {
      features.push(feature({ id, level, nameTh, nameEn }, 'Point', `[${label.lon},${label.lat}]`));
    }
  };
  yield* inChunks(areas.all.length, addRange, 256);
  return collection(features);
}

/** The whole north, for null. */
export function chosenAreaJson(areas: Areas, area: Area | null): string {
  const ringOf = (arcs: number[]): string =>
    list(arcs.map((arc, at) => positionsOf(areas, arc, at === 0 ? 0 : 1)));
  const polygons = areas.shapeOf(area).map((rings) => rings.map(ringOf));
  const around = [WORLD, ...polygons.map((rings) => rings[0]!)];
  const holes = polygons.flatMap((rings) => rings.slice(1)).map((hole) => [hole]);
  return collection([
    feature({ part: 'outside' }, 'MultiPolygon', list([around, ...holes].map(list))),
    feature({ part: 'inside' }, 'MultiPolygon', list(polygons.map(list))),
  ]);
}
