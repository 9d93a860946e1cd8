// Every string in both languages, a file per subject, with keys checked by the compiler.
import { createInstance, type i18n, type TFunction } from 'i18next';
import { errorMessages } from './errorMessages';
import type { Language } from './language';
import { about } from './strings/about';
import { account } from './strings/account';
import { baseMap } from './strings/baseMap';
import { chat } from './strings/chat';
import { chatNotices } from './strings/chatNotices';
import { common } from './strings/common';
import { filter } from './strings/filter';
import { hotspot } from './strings/hotspot';
import { map } from './strings/map';
import { panel } from './strings/panel';
import { share } from './strings/share';
import { team } from './strings/team';

const subjects = {
  about,
  account,
  baseMap,
  chat,
  chatNotices,
  common,
  errors: errorMessages,
  filter,
  hotspot,
  map,
  panel,
  share,
  team,
};
type Strings = { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

export type Translate = TFunction;

export function stringsFor(language: Language): Strings {
  return Object.fromEntries(
    Object.entries(subjects).map(([name, both]) => [name, both[language]]),
  ) as Strings;
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { en: { translation: stringsFor('en') }, th: { translation: stringsFor('th') } },
    // React escapes what it draws, and shared text must stay plain.
    interpolation: { escapeValue: false },
  });
  return translator;
}
