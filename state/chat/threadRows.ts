// Lays a thread out as rows. A row holds only plain values, so an unchanged one is not drawn again.
import { isRead } from '@faodoi/core/chat/marks';
import type { Unsent } from '@faodoi/core/chat/types';
import type { Role } from '@faodoi/core/contract/accounts';
import type { Message, ThreadMarks } from '@faodoi/core/contract/chat';
import { bangkokDayNumber, MINUTE } from '@faodoi/core/time/units';
import type { PhotoAddress } from './photoLoader';

const GROUP_GAP_MS = 5 * MINUTE;
/** A message that waited this long on the device says when it was written. */
const LATE_MS = 2 * MINUTE;

export interface RowPhoto extends PhotoAddress {
  /** Both are 0 on a row with no photo. */
  photoWidth: number;
  photoHeight: number;
}

export interface ThreadRow extends RowPhoto {
  id: string;
  /** From the reader's side of the thread, which for control includes other operators. */
  ours: boolean;
  senderUserId: string | null;
  /** The operator who wrote it, unless that is the reader. */
  operatorName: string | null;
  text: string | null;
  time: number;
  lateSince: number | null;
  read: boolean;
  unsent: Unsent | null;
  startsDay: boolean;
  startsUnread: boolean;
  startsGroup: boolean;
  /** False when the next row's time and status say the same. */
  showsStatus: boolean;
}

export interface ThreadContent {
  messages: readonly Message[];
  outbox: readonly Unsent[];
  marks: ThreadMarks | undefined;
  reader: { userId: string; role: Role };
  /** The last message that had been read when the thread was opened, if there were unread ones. */
  unreadAfter: number | null;
  now: number;
}

const ALONE = { startsDay: true, startsUnread: false, startsGroup: true, showsStatus: true };

function sentRow(message: Message, { reader, marks }: ThreadContent): ThreadRow {
  const { senderUserId, senderRole, clientId } = message;
  const mine = senderUserId === reader.userId;
  const ours = senderRole === reader.role;
  const time = Date.parse(message.createdAt);
  const writtenAt = Date.parse(message.writtenAt);
  return {
    ...ALONE,
    id: mine ? clientId : message.id,
    ours,
    senderUserId,
    operatorName: senderRole === 'control' && !mine ? message.senderName : null,
    text: message.text,
    photoPath: message.photoPath,
    ownClientId: mine ? clientId : null,
    photoWidth: message.photoWidth ?? 0,
    photoHeight: message.photoHeight ?? 0,
    time,
    lateSince: time - writtenAt >= LATE_MS ? writtenAt : null,
    read: ours && marks !== undefined && isRead(message, marks),
    unsent: null,
  };
}

function unsentRow(unsent: Unsent, { reader, now }: ThreadContent): ThreadRow {
  return {
    ...ALONE,
    id: unsent.clientId,
    ours: true,
    senderUserId: reader.userId,
    operatorName: null,
    text: unsent.text,
    photoPath: null,
    ownClientId: unsent.clientId,
    photoWidth: unsent.photo?.width ?? 0,
    photoHeight: unsent.photo?.height ?? 0,
    time: now,
    lateSince: null,
    read: false,
    unsent,
  };
}

const minuteOf = ({ time }: ThreadRow): number => Math.floor(time / MINUTE);
const isPlain = ({ unsent, lateSince }: ThreadRow): boolean => !unsent && lateSince === null;

export function threadRows(content: ThreadContent): ThreadRow[] {
  const { messages, outbox, reader, unreadAfter } = content;
  const rows = messages
    .map((message) => sentRow(message, content))
    .concat(outbox.map((unsent) => unsentRow(unsent, content)));

  const isUnread = ({ seq, senderRole }: Message): boolean =>
    unreadAfter !== null && seq > unreadAfter && senderRole !== reader.role;
  const firstUnread = messages.findIndex(isUnread);

  rows.forEach((row, index) => {
    row.startsUnread = index === firstUnread;
    const above = rows[index - 1];
    if (!above) return;
    row.startsDay = bangkokDayNumber(row.time) > bangkokDayNumber(above.time);
    row.startsGroup =
      row.startsDay ||
      row.startsUnread ||
      row.senderUserId !== above.senderUserId ||
      row.time - above.time > GROUP_GAP_MS;
    const sameStatus = isPlain(row) && isPlain(above) && row.read === above.read;
    above.showsStatus = row.startsGroup || !sameStatus || minuteOf(row) !== minuteOf(above);
  });
  return rows;
}
