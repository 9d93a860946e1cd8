// The rules for a message's text, the same in the composer and on the server.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_TEXT_LENGTH } from '../contract/chat';

export type TextProblem = 'message_empty' | 'message_too_long';

const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
/** Thai keyboards and web pages put zero-width spaces between words. */
const VISIBLE = /[^\s\u200b-\u200f\u2060]/;
/** These vowels are written before the consonant that they belong to. */
const DANGLING_END = /[\sเ-ไ]+$/;

/** Evens out line ends and outer spaces, and mends the NULs and half characters that cannot be stored. */
export function cleanText(typed: string): string {
  const text = typed
    .replace(/\r\n?/g, '\n')
    .replaceAll('\0', '')
    .replace(SURROGATES, (units) => (units.length === 2 ? units : '\ufffd'))
    .trim();
  return VISIBLE.test(text) ? text : '';
}

/** What counts against the limit: the code points that would be sent. */
export function textLength(typed: string): number {
  return cleanText(typed).replace(SURROGATE_PAIR, '.').length;
}

export function textProblem(typed: string, hasPhoto: boolean): TextProblem | null {
  const length = textLength(typed);
  if (length > MAX_TEXT_LENGTH) return 'message_too_long';
  return length === 0 && !hasPhoto ? 'message_empty' : null;
}

/** One line of at most `limit` whole characters, each with its marks, for lists and notifications. */
export function previewText(text: string, limit: number): string {
  const kept: string[] = [];
  for (const character of splitGraphemes(text.replace(/\s+/g, ' ').trim())) {
    if (kept.length === limit) return `${kept.join('').replace(DANGLING_END, '')}…`;
    kept.push(character);
  }
  return kept.join('');
}
