// The detailed maps that the server offers. The last answer is kept on the device, so that tiles which the
// phone has already seen are still drawn with no signal. With no answer at all, the overview stands alone.
import { detailedMapsSchema, type DetailedMaps } from '@faodoi/core/contract/tiles';
import { HOUR } from '@faodoi/core/time/units';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useServices } from '../../../state/services';
import { createStoredStore } from '../../../state/storedStore';

const { street, satellite } = detailedMapsSchema.shape;
const savedSchema = z.object({ street: street.catch(null), satellite: satellite.catch(null) });

export function useDetailedMaps(): DetailedMaps {
  const { api } = useServices();
  const [store] = useState(() => createStoredStore('detailedMaps', savedSchema));
  const saved = useStore(store);
  const { data } = useQuery({
    queryKey: ['detailedMaps'],
    async queryFn() {
      const maps = await api.json(detailedMapsSchema, { url: '/tiles' });
      store.setState(maps);
      return maps;
    },
    staleTime: HOUR,
  });
  return data ?? saved;
}
