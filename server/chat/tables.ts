import type { Role } from '@faodoi/core/contract/accounts';
import type { Generated } from 'kysely';

export interface ThreadRow {
  id: string;
  member_id: string;
  last_seq: number;
  member_read_seq: number;
  /** One mark for all operators. */
  control_read_seq: number;
  unread_for_member: number;
  unread_for_control: number;
  waiting_since: Date | null;
  unseen_since: Date | null;
}

interface MessagesTable {
  thread_id: string;
  seq: number;
  id: string;
  client_id: string;
  sender_id: string | null;
  sender_role: Role;
  text: string | null;
  photo_id: string | null;
  needs_answer: boolean;
  written_at: Date;
  created_at: Date;
  read_at: Date | null;
}

export interface MessageRow extends MessagesTable {
  sender_name: string | null;
  photo_width: number | null;
  photo_height: number | null;
}

interface PhotosTable {
  id: Generated<string>;
  /** Null once the photo is discarded: nobody can read or send it, and its files are about to go. */
  uploader_id: string | null;
  /** Of the bytes as uploaded, so that a retry finds its first attempt. */
  digest: string;
  width: number;
  height: number;
  uploaded_at: Date;
  sent: Generated<boolean>;
}

export interface ChatTables {
  threads: ThreadRow;
  /** A view: the threads of members who are neither disabled nor waiting for deletion. */
  open_threads: ThreadRow;
  messages: MessagesTable;
  /** A view. */
  message_details: MessageRow;
  photos: PhotosTable;
}
