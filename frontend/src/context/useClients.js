import { useQuery } from '@tanstack/react-query';

import { useAccount } from './AccountContext';
import { useIsAwaitingFirstPull } from './useSyncStatus';

import { QUERY_KEYS } from '@/services/queryKeys';

/**
 * By name, archived clients included. On a new device there is no `data` until the first pull has
 * shown whether the account has any.
 */
export function useClients() {
  const { clientStore } = useAccount();
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  const query = useQuery({
    queryKey: QUERY_KEYS.clients,
    queryFn: () => clientStore.listClients(),
    staleTime: Infinity,
  });
  return isAwaitingFirstPull && query.data?.length === 0 ? { ...query, data: undefined } : query;
}

/** `data` is `null` for an unknown `id`. */
export function useClient(id) {
  const { clientStore } = useAccount();
  return useQuery({
    queryKey: [...QUERY_KEYS.clients, id],
    queryFn: () => clientStore.getClient(id),
    staleTime: Infinity,
  });
}
