import { copyText } from '../device/clipboard';
import { useWords } from '../state/hooks';
import { useServices } from '../state/services';

/** Copies text, and tells the user whether it worked. */
export function useCopy(): (text: string) => Promise<void> {
  const { toasts } = useServices();
  const { t } = useWords();
  return async (text) => toasts.show(t((await copyText(text)) ? 'common.copied' : 'common.copyFailed'));
}
