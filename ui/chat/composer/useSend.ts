import type { NewMessage } from '@faodoi/core/chat/types';
import { useUserChat } from '../../../state/chat/hooks';
import { useWords } from '../../../state/hooks';

/** Why something was not sent, in words. */
export interface Trouble {
  text: string;
  /** A permission that only the system's settings can give. */
  inSettings?: boolean;
}

/** Resolves to null once the message is saved and on its way. */
export function useSend(): (threadId: string, message: NewMessage) => Promise<Trouble | null> {
  const { t } = useWords();
  const { engine } = useUserChat();
  return async (threadId, message) => {
    const problem = await engine.send(threadId, message);
    return problem && { text: t(problem === 'not_saved' ? 'chat.notSaved' : `errors.${problem}`) };
  };
}
