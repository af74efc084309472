import { filterSummaries } from '@/domain/sessionFilters';
import { calculateTotals } from '@/domain/sessionSummary';
import { QUERY_KEYS } from '@/services/queryKeys';
import { isSynced } from '@/services/storage/syncState';

/**
 * @typedef {{includedCount: number, voidedCount: number, noShowCount: number, totals: object}} IncludedCounts
 * @typedef {object} SessionCounts Of the sessions that a filter selects.
 * @property {IncludedCounts} pdf
 * @property {IncludedCounts} archive The server builds it, so it lacks `unsyncedSummaries`.
 * @property {object[]} unsyncedSummaries Finalised sessions only.
 * @property {number} unfinalisedCount
 * @property {number} otherSectorCount Finalised sessions with one of `otherFundingTypes`.
 */

/**
 * @typedef {object} SessionSource Where the Export screen gets its sessions.
 * @property {string} scope The ExportJob's scope.
 * @property {string} packFeature The key of PLAN_BY_FEATURE that a PDF pack needs.
 * @property {string[]} queryKey The prefix of its queries; invalidating it refreshes the screen.
 * @property {() => Promise<{clients: object[], workers: object[]}>} listChoices Each is `{id, name}`.
 * @property {(filter: object, otherFundingTypes: string[]) => Promise<SessionCounts>} countSessions
 * @property {(sessionId: string) => Promise<object>} getSession
 * @property {(filter: object, signal: AbortSignal) => Promise<object[]>} listFinalisedSessions
 */

function countIncluded(summaries) {
  return {
    includedCount: summaries.length,
    voidedCount: summaries.filter(({ isVoided }) => isVoided).length,
    noShowCount: summaries.filter(({ noShowKind, isVoided }) => noShowKind && !isVoided).length,
    totals: calculateTotals(summaries),
  };
}

/** @returns {SessionSource} The sessions that the account recorded, from this device's store. */
export function createOwnSessionSource({ sessionStore, clientStore }) {
  async function listSummaries({ fromDate, toDate, clientIds, fundingType }) {
    const filters = { fromDate, toDate, clientIds, fundingTypes: fundingType ? [fundingType] : [] };
    return (await sessionStore.getSummaryPage({ filters })).summaries;
  }

  async function countSessions(filter, otherFundingTypes) {
    const summaries = await listSummaries(filter);
    const finalised = summaries.filter(({ status }) => status === 'finalised');
    return {
      pdf: countIncluded(finalised),
      archive: countIncluded(finalised.filter(isSynced)),
      unsyncedSummaries: finalised.filter((summary) => !isSynced(summary)),
      unfinalisedCount: summaries.length - finalised.length,
      otherSectorCount: filterSummaries(finalised, { fundingTypes: otherFundingTypes }).length,
    };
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
    packFeature: 'export',
    queryKey: [...QUERY_KEYS.sessionLists, 'export'],
    listChoices: async () => ({ clients: await clientStore.listClients(), workers: [] }),
    countSessions,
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
