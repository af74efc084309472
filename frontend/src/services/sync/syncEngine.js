import { createSyncPass } from './syncPass';
import { createSyncScheduler } from './syncScheduler';
import { createSyncStatus } from './syncStatus';

/** Keeps one account's stores and the server in step. docs/sync.md describes the rules. */
export function createSyncEngine(dependencies) {
  const { services, identity, profileStore, clientStore, sessionStore, incidentStore } =
    dependencies;
  const { getStatus, subscribe, updateProgress, refreshStatus } = createSyncStatus(dependencies);
  const pass = createSyncPass({ ...dependencies, onProgress: updateProgress });
  const scheduler = createSyncScheduler({
    runSync: () => refreshStatus().then(pass.runPass).finally(refreshStatus),
    onProgress: updateProgress,
  });
  let unsubscribers = [];

  /** Pushes and pulls. It never rejects: a failure is reported in the status. */
  function syncNow() {
    pass.requestPull();
    return scheduler.requestRun();
  }

  async function retrySession(id) {
    await pass.requeueSession(id);
    await syncNow();
  }

  async function retryIncident(id) {
    await pass.requeueIncident(id);
    await syncNow();
  }

  async function retryAll() {
    await pass.requeueFailedRecords();
    await syncNow();
  }

  function handleStoreChange({ isLocalEdit }) {
    refreshStatus().catch(({ code }) => updateProgress({ errorCode: code }));
    if (isLocalEdit) scheduler.notifyEdit();
  }

  function handleNetworkChange(isOnline) {
    const hasReconnected = isOnline && !getStatus().isOnline;
    updateProgress({ isOnline });
    if (hasReconnected) syncNow();
  }

  function subscribeToAppState() {
    let wasForeground = true;
    return services.appState.subscribe((isForeground) => {
      if (isForeground && !wasForeground) syncNow();
      wasForeground = isForeground;
    });
  }

  function subscribeToSignIn() {
    let lastToken = identity.getToken();
    return identity.subscribe(() => {
      const token = identity.getToken();
      const hasNewToken = token && token !== lastToken;
      lastToken = token;
      if (hasNewToken) syncNow();
    });
  }

  function start() {
    scheduler.start();
    unsubscribers = [
      sessionStore.subscribe(handleStoreChange),
      clientStore.subscribe(handleStoreChange),
      incidentStore.subscribe(handleStoreChange),
      profileStore.subscribe(handleStoreChange),
      services.network.subscribe(handleNetworkChange),
      subscribeToAppState(),
      subscribeToSignIn(),
    ];
    return syncNow();
  }

  function stop() {
    scheduler.stop();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    start,
    stop,
    syncNow,
    retrySession,
    retryIncident,
    retryAll,
    getStatus,
    refreshStatus,
    subscribe,
  };
}
