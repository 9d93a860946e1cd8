// What a phone does when the system wakes the app with no screen: sends the outbox, and announces what is unread.
import { totalUnread } from '@faodoi/core/chat/marks';
import { syncOnce } from '@faodoi/core/chat/syncOnce';
import { MINUTE } from '@faodoi/core/time/units';
import { apiAddress } from '../../device/apiAddress';
import { showUnreadCount } from '../../device/unreadCount';
import { createSavedSignIn } from '../account/savedSignIn';
import { createBaseServices } from '../baseServices';
import { announceUnread } from './announce';
import { openChatPorts } from './chatPorts';

/** Enough for a photo on a weak link. The system may end the task sooner, which loses nothing. */
const LIMIT_MS = 2 * MINUTE;

/** Resolves to false if the server was needed and could not be reached. */
export async function syncInBackground(): Promise<boolean> {
  const apiUrl = apiAddress();
  if (!apiUrl) return false;
  const base = createBaseServices(apiUrl);
  // The sign-in is only read here: the open app may change it meanwhile, and deals with a 401 itself.
  const signIn = createSavedSignIn(() => {});
  await Promise.all([signIn.reload(), base.preferences.restored]);
  const { token, profile } = signIn.store.getState();
  if (!token || !profile) return true;
  base.api.setCredentials({ token, onExpired() {} });

  const ports = openChatPorts(base.api, { token, profile });
  const state = await syncOnce(ports, LIMIT_MS);
  await signIn.reload();
  if (signIn.store.getState().token !== token) return true;

  const { t } = base.translator;
  await Promise.all(Object.keys(state.threads).map((threadId) => announceUnread(threadId, state, ports, t)));
  showUnreadCount(totalUnread(profile.role, state.threads), t('common.appName'));
  return state.current;
}
