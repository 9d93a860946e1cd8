import { router } from 'expo-router';

/** Leaves only the map in the stack, also when the app was opened at another screen's address. */
export function returnToMap(): void {
  if (router.canDismiss()) router.dismissAll();
  router.dismissTo('/');
}
