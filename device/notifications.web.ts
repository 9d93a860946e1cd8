// The browser's own notifications, which last for as long as the tab stays open.
import type { NotificationAccess, ThreadNotice } from './notifications';

const ACCESS = { granted: 'granted', default: 'unasked', denied: 'blocked' } as const;

const shown = new Map<string, Notification>();
const tapListeners = new Set<(threadId: string) => void>();

/** A phone's browser freezes a hidden tab and lets no page notify, so nobody is asked there. */
function access(): NotificationAccess {
  const supported = 'Notification' in window && !matchMedia('(pointer: coarse)').matches;
  return supported ? ACCESS[Notification.permission] : 'unsupported';
}

export async function prepareNotifications(): Promise<NotificationAccess> {
  return access();
}

export async function askToNotify(): Promise<NotificationAccess> {
  return ACCESS[await Notification.requestPermission()];
}

export async function showNotice({ threadId, title, body }: ThreadNotice): Promise<void> {
  if (access() !== 'granted') return;
  const options = { body, tag: threadId, renotify: true };
  const notice = new Notification(title, options);
  notice.onclick = () => {
    window.focus();
    tapListeners.forEach((onTap) => onTap(threadId));
  };
  shown.set(threadId, notice);
}

export async function withdrawNotices(threadId?: string): Promise<void> {
  for (const id of threadId === undefined ? [...shown.keys()] : [threadId]) {
    shown.get(id)?.close();
    shown.delete(id);
  }
}

export function watchNoticeTaps(onTap: (threadId: string) => void): () => void {
  tapListeners.add(onTap);
  return () => void tapListeners.delete(onTap);
}
