import { useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/context/AccountContext';
import { summariseSession } from '@/domain/sessionSummary';
import { toPrintableSession } from '@/features/pack';
import { ROUTES } from '@/navigation/routes';
import { QUERY_KEYS } from '@/services/queryKeys';
import { getSessionTotals, searchSessions } from '@/services/remote/remoteApi';

/** One row that was tampered with must not make the whole list fail. */
export function summariseRemoteSession(session) {
  return summariseSession(toPrintableSession(session));
}

function joinPages({ pages }) {
  return pages.flatMap(({ summaries }) => summaries);
}

/** An infinite query whose `data` is the summaries that match `search`, a SessionPageRequest. */
export function useRemoteSessions(search) {
  const { api } = useAccount();

  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.remote, 'sessions', search],
    queryFn: async ({ pageParam: cursor }) => {
      const { items, nextCursor } = await searchSessions(api, { ...search, cursor });
      return { summaries: items.map(summariseRemoteSession), nextCursor };
    },
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
    // A list behind another screen would otherwise load every page again on each change.
    enabled: useIsFocused(),
  });
}

/** A query of the SessionTotals of `search`. */
export function useRemoteSessionTotals(search, queryOptions) {
  const { api } = useAccount();

  return useQuery({
    queryKey: [...QUERY_KEYS.remote, 'totals', search],
    queryFn: () => getSessionTotals(api, search),
    ...queryOptions,
  });
}

export function useRemoteSession(sessionId) {
  const { api } = useAccount();

  return useQuery({
    queryKey: [...QUERY_KEYS.remote, 'session', sessionId],
    queryFn: () => api.getSession(sessionId),
    gcTime: 0,
  });
}

/** Returns a stable `openSession(summary)`, which shows the read-only Detail. */
export function useOpenRemoteSession(scope) {
  const navigation = useNavigation();

  return useCallback(
    ({ id }) => navigation.navigate(ROUTES.REMOTE_SESSION, { sessionId: id, scope }),
    [navigation, scope],
  );
}
