import type { FailureCode } from '../api/ApiError';
import type { Language } from './language';
import { accountErrors } from './strings/accountErrors';
import { chatErrors } from './strings/chatErrors';
import { commonErrors } from './strings/commonErrors';

/** The type makes a code without a sentence fail to compile. */
export const errorMessages: Record<Language, Record<FailureCode | 'unexpected', string>> = {
  en: { ...commonErrors.en, ...accountErrors.en, ...chatErrors.en },
  th: { ...commonErrors.th, ...accountErrors.th, ...chatErrors.th },
};
