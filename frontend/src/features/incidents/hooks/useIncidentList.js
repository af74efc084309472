import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { sortIncidents } from '@/domain/incidents';
import { searchIncidents } from '@/services/incidents/incidentsApi';
import { QUERY_KEYS } from '@/services/queryKeys';

function listLatestRecords({ pages }) {
  const records = sortIncidents(pages.flatMap(({ items }) => items));
  const latestByIncidentId = new Map(
    records.map((record) => [record.parentId ?? record.id, record]),
  );
  return sortIncidents([...latestByIncidentId.values()]).reverse();
}

/** An infinite query of each incident's latest record, newest first. `own` has a single page. */
export function useIncidentList(scope) {
  const { api, incidentStore } = useAccount();
  const isOwn = scope === 'own';

  return useInfiniteQuery({
    queryKey: [...(isOwn ? QUERY_KEYS.incidents : QUERY_KEYS.remote), 'incidentList'],
    queryFn: async ({ pageParam: cursor }) =>
      isOwn
        ? { items: await incidentStore.listIncidents() }
        : searchIncidents(api, { scope, cursor }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listLatestRecords,
    // The store invalidates its own queries, so returning to a tab need not read it again.
    staleTime: isOwn ? Infinity : 0,
    enabled: useIsFocused(),
  });
}
