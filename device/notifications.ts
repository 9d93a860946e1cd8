// Local notifications only: there is no push service, so one appears only while the app or its task runs.
import * as Notifications from 'expo-notifications';

const CHANNEL = 'messages';

/** "unasked" can still be prompted for; "blocked" can be changed only in the system's settings. */
export type NotificationAccess = 'granted' | 'unasked' | 'blocked' | 'unsupported';

export interface ThreadNotice {
  /** A thread's new notice replaces its last. */
  threadId: string;
  title: string;
  body: string;
}

function toAccess({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'blocked';
}

/** Android lists the channel by this name in its settings, and prompts for nothing until one exists. */
export async function prepareNotifications(channelName: string): Promise<NotificationAccess> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  return toAccess(await Notifications.getPermissionsAsync());
}

export async function askToNotify(): Promise<NotificationAccess> {
  return toAccess(await Notifications.requestPermissionsAsync());
}

export async function showNotice({ threadId, title, body }: ThreadNotice): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: threadId,
    content: { title, body, sound: true },
    trigger: { channelId: CHANNEL },
  });
}

/** Takes back one thread's notice, or every notice. */
export function withdrawNotices(threadId?: string): Promise<void> {
  return threadId === undefined
    ? Notifications.dismissAllNotificationsAsync()
    : Notifications.dismissNotificationAsync(threadId);
}

/** Also reports the tap that started the app. */
export function watchNoticeTaps(onTap: (threadId: string) => void): () => void {
  const take = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.identifier);
  };
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
