// When each unsent message leaves. Texts of a thread go first in, first out; a photo joins them once it is uploaded.
import { MAX_PHOTO_BYTES } from '../contract/chat';
import type { ErrorCode } from '../contract/errors';
import { SECOND } from '../time/units';
import type { Context } from './context';
import { ANSWER_PATIENCE_MS, type Link } from './link';
import { createQueue, type Entry } from './queue';
import { cleanText, textProblem } from './text';
import type { ChatEngine } from './types';
import { createUploads, needsUpload } from './uploads';

const RESEND_PAUSE_MS = 15 * SECOND;
const PASSING_REFUSALS: ErrorCode[] = ['unauthenticated', 'rate_limited', 'server_error', 'unavailable'];

export interface Outbox extends Pick<ChatEngine, 'send' | 'retry' | 'discard'> {
  restore(): Promise<void>;
  connected(): Promise<void>;
  disconnected(): void;
  endPause(): void;
  /** Its record is removed only after `inHistory`, so that a kill cannot make a sent message vanish offline. */
  delivered(clientId: string, inHistory: () => Promise<void>): void;
  refused(clientId: string, code: ErrorCode): void;
}

export function createOutbox(context: Context, link: Link, viewing: () => string | null): Outbox {
  const { store, photos } = context;
  const queue = createQueue(context, distrustSocket);
  const uploads = createUploads(context, queue, flush);
  const pause = context.newTimer();
  /** Set once the socket is open and the records have been reread. */
  let ready = false;

  /** A socket that took a message and never acks it is replaced. The message may have only just been written to it. */
  function distrustSocket(entry: Entry): void {
    if (entry.onSocket) entry.patience.set(ANSWER_PATIENCE_MS, () => entry.onSocket && link.drop());
  }

  function again(entry: Entry): void {
    entry.onSocket = false;
    queue.startClock(entry);
  }

  function write(entry: Entry): void {
    const { clientId, threadId, text, photoId, writtenAt } = entry.record;
    const ageMs = Math.max(context.now() - writtenAt, 0);
    if (entry.shown.status === 'failed') queue.startClock(entry);
    entry.onSocket = true;
    link.send({
      type: 'message.send',
      clientId,
      threadId,
      text: text ?? undefined,
      photoId: photoId ?? undefined,
      ageMs,
    });
  }

  function flush(): void {
    if (!ready) return;
    const heldThreads = new Set<string>();
    store.together(() => {
      for (const entry of queue.waiting()) {
        const { threadId, photo, resendAt } = entry.shown;
        if (resendAt && !photo) heldThreads.add(threadId);
        if (!resendAt && !heldThreads.has(threadId) && !entry.onSocket && !needsUpload(entry)) write(entry);
      }
    });
    uploads.hurry();
  }

  /** Sends the thread's unsent texts now, whether they had failed or were paused. */
  function push(threadId: string): void {
    store.together(() => {
      for (const entry of queue.waiting()) {
        const { shown } = entry;
        if (shown.threadId === threadId && !shown.photo && shown.status === 'failed') again(entry);
      }
    });
    link.connect();
    flush();
  }

  function startPause(): void {
    const inView = queue.waiting().filter(({ record }) => record.threadId === viewing());
    const failed = inView.filter(({ shown, hasPaused }) => shown.status === 'failed' && !hasPaused);
    if (failed.length === 0 || inView.some(({ shown }) => shown.resendAt)) return;
    const resendAt = context.now() + RESEND_PAUSE_MS;
    for (const entry of inView) entry.hasPaused = true;
    store.together(() => failed.forEach((entry) => queue.show(entry, { resendAt })));
    pause.set(RESEND_PAUSE_MS, endPause);
  }

  function endPause(): void {
    const paused = queue.waiting().filter(({ shown }) => shown.resendAt);
    pause.clear();
    if (paused.length === 0) return;
    store.together(() => paused.forEach((entry) => queue.show(entry, { resendAt: null })));
    void queue.reread().then(flush);
  }

  const save: ChatEngine['send'] = async (threadId, { text: typed = '', photo: file }) => {
    const clientId = context.newId();
    const photo = file ? { width: file.width, height: file.height, bytes: file.bytes } : null;
    const text = cleanText(typed) || null;
    const writtenAt = context.now();
    try {
      if (file) await photos.keep(clientId, file.uri);
      await queue.add({ clientId, threadId, text, photo, photoId: null, writtenAt, refusal: null });
    } catch {
      if (file) await photos.remove(clientId).catch(() => {});
      return 'not_saved';
    }
    push(threadId);
    return null;
  };

  return {
    restore: queue.reread,
    endPause,
    async connected() {
      await queue.reread();
      ready = context.isOnline();
      if (!ready) return;
      startPause();
      // An upload that stalled with the old connection would hold its place until its long patience ran out.
      for (const entry of queue.waiting()) if (entry.shown.status === 'failed') uploads.abandon(entry);
      flush();
    },
    disconnected() {
      if (ready) uploads.stopCounting();
      ready = false;
      for (const entry of queue.waiting()) entry.onSocket = false;
    },
    delivered(clientId, inHistory) {
      const entry = queue.find(clientId);
      if (!entry) return;
      void queue.remove(entry, inHistory());
      uploads.abandon(entry);
      if (entry.shown.resendAt) flush();
    },
    refused(clientId, code) {
      const entry = queue.find(clientId);
      if (!entry) return;
      if (PASSING_REFUSALS.includes(code)) return link.drop();
      entry.onSocket = false;
      // The server sweeps away an upload that waited too long for its message.
      queue.amend(entry, code === 'photo_not_found' ? { photoId: null } : { refusal: code });
      uploads.hurry();
    },
    async send(threadId, message) {
      if (context.isStopped()) return 'not_saved';
      if (message.photo && message.photo.bytes > MAX_PHOTO_BYTES) return 'photo_too_large';
      return (
        textProblem(message.text ?? '', message.photo !== undefined) ?? context.track(save(threadId, message))
      );
    },
    retry(clientId) {
      void queue.reread().then(() => {
        const entry = queue.find(clientId);
        if (entry?.shown.status !== 'failed' || entry.record.refusal) return;
        again(entry);
        uploads.abandon(entry);
        push(entry.record.threadId);
      });
    },
    async discard(clientId) {
      const entry = queue.find(clientId);
      if (!entry) return true;
      const removing = queue.remove(entry);
      uploads.abandon(entry);
      const removed = await removing;
      await queue.reread();
      flush();
      return removed;
    },
  };
}
