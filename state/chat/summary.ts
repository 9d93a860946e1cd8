import { previewText } from '@faodoi/core/chat/text';
import type { Message } from '@faodoi/core/contract/chat';
import type { Translate } from '@faodoi/core/i18n/translator';

const MOST_CHARACTERS = 120;

/** A message in one line, for the team list and for a notification. */
export function summarise({ text, photoPath }: Message, t: Translate): string {
  const parts = [photoPath && t('chat.photo'), text && previewText(text, MOST_CHARACTERS)];
  return parts.filter(Boolean).join(' · ') || t('chat.removed');
}
