import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Returns the time in epoch milliseconds, read every `intervalMs` and when the app resumes. */
export function useNow(intervalMs) {
  const { appState } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const readClock = () => setNowMs(Date.now());
    const intervalId = setInterval(readClock, intervalMs);
    const unsubscribe = appState.subscribe(readClock);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState, intervalMs]);

  return nowMs;
}
