// What the map draws: a few MultiPoint features, one for each look a dot can have in each round. They are
// handed over once; showing a round or hiding a severity is a layer filter, and taps are answered from the columns.
import { inChunks, type Work } from '../slices';
import { PER_READING, type HotspotColumns, type Rows } from './columns';
import { SEVERITIES, type DayNight, type Severity } from './model';
import { inPasses } from './passes';
import type { Round } from './rounds';

export interface DotProperties {
  round: Round;
  severity: Severity;
  dayNight: DayNight;
  /** 0 to 3: how many of POWER_STEPS_MW the fire reaches. */
  power: number;
}

const POWER_STEPS_MW = [5, 20, 100] as const;

const POWER_CLASSES = POWER_STEPS_MW.length + 1;
const LOOKS = SEVERITIES.length * POWER_CLASSES * 2;

function powerClass(frp: number): number {
  return frp < POWER_STEPS_MW[0] ? 0 : frp < POWER_STEPS_MW[1] ? 1 : frp < POWER_STEPS_MW[2] ? 2 : 3;
}

/** A FeatureCollection as JSON text, in drawing order: the most severe and powerful come last. */
export function* dotsJson(columns: HotspotColumns, rows: Rows): Work<string> {
  const { lat, lon, confidence, night, frp } = columns;
  const groups = new Map<number, { look: number; properties: DotProperties; rows: number[] }>();
  yield* inPasses(columns, rows, ({ from, to, round }) => {
    for (let at = from; at < to; at++) {
      const row = rows[at]!;
      const power = powerClass(frp[row]! / PER_READING);
      const look = (confidence[row]! * POWER_CLASSES + power) * 2 + night[row]!;
      const group = groups.get(round * LOOKS + look);
      if (group) {
        group.rows.push(row);
        continue;
      }
      const severity = SEVERITIES[confidence[row]!]!;
      const properties: DotProperties = { round, severity, dayNight: night[row] ? 'N' : 'D', power };
      groups.set(round * LOOKS + look, { look, properties, rows: [row] });
    }
  });

  const parts = ['{"type":"FeatureCollection","features":['];
  const ordered = [...groups.values()].sort(
    (a, b) => a.look - b.look || a.properties.round - b.properties.round,
  );
  for (const { properties, rows: members } of ordered) {
    parts.push(
      parts.length > 1 ? ',' : '',
      `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":{"type":"MultiPoint","coordinates":[`,
    );
    yield* inChunks(members.length, (from, to) => {
      // 9858770e-5 is JSON for 98.5877, and Hermes prints a whole number several times faster than a fraction.
      const points = members.slice(from, to).map((row) => lon[row] + 'e-5,' + lat[row]);
      parts.push(from > 0 ? ',[' : '[', points.join('e-5],['), 'e-5]');
    });
    parts.push(']}}');
  }
  parts.push(']}');
  return parts.join('');
}
