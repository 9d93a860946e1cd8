import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { StartError } from '../../server/StartError';
import { NORTHERN_PROVINCES, readSubdistrict, type Subdistrict } from './features';
import { bundleAreas } from './simplify';
import { readFeatures } from './source';

export interface ImportReport {
  provinces: number;
  districts: number;
  subdistricts: number;
  missingProvinces: string[];
  bytes: number;
}

async function readNorth(source: string, report: (step: string) => void): Promise<Subdistrict[]> {
  const byId = new Map<string, Subdistrict>();
  let features = 0;
  let tenths = -1;
  const onFeature = (feature: unknown): void => {
    const found = readSubdistrict(feature, ++features);
    if (!found) return;
    // A GIS may save each part of a sub-district as a feature. A part given twice would cancel itself out.
    const known = byId.get(found.path[2].id)?.polygons ?? [];
    const fresh = found.polygons.filter((part) => !known.some((other) => isDeepStrictEqual(part, other)));
    byId.set(found.path[2].id, { path: found.path, polygons: [...known, ...fresh] });
  };
  await readFeatures(source, onFeature, (share) => {
    if (Math.floor(share * 10) === tenths) return;
    tenths = Math.floor(share * 10);
    report(`Reading: ${tenths * 10}%, ${byId.size} northern sub-districts`);
  });
  if (features === 0) throw new StartError(`${source} is not a GeoJSON FeatureCollection with features.`);
  if (byId.size === 0) {
    throw new StartError(`${source} has no sub-district of the north (provinces TH50-58 and TH60-67).`);
  }
  return [...byId.keys()].sort().map((id) => byId.get(id)!);
}

async function replaceFile(target: string, text: string): Promise<void> {
  const draft = `${target}.${randomUUID()}.tmp`;
  try {
    await mkdir(dirname(target), { recursive: true });
    await writeFile(draft, text)
      .then(() => rename(draft, target))
      .finally(() => rm(draft, { force: true }));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartError(`${target} cannot be written (${code}). Set AREAS_FILE to a file that can be.`);
  }
}

/** Builds the area bundle. The target is replaced in one step, and only when all went well. */
export async function importAreas(
  source: string,
  target: string,
  report: (step: string) => void = () => {},
): Promise<ImportReport> {
  const subdistricts = await readNorth(source, report);
  report('Simplifying shared boundaries');
  const text = JSON.stringify(bundleAreas(subdistricts));
  await replaceFile(target, text);

  const idsAt = (level: 0 | 1): Set<string> => new Set(subdistricts.map(({ path }) => path[level].id));
  const provinces = idsAt(0);
  return {
    provinces: provinces.size,
    districts: idsAt(1).size,
    subdistricts: subdistricts.length,
    missingProvinces: NORTHERN_PROVINCES.filter((id) => !provinces.has(id)),
    bytes: Buffer.byteLength(text),
  };
}
