import { useSyncExternalStore } from 'react';

import { useAccount } from './AccountContext';

/** Returns the status that services/sync/syncStatus.js describes. */
export function useSyncStatus() {
  const { syncEngine } = useAccount();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}

/** Reads `isAwaitingFirstPull` alone, so that other changes of the status cause no render. */
export function useIsAwaitingFirstPull() {
  const { syncEngine } = useAccount();
  return useSyncExternalStore(
    syncEngine.subscribe,
    () => syncEngine.getStatus().isAwaitingFirstPull,
  );
}
