// Checks one feature of the official boundaries (COD-AB), under the field names of 2022 or of 2026.
import { bboxContains, NORTH_BBOX, padBbox } from '@faodoi/core/coordinates/geometry';
import { toArabicDigits } from '@faodoi/core/i18n/digits';
import { z } from 'zod';
import { StartError } from '../../server/StartError';
import { signedArea, type Ring } from './rings';

export const NORTHERN_PROVINCES = [50, 51, 52, 53, 54, 55, 56, 57, 58, 60, 61, 62, 63, 64, 65, 66, 67].map(
  (code) => `TH${code}`,
);

/** The source cuts these Thai names short. */
const FULL_NAMES: Record<string, string> = {
  TH610612: 'บ้านใหม่คลองเคียน',
  TH620112: 'นิคมทุ่งโพธิ์ทะเล',
  TH640905: 'เขาแก้วศรีสมบูรณ์',
  TH650905: 'บ้านน้อยซุ้มขี้เหล็ก',
};

const NEAR_THE_NORTH = padBbox(NORTH_BBOX, 100_000);

export interface Named {
  id: string;
  nameTh: string;
  nameEn: string;
}

export interface Subdistrict {
  /** Its province, its district and itself. */
  path: [Named, Named, Named];
  /** Closed rings, the outer one anticlockwise and holes clockwise. */
  polygons: Ring[][];
}

const isPosition = (value: unknown): boolean =>
  Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';
const ring = z.custom<Ring>((value) => Array.isArray(value) && value.length >= 3 && value.every(isPosition));
const polygon = z.array(ring).min(1);
const polygonsSchema = z.union([
  z
    .object({ type: z.literal('Polygon'), coordinates: polygon })
    .transform(({ coordinates }) => [coordinates]),
  z
    .object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) })
    .transform(({ coordinates }) => coordinates),
]);
const featureSchema = z
  .object({ properties: z.record(z.string(), z.unknown()), geometry: z.unknown().optional() })
  .catch({ properties: {} });

function tidy(value: unknown): string {
  return String(value ?? '')
    .replace(/[\u200b-\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

function readRing(positions: Ring, isHole: boolean, id: string): Ring {
  const stray = positions.find(([lon, lat]) => !bboxContains(NEAR_THE_NORTH, { lat, lon }));
  if (stray) {
    throw new StartError(
      `${id} has the point ${stray.join(', ')}, which is not in northern Thailand. ` +
        'Save the file as longitude, latitude on WGS84 (EPSG:4326).',
    );
  }
  const [first, last] = [positions[0]!, positions.at(-1)!];
  if (first[0] !== last[0] || first[1] !== last[1]) positions.push(first);
  return signedArea(positions) < 0 === isHole ? positions : positions.reverse();
}

/** Undefined for a sub-district outside the north. `number` counts features from 1, for messages. */
export function readSubdistrict(feature: unknown, number: number): Subdistrict | undefined {
  const { properties, geometry } = featureSchema.parse(feature);
  const fields = new Map(
    Object.entries(properties).map(([name, value]) => [tidy(name).toLowerCase(), value]),
  );
  const field = (...names: string[]): string =>
    names.map((name) => tidy(fields.get(name))).find(Boolean) ?? '';

  const digits = /^(?:TH)?(\d{6})$/i.exec(toArabicDigits(field('adm3_pcode')))?.[1];
  if (!digits) {
    throw new StartError(
      `Feature ${number} has no sub-district code such as TH500303 in adm3_pcode. Use the level 3 (sub-district) file.`,
    );
  }
  const code = `TH${digits}`;
  if (!NORTHERN_PROVINCES.includes(code.slice(0, 4))) return undefined;

  const named = (level: 1 | 2 | 3): Named => {
    const id = code.slice(0, 2 + 2 * level);
    const nameTh = FULL_NAMES[id] ?? field(`adm${level}_name1`, `adm${level}_th`);
    const nameEn = field(`adm${level}_name`, `adm${level}_en`);
    if (!/[ก-ฮ]/.test(nameTh)) {
      throw new StartError(`${code} has no Thai name, in UTF-8, in adm${level}_name1 or ADM${level}_TH.`);
    }
    if (!nameEn) throw new StartError(`${code} has no English name in adm${level}_name or ADM${level}_EN.`);
    return { id, nameTh, nameEn };
  };
  const polygons = polygonsSchema.safeParse(geometry).data;
  if (!polygons)
    throw new StartError(`${code} has no Polygon or MultiPolygon with rings of numeric positions.`);
  return {
    path: [named(1), named(2), named(3)],
    polygons: polygons.map((rings) => rings.map((positions, at) => readRing(positions, at > 0, code))),
  };
}
