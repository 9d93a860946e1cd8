// The notification for a thread's unread messages. The app and its background task share one record of
// what has been announced, so the same order does not ring every 15 minutes.
import { readSeqOf, unreadFor } from '@faodoi/core/chat/marks';
import type { ChatPorts } from '@faodoi/core/chat/ports';
import type { ChatState } from '@faodoi/core/chat/types';
import type { Translate } from '@faodoi/core/i18n/translator';
import { showNotice } from '../../device/notifications';
import { summarise } from './summary';

export function countNew(count: number, t: Translate): string {
  return count === 1 ? t('chat.newMessage') : t('chat.newMessages', { n: count });
}

/** Never rejects: a notice that could not be shown is tried again at the next wake-up. */
export async function announceUnread(
  threadId: string,
  { threads, crews }: ChatState,
  { user, storage }: ChatPorts,
  t: Translate,
): Promise<void> {
  const thread = threads[threadId];
  const unread = thread ? unreadFor(user.role, thread) : 0;
  if (!thread || unread === 0) return;

  const key = `announced.${threadId}`;
  const mark = `${readSeqOf(user.role, thread)}+${unread}`;
  if ((await storage.get(key).catch(() => null)) === mark) return;

  const sender = crews[threadId]?.fullName ?? t(user.role === 'member' ? 'chat.control' : 'team.crews');
  const newest = thread.lastMessage?.senderRole === user.role ? null : thread.lastMessage;
  const notice = newest
    ? { title: unread > 1 ? `${sender} (${unread})` : sender, body: summarise(newest, t) }
    : { title: sender, body: countNew(unread, t) };
  await showNotice({ threadId, ...notice })
    .then(() => storage.set(key, mark))
    .catch(() => {});
}
