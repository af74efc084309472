import { summariseRemoteSession } from '@/features/sessions/remote/useRemoteSessions';
import { pickExportFilter } from '@/services/exports/exportsApi';
import { QUERY_KEYS } from '@/services/queryKeys';
import { searchAllSessions } from '@/services/remote/remoteApi';

async function listSharedChoices({ shareMonitor }) {
  const { clients } = await shareMonitor.loadSharedClients();
  return { clients, workers: [] };
}

async function listProviderChoices({ api, clientStore, profileStore }) {
  const { workers, formerWorkers } = await api.request({ url: '/provider' });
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

  function listSummaries(filter) {
    return searchAllSessions(api, pickExportFilter(filter), { select: summariseRemoteSession });
  }

  function listFinalisedSessions(filter, signal) {
    const search = { ...pickExportFilter(filter), statuses: ['finalised', 'voided'] };
    return searchAllSessions(api, search, { signal });
  }

  return {
    scope,
    queryKey: [...QUERY_KEYS.remote, 'export', scope],
    listChoices: () => CHOICE_LOADERS[scope](account),
    listSummaries,
    listFinalisedSessions,
    getSession: api.getSession,
  };
}
