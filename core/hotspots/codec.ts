// The body of `GET /hotspots`: lossless, versioned, and smaller than gzip can make it.
//
//   "FH", the version, and a four-byte checksum of the rest, so that a cut or damaged body is refused;
//   then, in the codes of bits.ts: the freshness, the number of rows, and each pass in turn.
//   A pass is its satellite, minute and number of rows, then each other column in the form that suits it.
import adler32 from 'adler-32';
import type { Freshness } from '../contract/hotspots';
import { inChunks, runNow, type Work } from '../slices';
import { cheapestOrder, createBitReader, createBitWriter, type BitReader, type BitWriter } from './bits';
import { readFreshness, writeFreshness } from './codecFreshness';
import { blankColumns, type Field, type HotspotColumns, type Rows } from './columns';
import { MAX_PASS_ROWS, passesOf } from './passes';

export const HOTSPOTS_MEDIA_TYPE = 'application/vnd.faodoi.hotspots';

export interface DecodedHotspots {
  columns: HotspotColumns;
  freshness: Freshness;
}

const SIGNATURE = [0x46, 0x48, 1];
const HEADER_BYTES = SIGNATURE.length + 4;
const ORDERS = { satellite: 0, form: 5, count: 6, minute: 8 };
/** The columns of a pass as they are written, each with the order that suits the change in its mean. */
const MEAN_ORDERS: Record<Exclude<Field, 'satellite' | 'minute'>, number> = {
  lat: 18,
  lon: 18,
  confidence: 0,
  night: 0,
  brightTi4: 11,
  brightTi5: 10,
  frp: 9,
  scan: 4,
  track: 4,
};
const PER_ROW = Object.keys(MEAN_ORDERS) as (keyof typeof MEAN_ORDERS)[];
/** A column's form is its order + 1, negative for offsets from the mean, or this when all values are the mean. */
const CONSTANT = 0;

const scratch = new Int32Array(2 * MAX_PASS_ROWS);

type Column = HotspotColumns[Field];

function* checksum(bytes: Uint8Array): Work<number> {
  let sum = 1;
  yield* inChunks(bytes.length, (from, to) => {
    sum = adler32.buf(bytes.subarray(from, to), sum);
  });
  return sum >>> 0;
}

function meanOf(column: Column, rows: Rows): number {
  let sum = 0;
  for (let at = 0; at < rows.length; at++) sum += column[rows[at]!]!;
  return Math.round(sum / rows.length);
}

/** As steps from the row before, which suits neighbours, or as offsets from the mean. */
function writeColumn({ write }: BitWriter, column: Column, rows: Rows, mean: number): void {
  const offsets = scratch.subarray(0, rows.length);
  const steps = scratch.subarray(rows.length, 2 * rows.length);
  let varies = 0;
  for (let at = 0, previous = mean; at < rows.length; at++) {
    const value = column[rows[at]!]!;
    offsets[at] = value - mean;
    steps[at] = value - previous;
    varies |= value - mean;
    previous = value;
  }
  if (!varies) return write(CONSTANT, ORDERS.form);

  const [asSteps, asOffsets] = [cheapestOrder(steps), cheapestOrder(offsets)];
  const stepwise = asSteps.bits < asOffsets.bits;
  const [values, { order }] = stepwise ? [steps, asSteps] : [offsets, asOffsets];
  write(stepwise ? order + 1 : -order - 1, ORDERS.form);
  for (let at = 0; at < values.length; at++) write(values[at]!, order);
}

function readColumn(read: BitReader, values: Column, mean: number): void {
  const form = read(ORDERS.form);
  const order = Math.abs(form) - 1;
  const { length } = values;
  if (form === CONSTANT) values.fill(mean);
  else if (form > 0) for (let at = 0, value = mean; at < length; at++) values[at] = value += read(order);
  else for (let at = 0; at < length; at++) values[at] = mean + read(order);
}

/** Encodes the given rows, which must be in rising order. */
export function* encodeInSlices(columns: HotspotColumns, rows: Rows, freshness: Freshness): Work<Uint8Array> {
  const writer = createBitWriter();
  writeFreshness(writer, freshness);
  writer.write(rows.length, ORDERS.count);

  let lastMinute = 0;
  const means = PER_ROW.map(() => 0);
  for (const { from, to, satellite, minute } of passesOf(columns, rows)) {
    writer.write(satellite, ORDERS.satellite);
    writer.write(minute - lastMinute, ORDERS.minute);
    writer.write(to - from, ORDERS.count);
    const members = rows.subarray(from, to);
    PER_ROW.forEach((field, at) => {
      const column = columns[field];
      const mean = meanOf(column, members);
      writer.write(mean - means[at]!, MEAN_ORDERS[field]);
      writeColumn(writer, column, members, mean);
      means[at] = mean;
    });
    lastMinute = minute;
    yield;
  }

  const codes = writer.finish();
  const body = new Uint8Array(HEADER_BYTES + codes.length);
  body.set(SIGNATURE);
  new DataView(body.buffer).setUint32(SIGNATURE.length, yield* checksum(codes));
  body.set(codes, HEADER_BYTES);
  return body;
}

export function encodeHotspots(columns: HotspotColumns, rows: Rows, freshness: Freshness): Uint8Array {
  return runNow(encodeInSlices(columns, rows, freshness));
}

/** Throws on anything but a whole body of this version. */
export function* decodeHotspots(body: Uint8Array): Work<DecodedHotspots> {
  if (body.length < HEADER_BYTES || SIGNATURE.some((byte, at) => body[at] !== byte)) {
    throw new Error('The answer is not hotspot data of this version');
  }
  const codes = body.subarray(HEADER_BYTES);
  const expected = new DataView(body.buffer, body.byteOffset).getUint32(SIGNATURE.length);
  if ((yield* checksum(codes)) !== expected) throw new Error('The hotspot data is cut short or damaged');

  const read = createBitReader(codes);
  const freshness = readFreshness(read);
  const columns = blankColumns(read(ORDERS.count));
  const means = PER_ROW.map(() => 0);
  for (let from = 0, minute = 0; from < columns.count;) {
    const satellite = read(ORDERS.satellite);
    minute += read(ORDERS.minute);
    const to = from + read(ORDERS.count);
    columns.satellite.fill(satellite, from, to);
    columns.minute.fill(minute, from, to);
    PER_ROW.forEach((field, at) => {
      means[at]! += read(MEAN_ORDERS[field]);
      readColumn(read, columns[field].subarray(from, to), means[at]!);
    });
    from = to;
    yield;
  }
  return { columns, freshness };
}
