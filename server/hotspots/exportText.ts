// Writing a row as text costs far more than sending it, and boxes overlap even when no two are the same.
// So rows are written in small blocks of neighbours, which are kept, and an export is copied out of them.
import type { Freshness } from '@faodoi/core/contract/hotspots';
import type { Rows } from '@faodoi/core/hotspots/columns';
import type { ExportFormat } from '@faodoi/core/hotspots/export';
import { LRUCache } from 'lru-cache';
import type { Holding } from './holding';

const BLOCK_ROWS = 32;
const CACHE_BYTES = 64 * 1024 * 1024;
const BLOCK_OVERHEAD_BYTES = 600;
/** A chunk ends at whichever comes first, which takes a millisecond or two. */
const CHUNK = { rows: 256, newBlocks: 4 };

/** Each row's text begins with the format's separator. */
interface Block {
  bytes: Buffer;
  starts: number[];
}

export type ExportWriter = (
  format: ExportFormat,
  holding: Holding,
  rows: Rows,
  freshness: Freshness,
) => Generator<Buffer>;

function writeBlock(format: ExportFormat, { columns, places }: Holding, firstRow: number): Block {
  const texts = Array.from({ length: Math.min(BLOCK_ROWS, columns.count - firstRow) }, (_, index) =>
    Buffer.from(format.separator + format.row(columns, firstRow + index, places)),
  );
  const starts = [0];
  for (const text of texts) starts.push(starts.at(-1)! + text.length);
  return { bytes: Buffer.concat(texts), starts };
}

export function createExportWriter(): ExportWriter {
  const blocks = new LRUCache<string, Block>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length + BLOCK_OVERHEAD_BYTES,
  });

  return function* (format, holding, rows, freshness) {
    let pieces: Buffer[] = [Buffer.from(format.head(freshness))];
    for (let at = 0, chunkStart = 0, newBlocks = 0; at < rows.length;) {
      if (at - chunkStart >= CHUNK.rows || newBlocks >= CHUNK.newBlocks) {
        yield Buffer.concat(pieces);
        [pieces, chunkStart, newBlocks] = [[], at, 0];
      }
      const from = rows[at]! % BLOCK_ROWS;
      const firstRow = rows[at]! - from;
      const key = `${holding.revision} ${format.extension} ${firstRow}`;
      let block = blocks.get(key);
      if (!block) {
        blocks.set(key, (block = writeBlock(format, holding, firstRow)));
        newBlocks++;
      }
      const skipped = at === 0 ? format.separator.length : 0;
      let to = from;
      for (; to < BLOCK_ROWS && rows[at] === firstRow + to; at++) to++;
      pieces.push(block.bytes.subarray(block.starts[from]! + skipped, block.starts[to]));
    }
    yield Buffer.concat([...pieces, Buffer.from(format.tail)]);
  };
}
