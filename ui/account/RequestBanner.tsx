import { ApiError } from '@faodoi/core/api/ApiError';
import type { ReactNode } from 'react';
import { useOnline } from '../../state/hooks';
import { FailureBanner } from '../FailureBanner';

const OFFLINE = new ApiError('offline');

/** Why the last try failed or, before any try, that there is no connection. */
export function RequestBanner({ error, onRetry }: { error?: unknown; onRetry?: () => void }): ReactNode {
  const online = useOnline();
  if (error) return <FailureBanner error={error} onRetry={onRetry} />;
  return !online && <FailureBanner error={OFFLINE} />;
}
