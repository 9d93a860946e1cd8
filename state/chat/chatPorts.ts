// What this device hands the chat engine, for the open app and for the background task alike.
import type { Api } from '@faodoi/core/api/client';
import type { ChatPorts } from '@faodoi/core/chat/ports';
import type { SignIn } from '@faodoi/core/contract/accounts';
import { randomUUID } from 'expo-crypto';
import { openChatFolder, type ChatFolder } from '../../device/chatFolder';
import { openSocket } from '../../device/socket';

export function openChatPorts(api: Api, { token, profile }: SignIn): ChatPorts & ChatFolder {
  return {
    ...openChatFolder(profile.userId),
    user: { userId: profile.userId, role: profile.role },
    api,
    openSocket: () => openSocket(`${api.baseUrl.replace(/^http/i, 'ws')}/ws`, token),
    now: () => Date.now(),
    newId: randomUUID,
    random: Math.random,
  };
}
