import { useQuery } from '@tanstack/react-query';

import { getDashboard, getProvider } from '../api/teamApi';

import { useAccount } from '@/context/AccountContext';
import { summariseRemoteSession } from '@/features/sessions/remote/useRemoteSessions';
import { QUERY_KEYS } from '@/services/queryKeys';
import { searchSessions } from '@/services/remote/remoteApi';

const LOW_SCORE_PREVIEW_COUNT = 3;

export const PROVIDER_QUERY_KEY = [...QUERY_KEYS.remote, 'provider'];

/** A query of the admin's provider, with its workers and pending invitations. */
export function useProvider() {
  const { api } = useAccount();
  return useQuery({ queryKey: PROVIDER_QUERY_KEY, queryFn: () => getProvider(api) });
}

/** A query of the Dashboard of `week`, with its latest `lowScoreSummaries`. */
export function useDashboard(week) {
  const { api } = useAccount();
  const search = { ...week, scope: 'provider', compliance: 'low_score' };

  return useQuery({
    queryKey: [...PROVIDER_QUERY_KEY, 'dashboard', week],
    queryFn: async () => {
      const [dashboard, { items }] = await Promise.all([
        getDashboard(api, week),
        searchSessions(api, { ...search, limit: LOW_SCORE_PREVIEW_COUNT }),
      ]);
      return { ...dashboard, lowScoreSummaries: items.map(summariseRemoteSession) };
    },
  });
}
