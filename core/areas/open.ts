import { inChunks, type Work } from '../slices';
import { BUNDLE_FORMAT, GRID, unpackPoints, type AreaBundle, type BundledArea } from './bundle';
import { createLookup } from './lookup';
import { AREA_LEVELS, arcsIn, type Area, type Areas, type Shape } from './model';

const PROVINCE_ID_LENGTH = 'TH50'.length;

function parseBundle(text: string): AreaBundle {
  const advice = 'Build it again with `npm run areas`.';
  let bundle: Partial<AreaBundle> | null;
  try {
    bundle = JSON.parse(text) as typeof bundle;
  } catch {
    throw new Error(`The area bundle is cut short or damaged. ${advice}`);
  }
  if (bundle?.format !== BUNDLE_FORMAT || !bundle.areas?.length || !bundle.arcs?.length) {
    throw new Error(`This is not an area bundle of the format ${BUNDLE_FORMAT}. ${advice}`);
  }
  return bundle as AreaBundle;
}

function readArea([id, nameTh, nameEn, packed]: BundledArea, index: number): Area {
  const degrees = unpackPoints(packed).map((value) => value / GRID);
  return {
    id,
    level: AREA_LEVELS[(id.length - PROVINCE_ID_LENGTH) / 2]!,
    parentId: id.length > PROVINCE_ID_LENGTH ? id.slice(0, -2) : null,
    nameTh,
    nameEn,
    bbox: [degrees[0]!, degrees[1]!, degrees[2]!, degrees[3]!],
    label: { lon: degrees[4]!, lat: degrees[5]! },
    index,
    end: index + 1,
  };
}

/** Opens the text of an area bundle. Throws if it is anything else. */
export function* openAreas(text: string): Work<Areas> {
  const bundle = parseBundle(text);
  yield;

  const all: Area[] = [];
  const ids = new Map<string | null | undefined, Area>();
  const children = new Map<string | null, Area[]>([[null, []]]);
  const pathOf = (area: Area): Area[] => {
    const path = [];
    for (let step: Area | undefined = area; step; step = ids.get(step.parentId)) path.push(step);
    return path;
  };
  const readRange = (from: number, to: number): void => {
    for (let index = from; index < to; index++) {
      const area = readArea(bundle.areas[index]!, index);
      all.push(area);
      ids.set(area.id, area);
      children.set(area.id, []).get(area.parentId)!.push(area);
      for (const holder of pathOf(area)) holder.end = index + 1;
    }
  };
  yield* inChunks(bundle.areas.length, readRange, 256);

  const unpacked = new Array<number[] | undefined>(bundle.arcs.length).fill(undefined);
  const arc = (index: number): number[] => (unpacked[index] ??= unpackPoints(bundle.arcs[index]!));
  const shapeOf = (area: Area | null): Shape => (area ? bundle.areas[area.index]![4] : bundle.north);
  const indexAt = createLookup(
    all.filter((area) => area.level === 'subdistrict'),
    (area) => arcsIn(shapeOf(area)).map(arc),
  );
  return {
    all,
    byId: (id) => ids.get(id),
    childrenOf: (id) => children.get(id) ?? [],
    pathOf,
    locate: ({ lat, lon }) => all[indexAt(lon, lat)],
    indexAt,
    shapeOf,
    arc,
  };
}
