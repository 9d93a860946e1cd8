import { areaBundle } from '../../dev/areas';
import { startFirmsStandIn } from '../../dev/firms/standIn';

/** What every test server needs unless its test says otherwise: areas, and a FIRMS of our own on loopback. */
export async function startHotspotDefaults() {
  const firms = await startFirmsStandIn();
  return { env: { ...firms.env, AREAS_FILE: await areaBundle('stand-in') }, close: firms.close };
}
