import { useState } from 'react';
import type { Fix } from '../../device/location';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';

/** Finds the device for a tap, and says why if it cannot. */
export function useLocate(): { locate: () => Promise<Fix | null>; locating: boolean } {
  const { position, toasts } = useServices();
  const { t } = useWords();
  const [locating, setLocating] = useState(false);
  return {
    locating,
    async locate() {
      setLocating(true);
      const result = await position.locate();
      setLocating(false);
      if (result.outcome === 'found') return result.fix;
      toasts.show(t(`map.noPosition.${result.outcome}`));
      return null;
    },
  };
}
