// Reads a thread's counters from one side's point of view.
import type { Role } from '../contract/accounts';
import type { Message, Thread, ThreadMarks } from '../contract/chat';

export function unreadFor(role: Role, marks: ThreadMarks): number {
  return role === 'member' ? marks.unreadForMember : marks.unreadForControl;
}

export function readSeqOf(role: Role, marks: ThreadMarks): number {
  return role === 'member' ? marks.memberReadSeq : marks.controlReadSeq;
}

export function totalUnread(role: Role, threads: Record<string, Thread>): number {
  return Object.values(threads).reduce((total, thread) => total + unreadFor(role, thread), 0);
}

/** Whether the other side has read it. A held message's own `readAt` is only as new as its fetch. */
export function isRead(message: Message, marks: ThreadMarks): boolean {
  return message.seq <= readSeqOf(message.senderRole === 'member' ? 'control' : 'member', marks);
}

/** Rises with every change to a thread, so it tells the newer of two reports. */
export function revisionOf(marks: ThreadMarks): number {
  return marks.lastSeq + marks.memberReadSeq + marks.controlReadSeq;
}
