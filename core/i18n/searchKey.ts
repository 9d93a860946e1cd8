import { toArabicDigits } from './digits';

/** Two Thai vowels look the same when typed in pieces: ำ as a ring and า, and แ as เ twice. */
export function respell(text: string): string {
  return toArabicDigits(text)
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/\u0e4d[\u0e48-\u0e4b]?\u0e32/g, 'ำ')
    .replace(/เเ/g, 'แ');
}

/** A name or a query without what search ignores: case, spaces, punctuation and tone marks. */
export function searchKey(text: string): string {
  return respell(text)
    .toLowerCase()
    .replace(/[\s.'’\u0e47-\u0e4e-]/g, '');
}
