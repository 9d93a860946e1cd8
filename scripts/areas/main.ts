// `npm run areas -- FILE`: builds the area bundle from the official boundaries.
import { resolve } from 'node:path';
import { readSettings, serverSettings } from '../../server/settings';
import { exitWith, StartError } from '../../server/StartError';
import { importAreas } from './importAreas';

const USAGE = `Usage: npm run areas -- FILE
FILE is tha_admin_boundaries.geojson.zip from https://data.humdata.org/dataset/cod-ab-tha,
or a GeoJSON file of its sub-districts. AREAS_FILE says where the bundle goes.`;

async function main([file, ...extra]: string[]): Promise<void> {
  if (!file || file.startsWith('-') || extra.length > 0) throw new StartError(USAGE);
  const { AREAS_FILE } = readSettings(serverSettings.pick({ AREAS_FILE: true }), process.env);
  // npm runs a script from the project's root, and keeps the folder where it was typed in INIT_CWD.
  const source = resolve(process.env.INIT_CWD ?? '.', file);
  const { provinces, districts, subdistricts, missingProvinces, bytes } = await importAreas(
    source,
    AREAS_FILE,
    console.error,
  );
  console.log(
    `Wrote ${AREAS_FILE} (${Math.ceil(bytes / 1000)} kB): ` +
      `${provinces} provinces, ${districts} districts, ${subdistricts} sub-districts.`,
  );
  if (missingProvinces.length > 0) {
    console.error(
      `Warning: the file lacks ${missingProvinces.join(', ')}. Hotspots there will read "Outside covered area".`,
    );
  }
}

main(process.argv.slice(2)).catch(exitWith);
