import { describeFailure } from '@faodoi/core/api/describeFailure';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { Banner } from '../Banner';

/** "Location not sent", and why. Over the map it stays until it is closed or the member tries again. */
export function LocationBanner({ inProfile }: { inProfile?: boolean }): ReactNode {
  const { t } = useWords();
  const { location } = useServices().session;
  const { sending, problem } = useStore(location);
  // A first fix is slow, and a member who pockets the phone meanwhile would send nothing.
  if (sending && !inProfile) return <Banner floating tone="info" text={t('account.sendingLocation')} />;
  if (!problem) return null;

  const noFix = problem.cause !== 'request';
  const why = noFix ? t(`account.noFix.${problem.cause}`) : describeFailure(problem.error, t);
  return (
    <Banner
      tone="caution"
      floating={!inProfile}
      glyph={GpsSlashIcon}
      text={t('account.locationNotSent')}
      detail={noFix && !inProfile ? `${why} ${t('account.thenFromProfile')}` : why}
      action={!noFix && problem.report ? { label: t('common.retry'), onPress: location.retry } : undefined}
      onDismiss={inProfile ? undefined : location.dismiss}
    />
  );
}
