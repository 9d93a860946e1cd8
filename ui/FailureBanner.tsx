import { ApiError } from '@faodoi/core/api/ApiError';
import { describeFailure } from '@faodoi/core/api/describeFailure';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { useWords } from '../state/hooks';
import { Banner, type BannerProps } from './Banner';

interface FailureBannerProps extends Pick<BannerProps, 'detail' | 'floating'> {
  error: unknown;
  onRetry?: () => void;
}

/** Says why a request failed, with Retry where trying again can help. Draws nothing without an error. */
export function FailureBanner({ error, onRetry, ...rest }: FailureBannerProps): ReactNode {
  const { t } = useWords();
  if (!error) return null;
  const { code, status = 500 } = error instanceof ApiError ? error : { code: undefined };
  const mayPass = status >= 500 || code === 'rate_limited';
  return (
    <Banner
      {...rest}
      tone={mayPass ? 'caution' : 'danger'}
      glyph={code === 'offline' ? WifiSlashIcon : undefined}
      text={describeFailure(error, t)}
      action={onRetry && mayPass ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
