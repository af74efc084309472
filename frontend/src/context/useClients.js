import { useQuery } from '@tanstack/react-query';

import { useAccount } from './AccountContext';

import { QUERY_KEYS } from '@/services/queryKeys';

/** By name, archived clients included. */
export function useClients() {
  const { clientStore } = useAccount();
  return useQuery({
    queryKey: QUERY_KEYS.clients,
    queryFn: () => clientStore.listClients(),
    staleTime: Infinity,
  });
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
