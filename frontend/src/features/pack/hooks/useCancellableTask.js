import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

/**
 * Runs one `task(input, {signal, onProgress})` at a time. `start(input)` resolves to its result, or
 * to `null` when it fails (see `error`) or is cancelled. `cancel` also clears `result` and `error`.
 */
export function useCancellableTask(task) {
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  const mutation = useMutation({
    // Otherwise the cache keeps the input, which may be someone else's records, for five minutes.
    gcTime: 0,
    mutationFn: ({ input, signal }) =>
      task(input, {
        signal,
        onProgress(nextProgress) {
          if (!signal.aborted) setProgress(nextProgress);
        },
      }),
  });

  // Leaving the screen cancels, so that a share sheet never opens over another screen.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancel() {
    abortControllerRef.current?.abort();
    mutation.reset();
  }

  function start(input) {
    cancel();
    setProgress(null);
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    return mutation.mutateAsync({ input, signal }).catch(() => null);
  }

  const { isPending, data, error } = mutation;
  return { start, cancel, progress, isRunning: isPending, result: data, error };
}
