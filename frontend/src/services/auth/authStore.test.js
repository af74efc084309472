import { createAuthStore } from './authStore';

import { DAY_MS } from '@/domain/time';
import { buildFinalisedSession, buildUser, USER_ID } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { openSignedInAccount } from '@test/fakes/createSignedInServices';
import { SIGN_IN_CODE } from '@test/fakes/fakeAccountRoutes';
import { createDevice, getSyncState, PUT_SESSION, runDuringRequest } from '@test/syncScenarios';

const { email } = buildUser();
const session = buildFinalisedSession();

async function restartAuth(services) {
  const authStore = createAuthStore(services);
  await authStore.restoreSignIn();
  return authStore;
}

beforeEach(() => jest.useFakeTimers());

describe('signing in', () => {
  it('accepts an email and a code as people type them', async () => {
    const authStore = await restartAuth(createFakeServices());

    await authStore.verifyCode(' Priya@Example.com ', '123 456');

    expect(authStore.getState()).toMatchObject({ status: 'signedIn', user: { email } });
  });

  it.each([
    ['the signed-in email', email, USER_ID],
    ['another email', 'liam@example.com', undefined],
  ])('offers the stored user id only for its own email: %s', async (_name, address, expectedId) => {
    const { services, server } = await createDevice();
    const authStore = await restartAuth(services);

    await authStore.verifyCode(address, SIGN_IN_CODE);

    expect(server.listRequests('POST /auth/verify').at(-1).body.previousUserId).toBe(expectedId);
  });

  it('offers the stored user id after a sign-out', async () => {
    const { services, server } = await createDevice();
    const authStore = await restartAuth(services);
    await authStore.signOut();

    await authStore.verifyCode(email, SIGN_IN_CODE);

    expect(server.listRequests('POST /auth/verify').at(-1).body.previousUserId).toBe(USER_ID);
  });

  it('rejects a wrong code', async () => {
    const authStore = await restartAuth(createFakeServices());

    await expect(authStore.verifyCode(email, '000000')).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  it('is still signed in after an offline restart', async () => {
    const { services } = await createDevice({ isOnline: false });

    expect((await restartAuth(services)).getState()).toMatchObject({
      user: { id: USER_ID },
      needsSignIn: false,
    });
  });

  it('starts signed out, and removes the token, after a reinstall', async () => {
    const { services } = await createDevice();
    services.keyValueStore.values.clear();

    const { status } = (await restartAuth(services)).getState();

    expect([status, services.secureStore.values.size]).toEqual(['signedOut', 0]);
  });

  it('asks for sign-in when the secure store is unreadable', async () => {
    const { services } = await createDevice();
    jest.spyOn(services.secureStore, 'getItem').mockRejectedValue(new Error('Could not decrypt'));

    expect((await restartAuth(services)).getState()).toMatchObject({
      status: 'signedIn',
      needsSignIn: true,
    });
  });
});

describe('a revoked token', () => {
  async function createRevokedDevice() {
    const device = await createDevice({ sessions: [session] });
    device.server.database.userIdByToken.clear();
    await device.syncEngine.start();
    return device;
  }

  it('keeps the account open and asks for sign-in', async () => {
    const { authStore } = await createRevokedDevice();

    expect(authStore.getState()).toMatchObject({ status: 'signedIn', needsSignIn: true });
  });

  it('drains the queue as soon as the user signs in again', async () => {
    const device = await createRevokedDevice();

    await device.authStore.verifyCode(email, SIGN_IN_CODE);
    await jest.advanceTimersByTimeAsync(0);

    expect(await getSyncState(device, session)).toBe('synced');
  });

  it("never sends the queue with another person's token", async () => {
    const { authStore, syncEngine, server } = await createRevokedDevice();

    await authStore.verifyCode('tom@example.com', SIGN_IN_CODE);
    await syncEngine.syncNow();

    expect(server.listRequests(PUT_SESSION).filter(({ user }) => user)).toEqual([]);
  });
});

describe('renewing the token', () => {
  const RENEW = 'POST /auth/renew';

  async function createDeviceWithOldToken() {
    const device = await createDevice();
    jest.setSystemTime(Date.now() + DAY_MS);
    return device;
  }

  it('uses the renewed token after a restart', async () => {
    const { syncEngine, server, services } = await createDeviceWithOldToken();
    server.stubRoute(RENEW, { body: { token: 'renewed' } });

    await syncEngine.syncNow();

    expect((await restartAuth(services)).getState().identity.getToken()).toBe('renewed');
  });

  it('renews once a day', async () => {
    const { syncEngine, server } = await createDeviceWithOldToken();

    await syncEngine.syncNow();
    await syncEngine.syncNow();

    expect(server.listRequests(RENEW)).toHaveLength(1);
  });

  it('does not fail the sync when the secure store fails', async () => {
    const { syncEngine, services } = await createDeviceWithOldToken();
    jest.spyOn(services.secureStore, 'setItem').mockRejectedValue(new Error('Keystore failure'));

    await syncEngine.syncNow();

    expect(syncEngine.getStatus().errorCode).toBeUndefined();
  });

  it('tries again on the next sync after a failure', async () => {
    const { syncEngine, server } = await createDeviceWithOldToken();
    server.stubRoute(RENEW, { status: 500 });

    await syncEngine.syncNow();
    await syncEngine.syncNow();

    expect(server.listRequests(RENEW)).toHaveLength(2);
  });

  it("keeps the token of another person's sign-in made meanwhile", async () => {
    const { authStore, syncEngine, server, services } = await createDeviceWithOldToken();
    runDuringRequest(server, RENEW, () => authStore.verifyCode('tom@example.com', SIGN_IN_CODE));

    await syncEngine.syncNow();

    const { api } = (await restartAuth(services)).getState().identity;
    expect((await api.getProfile()).email).toBe('tom@example.com');
  });
});

describe('signing out', () => {
  it('works offline', async () => {
    const { authStore, services } = await createDevice({ isOnline: false });

    await authStore.signOut();

    expect((await restartAuth(services)).getState().status).toBe('signedOut');
  });

  it('revokes the token', async () => {
    const { authStore, server } = await createDevice();

    await authStore.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.database.userIdByToken.size).toBe(0);
  });

  it.each([
    ['the same person', email, 1],
    ['another person', 'tom@example.com', 0],
  ])(
    'shows unsynced work to its own account only when %s signs in',
    async (_, nextEmail, expectedCount) => {
      const { authStore, services } = await createDevice({ sessions: [session] });
      await authStore.signOut();

      await authStore.verifyCode(nextEmail, SIGN_IN_CODE);

      const { sessionStore } = await openSignedInAccount(services);
      expect(await sessionStore.listUnsyncedSummaries()).toHaveLength(expectedCount);
    },
  );
});

describe('the profile', () => {
  it('keeps an offline change across a restart', async () => {
    const { authStore, services } = await createDevice({ isOnline: false });

    await authStore.updateProfile({ sector: 'ndis' });

    expect((await restartAuth(services)).getState().user.sector).toBe('ndis');
  });

  it('removes characters that cannot be hashed', async () => {
    const { authStore } = await createDevice();

    await authStore.updateProfile({ name: ' Pri\0ya\uD800 ' });

    expect(authStore.getState().user.name).toBe('Priya');
  });

  it('clears a field on the server', async () => {
    const { authStore, syncEngine, server } = await createDevice({
      user: buildUser({ businessName: 'Priya Care' }),
    });

    await authStore.updateProfile({ businessName: null });
    await syncEngine.syncNow();

    expect(server.database.users.get(USER_ID)).not.toHaveProperty('businessName');
  });

  it('keeps a change made while an earlier one is being sent', async () => {
    const { authStore, syncEngine, server } = await createDevice();
    await authStore.updateProfile({ name: 'First' });
    runDuringRequest(server, 'PATCH /me', () => authStore.updateProfile({ name: 'Second' }));

    await syncEngine.syncNow();

    expect(authStore.getState().user.name).toBe('Second');
  });
});
