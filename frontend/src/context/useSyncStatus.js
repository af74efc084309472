import { useSyncExternalStore } from 'react';

import { useAccount } from './AccountContext';

/** Returns the status that services/sync/syncStatus.js describes. */
export function useSyncStatus() {
  const { syncEngine } = useAccount();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}
