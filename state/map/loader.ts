// Loads a query's hotspots. A result is replaced only by a newer one that is worth having.
import { ApiError } from '@faodoi/core/api/ApiError';
import type { Api } from '@faodoi/core/api/client';
import type { Bbox } from '@faodoi/core/coordinates/geometry';
import { createStore, type StoreApi } from 'zustand';
import type { ServerClock } from '../serverClock';
import { covers, fetchAnswer, isSameQuery, satellitesOf } from './answers';
import type { Answer, HotspotQuery, Question, Result } from './answers';

export interface LoaderState {
  result: Result | null;
  /** The query being loaded. */
  loading: HotspotQuery | null;
  /** Why the last load brought nothing. It stays until a load succeeds. */
  failure: unknown;
}

export interface Loader extends StoreApi<LoaderState> {
  /** Takes the place of any load under way. Never rejects. */
  load(query: HotspotQuery): Promise<void>;
  cancel(): void;
}

export interface LoaderPorts {
  api: Api;
  clock: ServerClock;
  boxOf(areaId: string | null): Promise<Bbox>;
  /** The result saved on the device. It is asked for once, before the first request. */
  restore(): Promise<Result | null>;
}

/** A server that cannot reach FIRMS still answers, with the rows it has: perhaps none. */
const knowsNothing = ({ freshness, columns }: Answer): boolean =>
  freshness.state === 'unavailable' && columns.count === 0;

export function createLoader(ports: LoaderPorts): Loader {
  const store = createStore<LoaderState>(() => ({ result: null, loading: null, failure: null }));
  let latest = new AbortController();
  let restoring: Promise<void> | undefined;

  const heldFor = (question: Question): Answer | undefined =>
    store.getState().result?.answers.find((answer) => covers(answer, question));

  /** Going down a level needs no new rows, so it shows at once, and with no signal too. */
  function narrow(query: HotspotQuery, questions: Question[]): void {
    const { result } = store.getState();
    if (!result || isSameQuery(result.query, query) || !questions.every(heldFor)) return;
    store.setState({ result: { ...result, query } });
  }

  async function ask(question: Question, signal: AbortSignal): Promise<Answer> {
    const held = heldFor(question);
    const answer = await fetchAnswer(ports, question, held, signal);
    if (knowsNothing(answer) && held && held.columns.count > 0) throw new ApiError('unavailable');
    return answer;
  }

  async function askAll(query: HotspotQuery, questions: Question[], signal: AbortSignal): Promise<Result> {
    const outcomes = await Promise.allSettled(questions.map((question) => ask(question, signal)));
    const answers = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? outcome.value : []));
    const refusal = outcomes.find((outcome) => outcome.status === 'rejected');
    // The empty answer of an ended satellite, arriving alone, must not clear the map.
    const useful = answers.some(
      ({ freshness, columns }) => freshness.state === 'current' || columns.count > 0,
    );
    if (refusal && !useful) throw refusal.reason;
    const failed = questions.filter((_, at) => outcomes[at]!.status === 'rejected');
    return {
      query,
      answers: [...answers, ...failed.flatMap((question) => heldFor(question) ?? [])],
      failed: failed.map(({ satellite }) => satellite),
    };
  }

  return {
    ...store,
    async load(query) {
      latest.abort();
      const { signal } = (latest = new AbortController());
      store.setState({ loading: query });
      try {
        await (restoring ??= ports.restore().then((result) => store.setState({ result })));
        const bbox = await ports.boxOf(query.areaId);
        if (signal.aborted) return;
        const questions = satellitesOf(query).map((satellite) => ({ satellite, bbox, days: query.days }));
        narrow(query, questions);
        const result = await askAll(query, questions, signal);
        if (!signal.aborted) store.setState({ result, loading: null, failure: null });
      } catch (failure) {
        if (!signal.aborted) store.setState({ loading: null, failure });
      }
    },
    cancel() {
      latest.abort();
      store.setState({ loading: null });
    },
  };
}
