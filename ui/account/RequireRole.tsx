// Stands before a protected screen, which anyone can open by its address.
import type { Role } from '@faodoi/core/contract/accounts';
import { Redirect, useRouter } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { Fragment, useState, type ReactNode } from 'react';
import { useProfile } from '../../state/account/useProfile';
import { useWords } from '../../state/hooks';
import { EmptyState } from '../EmptyState';
import { ScreenGround } from '../Screen';

interface RequireRoleProps {
  /** Without it, anyone who is signed in may pass. */
  role?: Role;
  children: ReactNode;
}

export function RequireRole({ role, children }: RequireRoleProps): ReactNode {
  const { t } = useWords();
  const router = useRouter();
  const profile = useProfile();
  const [openedSignedOut] = useState(!profile);

  // When a sign-in ends under an open screen, SignOutNavigation leads away.
  if (!profile) return openedSignedOut && <Redirect href="/login" />;
  // The key clears the screen's state when another tab changes the user.
  if (!role || profile.role === role) return <Fragment key={profile.userId}>{children}</Fragment>;
  return (
    <ScreenGround>
      <EmptyState
        glyph={LockSimpleIcon}
        title={t('errors.forbidden')}
        detail={t(`account.onlyFor.${role}`)}
        action={{ label: t('common.openMap'), onPress: () => router.dismissTo('/') }}
      />
    </ScreenGround>
  );
}
