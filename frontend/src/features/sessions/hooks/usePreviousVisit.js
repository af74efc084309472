import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { findPreviousVisit } from '@/services/sessions/findPreviousVisit';

/** The result of `findPreviousVisit`, once loaded. It is read on mount, not on each autosave. */
export function usePreviousVisit({ id, clientId }) {
  const { sessionStore } = useAccount();

  return useQuery({
    queryKey: ['previousVisit', id, clientId],
    queryFn: () => findPreviousVisit(sessionStore, clientId),
  }).data;
}
