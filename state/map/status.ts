// What the server says of itself. Each answer sets the clock that ages are told by.
import { statusSchema, type Status } from '@faodoi/core/contract/status';
import { MINUTE } from '@faodoi/core/time/units';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import type { BaseServices } from '../baseServices';
import { createStoredStore, type StoredStore } from '../storedStore';

const rememberedSchema = z.object({
  notice: statusSchema.shape.notice.catch(null),
  areasHash: z.string().nullable().catch(null),
});

export interface StatusSource {
  query: FetchQueryOptions<Status>;
  /** What must be known with no signal too: saved demo data still has to say that it is a demo. */
  remembered: StoredStore<z.infer<typeof rememberedSchema>>;
}

export function createStatusSource({ api, clock }: BaseServices): StatusSource {
  const remembered = createStoredStore('status', rememberedSchema);
  return {
    remembered,
    query: {
      queryKey: ['status'],
      staleTime: MINUTE,
      async queryFn() {
        const status = await api.json(statusSchema, { url: '/status' });
        clock.sync(Date.parse(status.time));
        remembered.setState({ notice: status.notice, areasHash: status.areas.hash });
        return status;
      },
    },
  };
}
