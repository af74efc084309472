import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { QUERY_KEYS } from '@/services/queryKeys';

/** A query of `{clients, hasEndedShare}`, for the clients that others share with the account. */
export function useSharedClients() {
  const { shareMonitor } = useAccount();

  return useQuery({
    queryKey: [...QUERY_KEYS.remote, 'sharedClients'],
    queryFn: () => shareMonitor.loadSharedClients(),
  });
}
