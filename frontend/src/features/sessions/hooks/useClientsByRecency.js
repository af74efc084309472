import { combineQueries } from '../combineQueries';

import { useClients } from '@/context/useClients';
import { useLatestSessionByClient, useOpenSessions } from '@/context/useSessions';
import { summariseSession } from '@/domain/sessionSummary';

function getLastStartMs({ lastSession }) {
  return lastSession ? Date.parse(lastSession.startAt) : 0;
}

function sortByRecency(clients, latestByClientId, openSessions) {
  const lastSessions = { ...latestByClientId };
  for (const session of openSessions) {
    const latest = lastSessions[session.clientId];
    if (!latest || session.startAt > latest.startAt) {
      lastSessions[session.clientId] = summariseSession(session);
    }
  }
  return clients
    .filter((client) => !client.archived)
    .map((client) => ({ ...client, lastSession: lastSessions[client.id] }))
    .sort((first, second) => getLastStartMs(second) - getLastStartMs(first));
}

/**
 * A query of the clients that are not archived, most recently visited first and then by name.
 * Each has the summary of its `lastSession`, if any.
 */
export function useClientsByRecency() {
  const queries = [useClients(), useLatestSessionByClient(), useOpenSessions()];

  return combineQueries(queries, sortByRecency);
}
