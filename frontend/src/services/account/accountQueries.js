import { QueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '../queryKeys';

/** Nothing pauses while offline: local reads work, and a request fails with its own code. */
export function createAccountQueryClient() {
  const options = { networkMode: 'always', retry: false };
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Refreshes the queries that a store change affects. Returns a function that disconnects. */
export function connectQueryClient(queryClient, { sessionStore, clientStore, incidentStore }) {
  // Invalidation alone would let a first read that began before the change deliver stale data.
  async function refreshQueries(filters) {
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  const unsubscribeFromClients = clientStore.subscribe(() => {
    refreshQueries({ queryKey: QUERY_KEYS.clients });
  });
  const unsubscribeFromIncidents = incidentStore.subscribe(() => {
    refreshQueries({ queryKey: QUERY_KEYS.incidents });
  });
  const unsubscribeFromSessions = sessionStore.subscribe(({ sessionIds }) => {
    refreshQueries({ queryKey: QUERY_KEYS.sessionLists });
    refreshQueries({
      queryKey: QUERY_KEYS.session,
      predicate: ({ queryKey: [, id] }) => sessionIds.includes(id),
    });
  });

  return function disconnect() {
    unsubscribeFromClients();
    unsubscribeFromIncidents();
    unsubscribeFromSessions();
    queryClient.clear();
  };
}
