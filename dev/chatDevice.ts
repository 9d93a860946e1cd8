// The chat engine's ports in Node, with storage in memory, for the stand-in operator, the tests and the benchmarks.
import { randomUUID } from 'node:crypto';
import { createApi } from '@faodoi/core/api/client';
import type { ChatPorts } from '@faodoi/core/chat/ports';
import { WebSocket } from 'ws';

export interface MemoryDisk extends Pick<ChatPorts, 'storage' | 'photos'> {
  records: Map<string, string>;
  files: Map<string, Blob>;
}

export function photoForm(photo: Blob): FormData {
  const form = new FormData();
  form.append('photo', photo, 'photo.jpg');
  return form;
}

/** It outlives the engines that use it, as a phone's storage does. A photo is handed to it as a `data:` address. */
export function createMemoryDisk(): MemoryDisk {
  const records = new Map<string, string>();
  const files = new Map<string, Blob>();
  return {
    records,
    files,
    storage: {
      keys: async () => [...records.keys()],
      get: async (key) => records.get(key),
      set: async (key, value) => void records.set(key, value),
      remove: async (key) => void records.delete(key),
    },
    photos: {
      keep: async (clientId, uri) =>
        void files.set(clientId, new Blob([Buffer.from(uri.split(',')[1] ?? '', 'base64')])),
      formData: async (clientId) => (files.has(clientId) ? photoForm(files.get(clientId)!) : null),
      remove: async (clientId) => void files.delete(clientId),
    },
  };
}

export function openChatSocket(url: string, token: string): WebSocket {
  return new WebSocket(`${url}/ws`, { headers: { authorization: `Bearer ${token}` } });
}

export function chatPorts(
  url: string,
  { userId, role, token }: ChatPorts['user'] & { token: string },
  { storage, photos }: MemoryDisk = createMemoryDisk(),
): ChatPorts {
  const api = createApi(url);
  api.setCredentials({ token, onExpired() {} });
  return {
    user: { userId, role },
    api,
    openSocket: () => openChatSocket(url, token),
    storage,
    photos,
    now: Date.now,
    newId: randomUUID,
    random: Math.random,
  };
}
