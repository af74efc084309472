import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';

/** A query of the stored session, even a discarded one. It is read once and ignores later changes. */
export function useIncidentSession(sessionId) {
  const { sessionStore } = useAccount();

  return useQuery({
    queryKey: ['incidentSession', sessionId],
    queryFn: () => sessionStore.getSession(sessionId),
    staleTime: Infinity,
    gcTime: 0,
  });
}
