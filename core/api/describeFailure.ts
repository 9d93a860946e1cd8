import type { Translate } from '../i18n/translator';
import { ApiError } from './ApiError';

/** The sentence for anything that a request threw, in the user's language. */
export function describeFailure(error: unknown, t: Translate): string {
  return t(`errors.${error instanceof ApiError ? error.code : 'unexpected'}`);
}
