import { useEffect, useSyncExternalStore } from 'react';

import { getAuthStore, useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

import { createDeletionMonitor } from '@/services/deletion/createDeletionMonitor';
import { memoiseByKey } from '@/services/memoiseByKey';

const getMonitor = memoiseByKey((services) =>
  createDeletionMonitor(services, getAuthStore(services)),
);

export function useDeletionMonitor() {
  return getMonitor(useServices());
}

/** Returns the notice that services/deletion/createDeletionMonitor.js describes. */
export function useDeletionNotice() {
  const { subscribe, getNotice } = useDeletionMonitor();
  return useSyncExternalStore(subscribe, getNotice);
}

/** Checks for deleted accounts, also when the server has just refused the token. */
export function useDeletionChecks() {
  const monitor = useDeletionMonitor();
  const { status, needsSignIn } = useAuth();
  const isRestored = status !== 'loading';

  useEffect(() => (isRestored ? monitor.start() : undefined), [monitor, isRestored]);

  useEffect(() => {
    if (needsSignIn) monitor.checkAccounts();
  }, [monitor, needsSignIn]);
}
