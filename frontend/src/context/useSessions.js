import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAccount } from './AccountContext';

import { QUERY_KEYS } from '@/services/queryKeys';
import { isDiscarded } from '@/services/sessions/sessionStatus';

/** `data` is `null` for an unknown or discarded session. Each mount reads the stored copy again. */
export function useSession(id) {
  const { sessionStore } = useAccount();
  return useQuery({
    queryKey: [...QUERY_KEYS.session, id],
    queryFn: async () => {
      const session = await sessionStore.getSession(id);
      return session && isDiscarded(session) ? null : session;
    },
  });
}

function useSessionList(keyParts, queryFn, options) {
  const queryKey = [...QUERY_KEYS.sessionLists, ...keyParts];
  return useQuery({ queryKey, queryFn, staleTime: Infinity, ...options });
}

/** Active and ended sessions, newest first. */
export function useOpenSessions() {
  const { sessionStore } = useAccount();
  return useSessionList(['open'], () => sessionStore.listOpenSessions());
}

const SUMMARY_QUERY_OPTIONS = {
  placeholderData: keepPreviousData,
  // The store returns the same object for an unchanged row, so a deep comparison adds nothing.
  structuralSharing: false,
};

/** Newest first. Either date may be absent. */
export function useSessionSummaries({ fromDate, toDate } = {}) {
  const { sessionStore } = useAccount();
  const range = { fromDate, toDate };
  return useSessionList(
    ['summaries', range],
    () => sessionStore.listSummaries(range),
    SUMMARY_QUERY_OPTIONS,
  );
}

/** `request` and `data` are those of `sessionStore.getSummaryPage`. */
export function useSummaryPage(request, queryOptions) {
  const { sessionStore } = useAccount();
  return useSessionList(['summaryPage', request], () => sessionStore.getSummaryPage(request), {
    ...SUMMARY_QUERY_OPTIONS,
    ...queryOptions,
  });
}

/** The totals of all the client's sessions on this device. */
export function useClientTotals(clientId) {
  const { sessionStore } = useAccount();
  return useSessionList(['clientTotals', clientId], () => sessionStore.getClientTotals(clientId));
}

/** `data` maps a client's id to the summary of their latest finalised session. */
export function useLatestSessionByClient() {
  const { sessionStore } = useAccount();
  return useSessionList(['latestByClient'], () => sessionStore.getLatestByClientId());
}

/** How many sessions this device holds, without discarded ones. */
export function useSessionCount() {
  const { sessionStore } = useAccount();
  return useSessionList(['count'], () => sessionStore.getSessionCount());
}
