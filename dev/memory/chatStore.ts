// Threads in memory. Counts are worked out from the messages each time, which is plain and fast enough for tests.
import { randomUUID } from 'node:crypto';
import type { Profile, Role } from '@faodoi/core/contract/accounts';
import { photoPathOf, type Message, type Thread, type ThreadMarks } from '@faodoi/core/contract/chat';
import { refuse } from '../../server/chat/frames';
import type { Hub } from '../../server/chat/hub';
import type { ChatReader, ChatWriter, SendRequest } from '../../server/chat/store';
import type { SignedInUser } from '../../server/accounts/sessions';
import { Refusal } from '../../server/http/Refusal';
import type { Photo } from '../../server/photos/image';
import type { PhotoStore } from '../../server/photos/routes';

interface Log {
  id: string;
  memberId: string;
  entries: { message: Message; needsAnswer: boolean }[];
  readSeq: Record<Role, number>;
}

function marksOf({ entries, readSeq }: Log): ThreadMarks {
  const from = (role: Role, afterSeq: number) =>
    entries.slice(afterSeq).filter(({ message }) => message.senderRole === role);
  const since = (role: Role, afterSeq: number) =>
    from(role, afterSeq).find((entry) => entry.needsAnswer)?.message.createdAt ?? null;
  return {
    lastSeq: entries.length,
    memberReadSeq: readSeq.member,
    controlReadSeq: readSeq.control,
    unreadForMember: from('control', readSeq.member).length,
    unreadForControl: from('member', readSeq.control).length,
    waitingSince: since('member', from('control', 0).at(-1)?.message.seq ?? 0),
    unseenSince: since('control', readSeq.member),
  };
}

function threadOf(log: Log): Thread {
  const lastMessage = log.entries.at(-1)?.message ?? null;
  return {
    id: log.id,
    memberUserId: log.memberId,
    ...marksOf(log),
    lastMessage,
    lastMessageAt: lastMessage?.createdAt ?? null,
  };
}

function seqOf({ entries }: Log, cursor: number | string): number {
  const seq =
    typeof cursor === 'number' ? cursor : entries.find(({ message }) => message.id === cursor)?.message.seq;
  if (seq === undefined) throw new Refusal('not_found');
  return seq;
}

export function createMemoryChat(
  profiles: Map<string, Profile>,
  hub: Hub,
): ChatWriter & ChatReader & PhotoStore {
  const logs = new Map<string, Log>();
  const photos = new Map<string, Photo & { uploaderId: string }>();

  function openLogs(): Log[] {
    const members = [...profiles.values()].filter(({ role }) => role === 'member');
    return members.map(({ userId: memberId }) => {
      const log = logs.get(memberId) ?? {
        id: randomUUID(),
        memberId,
        entries: [],
        readSeq: { member: 0, control: 0 },
      };
      logs.set(memberId, log);
      return log;
    });
  }

  const logsFor = (user: SignedInUser): Log[] =>
    openLogs().filter(({ memberId }) => user.role === 'control' || memberId === user.id);

  function logFor(user: SignedInUser, threadId: string): Log {
    const log = logsFor(user).find(({ id }) => id === threadId);
    if (!log) throw new Refusal(user.role === 'member' ? 'forbidden' : 'thread_closed');
    return log;
  }

  const tellMarks = (log: Log): void =>
    hub.tellThread(log.memberId, { type: 'thread.unread', threadId: log.id, ...marksOf(log) });

  function append({
    peer: { user },
    clientId,
    threadId,
    text,
    photoId,
    ageMs,
    needsAnswer,
  }: SendRequest): Message {
    const stored = [...logs.values()].flatMap(({ entries }) => entries.map(({ message }) => message));
    const repeat = stored.find(
      (message) => message.senderUserId === user.id && message.clientId === clientId,
    );
    if (repeat) return repeat;
    const log = logFor(user, threadId);
    const photo = photos.get(photoId ?? '');
    if (photoId && photo?.uploaderId !== user.id) throw new Refusal('photo_not_found');

    const now = Date.now();
    const message: Message = {
      id: randomUUID(),
      threadId,
      seq: log.entries.length + 1,
      clientId,
      senderUserId: user.id,
      senderRole: user.role,
      senderName: profiles.get(user.id)?.fullName ?? null,
      text,
      photoPath: photoId && photoPathOf(photoId),
      photoWidth: photo?.width ?? null,
      photoHeight: photo?.height ?? null,
      status: 'sent',
      writtenAt: new Date(now - ageMs).toISOString(),
      createdAt: new Date(now).toISOString(),
      readAt: null,
    };
    log.entries.push({ message, needsAnswer });
    hub.tellThread(log.memberId, { type: 'message.new', ...message });
    tellMarks(log);
    return message;
  }

  function markRead(user: SignedInUser, threadId: string, upTo: number | string): void {
    const log = logFor(user, threadId);
    log.readSeq[user.role] = Math.max(log.readSeq[user.role], Math.min(seqOf(log, upTo), log.entries.length));
    for (const { message } of log.entries.slice(0, log.readSeq[user.role])) {
      if (message.senderRole !== user.role) message.readAt ??= new Date().toISOString();
    }
    tellMarks(log);
  }

  return {
    send(request) {
      try {
        request.peer.send({ type: 'message.ack', ...append(request) });
      } catch (refusal) {
        refuse(request.peer, refusal as Refusal, request.clientId);
      }
    },
    markRead({ peer, threadId, upTo }) {
      try {
        markRead(peer.user, threadId, upTo);
      } catch (refusal) {
        refuse(peer, refusal as Refusal);
      }
    },
    drained: async () => {},

    threads: async (memberIds) =>
      openLogs()
        .filter(({ memberId }) => memberIds?.includes(memberId) ?? true)
        .map(threadOf),
    memberOf: async (threadId) => openLogs().find(({ id }) => id === threadId)?.memberId,
    async history(threadId, { before, after, limit }) {
      const log = openLogs().find(({ id }) => id === threadId)!;
      const [low, high] = [seqOf(log, after ?? 0), seqOf(log, before ?? Infinity)];
      const between = log.entries.map(({ message }) => message).filter(({ seq }) => seq > low && seq < high);
      return after === undefined ? between.slice(-limit) : between.slice(0, limit);
    },

    async save(uploaderId, photo) {
      const earlier = [...photos].find(
        ([, kept]) => kept.uploaderId === uploaderId && kept.digest === photo.digest,
      );
      const id = earlier?.[0] ?? randomUUID();
      photos.set(id, { ...photo, uploaderId });
      return id;
    },
    async read(user, id, size) {
      const sent = logsFor(user).some(({ entries }) =>
        entries.some(({ message }) => message.photoPath === photoPathOf(id)),
      );
      const photo = photos.get(id);
      return sent || photo?.uploaderId === user.id ? photo?.files[size] : undefined;
    },
  };
}
