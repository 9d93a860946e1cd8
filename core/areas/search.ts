// Name search in Thai and English at once, forgiving what people leave out or add as they type.
import { respell, searchKey } from '../i18n/searchKey';
import { AREA_LEVELS, type Area, type AreaLevel } from './model';

const PREFIXES: Record<AreaLevel, RegExp> = {
  province: /^\s*(?:จังหวัด|จ\s*\.|จ\s|changwat\b|province\b)|\sprovince\s*$/i,
  district: /^\s*(?:อำเภอ|อ\s*\.|อ\s|amphoe\b|amphur\b|district\b|a\.)|(?<!sub)\sdistrict\s*$/i,
  subdistrict: /^\s*(?:ตำบล|ต\s*\.|ต\s|tambon\b|sub-?district\b|t\.)|\ssub[- ]?district\s*$/i,
};

/** Of a pasted place such as "ต.หางดง อ.ฮอด จ.เชียงใหม่", all but the first name. */
const PARENTS = /(?:[,›]|(?<=\S)\s+(?:[อจ]\s*\.|อำเภอ|จังหวัด))[^]*/;

const foldedNames = new WeakMap<Area, string>();

/** 0 for a whole name, 1 for its start, 2 for a part inside it, and -1 for no match. */
function closeness(area: Area, needle: string): number {
  let names = foldedNames.get(area);
  if (names === undefined) foldedNames.set(area, (names = searchKey(`|${area.nameTh}|${area.nameEn}|`)));
  if (!names.includes(needle)) return -1;
  return names.includes(`|${needle}|`) ? 0 : names.includes(`|${needle}`) ? 1 : 2;
}

/**
 * The areas among `choices` whose name holds the query: the closest first, then those of the level that
 * a prefix named, then the larger. An empty query gives all of them.
 */
export function searchAreas(choices: readonly Area[], query: string): Area[] {
  const typed = respell(query).replace(PARENTS, '');
  const named = AREA_LEVELS.find((level) => PREFIXES[level].test(typed));
  const needle = searchKey(named ? typed.replace(PREFIXES[named], '') : typed);
  if (!needle) return choices.slice();

  const levelRanks = AREA_LEVELS.length + 1;
  const byRank = Array.from({ length: 3 * levelRanks }, (): Area[] => []);
  choices.forEach((area) => {
    const match = closeness(area, needle);
    if (match < 0) return;
    byRank[match * levelRanks + (area.level === named ? 0 : AREA_LEVELS.indexOf(area.level) + 1)]!.push(area);
  });
  return byRank.flat();
}
