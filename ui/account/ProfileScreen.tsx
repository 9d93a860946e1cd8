import { useEffect, type ReactNode } from 'react';
import { useProfile } from '../../state/account/useProfile';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { Screen } from '../Screen';
import { AccountSection } from './AccountSection';
import { LocationSection } from './LocationSection';
import { ProfileForm } from './ProfileForm';
import { RequestBanner } from './RequestBanner';

/** Opens at once on the saved profile, and takes the server's when that arrives. */
export function ProfileScreen(): ReactNode {
  const { t } = useWords();
  const { session } = useServices();
  const profile = useProfile();
  useEffect(() => void session.refresh(), [session]);

  if (!profile) return null;
  return (
    <Screen title={t('account.profile')}>
      <RequestBanner />
      {profile.role === 'member' && <LocationSection lastLocation={profile.lastLocation} />}
      <ProfileForm profile={profile} />
      <AccountSection profile={profile} />
    </Screen>
  );
}
