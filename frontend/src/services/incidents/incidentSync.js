import { isRefusal } from '../api/apiErrors';
import { isSynced, markFailed, markLocal, markSynced, omitSyncState } from '../storage/syncState';

import { listIncidentChanges, putIncident } from './incidentsApi';

const CHECKPOINT_KEY = 'incidentCheckpoint';

/** An incident never changes, so a pull only adds and a push only gains an attestation. */
export function createIncidentSync({ api, storage, incidentStore, ...dependencies }) {
  const { incidentVerifier, sessionStore, clientSync } = dependencies;

  function requeueIncident(id) {
    return incidentStore.mergeIncident(id, markLocal);
  }

  async function requeueIncidents(incidents) {
    for (const { id } of incidents) await requeueIncident(id);
  }

  async function requeueFailedIncidents() {
    const incidents = await incidentStore.listUnsyncedIncidents();
    await requeueIncidents(incidents.filter(({ syncState }) => syncState === 'failed'));
  }

  /** A session that was refused has not restored its client, which another device can delete. */
  async function putWithClient(upload) {
    try {
      return await putIncident(api, upload);
    } catch (error) {
      if (error.code !== 'client_missing') throw error;
      const session = await sessionStore.getSession(upload.sessionId);
      if (!session?.client) throw error;
      await clientSync.resendClient(session);
      return putIncident(api, upload);
    }
  }

  async function sendIncident(incident) {
    const { attestation: _previousAttestation, ...upload } = omitSyncState(incident);
    try {
      const { attestation } = await putWithClient(upload);
      const attested = markSynced({ ...incident, attestation });
      const { status } = await incidentVerifier.verifyLocalCopy(attested);
      if (status === 'unchecked') return incident;
      return status === 'verified' ? attested : markFailed(incident, 'attestation_invalid');
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return markFailed(incident, error.code);
    }
  }

  async function pushIncident(incident) {
    const settled = await sendIncident(incident);
    await incidentStore.mergeIncident(incident.id, () => settled);
  }

  /**
   * The checkpoint is written last, so a kill repeats work and skips none. Resolves with whether
   * a new epoch, which means a server restored from a backup, has queued every incident again.
   */
  async function pullIncidents() {
    let checkpoint = await storage.read(CHECKPOINT_KEY);
    let hasRequeued = false;
    let page = { hasMore: true };
    while (page.hasMore) {
      page = await listIncidentChanges(api, checkpoint?.cursor);
      if (page.epoch !== checkpoint?.epoch) {
        const syncedIncidents = (await incidentStore.listIncidents()).filter(isSynced);
        await requeueIncidents(syncedIncidents);
        hasRequeued ||= syncedIncidents.length > 0;
      }
      for (const remote of page.items) {
        await incidentStore.mergeIncident(remote.id, (local) => local ?? markSynced(remote));
      }
      checkpoint = { cursor: page.nextCursor, epoch: page.epoch };
      await storage.write(CHECKPOINT_KEY, checkpoint);
    }
    return hasRequeued;
  }

  return { pushIncident, pullIncidents, requeueIncident, requeueFailedIncidents };
}
