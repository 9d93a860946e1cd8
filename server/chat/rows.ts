// Turns database rows into what the contract describes.
import { photoPathOf, type Message, type Thread, type ThreadMarks } from '@faodoi/core/contract/chat';
import type { MessageRow, ThreadRow } from './tables';

export type MarksRow = Omit<ThreadRow, 'id'>;

/** A thread's columns without its id, so that they can share a row with a message's. */
export const MARK_COLUMNS = [
  'member_id',
  'last_seq',
  'member_read_seq',
  'control_read_seq',
  'unread_for_member',
  'unread_for_control',
  'waiting_since',
  'unseen_since',
] as const satisfies (keyof MarksRow)[];

/** A thread joined to one of its messages, or to none. */
export type ThreadMessageRow = MarksRow & { thread_key: string } & (MessageRow | { id: null });

export function toMessage(row: MessageRow): Message {
  return {
    id: row.id,
    threadId: row.thread_id,
    seq: row.seq,
    clientId: row.client_id,
    senderUserId: row.sender_id,
    senderRole: row.sender_role,
    senderName: row.sender_name,
    text: row.text,
    photoPath: row.photo_id && photoPathOf(row.photo_id),
    photoWidth: row.photo_width,
    photoHeight: row.photo_height,
    status: 'sent',
    writtenAt: row.written_at.toISOString(),
    createdAt: row.created_at.toISOString(),
    readAt: row.read_at?.toISOString() ?? null,
  };
}

export function toMarks(row: MarksRow): ThreadMarks {
  return {
    lastSeq: row.last_seq,
    memberReadSeq: row.member_read_seq,
    controlReadSeq: row.control_read_seq,
    unreadForMember: row.unread_for_member,
    unreadForControl: row.unread_for_control,
    waitingSince: row.waiting_since?.toISOString() ?? null,
    unseenSince: row.unseen_since?.toISOString() ?? null,
  };
}

/** For a thread joined to its last message. */
export function toThread(row: ThreadMessageRow): Thread {
  const lastMessage = row.id === null ? null : toMessage(row);
  return {
    id: row.thread_key,
    memberUserId: row.member_id,
    ...toMarks(row),
    lastMessageAt: lastMessage?.createdAt ?? null,
    lastMessage,
  };
}
