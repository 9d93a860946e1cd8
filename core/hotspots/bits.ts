// Signed whole numbers as Exp-Golomb codes, as in video streams: small values take few bits, and any fits.
// A code of order k is zigzag(value) + 2^k in binary, after one zero for each of its digits beyond k + 1.

/** Keeps every code within 31 binary digits, where JavaScript's bit operators are exact. */
const MAX_MAGNITUDE = 2 ** 28;
const MAX_ORDER = 24;

const zigzag = (value: number): number => (value << 1) ^ (value >> 31);
const digitsOf = (value: number): number => 32 - Math.clz32(value);

/** The order that suits the values best, and about how many bits they then take. */
export function cheapestOrder(values: Int32Array): { order: number; bits: number } {
  const byDigits: number[] = [];
  for (let at = 0; at < values.length; at++) {
    const digits = digitsOf(zigzag(values[at]!));
    while (byDigits.length <= digits) byDigits.push(0);
    byDigits[digits]!++;
  }
  let best = { order: 0, bits: Infinity };
  for (let order = 0; order < byDigits.length && order <= MAX_ORDER; order++) {
    let bits = values.length * (order + 1);
    // Adding 2^order carries into one more digit for a share of the values, which halves with each digit over.
    for (let over = 0, share = 1; order + 1 + over < byDigits.length; over++, share /= 2) {
      bits += byDigits[order + 1 + over]! * 2 * (over + share);
    }
    if (bits < best.bits) best = { order, bits };
  }
  return best;
}

export interface BitWriter {
  write(value: number, order: number): void;
  finish(): Uint8Array;
}

export function createBitWriter(): BitWriter {
  let bytes = new Uint8Array(1024);
  let length = 0;
  let held = 0;
  let heldBits = 0;

  /** At most 24 bits, so that they fit beside the 7 that may be waiting. */
  function put(value: number, width: number): void {
    held = (held << width) | value;
    for (heldBits += width; heldBits >= 8; heldBits -= 8) bytes[length++] = held >>> (heldBits - 8);
  }

  return {
    write(value, order) {
      if (!(Math.abs(value) <= MAX_MAGNITUDE)) throw new RangeError('A value cannot be encoded');
      if (length + 16 > bytes.length) {
        const larger = new Uint8Array(bytes.length * 4);
        larger.set(bytes);
        bytes = larger;
      }
      const code = zigzag(value) + (1 << order);
      let width = 2 * digitsOf(code) - 1 - order;
      for (; width > 24; width -= 8) put(width > 39 ? 0 : (code >>> (width - 8)) & 0xff, 8);
      put(code & ((1 << width) - 1), width);
    },
    finish() {
      put(0, 7);
      return bytes.subarray(0, length);
    },
  };
}

/** Reads the next value. It throws where the bytes hold no whole code. */
export type BitReader = (order: number) => number;

export function createBitReader(bytes: Uint8Array): BitReader {
  const { clz32 } = Math;
  const end = bytes.length * 8;
  const padded = new Uint8Array(bytes.length + 16);
  padded.set(bytes);
  let position = 0;

  function peek(bit: number): number {
    const at = bit >> 3;
    const word = (padded[at]! << 24) | (padded[at + 1]! << 16) | (padded[at + 2]! << 8) | padded[at + 3]!;
    return (word << (bit & 7)) | (padded[at + 4]! >> (8 - (bit & 7)));
  }

  return (order) => {
    const ahead = peek(position);
    const zeros = clz32(ahead);
    const digits = zeros + order + 1;
    const width = zeros + digits;
    const code = width <= 32 ? ahead >>> (32 - width) : peek(position + zeros) >>> (32 - digits);
    position += width;
    if (digits > 31 || position > end) throw new RangeError('The hotspot data is damaged');
    const folded = code - (1 << order);
    return (folded >>> 1) ^ -(folded & 1);
  };
}
