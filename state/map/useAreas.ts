import type { Areas } from '@faodoi/core/areas/model';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services';

export function useAreas(): UseQueryResult<Areas> {
  return useQuery(useServices().map.areas.query);
}
