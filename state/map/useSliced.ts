import { runSliced, type Work } from '@faodoi/core/slices';
import { useEffect, useState } from 'react';

/** Runs long work between frames, and again whenever `work` changes. Meanwhile it gives the previous value. */
export function useSliced<Value>(work: () => Work<Value>): Value | undefined {
  const [done, setDone] = useState<{ value: Value }>();
  useEffect(() => {
    const run = new AbortController();
    runSliced(work(), { signal: run.signal }).then(
      (value) => setDone({ value }),
      (error: unknown) => {
        if (!run.signal.aborted) throw error;
      },
    );
    return () => run.abort();
  }, [work]);
  return done?.value;
}
