// Gives whoever is signed in a chat of their own, and removes it from the device when they leave.
import { countUnsent } from '@faodoi/core/chat/outboxRecords';
import { createStore, type StoreApi } from 'zustand';
import { scheduleBackgroundWork } from '../../device/backgroundTask';
import { openChatFolder, removeChatFolder } from '../../device/chatFolder';
import { withdrawNotices } from '../../device/notifications';
import type { Session } from '../account/createSession';
import type { BaseServices } from '../baseServices';
import { stopAll, type Startable } from '../lifecycle';
import { createNoticePermission, type NoticePermission } from './noticePermission';
import { startUserChat, type UserChat } from './userChat';

export interface Chat extends StoreApi<{ current: UserChat | null; teamOnMap: boolean }>, Startable {
  notices: NoticePermission;
}

export function createChat(base: BaseServices, session: Session): Chat {
  const store = createStore(() => ({ current: null as UserChat | null, teamOnMap: false }));
  const notices = createNoticePermission(base);
  let lastStop = Promise.resolve();

  function close(): void {
    const { current } = store.getState();
    if (current) lastStop = current.stop();
    store.setState(store.getInitialState());
  }

  function followSession(): void {
    close();
    const { token, profile } = session.getState();
    if (token && profile) store.setState({ current: startUserChat(base, { token, profile }) });
    // The system may forbid background work, and the open app works all the same.
    scheduleBackgroundWork(token !== null).catch(() => {});
  }

  session.addUserData({
    countUnsent: (userId) => countUnsent(openChatFolder(userId).storage),
    async remove(userId) {
      notices.offer.setState({ declined: false });
      await lastStop;
      await Promise.all([removeChatFolder(userId), withdrawNotices()]);
    },
  });

  return {
    ...store,
    notices,
    start() {
      followSession();
      return stopAll([
        session.subscribe(({ token }, before) => token !== before.token && followSession()),
        close,
      ]);
    },
  };
}
