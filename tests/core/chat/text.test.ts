import { isAcknowledgement, QUICK_REPLIES } from '@faodoi/core/chat/quickReplies';
import { cleanText, previewText, textLength, textProblem } from '@faodoi/core/chat/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('length counts the code points that would be sent', () => {
  expect(['น้ำ', '🔥', ' a\r\nb ', '\u200b '].map(textLength)).toEqual([3, 1, 3, 0]);
  expect(textProblem(`${'🔥'.repeat(2000)}\r\n`, false)).toBeNull();
  expect(textProblem('a'.repeat(2001), true)).toBe('message_too_long');
  expect([textProblem('', false), textProblem('', true)]).toEqual(['message_empty', null]);
});

test('cleaned text can always be stored, and cleaning it again changes nothing', () => {
  const unit = fc.constantFrom('\0', '\r', '\n', ' ', '\ud83d', '\udd25', 'ก', '\u200b');
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      const text = cleanText(typed);
      expect(Buffer.from(text).toString()).toBe(text);
      expect(text).not.toMatch(/[\0\r]/);
      expect(cleanText(text)).toBe(text);
    }),
  );
});

test.each([
  ['น้ำป่าไหล', 1, 'น้ำ…'],
  ['ที่นี่', 1, 'ที่…'],
  ['พบไฟป่า', 3, 'พบ…'],
  ['👨‍🚒👍🏽🇹🇭🔥', 3, '👨‍🚒👍🏽🇹🇭…'],
  ['two\n lines', 9, 'two lines'],
])('the preview of %j in %i characters is %j', (text, limit, preview) => {
  expect(previewText(text, limit)).toBe(preview);
});

test('only a bare acknowledgement counts as one, however it is typed', () => {
  const replies = Object.values(QUICK_REPLIES).flatMap((reply) => Object.values(reply));
  expect(replies.filter(isAcknowledgement)).toEqual(['Acknowledged', 'รับทราบ']);
  expect([' ACKNOWLEDGED.\n', 'รับทราบ ครับ', 'รับ\u200bทราบค่ะ'].every(isAcknowledgement)).toBe(true);
  expect(['รับทราบ ขอกำลังเสริม', 'Acknowledged?', 'not acknowledged', ''].some(isAcknowledgement)).toBe(false);
});
