// Reads a FIRMS CSV by its header's names, a slice at a time so that chat is served in between.
import { Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { nextTurn } from '../hotspots/turns';

const SLICE_BYTES = 32 * 1024;

/** FIRMS gave no usable answer. The message never holds the key or the address. */
export class FirmsError extends Error {}

async function* slices(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
    await nextTurn();
  }
}

export interface Table<Row> {
  rows: Row[];
  badRows: number;
  /** The last line stops short, so whatever followed it is lost. */
  isCutOff: boolean;
}

/** `columns` lists the names that each column may have. `readRow` gives undefined for a bad row. */
export async function readTable<Column extends string, Row>(
  text: string,
  columns: Record<Column, readonly string[]>,
  readRow: (cell: (column: Column) => string) => Row | undefined,
): Promise<Table<Row>> {
  const lines: AsyncIterable<string[]> = Readable.from(slices(Buffer.from(text))).pipe(
    parse({
      bom: true,
      // FIRMS quotes nothing, and one stray quote must not swallow the rows after it.
      quote: false,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      skip_records_with_empty_values: true,
    }),
  );
  const table: Table<Row> = { rows: [], badRows: 0, isCutOff: false };
  let header: { width: number; positions: Record<Column, number> } | undefined;

  for await (const cells of lines) {
    if (!header) {
      header = { width: cells.length, positions: findColumns(cells, columns) };
      continue;
    }
    const { width, positions } = header;
    const row = cells.length === width ? readRow((column) => cells[positions[column]]!.trim()) : undefined;
    if (row) table.rows.push(row);
    else table.badRows++;
    table.isCutOff = !cells[width - 1];
  }
  if (!header) throw new FirmsError('The answer is blank');
  return { ...table, isCutOff: table.isCutOff && !text.endsWith('\n') };
}

function findColumns<Column extends string>(
  header: string[],
  columns: Record<Column, readonly string[]>,
): Record<Column, number> {
  const positions = Object.entries<readonly string[]>(columns).map(([column, names]) => {
    const position = header.findIndex((name) => names.includes(name.trim().toLowerCase()));
    if (position < 0) throw new FirmsError(`The first line is not a header with a "${names[0]}" column`);
    return [column, position];
  });
  return Object.fromEntries(positions);
}
