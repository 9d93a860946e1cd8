import { LANGUAGES, type Language } from '@faodoi/core/i18n/language';
import { z } from 'zod';
import { deviceLanguage } from '../device/language';

export const preferencesSchema = z.object({
  language: z.enum(['device', ...LANGUAGES]).catch('device'),
  theme: z.enum(['device', 'light', 'dark']).catch('device'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function chosenLanguage({ language }: Preferences): Language {
  return language === 'device' ? deviceLanguage() : language;
}
