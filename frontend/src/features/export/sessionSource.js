import { filterSummaries } from '@/domain/sessionFilters';
import { QUERY_KEYS } from '@/services/queryKeys';

/**
 * @typedef {object} SessionSource Where the Export screen gets its sessions.
 * @property {string} scope The ExportJob's scope.
 * @property {string[]} queryKey The prefix of its queries; invalidating it refreshes the screen.
 * @property {() => Promise<{clients: object[], workers: object[]}>} listChoices Each is `{id, name}`.
 * @property {(filter: object) => Promise<object[]>} listSummaries Unfinalised sessions included.
 * @property {(sessionId: string) => Promise<object>} getSession
 * @property {object} [evidenceSource] For photos that must stay out of the account's file store.
 */

/** @returns {SessionSource} The sessions that the account recorded, from this device's store. */
export function createOwnSessionSource({ sessionStore, clientStore }) {
  async function listSummaries({ fromDate, toDate, clientIds, fundingType }) {
    const summaries = await sessionStore.listSummaries({ fromDate, toDate });
    const fundingTypes = fundingType ? [fundingType] : [];
    return filterSummaries(summaries, { clientIds, fundingTypes });
  }

  return {
    scope: 'own',
    queryKey: [...QUERY_KEYS.sessionLists, 'export'],
    listChoices: async () => ({ clients: await clientStore.listClients(), workers: [] }),
    listSummaries,
    getSession: sessionStore.getSession,
  };
}

/** Reads the finalised sessions that match `filter`, and stops early once `signal` aborts. */
export async function loadFinalisedSessions(source, filter, signal) {
  if (filter.sessionId) return [await source.getSession(filter.sessionId)].filter(Boolean);
  const sessions = [];
  for (const { id, status } of await source.listSummaries(filter)) {
    if (signal.aborted) return [];
    if (status === 'finalised') sessions.push(await source.getSession(id));
  }
  return sessions;
}
