import { createClientStore } from '../clients/clientStore';
import { createPdfExportLog } from '../exports/pdfExportLog';
import { createAccountFiles } from '../files/accountFiles';
import { createIncidentRecorder } from '../incidents/incidentRecorder';
import { createIncidentStore } from '../incidents/incidentStore';
import { createIncidentVerifier } from '../incidents/incidentVerifier';
import { createReceiptQueue } from '../plans/receiptQueue';
import { createRecorder } from '../recording/createRecorder';
import { createSessionReminder } from '../recording/createSessionReminder';
import { createRemoteFiles } from '../remote/createRemoteFiles';
import { createShareMonitor } from '../remote/createShareMonitor';
import { createSessionStore } from '../sessions/sessionStore';
import { createSyncEngine } from '../sync/syncEngine';
import { createVerifier } from '../verification/createVerifier';

import { createAttestationKeys } from './attestationKeys';

/**
 * Builds the stores and services of the account that `identity` (from the auth store) names.
 * It reads and sends nothing; sync begins with `syncEngine.start()`.
 */
export function openAccount(services, identity) {
  const { userId, deviceId, storage, api, profileStore } = identity;
  const sessionStore = createSessionStore(storage);
  const clientStore = createClientStore({
    storage,
    userId,
    createUuid: services.crypto.createUuid,
    hasClientSessions: sessionStore.hasClientSessions,
  });
  const account = {
    userId,
    deviceId,
    storage,
    api,
    profileStore,
    sessionStore,
    clientStore,
    incidentStore: createIncidentStore(storage),
    files: createAccountFiles({ fileStore: services.fileStore.forAccount(userId), api }),
    remoteFiles: createRemoteFiles({ fileStore: services.fileStore.forRemoteSessions(), api }),
    shareMonitor: createShareMonitor(api),
    pdfExportLog: createPdfExportLog({ storage, api }),
    receiptQueue: createReceiptQueue({ storage, api, profileStore }),
    attestationKeys: createAttestationKeys({ storage, api }),
  };
  const incidentVerifier = createIncidentVerifier({ ...account, services });

  return {
    ...account,
    incidentVerifier,
    incidentRecorder: createIncidentRecorder({ ...account, services }),
    syncEngine: createSyncEngine({ ...account, incidentVerifier, services, identity }),
    recorder: createRecorder({ ...account, services, getUser: profileStore.getUser }),
    sessionReminder: createSessionReminder({ ...account, services }),
    verifier: createVerifier({ ...account, services }),
  };
}
