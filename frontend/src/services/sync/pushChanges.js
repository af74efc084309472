import { isRefusal } from '../api/apiErrors';

function isQueued(record) {
  return record.syncState === 'local';
}

/** Whether `error` would stop any other request too, rather than being caused by one record. */
function isConnectionFailure(error) {
  return (
    ['network_unavailable', 'rate_limited', 'invalid_token'].includes(error.code) ||
    error.status > 500
  );
}

/** Returns `pushChanges()`, which sends the profile, then queued clients, sessions and incidents. */
export function createPush({ api, profileStore, clientStore, sessionStore, ...steps }) {
  const { clientSync, sessionPush, incidentStore, incidentSync, onProgress } = steps;
  let interruptedSessionId = null;

  async function pushProfile() {
    const changes = profileStore.getPendingChanges();
    if (!changes) return;
    try {
      await profileStore.saveServerUser(await api.patchProfile(changes), changes);
      onProgress({ profileErrorCode: undefined });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      onProgress({ profileErrorCode: error.code });
    }
  }

  /**
   * Oldest first, but the active session follows the others, whose ends the server must see first.
   * An interrupted upload goes last, so that one large file on a slow link blocks nothing else.
   */
  async function listQueuedSessionIds() {
    const summaries = (await sessionStore.listUnsyncedSummaries()).filter(isQueued).reverse();
    const getRank = ({ id, status }) =>
      id === interruptedSessionId ? 2 : Number(status === 'active');
    return [0, 1, 2].flatMap((rank) =>
      summaries.filter((summary) => getRank(summary) === rank).map(({ id }) => id),
    );
  }

  async function pushTrackedSession(id) {
    onProgress({ uploadingSessionId: id });
    interruptedSessionId = id;
    try {
      await sessionPush.pushSession(id);
      interruptedSessionId = null;
    } finally {
      onProgress({ uploadingSessionId: undefined });
    }
  }

  /** Rejects on a connection failure. Resolves with the errors of records that need a retry. */
  return async function pushChanges() {
    const recordErrors = [];
    function deferRecordError(error) {
      if (isConnectionFailure(error)) throw error;
      recordErrors.push(error);
    }

    await pushProfile().catch(deferRecordError);
    // Listed before the clients are, so that every one of these records follows its client.
    const incidents = (await incidentStore.listUnsyncedIncidents()).filter(isQueued);
    const sessionIds = await listQueuedSessionIds();
    for (const client of (await clientStore.listStoredClients()).filter(isQueued)) {
      await clientSync.pushClient(client).catch(deferRecordError);
    }
    for (const id of sessionIds) {
      await pushTrackedSession(id).catch(deferRecordError);
    }
    for (const incident of incidents) {
      await incidentSync.pushIncident(incident).catch(deferRecordError);
    }
    return recordErrors;
  };
}
