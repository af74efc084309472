import { createEmitter } from '../createEmitter';
import { createLock } from '../storage/createLock';
import { isSynced } from '../storage/syncState';

function toClientItem({ id, name, syncState, syncErrorCode }) {
  return { type: 'client', id, clientName: name, syncState, syncErrorCode };
}

function toIncidentItem(incident) {
  const { id, clientName, syncState, syncErrorCode } = incident;
  return { type: 'incident', id, clientName, syncState, syncErrorCode, incident };
}

/**
 * The status is `{isOnline, isSyncing, errorCode?, nextRetryAt?, lastSyncedAt?, restore, items,
 * unsyncedCount, failedCount, damagedCount, isAwaitingFirstPull}`. While `isAwaitingFirstPull`, an
 * empty store does not mean an empty account. `restore` is `{restoredCount, totalCount}` or `null`.
 * `damagedCount` is the number of sessions whose server copy is unreadable. An item is
 * `{type: profile|client|session|incident, id, syncState, syncErrorCode?}`, with a session's
 * summary, or `clientName` and, for that type, the `incident`.
 */
export function createSyncStatus({ profileStore, clientStore, sessionStore, incidentStore }) {
  const { subscribe, emit } = createEmitter();
  const runExclusive = createLock();
  let progress = { isOnline: true, isSyncing: false, restore: null, damagedCount: 0 };
  let queuedItems = [];
  let isAwaitingFirstPull = true;
  let status = buildStatus();

  function listProfileItems(syncErrorCode) {
    if (!profileStore.getPendingChanges()) return [];
    const syncState = syncErrorCode ? 'failed' : 'local';
    return [{ type: 'profile', id: 'profile', syncState, syncErrorCode }];
  }

  function buildStatus() {
    const { uploadingSessionId, profileErrorCode, isRestored, ...publicProgress } = progress;
    const items = [...listProfileItems(profileErrorCode), ...queuedItems].map((item) =>
      item.id === uploadingSessionId ? { ...item, syncState: 'syncing' } : item,
    );
    const failedCount = items.filter(({ syncState }) => syncState === 'failed').length;
    // It never turns true again, so that a skeleton cannot replace a form in use.
    isAwaitingFirstPull &&= !isRestored && progress.isOnline && !progress.errorCode;
    return {
      ...publicProgress,
      items,
      unsyncedCount: items.length,
      failedCount,
      isAwaitingFirstPull,
    };
  }

  function updateProgress(changes) {
    progress = { ...progress, ...changes };
    const nextStatus = buildStatus();
    if (JSON.stringify(nextStatus) === JSON.stringify(status)) return;
    status = nextStatus;
    emit();
  }

  /** Reads the queue from the stores, and resolves with the new status. */
  function refreshStatus() {
    return runExclusive(async () => {
      const clients = await clientStore.listStoredClients();
      const summaries = await sessionStore.listUnsyncedSummaries();
      const incidents = await incidentStore.listUnsyncedIncidents();
      queuedItems = [
        ...clients.filter((client) => !isSynced(client)).map(toClientItem),
        ...summaries.map((summary) => ({ ...summary, type: 'session' })),
        ...incidents.map(toIncidentItem),
      ];
      updateProgress({});
      return status;
    });
  }

  return { getStatus: () => status, subscribe, updateProgress, refreshStatus };
}
