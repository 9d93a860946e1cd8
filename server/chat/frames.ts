// Reads a client's frame. A bad one is answered by itself, and the socket carries on.
import { isAcknowledgement } from '@faodoi/core/chat/quickReplies';
import { cleanText, textProblem } from '@faodoi/core/chat/text';
import { parseJson } from '@faodoi/core/chat/json';
import { clientEventSchema } from '@faodoi/core/contract/chatEvents';
import { DAY } from '@faodoi/core/time/units';
import { z } from 'zod';
import { Refusal } from '../http/Refusal';
import type { Peer } from './peer';
import type { ChatWriter } from './store';

/** A device whose clock was reset reports a wild age, which must not cost it the message. */
const MAX_AGE_MS = 90 * DAY;

const sendAttemptSchema = z.object({ type: z.literal('message.send'), clientId: z.string() });

/** A refused message gets a failed ack. Anything else gets an error. */
export function refuse(peer: Peer, { code, message }: Refusal, clientId?: string): void {
  if (clientId === undefined) peer.send({ type: 'error', code, message });
  else peer.send({ type: 'message.ack', clientId, id: null, status: 'failed', code, message });
}

export function takeFrame(peer: Peer, frame: string, writer: ChatWriter): void {
  const json = parseJson(frame);
  if (json === undefined) return refuse(peer, new Refusal('invalid_request', 'The frame is not JSON'));

  const { data: event, error } = clientEventSchema.safeParse(json);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.') || 'frame'}: ${message}`);
    const clientId = sendAttemptSchema.safeParse(json).data?.clientId;
    return refuse(peer, new Refusal('invalid_request', problems.join('; ')), clientId);
  }
  if (event.type === 'ping') return peer.send({ type: 'pong' });
  if (event.type === 'message.read')
    return writer.markRead({ peer, threadId: event.threadId, upTo: event.upTo });

  const { clientId, threadId } = event;
  const text = cleanText(event.text ?? '');
  const photoId = event.photoId ?? event.photoPath ?? null;
  const problem = textProblem(text, photoId !== null);
  if (problem) return refuse(peer, new Refusal(problem), clientId);
  writer.send({
    peer,
    clientId,
    threadId,
    text: text || null,
    photoId,
    ageMs: Math.min(Math.max(event.ageMs ?? 0, 0), MAX_AGE_MS),
    needsAnswer: photoId !== null || !isAcknowledgement(text),
  });
}
