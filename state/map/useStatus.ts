import type { Status } from '@faodoi/core/contract/status';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services';

export function useStatus(): UseQueryResult<Status> {
  return useQuery(useServices().map.status.query);
}
