import { SESSION_PAGE_SIZE } from '../api/createApi';
import { createAuthStore } from '../auth/authStore';

import {
  appendAmendment,
  attestSession,
  buildAmendment,
  buildClient,
  buildEndedSession,
  buildFinalisedSession,
  buildSession,
  buildUser,
  CLIENT_ID,
  createAttestationSigner,
} from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { openSignedInAccount } from '@test/fakes/createSignedInServices';
import { SIGN_IN_CODE } from '@test/fakes/fakeAccountRoutes';
import { respondWithList } from '@test/fakes/fakeResponses';
import { storeSession } from '@test/fakes/fakeSessionRoutes';
import { createDevice, createSecondDevice, getSyncState, PUT_SESSION } from '@test/syncScenarios';

const buildSyncedSession = (overrides) => attestSession(buildFinalisedSession(overrides));

async function signInOnNewDevice(server) {
  const services = createFakeServices({ server });
  await createAuthStore(services).verifyCode(buildUser().email, SIGN_IN_CODE);
  return openSignedInAccount(services);
}

async function createSyncedPair(session) {
  const first = await createDevice({ sessions: [session] });
  await first.syncEngine.syncNow();
  const second = await createSecondDevice(first);
  await second.syncEngine.syncNow();
  return [first, second];
}

async function syncInOrder(...devices) {
  for (const { syncEngine } of devices) await syncEngine.syncNow();
}

describe('a new device', () => {
  const sessions = Array.from({ length: SESSION_PAGE_SIZE + 1 }, () => buildSyncedSession());
  const user = buildUser({ sessionCount: sessions.length });

  it('restores identical sessions', async () => {
    const session = attestSession(appendAmendment(buildFinalisedSession()));
    const { server } = await createDevice({ sessions: [session] });
    const { syncEngine, sessionStore } = await signInOnNewDevice(server);

    await syncEngine.syncNow();

    expect(await sessionStore.getSession(session.id)).toEqual(session);
  });

  it('reports its progress page by page', async () => {
    const { server } = await createDevice({ user, sessions });
    const { syncEngine } = await signInOnNewDevice(server);
    const restoredCounts = new Set();
    syncEngine.subscribe(() => restoredCounts.add(syncEngine.getStatus().restore?.restoredCount));

    await syncEngine.syncNow();

    expect([...restoredCounts].filter(Number.isInteger)).toEqual([0, SESSION_PAGE_SIZE]);
    expect(syncEngine.getStatus().restore).toBeNull();
  });

  it('finishes a restore that was killed in the middle of a page', async () => {
    const { server } = await createDevice({ user, sessions });
    const { syncEngine, services } = await signInOnNewDevice(server);
    services.keyValueStore.failWritesAfter(100);
    await syncEngine.syncNow();
    services.keyValueStore.allowWrites();

    const restarted = await openSignedInAccount(services);
    await restarted.syncEngine.syncNow();

    expect(await restarted.sessionStore.getSessionCount()).toBe(sessions.length);
  });

  it.each([
    ['startAt', 'corrupt'],
    ['endUtcOffsetMin', 'corrupt'],
    ['status', 'corrupt'],
    ['photos', 1],
  ])('restores the sessions after one with a corrupt %s', async (field, value) => {
    const { server } = await createDevice();
    storeSession(server.database, { ...sessions[0], [field]: value });
    storeSession(server.database, sessions[1]);
    const { syncEngine, sessionStore } = await signInOnNewDevice(server);

    await syncEngine.syncNow();

    expect(await sessionStore.listSummaries()).toMatchObject([{ id: sessions[1].id }]);
  });
});

describe('a session that is too damaged on the server to store', () => {
  const session = buildSyncedSession();

  async function pullDamagedSession() {
    const device = await createDevice();
    storeSession(device.server.database, { ...session, startAt: 'corrupt' });
    await device.syncEngine.syncNow();
    return device;
  }

  it('is still counted after a restart', async () => {
    const { services } = await pullDamagedSession();
    const { syncEngine } = await openSignedInAccount(services);

    await syncEngine.syncNow();

    expect(syncEngine.getStatus().damagedCount).toBe(1);
  });

  it('is no longer counted once a readable copy arrives', async () => {
    const { syncEngine, server } = await pullDamagedSession();
    storeSession(server.database, session);

    await syncEngine.syncNow();

    expect(syncEngine.getStatus().damagedCount).toBe(0);
  });
});

it('delivers a change that commits after a pull, whatever its timestamp', async () => {
  const { syncEngine, sessionStore, server } = await createDevice({
    sessions: [buildSyncedSession()],
  });
  await syncEngine.syncNow();
  const lateCommit = buildSyncedSession({ updatedAt: '2020-01-01T00:00:00.000Z' });
  storeSession(server.database, lateCommit);

  await syncEngine.syncNow();

  expect(await sessionStore.getSession(lateCommit.id)).toEqual(lateCommit);
});

