import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { groupIncidents } from '@/domain/incidents';
import { searchAllIncidents } from '@/services/incidents/incidentsApi';
import { QUERY_KEYS } from '@/services/queryKeys';

/** A query of a session's incident groups. `scope` is `own`, or `provider` for its admin. */
export function useSessionIncidents({ id, clientId, workerId, startAt }, scope = 'own') {
  const { api, incidentStore } = useAccount();
  const session = { id, clientId, workerId, startAt };
  const isOwn = scope === 'own';

  return useQuery({
    queryKey: [...(isOwn ? QUERY_KEYS.incidents : QUERY_KEYS.remote), 'sessionIncidents', session],
    queryFn: () =>
      isOwn
        ? incidentStore.listSessionIncidents(session)
        : searchAllIncidents(api, { scope, sessionIds: [id] }),
    select: groupIncidents,
  });
}
