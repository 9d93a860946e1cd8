// What a person may type into Register, Login and Profile: one set of rules for the forms, the API and the admin command.
import { z } from 'zod';
import { toArabicDigits } from '../i18n/digits';
import type { Language } from '../i18n/language';
import { fieldProblems } from '../i18n/strings/accountErrors';
import { barePhone, isWholePhone } from './phone';

/** Word-break and direction marks, which come along when text is copied from a chat or from contacts. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** PostgreSQL cannot store NUL or half of a surrogate pair. */
const CONTROL_OR_BROKEN = /[\p{Cc}\p{Cs}]/u;
const USERNAME = /^[a-z0-9._@\u0e01-\u0e3a\u0e40-\u0e4e-]*$/;

const isStorable = (text: string): boolean => !CONTROL_OR_BROKEN.test(text);
const tidyLine = (text: string): string => text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

function tidyUsername(text: string): string {
  // ำ and แ each look the same as two other keys typed in a row.
  return toArabicDigits(tidyLine(text))
    .toLowerCase()
    .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1\u0e33')
    .replace(/\u0e40\u0e40/g, '\u0e41');
}

function inputsIn(language: Language) {
  const say = fieldProblems[language];
  const line = (min: number, problem: string) =>
    z
      .string()
      .overwrite(tidyLine)
      .min(min, problem)
      .max(80, problem)
      .refine(isStorable, say.hiddenCharacters);
  const anyUsername = z
    .string()
    .overwrite(tidyUsername)
    .max(64, say.usernameLength)
    .regex(USERNAME, say.usernameCharacters);
  const anyPassword = z.string().max(128, say.passwordLength).refine(isStorable, say.hiddenCharacters);
  const details = {
    fullName: line(2, say.fullNameLength),
    unit: line(1, say.unitLength),
    phone: z.string().overwrite(tidyLine).overwrite(barePhone).refine(isWholePhone, say.phone),
  };

  return {
    login: z.object({
      username: anyUsername.min(1, say.usernameMissing),
      password: anyPassword.min(1, say.passwordMissing),
    }),
    register: z.strictObject({
      ...details,
      username: anyUsername.min(3, say.usernameLength),
      password: anyPassword.min(8, say.passwordLength),
      locationConsent: z.boolean(say.consent).refine(Boolean, say.consent),
    }),
    profileChange: z.strictObject({ ...details, locationConsent: z.boolean() }).partial(),
  };
}

/** The same rules in each language, so that a problem arrives already worded. */
export const accountInputs = { en: inputsIn('en'), th: inputsIn('th') };

export type LoginInput = z.infer<typeof accountInputs.en.login>;
export type RegisterInput = z.infer<typeof accountInputs.en.register>;
export type ProfileChange = z.infer<typeof accountInputs.en.profileChange>;
