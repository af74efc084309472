import { getProvider } from '@/features/team/api/teamApi';
import { pickExportFilter } from '@/services/exports/exportsApi';
import { QUERY_KEYS } from '@/services/queryKeys';
import { getSessionTotals, searchAllSessions } from '@/services/remote/remoteApi';

async function listSharedChoices({ shareMonitor }) {
  const { clients } = await shareMonitor.loadSharedClients();
  return { clients, workers: [] };
}

async function listProviderChoices({ api, clientStore, profileStore }) {
  const { workers, formerWorkers } = await getProvider(api);
  const members = [profileStore.getUser(), ...workers, ...formerWorkers];
  return {
    clients: (await clientStore.listClients()).filter(({ providerId }) => providerId),
    workers: members.filter(({ name }) => name),
  };
}

const CHOICE_LOADERS = { shared: listSharedChoices, provider: listProviderChoices };

/** @returns {import('./sessionSource').SessionSource} `scope` is `shared` or `provider`. */
export function createRemoteSessionSource(account, scope) {
  const { api } = account;

  async function countSessions(filter, otherFundingTypes) {
    const search = pickExportFilter(filter);
    const [all, unvoided, otherSector] = await Promise.all([
      getSessionTotals(api, search),
      getSessionTotals(api, { ...search, statuses: ['finalised'] }),
      getSessionTotals(api, { ...search, fundingTypes: otherFundingTypes }),
    ]);
    const { sessionCount, durationMs, averageScore = null } = unvoided;
    const included = {
      includedCount: all.finalisedCount,
      voidedCount: all.finalisedCount - unvoided.finalisedCount,
      noShowCount: unvoided.finalisedCount - sessionCount,
      totals: { sessionCount, durationMs, averageScore },
    };
    return {
      pdf: included,
      archive: included,
      unsyncedSummaries: [],
      unfinalisedCount: all.matchCount - all.finalisedCount,
      otherSectorCount: otherSector.finalisedCount,
    };
  }

  function listFinalisedSessions(filter, signal) {
    const search = { ...pickExportFilter(filter), statuses: ['finalised', 'voided'] };
    return searchAllSessions(api, search, signal);
  }

  return {
    scope,
    packFeature: scope === 'provider' ? 'team' : 'export',
    queryKey: [...QUERY_KEYS.remote, 'export', scope],
    listChoices: () => CHOICE_LOADERS[scope](account),
    countSessions,
    listFinalisedSessions,
    getSession: api.getSession,
  };
}
