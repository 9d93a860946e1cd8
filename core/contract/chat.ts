// Threads, messages and photos as they travel. The socket's events are in chatEvents.ts.
import { z } from 'zod';
import { roleSchema } from './accounts';

export const CHAT_ERRORS = {
  message_empty: 400,
  message_too_long: 400,
  photo_not_found: 404,
  thread_closed: 410,
  photo_too_large: 413,
  photo_unreadable: 415,
  photo_dimensions: 422,
} as const;

/** In Unicode code points. */
export const MAX_TEXT_LENGTH = 2000;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const PHOTO_LONG_EDGE = 1600;
export const PHOTO_QUALITY = 0.8;
export const PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 200;

export const seqSchema = z.int32().min(0);

export const messageSchema = z.object({
  id: z.uuid(),
  threadId: z.uuid(),
  seq: seqSchema.describe('Its place in the thread: 1, 2, 3, with no gaps'),
  clientId: z.string(),
  senderUserId: z.uuid().nullable().describe('Null, like the text and the photo, once the sender is purged'),
  senderRole: roleSchema,
  senderName: z.string().nullable(),
  text: z.string().nullable(),
  photoPath: z.string().nullable(),
  photoWidth: z.int().nullable(),
  photoHeight: z.int().nullable(),
  status: z.literal('sent'),
  writtenAt: z.iso.datetime().describe('Earlier than createdAt when the message waited on the device'),
  createdAt: z.iso.datetime(),
  readAt: z.iso.datetime().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const threadMarksSchema = z.object({
  lastSeq: seqSchema,
  memberReadSeq: seqSchema,
  controlReadSeq: seqSchema,
  unreadForMember: z.int(),
  unreadForControl: z.int(),
  waitingSince: z.iso.datetime().nullable().describe('When the crew began to wait for an answer'),
  unseenSince: z.iso
    .datetime()
    .nullable()
    .describe('When the oldest order that the crew has not opened came'),
});
export type ThreadMarks = z.infer<typeof threadMarksSchema>;

export const threadSchema = threadMarksSchema.extend({
  id: z.uuid(),
  memberUserId: z.uuid(),
  lastMessageAt: z.iso.datetime().nullable(),
  lastMessage: messageSchema.nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadsSchema = z.object({ threads: z.array(threadSchema) });

/** Some platforms print UUIDs in capitals. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const cursorSchema = z
  .union([z.literal('').transform(() => undefined), idSchema, z.coerce.number().pipe(seqSchema)], {
    error: 'must be the seq or the id of a message',
  })
  .optional();

export const historyQuerySchema = z.object({
  before: cursorSchema.describe('The seq or id of a message: gives the page before it'),
  after: cursorSchema.describe('The seq or id of a message: gives the page after it'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const historySchema = z.object({ messages: z.array(messageSchema).describe('Oldest first') });

export const uploadedPhotoSchema = z.object({
  photoId: z.uuid(),
  photoPath: z.string(),
  photoWidth: z.int(),
  photoHeight: z.int(),
});

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];

export function photoPathOf(photoId: string): string {
  return `/photos/${photoId}`;
}

export function thumbnailPathOf(photoPath: string): string {
  return `${photoPath}?size=thumbnail`;
}
