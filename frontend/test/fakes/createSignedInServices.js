import { attestationSigner, buildUser, computeSha256, DEVICE_ID } from '../factories';

import { createFakeServices } from './createFakeServices';
import { issueToken } from './fakeAccountRoutes';
import { storeSession } from './fakeSessionRoutes';

import { openAccount } from '@/services/account/openAccount';
import { createAuthStore } from '@/services/auth/authStore';
import { isSynced, markSynced, omitSyncState } from '@/services/storage/syncState';

const getIds = (records) => records.map(({ id }) => id);

/** Opens the signed-in account as a cold start does, without starting sync. */
export async function openSignedInAccount(services) {
  const authStore = createAuthStore(services);
  await authStore.restoreSignIn();
  return { ...openAccount(services, authStore.getState().identity), authStore, services };
}

/**
 * Fake services for a device on which `user` is signed in and holds `clients`, `sessions`,
 * `incidents` and `files` (arrays of bytes). The server holds the synced ones too; a client is
 * synced by default.
 */
export async function createSignedInServices({
  user = buildUser(),
  clients = [],
  sessions = [],
  incidents = [],
  files = [],
  deviceId = DEVICE_ID,
  ...serviceOptions
} = {}) {
  const services = createFakeServices(serviceOptions);
  const { database } = services.server;
  await services.keyValueStore.setItem('device/id', JSON.stringify(deviceId));
  await createAuthStore(services).saveSignIn({ token: issueToken(database, user), user });

  const { storage, clientStore, sessionStore, incidentStore } = await openSignedInAccount(services);
  const storedClients = clients.map((client) => (client.syncState ? client : markSynced(client)));
  await storage.write('syncCheckpoint', { isRestored: true });
  await storage.write('attestationKeys', [attestationSigner.key]);
  await clientStore.mergeClients(getIds(clients), (_, id) =>
    storedClients.find((client) => client.id === id),
  );
  await sessionStore.mergeSessions(getIds(sessions), (_, index) => sessions[index]);

  for (const client of storedClients.filter(isSynced)) {
    database.clients.set(client.id, omitSyncState(client));
  }
  sessions.filter(isSynced).forEach((session) => storeSession(database, omitSyncState(session)));
  for (const incident of incidents) {
    await incidentStore.mergeIncident(incident.id, () => incident);
    if (isSynced(incident)) database.incidents.set(incident.id, omitSyncState(incident));
  }
  for (const bytes of files) {
    services.fileStore.getAccountFiles(user.id).set(computeSha256(bytes), bytes);
  }
  return services;
}

/** For tests without React: the account of `createSignedInServices(options)`. */
export async function createSignedInAccount(options) {
  return openSignedInAccount(await createSignedInServices(options));
}
