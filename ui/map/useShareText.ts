import { viewLink, type SharedView } from '@faodoi/core/hotspots/link';
import { linkOrigin, shareText } from '../../device/share';
import { useServices } from '../../state/services';
import { useCopy } from '../useCopy';

/** Shares the text written around a view's link, or copies it where there is no share sheet. */
export function useShareText(): (view: SharedView, write: (link: string) => string) => Promise<void> {
  const { api } = useServices();
  const copy = useCopy();
  return async (view, write) => {
    const text = write(viewLink(linkOrigin(api.baseUrl), view));
    if (!(await shareText(text))) await copy(text);
  };
}
