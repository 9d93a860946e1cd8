// React's view of the chat.
import type { ChatState } from '@faodoi/core/chat/types';
import type { PhotoSize } from '@faodoi/core/contract/chat';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services';
import type { PhotoAddress } from './photoLoader';
import type { UserChat } from './userChat';

/** Holds one user's chat for as long as their screens are drawn, so that a logout never pulls it from under them. */
export const UserChatContext = createContext<UserChat | null>(null);

export function useUserChat(): UserChat {
  const chat = use(UserChatContext);
  if (!chat) throw new Error('useUserChat needs a SignedInChat above it');
  return chat;
}

export function useChatState<Part>(select: (state: ChatState) => Part): Part {
  return useStore(useUserChat().engine, select);
}

/** A member's one thread, once the device has learnt of it. */
export function useOwnThreadId(): string | undefined {
  return useChatState(({ threads }) => Object.keys(threads)[0]);
}

/** "online" only once caught up. The device notices a lost network well before the socket does. */
export function useConnection(): ChatState['connection'] {
  const online = useStore(useServices().presence, (presence) => presence.online);
  const connection = useChatState((state) =>
    state.connection === 'online' && !state.current ? 'connecting' : state.connection,
  );
  return online ? connection : 'offline';
}

/** Marks the thread as in view while its screen is on top and the app is in front. */
export function useViewing(threadId: string): void {
  const { view } = useUserChat();
  const foreground = useStore(useServices().presence, (presence) => presence.foreground);
  useFocusEffect(useCallback(() => (foreground ? view(threadId) : undefined), [view, threadId, foreground]));
}

export function usePhoto({ photoPath, ownClientId }: PhotoAddress, size: PhotoSize): UseQueryResult<string> {
  const { loadPhoto } = useUserChat();
  return useQuery({
    queryKey: ['user', 'photo', photoPath, ownClientId, size],
    queryFn: ({ signal }) => loadPhoto({ photoPath, ownClientId }, size, signal),
    // A photo gains its path when it is sent, and must not blink.
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    retry: 1,
  });
}
