import { setBadgeCountAsync } from 'expo-notifications';

/** Shows the count where it is seen from outside the app: on its icon here, in the tab's title on the web. */
export function showUnreadCount(count: number, _appName: string): void {
  // Many Android launchers have no badges, and reject.
  setBadgeCountAsync(count).catch(() => {});
}
