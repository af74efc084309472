import { createIncidentSync } from '../incidents/incidentSync';
import { isSynced, markLocal } from '../storage/syncState';

import { createClientSync } from './clientSync';
import { createPull } from './pullChanges';
import { createPush } from './pushChanges';
import { createSessionMerger } from './sessionMerger';
import { createSessionPush } from './sessionPush';

// Autosaves push every few seconds; without this, each would also make the pull's five requests.
const MIN_PULL_INTERVAL_MS = 60_000;

const ACCOUNT_STATE_KEY = 'syncAccountState';

function queueIfFailed(record) {
  return record?.syncState === 'failed' ? markLocal(record) : record;
}

/** One pass of sync: push, then pull. */
export function createSyncPass(dependencies) {
  const { storage, profileStore, clientStore, sessionStore, pdfExportLog, onProgress } =
    dependencies;
  const { identity, receiptQueue } = dependencies;
  const clientSync = createClientSync(dependencies);
  const merger = createSessionMerger(dependencies);
  const sessionPush = createSessionPush({ ...dependencies, clientSync, merger });
  const incidentSync = createIncidentSync({ ...dependencies, clientSync });
  const pushChanges = createPush({ ...dependencies, clientSync, sessionPush, incidentSync });
  const pull = createPull({ ...dependencies, clientSync, merger });
  let nextPullAtMs = -Infinity;

  function requestPull() {
    nextPullAtMs = -Infinity;
  }

  /** A synced session is sent again with its files, which repairs a server that has lost them. */
  async function requeueSession(id) {
    const session = await sessionStore.getSession(id);
    if (isSynced(session)) await sessionPush.forgetUploads(session);
    await sessionStore.mergeSessions([id], markLocal);
  }

  async function requeueFailedRecords() {
    const getIds = (records) => records.map(({ id }) => id);
    await clientStore.mergeClients(getIds(await clientStore.listStoredClients()), queueIfFailed);
    const sessionIds = getIds(await sessionStore.listUnsyncedSummaries());
    await sessionStore.mergeSessions(sessionIds, queueIfFailed);
    await incidentSync.requeueFailedIncidents();
  }

  /** A new sign-in or plan can undo a refusal. Returns whether either has changed. */
  async function requeueAfterAccountChange() {
    const { plan, planEndsAt, providerId } = profileStore.getUser();
    const accountState = [profileStore.getSignInCount(), plan, planEndsAt, providerId].join();
    const previousState = await storage.read(ACCOUNT_STATE_KEY);
    if (accountState === previousState) return false;
    if (previousState) await requeueFailedRecords();
    await storage.write(ACCOUNT_STATE_KEY, accountState);
    return true;
  }

  function retryPull(error) {
    requestPull();
    throw error;
  }

  async function pullIfDue() {
    if (performance.now() < nextPullAtMs) return false;
    nextPullAtMs = performance.now() + MIN_PULL_INTERVAL_MS;
    await pull.pullChanges().catch(retryPull);
    return true;
  }

  async function runPass() {
    await pull.reportProgress();
    await requeueAfterAccountChange();
    let recordErrors = await pushChanges();
    const hasPulled = await pullIfDue();

    if (hasPulled && (await receiptQueue.resendReceipts())) {
      await requeueFailedRecords();
      recordErrors = await pushChanges();
    }
    while ((await requeueAfterAccountChange()) || (await pull.queueNextResendBatch())) {
      recordErrors = await pushChanges();
    }
    // After any resend of the clients and sessions, which the server needs to place an incident.
    if (hasPulled && (await incidentSync.pullIncidents().catch(retryPull))) {
      recordErrors = await pushChanges();
    }
    await pdfExportLog.reportPendingJobs();
    // The token stays valid, and the next pass tries again. A backoff would delay the uploads.
    await identity.renewTokenIfDue().catch(() => {});
    if (recordErrors.length > 0) throw recordErrors[0];
    onProgress({ lastSyncedAt: new Date().toISOString() });
  }

  return {
    runPass,
    requestPull,
    requeueSession,
    requeueIncident: incidentSync.requeueIncident,
    requeueFailedRecords,
  };
}
