import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate as flushBackgroundWork } from 'node:timers/promises';

import { createFaultyNetwork } from './faultyNetwork';
import { createKillableProcess } from './killableProcess';

import { openAccount } from '@/services/account/openAccount';
import { createAuthStore } from '@/services/auth/authStore';
import { computeSha256 } from '@test/factories';
import { createFakeFileStore } from '@test/fakes/fakeFileStore';
import { createFakeKeyValueStore, createFakeSecureStore } from '@test/fakes/fakeStorage';

const FIX = { lat: -33.883, lng: 151.157, accuracyM: 8, isMocked: false, isApproximate: false };
const SILENT_EVENTS = { subscribe: () => () => {} };

const STATELESS_SERVICES = {
  appState: SILENT_EVENTS,
  network: SILENT_EVENTS,
  imageProcessor: { scalePhoto: async (uri) => uri },
  location: {
    requestPermission: async () => true,
    getCurrentFix: async () => ({ ...FIX, timestampMs: Date.now() }),
  },
  crypto: {
    createUuid: randomUUID,
    createRandomHex: (byteCount) => randomBytes(byteCount).toString('hex'),
    hashText: async (text) => computeSha256(text),
  },
};

/**
 * A signed-in phone. `app` is the real account (stores, recorder, sync engine) of its current
 * process; its storage is in memory and outlives a kill.
 */
export async function createDevice({ apiUrl }, { token, user }) {
  const network = createFaultyNetwork();
  const keyValueStore = createFakeKeyValueStore();
  const secureStore = createFakeSecureStore();
  const fileStore = createFakeFileStore(network.uploadFile);
  const device = { network, createTemporaryFile: fileStore.createTemporaryFile, runAction };

  function createServices({ guardService, guardKeyValueStore }) {
    return {
      ...STATELESS_SERVICES,
      config: { apiUrl },
      secureStore,
      httpClient: guardService({ request: network.request }),
      keyValueStore: guardKeyValueStore(keyValueStore),
      fileStore: { ...fileStore, forAccount: (id) => guardService(fileStore.forAccount(id)) },
    };
  }

  async function launchApp() {
    device.process = createKillableProcess();
    const services = createServices(device.process);
    const authStore = createAuthStore(services);
    await authStore.restoreSignIn();
    device.app = openAccount(services, authStore.getState().identity);
  }

  /** Resolves when `action` ends, waits on a delayed request, or is killed and the app relaunched. */
  async function runAction(action, killAfterWriteCount = Infinity) {
    let unsubscribe;
    const delayed = new Promise((resolve) => (unsubscribe = network.subscribeToDelay(resolve)));
    device.process.killAfterWrites(killAfterWriteCount);
    await Promise.race([action(), delayed, device.process.killed]);
    await flushBackgroundWork();
    unsubscribe();
    device.process.killAfterWrites(Infinity);
    if (device.process.isKilled()) await launchApp();
  }

  await createAuthStore(createServices(createKillableProcess())).saveSignIn({ token, user });
  await launchApp();
  await device.app.syncEngine.syncNow();
  return device;
}
