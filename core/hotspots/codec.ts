// The body of `GET /hotspots`: lossless, versioned, and smaller than gzip can make it.
//
//   "FH", the version, and a four-byte checksum of the rest, so that a cut or damaged body is refused;
//   then, in the codes of bits.ts: the freshness, the number of rows, and each pass in turn.
//   A pass is its satellite, minute and number of rows, then each other column in the form that suits it.
import type { Freshness } from '../contract/hotspots';
import { inChunks, runNow, type Work } from '../work/slices';
import { cheapestOrder, createBitReader, createBitWriter, type BitReader, type BitWriter } from './bits';
import { readFreshness, writeFreshness } from './codecFreshness';
import { blankColumns, FIELDS, type Field, type HotspotColumns, type Rows } from './columns';
import { passesOf } from './passes';

export const HOTSPOTS_MEDIA_TYPE = 'application/vnd.faodoi.hotspots';

export interface DecodedHotspots {
  columns: HotspotColumns;
  freshness: Freshness;
}

const SIGNATURE = [0x46, 0x48, 1];
const HEADER_BYTES = SIGNATURE.length + 4;
const PER_ROW = FIELDS.filter((field) => field !== 'satellite' && field !== 'minute');
const ORDERS = { satellite: 0, form: 5, count: 6, minute: 8, mean: 8 };
/** A column's form is its order + 1, negative for offsets from the mean, or this when all values are the mean. */
const CONSTANT = 0;

type Column = HotspotColumns[Field];

/** Adler-32, as in zlib. Its sums cannot overflow within a chunk. */
function* checksum(bytes: Uint8Array): Work<number> {
  let [low, high] = [1, 0];
  yield* inChunks(bytes.length, (from, to) => {
    let [sum, sumOfSums] = [low, high];
    for (let at = from; at < to; at++) sumOfSums += sum += bytes[at]!;
    [low, high] = [sum % 65_521, sumOfSums % 65_521];
  });
  return high * 0x10000 + low;
}

/** As steps from the row before, which suits neighbours, or as offsets from the mean. Returns the mean. */
function writeColumn({ write }: BitWriter, column: Column, rows: Rows, lastMean: number): number {
  const offsets = new Int32Array(rows.length);
  const steps = new Int32Array(rows.length);
  let sum = 0;
  for (let at = 0; at < rows.length; at++) sum += offsets[at] = column[rows[at]!]!;
  const mean = Math.round(sum / rows.length);
  for (let at = 0, previous = 0; at < rows.length; at++) {
    steps[at] = offsets[at]! - mean - previous;
    previous = offsets[at]! -= mean;
  }
  write(mean - lastMean, ORDERS.mean);
  if (offsets.every((offset) => offset === 0)) {
    write(CONSTANT, ORDERS.form);
    return mean;
  }

  const [asSteps, asOffsets] = [cheapestOrder(steps), cheapestOrder(offsets)];
  const stepwise = asSteps.bits < asOffsets.bits;
  const [values, { order }] = stepwise ? [steps, asSteps] : [offsets, asOffsets];
  write(stepwise ? order + 1 : -order - 1, ORDERS.form);
  for (let at = 0; at < values.length; at++) write(values[at]!, order);
  return mean;
}

function readColumn(read: BitReader, values: Column, lastMean: number): number {
  const mean = lastMean + read(ORDERS.mean);
  const form = read(ORDERS.form);
  const order = Math.abs(form) - 1;
  const { length } = values;
  if (form === CONSTANT) values.fill(mean);
  else if (form > 0) for (let at = 0, value = mean; at < length; at++) values[at] = value += read(order);
  else for (let at = 0; at < length; at++) values[at] = mean + read(order);
  return mean;
}

/** Encodes the given rows, which must be in rising order. */
export function encodeHotspots(columns: HotspotColumns, rows: Rows, freshness: Freshness): Uint8Array {
  const writer = createBitWriter();
  writeFreshness(writer, freshness);
  writer.write(rows.length, ORDERS.count);

  let lastMinute = 0;
  let means = PER_ROW.map(() => 0);
  for (const { from, to, satellite, minute } of passesOf(columns, rows)) {
    writer.write(satellite, ORDERS.satellite);
    writer.write(minute - lastMinute, ORDERS.minute);
    writer.write(to - from, ORDERS.count);
    const members = rows.subarray(from, to);
    means = means.map((mean, at) => writeColumn(writer, columns[PER_ROW[at]!], members, mean));
    lastMinute = minute;
  }

  const codes = writer.finish();
  const body = new Uint8Array(HEADER_BYTES + codes.length);
  body.set(SIGNATURE);
  new DataView(body.buffer).setUint32(SIGNATURE.length, runNow(checksum(codes)));
  body.set(codes, HEADER_BYTES);
  return body;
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
  let means = PER_ROW.map(() => 0);
  for (let from = 0, minute = 0; from < columns.count;) {
    const satellite = read(ORDERS.satellite);
    minute += read(ORDERS.minute);
    const to = from + read(ORDERS.count);
    columns.satellite.fill(satellite, from, to);
    columns.minute.fill(minute, from, to);
    means = means.map((mean, at) => readColumn(read, columns[PER_ROW[at]!].subarray(from, to), mean));
    from = to;
    yield;
  }
  return { columns, freshness };
}
