import type { NewMessage, SendProblem } from '@faodoi/core/chat/types';
import type { Translate } from '@faodoi/core/i18n/translator';
import { useUserChat } from '../../../state/chat/hooks';
import { useWords } from '../../../state/hooks';

/** Why something was not sent, in words. */
export interface Trouble {
  text: string;
  /** A permission that only the system's settings can give. */
  inSettings?: boolean;
}

export function toTrouble(problem: SendProblem | null, t: Translate): Trouble | null {
  return problem && { text: t(problem === 'not_saved' ? 'chat.notSaved' : `errors.${problem}`) };
}

/** Resolves to null once the message is saved and on its way. */
export function useSend(): (threadId: string, message: NewMessage) => Promise<Trouble | null> {
  const { t } = useWords();
  const { engine } = useUserChat();
  return async (threadId, message) => toTrouble(await engine.send(threadId, message), t);
}
