// What the chat engine is handed. Each port belongs to one user.
import type { Api } from '../api/client';
import type { Role } from '../contract/accounts';
import type { Clock } from '../time/units';

/** Text records that outlive the app and that its tabs share. Keys are safe as file names. */
export interface ChatStorage {
  keys(): Promise<string[]>;
  get(key: string): Promise<string | null | undefined>;
  /** Replaces the record whole or not at all, and rejects if it could not. */
  set(key: string, value: string): Promise<void>;
  /** A missing record is no error. */
  remove(key: string): Promise<void>;
}

/** The files of photos that are not yet sent. */
export interface PhotoFiles {
  /** Copies the photo to where it outlives the app. */
  keep(clientId: string, uri: string): Promise<void>;
  /** The multipart body that uploads it, or null if the file is gone. */
  formData(clientId: string): Promise<FormData | null>;
  /** A missing file is no error. */
  remove(clientId: string): Promise<void>;
}

/** The part of the standard WebSocket that the engine uses. */
export interface ChatSocket {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
}

export interface ChatPorts {
  user: { userId: string; role: Role };
  api: Pick<Api, 'send' | 'json'>;
  /** Opens /ws with the user's token. */
  openSocket(): ChatSocket;
  storage: ChatStorage;
  photos: PhotoFiles;
  /** The device's own clock. Only its differences reach the server. */
  now: Clock;
  newId(): string;
  /** From 0 up to 1, for the jitter of retries. */
  random(): number;
}
