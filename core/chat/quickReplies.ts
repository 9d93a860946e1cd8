// One-tap replies for gloved hands. They travel as plain text, in the sender's language.
import type { Language } from '../i18n/language';

export const QUICK_REPLIES = {
  acknowledged: { en: 'Acknowledged', th: 'รับทราบ' },
  reachedSite: { en: 'Reached the site', th: 'เข้าถึงพื้นที่แล้ว' },
  underControl: { en: 'Under control', th: 'ควบคุมได้แล้ว' },
  fireOut: { en: 'Fire is out', th: 'ดับแล้ว' },
  noFireFound: { en: 'No fire found', th: 'ไม่พบไฟ' },
  needReinforcements: { en: 'Need reinforcements', th: 'ขอกำลังเสริม' },
} as const satisfies Record<string, Record<Language, string>>;

const { en, th } = QUICK_REPLIES.acknowledged;
const ACKNOWLEDGEMENT = new RegExp(`^(${en}|${th}(ครับผม|ครับ|ค่ะ|คะ|เจ้า)?)[.!]*$`, 'i');

/** True for the reply alone, tapped or typed politely. Anything said beside it may need an answer. */
export function isAcknowledgement(text: string): boolean {
  return ACKNOWLEDGEMENT.test(text.replace(/[\s\u200b]/g, ''));
}
