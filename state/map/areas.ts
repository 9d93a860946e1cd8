// The boundaries. A copy on the device is used at once, and replaced if the server turns out to have another.
import { ApiError } from '@faodoi/core/api/ApiError';
import type { Areas } from '@faodoi/core/areas/model';
import { openAreas } from '@faodoi/core/areas/open';
import type { Status } from '@faodoi/core/contract/status';
import { runSliced } from '@faodoi/core/slices';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { embeddedAreasHash, readEmbeddedAreas } from '../../device/embeddedAreas';
import { keepFile, readKeptText } from '../../device/files';
import type { BaseServices } from '../baseServices';
import type { StatusSource } from './status';

/** The bundle's hash, a line break, then the bundle. */
const KEPT_FILE = 'areas-1';

export interface AreaSource extends StoreApi<{ areas: Areas | null; hash: string | null }> {
  query: FetchQueryOptions<Areas>;
  /** Changes to the server's bundle, if that is not the one in use. */
  followServer(): Promise<Areas>;
}

export function createAreaSource({ api, queryClient }: BaseServices, status: StatusSource): AreaSource {
  const store = createStore<{ areas: Areas | null; hash: string | null }>(() => ({
    areas: null,
    hash: null,
  }));
  const query: FetchQueryOptions<Areas> = {
    queryKey: ['areas'],
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    queryFn: async () => (await inUse()).areas ?? followServer(),
  };

  async function adopt(hash: string | null, text: string | null): Promise<Areas> {
    const areas = await runSliced(openAreas(text ?? '')).catch(() => {
      throw new ApiError('bad_response');
    });
    store.setState({ areas, hash });
    queryClient.setQueryData(query.queryKey, areas);
    return areas;
  }

  async function adoptKept(): Promise<Areas> {
    const kept = (await readKeptText(KEPT_FILE)) ?? '';
    const lineEnd = kept.indexOf('\n');
    return adopt(kept.slice(0, lineEnd), kept.slice(lineEnd + 1));
  }

  const adoptEmbedded = async (): Promise<Areas> => adopt(embeddedAreasHash, await readEmbeddedAreas());

  async function adoptServers({ hash, path }: Status['areas']): Promise<Areas> {
    if (hash === embeddedAreasHash) return adoptEmbedded();
    const { data: text } = await api.send<string>({ url: path, responseType: 'text' });
    const areas = await adopt(hash, text);
    // A full disk costs only another download at the next start.
    keepFile(KEPT_FILE, `${hash}\n${text}`).catch(() => {});
    return areas;
  }

  let deviceRead: Promise<unknown> | undefined;
  async function inUse(): Promise<ReturnType<typeof store.getState>> {
    const serverHadEmbedded = status.remembered.getState().areasHash === embeddedAreasHash;
    deviceRead ??= (serverHadEmbedded ? adoptEmbedded() : adoptKept().catch(adoptEmbedded)).catch(() => {});
    await deviceRead;
    return store.getState();
  }

  async function followServer(): Promise<Areas> {
    const wanted = (await queryClient.fetchQuery(status.query)).areas;
    const { areas, hash } = await inUse();
    if (areas && hash === wanted.hash) return areas;
    // Through the query client, so that callers who ask at once share one download.
    return queryClient.fetchQuery({
      queryKey: ['areaBundle', wanted.hash],
      gcTime: 0,
      structuralSharing: false,
      queryFn: () => adoptServers(wanted),
    });
  }

  return { ...store, query, followServer };
}
