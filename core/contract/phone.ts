// Phone numbers are stored as bare digits, however they were typed, and grouped again for reading.
import { toArabicDigits } from '../i18n/digits';

export function barePhone(typed: string): string {
  return toArabicDigits(typed)
    .replace(/[\s().\u2010-\u2015-]/g, '')
    .replace(/^(\+|00)?660?/, '0');
}

/** A Thai mobile, a Thai landline, or a foreign number with its country code. */
export function isWholePhone(bare: string): boolean {
  return /^(0[689]\d{8}|0[2-57]\d{7}|\+[1-9]\d{7,14})$/.test(bare);
}

/** 081 234 5678, 053 123 456 or 02 123 4567. A foreign number is left as it is. */
export function formatPhone(bare: string): string {
  return bare.replace(/^(02|0\d\d)(\d{3})(\d+)$/, '$1 $2 $3');
}
