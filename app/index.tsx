import type { ReactNode } from 'react';
import { MapScreen } from '../ui/map/MapScreen';
import { useSharedLink } from '../ui/map/useSharedLink';

export default function MapRoute(): ReactNode {
  useSharedLink();
  return <MapScreen />;
}
