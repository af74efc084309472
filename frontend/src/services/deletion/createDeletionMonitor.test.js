import { createDeletionMonitor } from './createDeletionMonitor';

import { getAccount } from '@/services/account/getAccount';
import { attestSession, buildClient, buildFinalisedSession, buildUser } from '@test/factories';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { createSignedInAccount, openSignedInAccount } from '@test/fakes/createSignedInServices';
import { purgeAccount, scheduleDeletion, SIGN_IN_CODE } from '@test/fakes/fakeAccountRoutes';
import { respondWithError } from '@test/fakes/fakeResponses';

const user = buildUser();
const syncedSession = attestSession(buildFinalisedSession());
const unsyncedSession = buildFinalisedSession({ syncState: 'local' });

async function openDevice(session) {
  const { services, authStore, api } = await createSignedInAccount({
    user,
    clients: [buildClient()],
    sessions: [session],
    files: [createJpegBytes()],
  });
  return {
    services,
    authStore,
    database: services.server.database,
    monitor: createDeletionMonitor(services, authStore),
    discoverRevocation: () => api.getProfile().catch(() => {}),
    listTraces: () => [
      ...[...services.keyValueStore.values.keys()].filter((key) => key.includes(user.id)),
      ...services.fileStore.getAccountFiles(user.id).keys(),
    ],
    hasSession: () => [...services.keyValueStore.values.keys()].join().includes(session.id),
  };
}

describe('a request on this device', () => {
  it('signs out and erases the synced records and files', async () => {
    const { monitor, authStore, listTraces } = await openDevice(syncedSession);

    await monitor.requestDeletion();

    expect(authStore.getState().status).toBe('signedOut');
    expect(listTraces()).toEqual([]);
  });

  it('sends unsynced work first', async () => {
    const { monitor, database } = await openDevice(unsyncedSession);

    await monitor.requestDeletion();

    expect(database.sessions.has(unsyncedSession.id)).toBe(true);
  });

  it('keeps and reports work that could not be sent', async () => {
    const { monitor, services, hasSession } = await openDevice(unsyncedSession);
    services.server.stubRoute('PUT /sessions/:id', respondWithError(402, 'plan_limit'));

    await monitor.requestDeletion();

    expect(hasSession()).toBe(true);
    expect(monitor.getNotice()).toMatchObject({ status: 'pending', unsyncedCount: 1 });
  });

  it('changes nothing when the server cannot be reached', async () => {
    const { monitor, services, authStore, hasSession } = await openDevice(syncedSession);
    services.network.setOnline(false);

    await expect(monitor.requestDeletion()).rejects.toMatchObject({ code: 'network_unavailable' });

    expect([authStore.getState().status, hasSession()]).toEqual(['signedIn', true]);
  });

  it('forgets the erased account after the purge, without a notice', async () => {
    const { monitor, database, services } = await openDevice(syncedSession);
    await monitor.requestDeletion();
    monitor.dismissNotice();
    purgeAccount(database, user.id);

    await monitor.checkAccounts();

    expect([...services.keyValueStore.values].join()).not.toContain(user.id);
    expect(monitor.getNotice()).toBeNull();
  });

  it('restores the records after signing in again', async () => {
    const { monitor, services, authStore, hasSession } = await openDevice(syncedSession);
    await monitor.requestDeletion();

    await authStore.verifyCode(user.email, SIGN_IN_CODE);
    await getAccount(authStore.getState().identity, services).syncEngine.syncNow();

    expect(hasSession()).toBe(true);
  });

  it('finishes an interrupted erasure before the account is opened again', async () => {
    const { services, authStore, listTraces, hasSession } = await openDevice(syncedSession);
    await authStore.signOut();
    services.keyValueStore.failWritesAfter(2);
    await authStore.eraseAccount(user.id, { isPurged: false }).catch(() => {});
    services.keyValueStore.allowWrites();

    await authStore.verifyCode(user.email, SIGN_IN_CODE);

    expect([hasSession(), listTraces()]).toEqual([false, [`account/${user.id}/profile`]]);
  });
});

describe('a deletion that the server reports', () => {
  describe.each([
    ['pending', scheduleDeletion],
    ['purged', purgeAccount],
  ])('as %s', (status, deleteOnServer) => {
    async function openNotifiedDevice() {
      const device = await openDevice(syncedSession);
      deleteOnServer(device.database, user.id);
      await device.discoverRevocation();
      await device.monitor.checkAccounts();
      return device;
    }

    it('asks the user, and leaves their records readable', async () => {
      const { monitor, authStore, hasSession } = await openNotifiedDevice();

      expect(monitor.getNotice()).toMatchObject({ status, isRequestedHere: false });
      expect([authStore.getState().status, hasSession()]).toEqual(['signedIn', true]);
    });

    it('signs out and erases once the user confirms', async () => {
      const { monitor, authStore, listTraces } = await openNotifiedDevice();

      await monitor.confirmErasure();

      expect([authStore.getState().status, listTraces()]).toEqual(['signedOut', []]);
    });
  });

  it('keeps a signed-out account, without a notice, while its deletion is pending', async () => {
    const { monitor, authStore, database, hasSession } = await openDevice(syncedSession);
    await authStore.signOut();
    scheduleDeletion(database, user.id);

    await monitor.checkAccounts();

    expect([monitor.getNotice(), hasSession()]).toEqual([null, true]);
  });

  it('erases a purged, signed-out account only on request', async () => {
    const { monitor, authStore, database, hasSession, listTraces } =
      await openDevice(syncedSession);
    await authStore.signOut();
    purgeAccount(database, user.id);

    await monitor.checkAccounts();
    expect(hasSession()).toBe(true);

    await monitor.confirmErasure();
    expect(listTraces()).toEqual([]);
  });

  it('does not ask again after the erasure was postponed', async () => {
    const { monitor, authStore, database } = await openDevice(unsyncedSession);
    await authStore.signOut();
    purgeAccount(database, user.id);
    await monitor.checkAccounts();
    monitor.postponeErasure();

    await monitor.checkAccounts();

    expect(monitor.getNotice()).toBeNull();
  });

  it("does not offer another user the erasure of a purged account's work", async () => {
    const { monitor, authStore, database, hasSession } = await openDevice(unsyncedSession);
    await authStore.signOut();
    await authStore.verifyCode('other@example.com', SIGN_IN_CODE);
    purgeAccount(database, user.id);

    await monitor.checkAccounts();

    expect([monitor.getNotice(), hasSession()]).toEqual([null, true]);
  });

  it('shows no notice when the user signs in during the check', async () => {
    const { monitor, authStore, database, services } = await openDevice(syncedSession);
    await authStore.signOut();
    scheduleDeletion(database, user.id);
    services.server.stubRoute('GET /account-deletions/:id', async (_, runRoute) => {
      await authStore.verifyCode(user.email, SIGN_IN_CODE);
      return runRoute();
    });

    await monitor.checkAccounts();

    expect([authStore.getState().status, monitor.getNotice()]).toEqual(['signedIn', null]);
  });
});

it('keeps an account that a restored server does not know', async () => {
  const { monitor, database, services, discoverRevocation } = await openDevice(syncedSession);
  database.users.clear();
  await discoverRevocation();

  await monitor.checkAccounts();

  const { sessionStore } = await openSignedInAccount(services);
  expect(await sessionStore.getSessionCount()).toBe(1);
});
