// The chat engine as screens see it. State is immutable, and a part that did not change keeps its identity.
import type { FailureCode } from '../api/ApiError';
import type { Message, Thread } from '../contract/chat';
import type { ErrorCode } from '../contract/errors';
import type { Crew } from '../contract/team';
import type { TextProblem } from './text';

/** `connecting` is the first try after a start or a drop; `offline` lasts from its failure until one succeeds. */
export type Connection = 'connecting' | 'online' | 'offline';

export interface PhotoMeasures {
  width: number;
  height: number;
  bytes: number;
}

/** A message that the server has not yet acked. */
export interface Unsent {
  clientId: string;
  threadId: string;
  text: string | null;
  /** Its file is in the photo port, under `clientId`. */
  photo: PhotoMeasures | null;
  /** By the device's clock. */
  writtenAt: number;
  status: 'sending' | 'failed';
  /** The share of the photo uploaded, from 0 to 1. */
  progress: number;
  /** Why it will never be accepted. It is out of the queue, and can only be discarded. */
  refusal: ErrorCode | null;
  /** When it will be resent by itself, while the engine waits for the reader to choose. */
  resendAt: number | null;
}

export interface Conversation {
  /** Oldest first. */
  messages: Message[];
  hasOlder: boolean;
  /** `latest` is the first page or a catch-up. */
  loading: 'latest' | 'older' | null;
  /** Why the last load failed. The engine tries `latest` again by itself. */
  failure: { of: 'latest' | 'older'; code: FailureCode } | null;
}

export interface ChatState {
  /** What was saved on the device has been read. */
  restored: boolean;
  connection: Connection;
  /** `threads` and `crews` have come from the device or from the server, so that empty means empty. */
  listed: boolean;
  /** They have been fetched since the socket opened, so they are live. */
  current: boolean;
  /** Why they could not be refreshed. The engine tries again by itself. */
  listFailure: FailureCode | null;
  /** By thread id, like the next three. A member has one. */
  threads: Record<string, Thread>;
  /** Control only. */
  crews: Record<string, Crew>;
  /** A member's thread, or those that the operator has opened. */
  conversations: Record<string, Conversation>;
  drafts: Record<string, string>;
  /** Of all threads, oldest first. */
  outbox: Unsent[];
}

export interface NewMessage {
  text?: string;
  /** Already resized. */
  photo?: PhotoMeasures & { uri: string };
}

export type SendProblem = TextProblem | 'photo_too_large' | 'not_saved';

export interface ChatEngine {
  getState(): ChatState;
  getInitialState(): ChatState;
  subscribe(listener: (state: ChatState, before: ChatState) => void): () => void;
  /** Hears of the other side's new messages. After a time offline, it hears the last of each thread. */
  onIncoming(listener: (message: Message) => void): () => void;

  /** Restores and connects. An engine runs once: after `stop`, make another. */
  start(): void;
  /** Resolves once nothing more will be written, so that the user's data can then be removed. */
  stop(): Promise<void>;
  /** Tries or tests the connection now. For when the network changes or the app comes to the front. */
  wake(): void;

  /** The thread that is on screen with the app in front, or null. Only that one is marked read. */
  setViewing(threadId: string | null): void;
  loadOlder(threadId: string): Promise<void>;
  setDraft(threadId: string, text: string): void;

  /** Resolves with null once the message is saved and queued. On a problem nothing is queued. */
  send(threadId: string, message: NewMessage): Promise<SendProblem | null>;
  /** The same for the draft, which a problem leaves in place. */
  sendDraft(threadId: string): Promise<SendProblem | null>;
  retry(clientId: string): void;
  /** Resolves with false if the record could not be removed, and the message then stays. */
  discard(clientId: string): Promise<boolean>;
}
