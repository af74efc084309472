import { IncidentRow } from './IncidentRow';
import { IncidentsErrorBanner } from './IncidentsErrorBanner';
import { useSessionIncidents } from './useSessionIncidents';

import { RowGroup } from '@/components/RowGroup';
import { getLatestRecord } from '@/domain/incidents';

/** A session's incidents, when it has any. `scope` is `own`, or `provider` for its admin. */
export function SessionIncidents({ session, scope = 'own' }) {
  const { data: groups = [], isError, refetch } = useSessionIncidents(session, scope);

  if (groups.length === 0) return isError && <IncidentsErrorBanner onRetry={refetch} />;
  return (
    <RowGroup>
      {groups.map((group) => (
        <IncidentRow key={group.incident.id} record={getLatestRecord(group)} scope={scope} />
      ))}
    </RowGroup>
  );
}
