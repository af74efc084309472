import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useAuth } from '@/context/AuthContext';
import { useServices } from '@/context/ServicesContext';
import { getEffectivePlan } from '@/domain/plans';
import { countUsedSessions } from '@/services/plans/sessionUsage';
import { QUERY_KEYS } from '@/services/queryKeys';

/** Returns `read(user, nowMs)`, a primitive. It is read again on each render and on resume. */
export function usePlanValue(read) {
  const { user } = useAuth();
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, () => read(user, Date.now()));
}

/** The plan in effect, and `usedCount`, the sessions that count towards Free, once it has loaded. */
export function usePlan() {
  const { sessionStore } = useAccount();
  const { sessionCount } = useAuth().user;
  const { data: usedCount } = useQuery({
    queryKey: [...QUERY_KEYS.sessionLists, 'usedCount', sessionCount],
    queryFn: () => countUsedSessions(sessionStore, sessionCount),
    placeholderData: (previousCount) => previousCount,
  });
  return { plan: usePlanValue(getEffectivePlan), usedCount };
}
