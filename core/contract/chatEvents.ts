// The JSON frames of /ws. A client may ignore any event or field that it does not know.
import { z } from 'zod';
import { idSchema, messageSchema, photoPathOf, seqSchema, threadMarksSchema } from './chat';
import { errorBodySchema } from './errors';
import { teamMemberSchema } from './team';

export const CLOSE_CODES = {
  /** The process is stopping, or may have missed events: reconnect and catch up. */
  catchUp: 1012,
  /** The database cannot be reached: reconnect later and resend what has no ack. */
  unavailable: 1013,
  signedOut: 4401,
  tooManySockets: 4429,
} as const;

const clientIdSchema = z.string().regex(/^[ -~]{1,128}$/, 'must be 1 to 128 ASCII characters');

const photoReferenceSchema = z
  .string()
  .transform((idOrPath) => idOrPath.replace(photoPathOf(''), ''))
  .pipe(idSchema)
  .nullish();

export const clientEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message.send'),
    clientId: clientIdSchema,
    threadId: idSchema,
    text: z.string().nullish(),
    photoId: photoReferenceSchema,
    photoPath: photoReferenceSchema,
    ageMs: z.number().nullish(),
  }),
  z.object({
    type: z.literal('message.read'),
    threadId: idSchema,
    upTo: z.union([seqSchema, idSchema], { error: 'must be the seq or the id of a message' }),
  }),
  // A browser cannot see or send WebSocket's own pings.
  z.object({ type: z.literal('ping') }),
]);
export type ClientEvent = z.input<typeof clientEventSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  messageSchema.extend({ type: z.literal('message.new') }),
  z.discriminatedUnion('status', [
    messageSchema.extend({ type: z.literal('message.ack') }),
    errorBodySchema.extend({
      type: z.literal('message.ack'),
      status: z.literal('failed'),
      clientId: z.string(),
      id: z.null(),
    }),
  ]),
  threadMarksSchema.extend({ type: z.literal('thread.unread'), threadId: z.uuid() }),
  z.object({ type: z.literal('team.member'), userId: z.uuid(), member: teamMemberSchema.nullable() }),
  errorBodySchema.extend({ type: z.literal('error') }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
