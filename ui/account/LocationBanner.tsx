import { describeFailure } from '@faodoi/core/api/describeFailure';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { Banner } from '../Banner';

/** "Location not sent", and why. It stays until it is closed or a report gets through. */
export function LocationBanner({ floating = true }: { floating?: boolean }): ReactNode {
  const { t } = useWords();
  const { location } = useServices().session;
  const { problem } = useStore(location);
  if (!problem) return null;
  return (
    <Banner
      tone="caution"
      floating={floating}
      glyph={GpsSlashIcon}
      text={t('account.locationNotSent')}
      detail={
        problem.cause === 'request' ? describeFailure(problem.error, t) : t(`account.noFix.${problem.cause}`)
      }
      onDismiss={location.dismiss}
    />
  );
}
