import { filterSummaries } from '@/domain/sessionFilters';
import { QUERY_KEYS } from '@/services/queryKeys';

/**
 * @typedef {object} SessionSource Where the Export screen gets its sessions.
 * @property {string} scope The ExportJob's scope.
 * @property {string[]} queryKey The prefix of its queries; invalidating it refreshes the screen.
 * @property {() => Promise<{clients: object[], workers: object[]}>} listChoices Each is `{id, name}`.
 * @property {(filter: object) => Promise<object[]>} listSummaries Unfinalised sessions included.
 * @property {(sessionId: string) => Promise<object>} getSession
 * @property {(filter: object, signal: AbortSignal) => Promise<object[]>} listFinalisedSessions
 */

/** @returns {SessionSource} The sessions that the account recorded, from this device's store. */
export function createOwnSessionSource({ sessionStore, clientStore }) {
  async function listSummaries({ fromDate, toDate, clientIds, fundingType }) {
    const summaries = await sessionStore.listSummaries({ fromDate, toDate });
    const fundingTypes = fundingType ? [fundingType] : [];
    return filterSummaries(summaries, { clientIds, fundingTypes });
  }

  async function listFinalisedSessions(filter, signal) {
    const sessions = [];
    for (const { id, status } of await listSummaries(filter)) {
      if (signal.aborted) return [];
      if (status === 'finalised') sessions.push(await sessionStore.getSession(id));
    }
    return sessions;
  }

  return {
    scope: 'own',
    queryKey: [...QUERY_KEYS.sessionLists, 'export'],
    listChoices: async () => ({ clients: await clientStore.listClients(), workers: [] }),
    listSummaries,
    listFinalisedSessions,
    getSession: sessionStore.getSession,
  };
}

/** Reads the finalised sessions that match `filter`, and stops early once `signal` aborts. */
export async function loadFinalisedSessions(source, filter, signal) {
  const { sessionIds = [] } = filter;
  if (sessionIds.length === 0) return source.listFinalisedSessions(filter, signal);
  return (await Promise.all(sessionIds.map((id) => source.getSession(id)))).filter(Boolean);
}
