import { isForbidden } from '../api/apiErrors';
import { connectLiveUpdates } from '../live/connectLiveUpdates';
import { subscribeToAvailability } from '../live/subscribeToAvailability';
import { QUERY_KEYS } from '../queryKeys';

// A refused query waits until its screen opens again. Refetching it would start another purge.
const isNotRefused = ({ state }) => !isForbidden(state.error);
const REMOTE_FILTER = { queryKey: QUERY_KEYS.remote, predicate: isNotRefused };

/** Changes that arrive during a refetch share the next one, so a slow request still completes. */
function createRefetcher(queryClient) {
  const invalidate = () => queryClient.invalidateQueries(REMOTE_FILTER, { cancelRefetch: false });
  let isRequested = false;
  let isRunning = false;

  return async function refetchQueries() {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      // A request that is already in flight may predate the change.
      if (queryClient.isFetching(REMOTE_FILTER) > 0) await invalidate();
      isRequested = false;
      await invalidate();
    }
    isRunning = false;
  };
}

/**
 * Keeps the queries under `QUERY_KEYS.remote` current, and removes their data and files when the
 * account loses access to anything. Returns a function that disconnects and removes the files.
 */
export function connectRemoteQueries(queryClient, { account, identity, services }) {
  const { remoteFiles, shareMonitor, syncEngine } = account;
  const refetchQueries = createRefetcher(queryClient);

  async function purgeData() {
    queryClient.resetQueries(REMOTE_FILTER);
    await remoteFiles.purgeFiles();
    queryClient.resetQueries({ queryKey: QUERY_KEYS.evidenceFile, predicate: isNotRefused });
  }

  function checkAccess() {
    refetchQueries();
    shareMonitor.checkShares();
  }

  function handleCacheEvent({ action, query }) {
    if (action?.type !== 'error' || !isForbidden(action.error)) return;
    if (query?.queryKey[0] !== QUERY_KEYS.remote[0]) return checkAccess();
    // A failed refetch would otherwise keep the data that it had.
    query.setState({ data: undefined });
    purgeData();
  }

  function handleChange(topic) {
    if (topic === 'sessions') return refetchQueries();
    syncEngine.syncNow();
    checkAccess();
  }

  function subscribeToSignIn() {
    let hadToken = Boolean(identity.getToken());
    return identity.subscribe(() => {
      const hasToken = Boolean(identity.getToken());
      if (hadToken && !hasToken) purgeData();
      if (!hadToken && hasToken) checkAccess();
      hadToken = hasToken;
    });
  }

  const disconnectors = [
    subscribeToSignIn(),
    queryClient.getQueryCache().subscribe(handleCacheEvent),
    queryClient.getMutationCache().subscribe(handleCacheEvent),
    shareMonitor.subscribe(purgeData),
    subscribeToAvailability(services, (isAvailable) => isAvailable && checkAccess()),
    connectLiveUpdates({ services, identity, onReady: checkAccess, onChange: handleChange }),
  ];

  return function disconnectAll() {
    disconnectors.forEach((disconnect) => disconnect());
    remoteFiles.purgeFiles();
  };
}
