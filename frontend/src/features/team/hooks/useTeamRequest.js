import { useQueryClient } from '@tanstack/react-query';

import { PROVIDER_QUERY_KEY } from './useTeamQueries';

import { useAccount } from '@/context/AccountContext';

/**
 * Returns `sendTeamRequest(send, argument)`, which calls a teamApi function and then refreshes what
 * the device shows of the team. It does so after a refusal too, which means that it was outdated.
 */
export function useTeamRequest() {
  const { api, profileStore, syncEngine } = useAccount();
  const queryClient = useQueryClient();

  // The profile is fetched directly, because a sync pass first uploads every queued file.
  async function refreshTeam() {
    await Promise.allSettled([
      api.getProfile().then((user) => profileStore.saveServerUser(user)),
      queryClient.invalidateQueries({ queryKey: PROVIDER_QUERY_KEY }),
    ]);
    syncEngine.syncNow();
  }

  return async function sendTeamRequest(send, argument) {
    await send(api, argument).catch((error) => {
      refreshTeam();
      throw error;
    });
    await refreshTeam();
  };
}
