import { useQuery, useQueryClient } from '@tanstack/react-query';

import { listShares } from '../api/sharesApi';

import { useAccount } from '@/context/AccountContext';
import { QUERY_KEYS } from '@/services/queryKeys';
import { isSynced } from '@/services/storage/syncState';

function getSharesKey(clientId) {
  return [...QUERY_KEYS.remote, 'shares', clientId];
}

export function useShares(clientId) {
  const { api, clientStore, syncEngine } = useAccount();

  return useQuery({
    queryKey: getSharesKey(clientId),
    queryFn: async () => {
      // The server has no shares route for a client that it has not received.
      if (!isSynced(await clientStore.getClient(clientId))) await syncEngine.syncNow();
      return listShares(api, clientId);
    },
  });
}

/** Returns `refetchShares()`, which never rejects. */
export function useRefetchShares(clientId) {
  const queryClient = useQueryClient();

  return () => queryClient.invalidateQueries({ queryKey: getSharesKey(clientId) });
}
