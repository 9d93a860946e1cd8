import { LANGUAGES, type Language } from '@faodoi/core/i18n/language';
import { getLocales } from 'expo-localization';

/** The first of the device's languages that the app speaks, or English. */
export function deviceLanguage(): Language {
  const preferred = getLocales().map(({ languageCode }) => LANGUAGES.find((ours) => ours === languageCode));
  return preferred.find(Boolean) ?? 'en';
}
