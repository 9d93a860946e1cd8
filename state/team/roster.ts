// The order in which an operator sees the crews.
import type { ChatState } from '@faodoi/core/chat/types';
import type { Thread } from '@faodoi/core/contract/chat';
import { barePhone } from '@faodoi/core/contract/phone';
import type { Crew } from '@faodoi/core/contract/team';
import { distanceM, type LatLon } from '@faodoi/core/coordinates/geometry';
import { searchKey } from '@faodoi/core/i18n/searchKey';

export type RosterGroup = 'waiting' | 'unseen' | 'others' | 'crews';

/** A heading, or a crew's thread id. */
export type RosterItem = { group: RosterGroup; count: number } | string;

const searchKeys = new WeakMap<Crew, string>();

function searchKeyOf(crew: Crew): string {
  const { fullName, unit, phone } = crew;
  const key = searchKeys.get(crew) ?? [fullName, unit, phone].map(searchKey).join(' ');
  searchKeys.set(crew, key);
  return key;
}

/** Those whose name, unit and phone between them hold every word typed. */
function matching(crews: ChatState['crews'], query: string): Crew[] {
  const words = (query.trim().startsWith('+') ? barePhone(query) : query).split(/\s+/).map(searchKey);
  return Object.values(crews).filter((crew) => words.every((word) => searchKeyOf(crew).includes(word)));
}

/** Not localeCompare, which is far too slow on a phone to run over every crew at each message. */
function compare<Value extends string | number>(a: Value, b: Value): number {
  return a < b ? -1 : Number(a > b);
}

function sortedBy(crews: Crew[], rank: (crew: Crew) => number): Crew[] {
  return crews
    .map((crew) => ({ crew, rank: rank(crew) }))
    .sort((a, b) => compare(a.rank, b.rank) || compare(searchKeyOf(a.crew), searchKeyOf(b.crew)))
    .map(({ crew }) => crew);
}

function standingOf(thread: Thread | undefined): { group: RosterGroup; rank: number } {
  if (thread?.waitingSince) return { group: 'waiting', rank: Date.parse(thread.waitingSince) };
  if (thread?.unseenSince) return { group: 'unseen', rank: Date.parse(thread.unseenSince) };
  return { group: 'others', rank: thread?.lastMessageAt ? -Date.parse(thread.lastMessageAt) : 0 };
}

/** Crews that wait for an answer, then those with an unseen order, each longest first; then the latest to talk. */
export function roster(
  { crews, threads }: Pick<ChatState, 'crews' | 'threads'>,
  query: string,
): RosterItem[] {
  const standing = ({ threadId }: Crew): ReturnType<typeof standingOf> => standingOf(threads[threadId]);
  const sorted = sortedBy(matching(crews, query), (crew) => standing(crew).rank);
  return (['waiting', 'unseen', 'others'] as const).flatMap((group): RosterItem[] => {
    const ids = sorted.filter((crew) => standing(crew).group === group).map(({ threadId }) => threadId);
    const alone = group === 'others' && ids.length === sorted.length;
    const heading: RosterItem[] = [{ group: alone ? 'crews' : group, count: ids.length }];
    return ids.length === 0 ? [] : heading.concat(ids);
  });
}

/** Crews with no position come last. */
export function nearestCrews(crews: ChatState['crews'], place: LatLon, query: string): Crew[] {
  return sortedBy(matching(crews, query), ({ lastLocation }) =>
    lastLocation ? distanceM(lastLocation, place) : Infinity,
  );
}
