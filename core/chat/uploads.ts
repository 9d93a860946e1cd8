// Uploads unsent photos one at a time, beside the socket, so that no text ever waits for one.
import type { FailureCode } from '../api/ApiError';
import { STALL_TIMEOUT_MS } from '../api/client';
import { uploadedPhotoSchema } from '../contract/chat';
import type { ErrorCode } from '../contract/errors';
import type { Context } from './context';
import { ACK_PATIENCE_MS, type Entry, type Queue } from './queue';
import { createTask } from './task';

/** 32 kbit/s. The system reports bytes as sent once it has buffered them, and they may leave this slowly. */
const SLOWEST_BYTES_PER_MS = 4;
const FINAL_REFUSALS = [
  'photo_too_large',
  'photo_unreadable',
  'photo_dimensions',
  'too_large',
] satisfies ErrorCode[];

export interface Uploads {
  /** Starts on the next photo, unless one is under way. */
  hurry(): void;
  /** Gives up the upload under way if it is this entry's. */
  abandon(entry: Entry): void;
  /** The link is down, so bytes in the system's buffer no longer count as moving. */
  stopCounting(): void;
}

export function needsUpload({ record }: Entry): boolean {
  return record.photo !== null && record.photoId === null;
}

export function createUploads(context: Context, queue: Queue, onUploaded: () => void): Uploads {
  let current: Entry | undefined;
  let failingSince: number | undefined;
  /** A photo that failed for some other reason than the link lets the rest go first. */
  let suspect: Entry | undefined;

  const due = (): Entry[] => queue.waiting().filter((entry) => needsUpload(entry) && !entry.shown.resendAt);

  /** A photo that waits for its turn is no more late than the one that is moving. */
  function noteMovement(extraMs: number): void {
    for (const entry of due()) queue.startClock(entry, ACK_PATIENCE_MS + extraMs);
  }

  function countFrom(time: number): void {
    for (const entry of due().filter(({ shown }) => shown.status === 'sending')) {
      const spentMs = context.now() - Math.max(time, entry.record.writtenAt);
      queue.startClock(entry, Math.max(ACK_PATIENCE_MS - spentMs, 0));
    }
  }

  async function upload(entry: Entry, signal: AbortSignal): Promise<void> {
    if (entry.shown.status === 'failed') queue.startClock(entry);
    const data = await context.photos.formData(entry.record.clientId);
    if (!data) return queue.amend(entry, { refusal: 'photo_not_found' });

    const longestMs = (entry.record.photo?.bytes ?? 0) / SLOWEST_BYTES_PER_MS;
    const drainedBy = context.now() + longestMs;
    const { photoId } = await context.api.json(uploadedPhotoSchema, {
      method: 'POST',
      url: '/photos',
      headers: { 'Content-Type': 'multipart/form-data' },
      data,
      signal,
      stallTimeoutMs: STALL_TIMEOUT_MS + longestMs,
      onSendProgress(progress) {
        if (signal.aborted || current !== entry) return;
        queue.show(entry, { progress });
        noteMovement(progress < 1 ? 0 : Math.max(drainedBy - context.now(), 0));
      },
    });
    if (signal.aborted) return;
    failingSince = undefined;
    noteMovement(0);
    queue.show(entry, { progress: 1 });
    queue.amend(entry, { photoId });
    onUploaded();
  }

  function failed(entry: Entry, code: FailureCode): void {
    const refusal = FINAL_REFUSALS.find((final) => final === code);
    current = undefined;
    queue.show(entry, { progress: 0 });
    if (refusal) {
      queue.amend(entry, { refusal });
      return task.hurry();
    }
    if (code !== 'offline' && code !== 'timeout') suspect = entry;
    countFrom((failingSince ??= context.now()));
  }

  const task = createTask(context, {
    next(signal) {
      current = context.isOnline() ? (due().find((entry) => entry !== suspect) ?? due()[0]) : undefined;
      return current && upload(current, signal);
    },
    onFailure: (code) => current && failed(current, code),
  });

  return {
    hurry: task.hurry,
    abandon(entry) {
      failingSince = undefined;
      if (entry === current) task.restart();
    },
    stopCounting() {
      if (current?.shown.progress === 1) countFrom(context.now());
    },
  };
}