describe('a finalised session', () => {
  const original = buildFinalisedSession();
  const session = attestSession(appendAmendment(original));

  it.each([
    ['edited notes', { ...session, notes: 'Edited', revision: 9 }],
    [
      'another attested content',
      buildSyncedSession({ id: session.id, notes: 'Edited', revision: 9 }),
    ],
    ['a tombstone', buildSession({ id: session.id, status: 'discarded', revision: 9 })],
    ['an earlier attestation', attestSession(original)],
    ['a forged attestation', attestSession(session, { keyId: 'forged' })],
    ['an unattested amendment', appendAmendment(session)],
  ])('is unchanged when the server sends %s', async (_, remote) => {
    const { syncEngine, sessionStore, server } = await createDevice({ sessions: [session] });
    storeSession(server.database, remote);

    await syncEngine.syncNow();

    expect(await sessionStore.getSession(session.id)).toEqual(session);
  });

  it('takes an attestation that a new key signed', async () => {
    const { syncEngine, sessionStore, server } = await createDevice({ sessions: [session] });
    const signer = createAttestationSigner('02'.repeat(32));
    const extended = appendAmendment(session);
    server.stubRoute('GET /attestation-keys', respondWithList([signer.key]));
    storeSession(server.database, { ...extended, attestation: signer.signAttestation(extended) });

    await syncEngine.syncNow();

    expect((await sessionStore.getSession(session.id)).amendments).toHaveLength(2);
  });
});

describe('two devices', () => {
  it("agree on the server's order of their offline amendments", async () => {
    const session = buildFinalisedSession();
    const [first, second] = await createSyncedPair(session);
    const amendments = [buildAmendment(session), buildAmendment(session)];
    await first.sessionStore.addAmendments(session.id, [amendments[1]]);
    await second.sessionStore.addAmendments(session.id, [amendments[0]]);

    await syncInOrder(second, first, second);

    for (const { sessionStore } of [first, second]) {
      expect(await sessionStore.getSession(session.id)).toMatchObject({
        amendments,
        syncState: 'synced',
      });
    }
  });

  it('both keep sessions finalised from the same prevHash', async () => {
    const predecessor = buildFinalisedSession();
    const [first, second] = await createSyncedPair(predecessor);
    for (const { sessionStore } of [first, second]) {
      await sessionStore.createSession(
        buildFinalisedSession({ prevHash: predecessor.contentHash }),
      );
    }

    await syncInOrder(first, second, first);

    const summaries = await first.sessionStore.listSummaries();
    expect(summaries.map(({ syncState }) => syncState)).toEqual(['synced', 'synced', 'synced']);
  });

  it('sync a session whose client the other deleted', async () => {
    const session = buildFinalisedSession();
    const first = await createDevice({ sessions: [session] });
    const second = await createSecondDevice(first);
    await second.syncEngine.syncNow();
    await second.clientStore.deleteClient(CLIENT_ID);

    await syncInOrder(second, first);

    expect(await getSyncState(first, session)).toBe('synced');
  });

  it('keep only the snapshot, archived, of a deleted client that a session needs', async () => {
    const clients = [buildClient({ address: '1 Old St' })];
    const first = await createDevice({ clients, sessions: [buildFinalisedSession()] });
    const second = await createSecondDevice(first);
    await second.syncEngine.syncNow();
    await second.clientStore.deleteClient(CLIENT_ID);

    await syncInOrder(second, first);

    const { archived, address } = await first.clientStore.getClient(CLIENT_ID);
    expect({ archived, address }).toEqual({ archived: true, address: undefined });
  });

  it("drop an unsent edit that is older than its client's deletion", async () => {
    const first = await createDevice();
    const second = await createSecondDevice(first);
    await second.syncEngine.syncNow();
    await first.clientStore.saveClient({ id: CLIENT_ID, name: 'Peggy' });
    await second.clientStore.deleteClient(CLIENT_ID);

    await syncInOrder(second, first);

    expect(await first.clientStore.listStoredClients()).toEqual([]);
  });

  it('let an offline finalise override a discard', async () => {
    const session = buildEndedSession();
    const [first, second] = await createSyncedPair(session);
    await second.recorder.discardSession(session.id);
    await first.recorder.finaliseSession(session.id);

    await syncInOrder(second, first, second);

    const restored = await second.sessionStore.getSession(session.id);
    expect(await second.verifier.verifyServerCopy(restored)).toMatchObject({ status: 'verified' });
  });

  it('share a discard', async () => {
    const session = buildSession();
    const [first, second] = await createSyncedPair(session);
    await second.recorder.discardSession(session.id);

    await syncInOrder(second, first);

    expect(await first.sessionStore.listOpenSessions()).toEqual([]);
  });

  it.each([
    ['before', (first, second) => syncInOrder(first, second, first)],
    ['after', (first, second) => syncInOrder(second, first)],
  ])('keep notes that the discarding device never saw, sent %s the discard', async (_, sync) => {
    const session = buildSession();
    const [first, second] = await createSyncedPair(session);
    await second.recorder.discardSession(session.id);
    await first.recorder.saveNotes(session.id, 'Only here');

    await sync(first, second);

    expect(await first.sessionStore.listOpenSessions()).toMatchObject([
      { notes: 'Only here', syncErrorCode: 'discarded_elsewhere' },
    ]);
  });
});

describe('the client list', () => {
  it('follows the server', async () => {
    const { syncEngine, clientStore, server } = await createDevice();
    server.database.clients.clear();
    server.database.clients.set('added', buildClient({ id: 'added' }));

    await syncEngine.syncNow();

    expect(await clientStore.listClients()).toMatchObject([{ id: 'added' }]);
  });

  it('keeps a client that an unsynced session needs', async () => {
    const { syncEngine, clientStore, server } = await createDevice({ sessions: [buildSession()] });
    server.stubRoute(PUT_SESSION, { status: 500 });
    server.database.clients.clear();

    await syncEngine.syncNow();

    expect(await clientStore.listClients()).toMatchObject([{ id: CLIENT_ID }]);
  });
});
