import type { ReactNode } from 'react';
import { ProfileScreen } from '../ui/account/ProfileScreen';
import { RequireRole } from '../ui/account/RequireRole';

export default function ProfileRoute(): ReactNode {
  return (
    <RequireRole>
      <ProfileScreen />
    </RequireRole>
  );
}
