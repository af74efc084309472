import { isRefusal } from '../api/apiErrors';
import { isFinalised } from '../sessions/sessionStatus';
import { markFailed, omitSyncState } from '../storage/syncState';

import { listUnsentAmendments } from './mergeRules';

import { listStorageKeys } from '@/domain/sessionFiles';

const UPLOADED_PREFIX = 'uploaded/';

function toRequestBody(session) {
  const { amendments, attestation, ...fields } = omitSyncState(session);
  // It proves to a server restored from a backup that the plan covered this session.
  return attestation ? { ...fields, previousAttestation: attestation } : fields;
}

/** `pushSession(id)` sends a session's files, the session, then its amendments. */
export function createSessionPush({ api, storage, files, sessionStore, clientSync, merger }) {
  /** A restored session's files may exist only on the server. */
  async function uploadHeldFiles(storageKeys) {
    for (const storageKey of storageKeys) {
      if (!(await files.hasFile(storageKey))) continue;
      await files.sendFile(storageKey);
      await storage.write(UPLOADED_PREFIX + storageKey, true);
    }
  }

  async function uploadNewFiles(session) {
    const storageKeys = listStorageKeys(session);
    const uploadMarks = await storage.readMany(storageKeys.map((key) => UPLOADED_PREFIX + key));
    await uploadHeldFiles(storageKeys.filter((_, index) => !uploadMarks[index]));
  }

  /** Calls `send` again after supplying what the server reports missing, once per cause. */
  async function sendWithDependencies(session, send, handledCodes = []) {
    try {
      return await send();
    } catch (error) {
      if (handledCodes.includes(error.code)) throw error;
      if (error.code === 'files_missing') {
        const { storageKeys } = error.details;
        await uploadHeldFiles(listStorageKeys(session).filter((key) => storageKeys.includes(key)));
      } else if (error.code === 'client_missing') {
        await clientSync.resendClient(session);
      } else {
        throw error;
      }
      return sendWithDependencies(session, send, [...handledCodes, error.code]);
    }
  }

  async function sendSession(session) {
    await uploadNewFiles(session);
    let echo = await sendWithDependencies(session, () => api.putSession(toRequestBody(session)));
    await merger.saveEcho(session, echo);
    if (!isFinalised(session) || echo.contentHash !== session.contentHash) return;

    for (const amendment of listUnsentAmendments(session, echo)) {
      echo = await sendWithDependencies(session, () => api.putAmendment(amendment));
      await merger.saveEcho(session, echo);
    }
  }

  async function forgetUploads(session) {
    await storage.writeMany(listStorageKeys(session).map((key) => [UPLOADED_PREFIX + key, false]));
  }

  async function pushSession(id) {
    const session = await sessionStore.getSession(id);
    try {
      await sendSession(session);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // An edit made during the upload may have removed the cause, so it stays queued.
      await sessionStore.mergeSessions([id], (local) =>
        local.revision === session.revision ? markFailed(local, error.code) : local,
      );
    }
  }

  return { pushSession, forgetUploads };
}
