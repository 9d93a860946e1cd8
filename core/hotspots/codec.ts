// The body of `GET /hotspots`: lossless, versioned, and smaller than gzip can make it.
//
//   "FH", the version, and the whole body's length as four bytes, so that a cut body is refused;
//   then the codes of bits.ts: the freshness as JSON, the number of rows, and each pass in turn.
//   A pass is its satellite, minute and number of rows, then each other column in the form that suits it.
import { freshnessSchema, type Freshness } from '../contract/hotspots';
import type { Work } from '../work/slices';
import { cheapestOrder, createBitReader, createBitWriter, type BitWriter } from './bits';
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
const ORDERS = { flag: 0, small: 4, count: 6, minute: 10 };

type Column = HotspotColumns[Field];

/** As steps from the row before, which suits neighbours, or as offsets from the mean. */
function writeColumn({ write }: BitWriter, column: Column, rows: Rows): void {
  let sum = 0;
  for (let at = 0; at < rows.length; at++) sum += column[rows[at]!]!;
  const mean = Math.round(sum / rows.length);
  const steps = new Int32Array(rows.length);
  const offsets = new Int32Array(rows.length);
  for (let at = 0, previous = mean; at < rows.length; at++) {
    const value = column[rows[at]!]!;
    steps[at] = value - previous;
    offsets[at] = value - mean;
    previous = value;
  }
  const varies = offsets.some((offset) => offset !== 0);
  write(mean, ORDERS.count);
  write(varies ? 1 : 0, ORDERS.flag);
  if (!varies) return;

  const [asSteps, asOffsets] = [cheapestOrder(steps), cheapestOrder(offsets)];
  const stepwise = asSteps.bits < asOffsets.bits;
  const [values, { order }] = stepwise ? [steps, asSteps] : [offsets, asOffsets];
  write(stepwise ? 1 : 0, ORDERS.flag);
  write(order, ORDERS.small);
  for (let at = 0; at < values.length; at++) write(values[at]!, order);
}

function readColumn(read: (order: number) => number, column: Column, from: number, to: number): void {
  let value = read(ORDERS.count);
  if (read(ORDERS.flag) === 0) {
    column.fill(value, from, to);
    return;
  }
  const stepwise = read(ORDERS.flag) === 1;
  const order = read(ORDERS.small);
  if (stepwise) for (let row = from; row < to; row++) column[row] = value += read(order);
  else for (let row = from; row < to; row++) column[row] = value + read(order);
}

/** Encodes the given rows, which must be in rising order. */
export function encodeHotspots(columns: HotspotColumns, rows: Rows, freshness: Freshness): Uint8Array {
  const writer = createBitWriter();
  const json = JSON.stringify(freshness);
  writer.write(json.length, ORDERS.count);
  for (let at = 0; at < json.length; at++) writer.write(json.charCodeAt(at) - 64, 7);
  writer.write(rows.length, ORDERS.count);

  let lastMinute = 0;
  for (const { from, to, satellite, minute } of passesOf(columns, rows)) {
    writer.write(satellite, ORDERS.flag);
    writer.write(minute - lastMinute, ORDERS.minute);
    writer.write(to - from, ORDERS.count);
    for (const field of PER_ROW) writeColumn(writer, columns[field], rows.subarray(from, to));
    lastMinute = minute;
  }

  const codes = writer.finish();
  const body = new Uint8Array(HEADER_BYTES + codes.length);
  body.set(SIGNATURE);
  new DataView(body.buffer).setUint32(SIGNATURE.length, body.length);
  body.set(codes, HEADER_BYTES);
  return body;
}

function check(condition: boolean, problem: string): void {
  if (!condition) throw new Error(`The hotspot data is ${problem}`);
}

/** Throws on anything but a whole body of this version. */
export function* decodeHotspots(body: Uint8Array): Work<DecodedHotspots> {
  check(body.length >= HEADER_BYTES, 'cut short');
  check(
    SIGNATURE.every((byte, at) => body[at] === byte),
    'of another format or version',
  );
  check(new DataView(body.buffer, body.byteOffset).getUint32(SIGNATURE.length) === body.length, 'cut short');

  const read = createBitReader(body.subarray(HEADER_BYTES));
  let json = '';
  for (let left = read(ORDERS.count); left > 0; left--) json += String.fromCharCode(read(7) + 64);
  const freshness = freshnessSchema.parse(JSON.parse(json));
  const count = read(ORDERS.count);
  check(count >= 0 && count <= body.length * 8, 'damaged');

  const columns = blankColumns(count);
  for (let from = 0, minute = 0; from < count;) {
    const satellite = read(ORDERS.flag);
    minute += read(ORDERS.minute);
    const to = from + read(ORDERS.count);
    check(to > from && to <= count, 'damaged');
    columns.satellite.fill(satellite, from, to);
    columns.minute.fill(minute, from, to);
    for (const field of PER_ROW) {
      readColumn(read, columns[field], from, to);
      yield;
    }
    from = to;
  }
  return { columns, freshness };
}
