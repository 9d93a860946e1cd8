import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { UserChatContext } from '../../state/chat/hooks';
import { useServices } from '../../state/services';

/** Draws the part for the signed-in user's role, afresh for each user, and nothing for a viewer. */
export function SignedInChat(parts: { member?: ReactNode; control?: ReactNode }): ReactNode {
  const chat = useStore(useServices().chat, ({ current }) => current);
  if (!chat) return null;
  return (
    <UserChatContext key={chat.userId} value={chat}>
      {parts[chat.role]}
    </UserChatContext>
  );
}
