import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../state/services';
import { returnToMap } from './returnToMap';

/** Closes every screen when a sign-in ends, and opens Login over the map if it was the server that ended it. */
export function SignOutNavigation(): null {
  const { session } = useServices();
  useEffect(
    () =>
      session.subscribe(({ token, expired }, before) => {
        if (token || !before.token) return;
        returnToMap();
        if (expired) router.push('/login');
      }),
    [session],
  );
  return null;
}
