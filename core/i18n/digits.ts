const THAI_ZERO = 0x0e50;

/** Thai keyboards type ๐-๙, and anything that reads a number must take them. */
export function toArabicDigits(text: string): string {
  return text.replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO));
}

/** 12,771: Thai and English group digits alike. */
export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}
