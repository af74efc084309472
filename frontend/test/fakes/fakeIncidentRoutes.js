import { attestIncident } from '../incidents';

import { respondWith, respondWithError, respondWithList } from './fakeResponses';

import { omitSyncState } from '@/services/storage/syncState';

export function createIncidentRoutes(database) {
  function putIncident({ body }) {
    if (!database.clients.has(body.clientId) && !database.sessions.has(body.sessionId)) {
      return respondWithError(409, 'client_missing');
    }
    const stored = database.incidents.get(body.id) ?? omitSyncState(attestIncident(body));
    if (stored.contentHash !== body.contentHash) return respondWithError(409, 'incident_conflict');
    database.incidents.set(body.id, stored);
    return respondWith(stored);
  }

  function listChanges({ query, user }) {
    const [epoch, cursorNumber] = (query.since ?? '').split('.');
    const incidents = [...database.incidents.values()];
    const changes = incidents.slice(epoch === database.epoch ? Number(cursorNumber) : 0);
    return respondWith({
      items: changes.filter(({ workerId }) => workerId === user.id),
      nextCursor: `${database.epoch}.${incidents.length}`,
      hasMore: false,
      epoch: database.epoch,
    });
  }

  function getIncident({ params }) {
    const incident = database.incidents.get(params.id);
    return incident ? respondWith(incident) : respondWithError(404, 'not_found');
  }

  function searchIncidents({ body: { sessionIds } }) {
    const incidents = [...database.incidents.values()].reverse();
    return respondWithList(
      incidents.filter(({ sessionId }) => !sessionIds || sessionIds.includes(sessionId)),
    );
  }

  return {
    'GET /incidents': listChanges,
    'GET /incidents/:id': getIncident,
    'PUT /incidents/:id': putIncident,
    'POST /incidents/search': searchIncidents,
  };
}
