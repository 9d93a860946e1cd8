import type { Language } from '@faodoi/core/i18n/language';
import { createTranslator } from '@faodoi/core/i18n/translator';

const wordingIn = (language: Language) => ({ language, t: createTranslator(language).t });

export const thai = wordingIn('th');
export const english = wordingIn('en');
