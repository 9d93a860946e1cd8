import type { SatelliteNote } from '@faodoi/core/hotspots/freshness';
import { vouchesForZero, type Wording } from '@faodoi/core/hotspots/shareCautions';
import { countOf } from '@faodoi/core/hotspots/tally';
import { formatAge } from '@faodoi/core/time/age';
import { satellitesOf } from '../../../state/map/answers';
import type { Reading } from '../../../state/map/reading';

export interface SatelliteLine extends SatelliteNote {
  /** Null where it has no row and that proves nothing. */
  count: number | null;
  /** Of its newest detection anywhere in the north. */
  age: string | null;
}

/** Each satellite asked for, those that have ended last. */
export function satelliteLines(
  { scene, query, verdict, tally, lens, now }: Reading,
  { t }: Wording,
): SatelliteLine[] {
  if (!scene) return [];
  const notes = [...verdict.problems, ...verdict.ignored];
  return satellitesOf(query)
    .map((satellite): SatelliteLine => {
      const newestAt = scene.answers.find((answer) => answer.satellite === satellite)?.freshness.newestAt;
      const count = countOf(tally, { ...lens, satellite, inNorth: true });
      return {
        ...(notes.find((note) => note.satellite === satellite) ?? {
          satellite,
          state: 'current',
          silentSince: null,
        }),
        count: count > 0 || vouchesForZero(verdict, { filter: query, lens }, satellite) ? count : null,
        age: newestAt ? formatAge(now - Date.parse(newestAt), t) : null,
      };
    })
    .map((line) => (line.state === 'ended' ? { ...line, count: line.count || null } : line))
    .sort((a, b) => Number(a.state === 'ended') - Number(b.state === 'ended'));
}
