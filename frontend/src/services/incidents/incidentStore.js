import { createEmitter } from '../createEmitter';
import { createLock } from '../storage/createLock';
import { isSynced, markLocal } from '../storage/syncState';

import { isIncidentOfSession } from '@/domain/incidents';

const INCIDENT_PREFIX = 'incident/';
const ALL_IDS_KEY = 'index/allIncidentIds';
const UNSYNCED_IDS_KEY = 'index/unsyncedIncidentIds';

function getClientIndexKey(clientId) {
  return `index/incidentIds/${clientId}`;
}

/**
 * The incidents that one account recorded. An id enters an index before its record is written and
 * leaves it afterwards, so a kill can leave a stale id but never hide a record.
 * Subscribers receive `{isLocalEdit}`.
 */
export function createIncidentStore(storage) {
  const runExclusive = createLock();
  const { subscribe, emit } = createEmitter();

  async function readIndex(key) {
    return (await storage.read(key)) ?? [];
  }

  async function addToIndex(key, id) {
    const ids = await readIndex(key);
    if (!ids.includes(id)) await storage.write(key, [...ids, id]);
  }

  async function removeFromIndex(key, id) {
    const ids = await readIndex(key);
    const otherIds = ids.filter((otherId) => otherId !== id);
    if (otherIds.length < ids.length) await storage.write(key, otherIds);
  }

  async function readIncidents(ids) {
    return (await storage.readMany(ids.map((id) => INCIDENT_PREFIX + id))).filter(Boolean);
  }

  async function writeIncident(incident) {
    await addToIndex(ALL_IDS_KEY, incident.id);
    await addToIndex(getClientIndexKey(incident.clientId), incident.id);
    if (!isSynced(incident)) await addToIndex(UNSYNCED_IDS_KEY, incident.id);
    await storage.write(INCIDENT_PREFIX + incident.id, incident);
    if (isSynced(incident)) await removeFromIndex(UNSYNCED_IDS_KEY, incident.id);
  }

  function getIncident(id) {
    return storage.read(INCIDENT_PREFIX + id);
  }

  async function listIncidents() {
    return readIncidents(await readIndex(ALL_IDS_KEY));
  }

  /** Updates included. `session` needs only `id`, `clientId`, `workerId` and `startAt`. */
  async function listSessionIncidents(session) {
    const incidents = await readIncidents(await readIndex(getClientIndexKey(session.clientId)));
    return incidents.filter((incident) => isIncidentOfSession(incident, session));
  }

  /** Waiting and failed incidents, in the order queued. */
  async function listUnsyncedIncidents() {
    const incidents = await readIncidents(await readIndex(UNSYNCED_IDS_KEY));
    return incidents.filter((incident) => !isSynced(incident));
  }

  function addIncident(incident) {
    return runExclusive(async () => {
      const queuedIncident = markLocal(incident);
      await writeIncident(queuedIncident);
      emit({ isLocalEdit: true });
      return queuedIncident;
    });
  }

  /** For the sync engine alone: `merge(stored)` returns the incident to store. */
  function mergeIncident(id, merge) {
    return runExclusive(async () => {
      const stored = await getIncident(id);
      const merged = merge(stored);
      if (merged === stored) return;
      await writeIncident(merged);
      emit({ isLocalEdit: false });
    });
  }

  return {
    getIncident,
    listIncidents,
    listSessionIncidents,
    listUnsyncedIncidents,
    addIncident,
    mergeIncident,
    subscribe,
  };
}
