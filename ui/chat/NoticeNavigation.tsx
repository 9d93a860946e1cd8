import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { watchNoticeTaps } from '../../device/notifications';
import { useProfile } from '../../state/account/useProfile';

/** Opens the thread whose notification was tapped. */
export function NoticeNavigation(): ReactNode {
  const router = useRouter();
  const role = useProfile()?.role;
  useEffect(() => {
    if (!role) return;
    return watchNoticeTaps((threadId) => router.navigate(role === 'member' ? '/chat' : `/crews/${threadId}`));
  }, [role, router]);
  return null;
}
