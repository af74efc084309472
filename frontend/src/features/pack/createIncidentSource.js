import { groupIncidents, isIncidentOfSession } from '@/domain/incidents';
import { pickExportFilter } from '@/services/exports/exportsApi';
import { searchAllIncidents } from '@/services/incidents/incidentsApi';

/** The incident records that an export of `filter` could include. A viewer has none. */
export async function listExportableIncidents({ api, incidentStore }, filter) {
  const { scope = 'own' } = filter;
  if (scope === 'shared') return [];
  return scope === 'own'
    ? incidentStore.listIncidents()
    : searchAllIncidents(api, pickExportFilter(filter));
}

/** Returns `loadIncidents(session)`, which gives each `{record, hashStatus}` to print after it. */
export async function createIncidentSource(account, filter) {
  const incidents = filter.includesIncidents ? await listExportableIncidents(account, filter) : [];

  return function loadIncidents(session) {
    const groups = groupIncidents(incidents.filter((item) => isIncidentOfSession(item, session)));
    const records = groups.flatMap(({ incident, updates }) => [incident, ...updates]);
    return Promise.all(
      records.map(async (record) => ({
        record,
        hashStatus: (await account.incidentVerifier.verifyLocalCopy(record)).status,
      })),
    );
  };
}
