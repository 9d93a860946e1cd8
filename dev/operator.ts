// An ordinary chat client that plays control, so that one person can try chat alone.
import { createChatEngine } from '@faodoi/core/chat/engine';
import { QUICK_REPLIES } from '@faodoi/core/chat/quickReplies';
import type { Message } from '@faodoi/core/contract/chat';
import { SECOND } from '@faodoi/core/time/units';
import { chatPorts } from './chatDevice';

/** Long enough to see the crew waiting in the team list, and for a person at control to answer first. */
const ANSWER_DELAY_MS = 6 * SECOND;

const ANSWERS = {
  photo: { en: 'Photo received. Thank you.', th: 'ได้รับรูปแล้ว ขอบคุณครับ' },
  reinforcements: { en: 'The nearest crew is on its way to you.', th: 'กำลังส่งชุดที่ใกล้ที่สุดไปช่วย' },
  other: { en: 'Control has your report. Keep us posted.', th: 'ศูนย์ได้รับรายงานแล้ว มีความคืบหน้าแจ้งได้เลย' },
};
const LABEL = { en: '(Automatic demo reply)', th: '(ข้อความสาธิตอัตโนมัติ)' };

function answerTo({ text, photoPath }: Message): string {
  const language = /[a-z]{2}/i.test(text ?? '') && !/[ก-๙]/.test(text ?? '') ? 'en' : 'th';
  const asksForHelp = text === QUICK_REPLIES.needReinforcements[language];
  const answer = photoPath ? ANSWERS.photo : asksForHelp ? ANSWERS.reinforcements : ANSWERS.other;
  return `${answer[language]} ${LABEL[language]}`;
}

/** Reads and answers each new message that nobody else has read by then. Returns the function that stops it. */
export function startOperator(
  url: string,
  operator: { userId: string; token: string },
  delayMs: number = ANSWER_DELAY_MS,
): () => Promise<void> {
  const engine = createChatEngine(chatPorts(url, { ...operator, role: 'control' }));
  const answering = new Set<string>();

  function answer(message: Message): void {
    const thread = engine.getState().threads[message.threadId];
    if (thread?.lastSeq !== message.seq || thread.unreadForControl === 0) return;
    answering.add(thread.id);
    readNext();
    if (thread.waitingSince) void engine.send(thread.id, { text: answerTo(message) });
  }

  /** Like a person, it has one thread in view at a time, and leaves it once it is read. */
  function readNext(): void {
    const { threads } = engine.getState();
    for (const threadId of answering) if (!threads[threadId]?.unreadForControl) answering.delete(threadId);
    const [next = null] = answering;
    engine.setViewing(next);
  }

  engine.subscribe(readNext);
  engine.onIncoming((message) => setTimeout(answer, delayMs, message).unref());
  engine.start();
  return engine.stop;
}
