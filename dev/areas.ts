// Area bundles for dev and the tests, made by the ordinary importer and kept until it or its source changes.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { importAreas } from '../scripts/areas/importAreas';
import { PROJECT_DIR } from '../scripts/expo';
import { StartError } from '../server/StartError';
import { DEV_WORK_DIR, realData } from './paths';

/** Under DEV_DATA_DIR. */
export const REAL_BOUNDARIES = 'boundaries/north-adm3-full.geojson.zip';

/** Real names and codes, but the shapes of districts and sub-districts are made up. */
const STAND_IN_BOUNDARIES = join(PROJECT_DIR, 'dev/stand-in-boundaries.geojson');

function versionOf(source: string): string {
  const importer = join(PROJECT_DIR, 'scripts/areas');
  const code = readdirSync(importer).map((name) => join(importer, name));
  const { size, mtimeMs } = statSync(source);
  const hash = createHash('sha256').update(`${source} ${size} ${mtimeMs}`);
  for (const file of [...code, join(PROJECT_DIR, 'core/areas/bundle.ts')]) hash.update(readFileSync(file));
  return hash.digest('hex').slice(0, 12);
}

/** The bundle's path. Processes that race each build the same bytes, and none sees half a file. */
export async function areaBundle(kind: 'stand-in' | 'real'): Promise<string> {
  const source = kind === 'real' ? realData(REAL_BOUNDARIES) : STAND_IN_BOUNDARIES;
  if (!source) throw new StartError(`DEV_DATA_DIR has no ${REAL_BOUNDARIES}.`);
  const bundle = join(DEV_WORK_DIR, 'areas', `${kind}-${versionOf(source)}.json`);
  if (!existsSync(bundle)) await importAreas(source, bundle);
  return bundle;
}
