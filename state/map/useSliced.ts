import { runSliced, type Work } from '@faodoi/core/work/slices';
import { useEffect, useState } from 'react';

/**
 * Runs long work between frames, and again whenever `work` changes.
 * Meanwhile it gives the previous value, marked as outdated, or none the first time.
 */
export function useSliced<Value>(work: () => Work<Value>): { value: Value | undefined; outdated: boolean } {
  const [done, setDone] = useState<{ work: unknown; value: Value }>();
  useEffect(() => {
    const run = new AbortController();
    runSliced(work(), { signal: run.signal }).then(
      (value) => setDone({ work, value }),
      (error: unknown) => {
        if (!run.signal.aborted) throw error;
      },
    );
    return () => run.abort();
  }, [work]);
  return { value: done?.value, outdated: done?.work !== work };
}
