// The last result as one file: a line of JSON, then each answer's body as the server sent it.
// One file, so that the dots and the filter that describes them can never be saved apart.
import { decodeHotspots } from '@faodoi/core/hotspots/codec';
import { filterSchema } from '@faodoi/core/hotspots/filter';
import { SATELLITES } from '@faodoi/core/hotspots/model';
import type { Work } from '@faodoi/core/slices';
import { z } from 'zod';
import type { Answer, Result } from './answers';

const VERSION = 1;
const LINE_END = 0x0a;

const headerSchema = z.object({
  version: z.literal(VERSION),
  query: filterSchema.omit({ baseMap: true }),
  answers: z.array(
    z.object({
      satellite: z.enum(SATELLITES),
      bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
      days: z.int(),
      etag: z.string().nullable(),
      confirmedAt: z.number(),
      length: z.int(),
    }),
  ),
});

export function packResult({ query, answers }: Result): Uint8Array {
  const header = headerSchema.parse({
    version: VERSION,
    query,
    answers: answers.map((answer) => ({ ...answer, length: answer.body.length })),
  });
  const parts = [new TextEncoder().encode(`${JSON.stringify(header)}\n`), ...answers.map(({ body }) => body)];
  const packed = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    packed.set(part, at);
    at += part.length;
  }
  return packed;
}

/** Throws on a file that is damaged or of another version. */
export function* unpackResult(packed: Uint8Array): Work<Result> {
  let at = packed.indexOf(LINE_END) + 1;
  const header = headerSchema.parse(JSON.parse(new TextDecoder().decode(packed.subarray(0, at))));
  const answers: Answer[] = [];
  for (const { length, ...saved } of header.answers) {
    const body = packed.slice(at, (at += length));
    answers.push({ ...saved, ...(yield* decodeHotspots(body)), body, restored: true });
  }
  return { query: header.query, answers, failed: [] };
}
