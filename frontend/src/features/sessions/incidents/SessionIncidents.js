import { useTranslation } from 'react-i18next';

import { IncidentRow } from './IncidentRow';
import { useSessionIncidents } from './useSessionIncidents';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/RowGroup';
import { getLatestRecord } from '@/domain/incidents';

/** A session's incidents, when it has any. `scope` is `own`, or `provider` for its admin. */
export function SessionIncidents({ session, scope = 'own' }) {
  const { t } = useTranslation();
  const { data: groups = [], isError, refetch } = useSessionIncidents(session, scope);

  if (groups.length === 0) {
    const action = { label: t('common.retry'), onPress: refetch };
    return isError && <Banner tone="warning" message={t('incidents.loadFailed')} action={action} />;
  }
  return (
    <RowGroup>
      {groups.map((group) => (
        <IncidentRow key={group.incident.id} record={getLatestRecord(group)} scope={scope} />
      ))}
    </RowGroup>
  );
}
