import type { ReactNode } from 'react';
import { Loading } from '../EmptyState';

export function MapScreen(): ReactNode {
  return <Loading />;
}
