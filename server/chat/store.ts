// What the chat's routes and socket need from storage.
import type { HistoryQuery, Message, Thread } from '@faodoi/core/contract/chat';
import type { Peer } from './peer';

/** A `message.send` whose text has been checked and cleaned. */
export interface SendRequest {
  peer: Peer;
  clientId: string;
  threadId: string;
  text: string | null;
  photoId: string | null;
  ageMs: number;
  /** False for "acknowledged": from a crew it starts no wait, and from control it is no order. */
  needsAnswer: boolean;
}

export interface ReadRequest {
  peer: Peer;
  threadId: string;
  /** A sequence number, or a message's id. */
  upTo: number | string;
}

export interface ChatWriter {
  /** Stores a socket's messages in the order given, then acks each and tells the thread. */
  send(request: SendRequest): void;
  markRead(request: ReadRequest): void;
  drained(): Promise<unknown>;
}

export interface ChatReader {
  /** Of these members, or of all. */
  threads(memberIds?: string[]): Promise<Thread[]>;
  memberOf(threadId: string): Promise<string | undefined>;
  history(threadId: string, query: HistoryQuery): Promise<Message[]>;
}
