// Whether notifications may be shown. The system's prompt comes only after the user has asked for them.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { askToNotify, prepareNotifications, type NotificationAccess } from '../../device/notifications';
import type { BaseServices } from '../baseServices';
import { createStoredStore, type StoredStore } from '../storedStore';

const offerSchema = z.object({ declined: z.boolean().catch(false) });

export interface NoticePermission extends StoreApi<{ access: NotificationAccess }> {
  /** Whether this user has closed the offer to turn them on. */
  offer: StoredStore<z.infer<typeof offerSchema>>;
  check(): Promise<void>;
  ask(): Promise<void>;
}

export function createNoticePermission({ translator }: BaseServices): NoticePermission {
  const store = createStore<{ access: NotificationAccess }>(() => ({ access: 'unsupported' }));
  const take = async (answer: Promise<NotificationAccess>): Promise<void> =>
    store.setState({ access: await answer.catch(() => 'unsupported' as const) });
  return {
    ...store,
    offer: createStoredStore('noticeOffer', offerSchema),
    check: () => take(prepareNotifications(translator.t('chatNotices.channel'))),
    ask: () => take(askToNotify()),
  };
}
