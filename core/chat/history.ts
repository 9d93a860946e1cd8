// The arithmetic of a thread's gapless sequence: what is held, and which page is missing.
import { MAX_PAGE_SIZE, PAGE_SIZE, type Message } from '../contract/chat';

export interface Page {
  before?: number;
  after?: number;
  limit: number;
}

/** Both oldest first. Where they overlap, the arrivals win. */
export function mergeMessages(held: Message[], arrivals: Message[]): Message[] {
  if ((arrivals[0]?.seq ?? Infinity) > (held.at(-1)?.seq ?? 0)) return held.concat(arrivals);
  const bySeq = new Map(held.concat(arrivals).map((message) => [message.seq, message]));
  return Array.from(bySeq.values()).sort((a, b) => a.seq - b.seq);
}

/** The highest number up to which nothing after `from` is missing. */
export function unbrokenSeq(messages: Message[], from: number): number {
  let start = messages.length;
  while (start > 0 && messages[start - 1]!.seq > from) start -= 1;
  let seq = from;
  while (messages[start + seq - from]?.seq === seq + 1) seq += 1;
  return seq;
}

/** `unbroken` is undefined until the first page has come. */
export function missingPage(
  messages: Message[],
  unbroken: number | undefined,
  lastSeq: number,
): Page | undefined {
  if (unbroken === undefined) return { limit: PAGE_SIZE };
  const newest = Math.max(lastSeq, messages.at(-1)?.seq ?? 0);
  return unbroken < newest ? { after: unbroken, limit: MAX_PAGE_SIZE } : undefined;
}
