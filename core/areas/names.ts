// Places as people write them: from small to large, and in Thai with ต., อ. and จ.
import type { Language } from '../i18n/language';
import type { Area, AreaLevel, Areas } from './model';

export const THAI_PREFIXES: Record<AreaLevel, string> = { province: 'จ.', district: 'อ.', subdistrict: 'ต.' };

/** "ฮอด" or "Hot" */
export function areaName(area: Area, language: Language): string {
  return language === 'th' ? area.nameTh : area.nameEn;
}

/** "อ.ฮอด" or "Hot" */
export function areaTitle(area: Area, language: Language): string {
  return (language === 'th' ? THAI_PREFIXES[area.level] : '') + areaName(area, language);
}

function titlesOf(areas: Areas, area: Area, language: Language): string[] {
  return areas.pathOf(area).map((step) => areaTitle(step, language));
}

/** "Hang Dong › Hot › Chiang Mai" */
export function formatAreaPath(areas: Areas, area: Area, language: Language): string {
  return titlesOf(areas, area, language).join(' › ');
}

/** For a sentence or a message: "ต.หางดง อ.ฮอด จ.เชียงใหม่" or "Hang Dong, Hot, Chiang Mai". */
export function formatPlace(areas: Areas, area: Area, language: Language): string {
  return titlesOf(areas, area, language).join(language === 'th' ? ' ' : ', ');
}
