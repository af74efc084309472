import { getIncidentSession } from '@/domain/incidents';
import { ROUTES } from '@/navigation/routes';

/** The arguments of `navigate` that show `record`, an incident or one of its updates. */
export function getIncidentRoute(record, scope = 'own') {
  return [ROUTES.INCIDENT, { recordId: record.id, session: getIncidentSession(record), scope }];
}
