import { randomUUID } from 'node:crypto';

import { buildClient, buildSession, createAttestationSigner } from '@test/factories';
import { createSignedInAccount, openSignedInAccount } from '@test/fakes/createSignedInServices';
import { respondWithError } from '@test/fakes/fakeResponses';
import { buildIncidentAnswers } from '@test/incidents';
import { createSecondDevice, runDuringRequest } from '@test/syncScenarios';

const PUT_INCIDENT = 'PUT /incidents/:id';
const session = buildSession({ syncState: 'local' });

beforeEach(() => jest.useFakeTimers({ now: Date.parse(session.startAt) + 60_000 }));

async function createScenario() {
  const account = await createSignedInAccount({ clients: [buildClient()], sessions: [session] });
  const incident = await recordIncident(account);
  return { account, incident, server: account.services.server };
}

function recordIncident({ incidentRecorder }) {
  return incidentRecorder.recordIncident(session, buildIncidentAnswers(session));
}

async function readSyncState({ incidentStore }, { id }) {
  const { syncState, syncErrorCode } = await incidentStore.getIncident(id);
  return syncErrorCode ?? syncState;
}

it('counts a new incident as unsynced work after a restart', async () => {
  const { account, incident } = await createScenario();

  const { syncEngine } = await openSignedInAccount(account.services);

  expect((await syncEngine.refreshStatus()).items).toContainEqual(
    expect.objectContaining({ type: 'incident', id: incident.id }),
  );
});

it('empties the queue once the incident is attested', async () => {
  const { account } = await createScenario();

  await account.syncEngine.start();

  expect(account.syncEngine.getStatus().unsyncedCount).toBe(0);
});

it('sends an incident whose session was refused', async () => {
  const { account, incident, server } = await createScenario();
  server.stubRoute('PUT /sessions/:id', respondWithError(403, 'plan_limit'));

  await account.syncEngine.start();

  expect(await readSyncState(account, incident)).toBe('synced');
});

it('sends an incident whose session was refused and whose client was deleted', async () => {
  const { account, incident, server } = await createScenario();
  server.stubRoute('PUT /sessions/:id', respondWithError(409, 'active_session_exists'));
  server.database.clients.clear();

  await account.syncEngine.start();

  expect(await readSyncState(account, incident)).toBe('synced');
});

it('keeps a refused incident until a retry succeeds', async () => {
  const { account, incident, server } = await createScenario();
  const removeStub = server.stubRoute(PUT_INCIDENT, respondWithError(403, 'membership_ended'));
  await account.syncEngine.start();
  expect(await readSyncState(account, incident)).toBe('membership_ended');
  removeStub();

  await account.syncEngine.retryAll();

  expect(await readSyncState(account, incident)).toBe('synced');
});

it('does not accept an attestation by an unknown key', async () => {
  const { account, incident, server } = await createScenario();
  server.stubRoute(PUT_INCIDENT, (_, runRoute) => {
    const { body } = runRoute();
    const { signature, keyId, ...fields } = body.attestation;
    const attestation = createAttestationSigner('02'.repeat(32)).signDocument(fields);
    return { body: { ...body, attestation } };
  });

  await account.syncEngine.start();

  expect(await readSyncState(account, incident)).toBe('attestation_invalid');
});

it('keeps an incident queued that is recorded during an upload', async () => {
  const { account, server } = await createScenario();
  runDuringRequest(server, PUT_INCIDENT, () => recordIncident(account));

  await account.syncEngine.start();
  await account.syncEngine.syncNow();

  expect(server.database.incidents.size).toBe(2);
});

it('restores incidents on a new phone', async () => {
  const { account, incident, server } = await createScenario();
  await account.syncEngine.start();

  const { incidentStore, syncEngine } = await createSecondDevice({ server });
  await syncEngine.start();

  expect(await incidentStore.listSessionIncidents(session)).toMatchObject([{ id: incident.id }]);
});

it('sends incidents again to a server restored from a backup', async () => {
  const { account, incident, server } = await createScenario();
  await account.syncEngine.start();
  server.database.incidents.clear();
  server.database.epoch = randomUUID();

  await account.syncEngine.syncNow();

  expect(server.database.incidents.has(incident.id)).toBe(true);
});

it('keeps an incident with a session that is continued on this device', async () => {
  const { account, incident } = await createScenario();

  const copy = await account.recorder.continueOnThisDevice(session.id);

  expect(await account.incidentStore.listSessionIncidents(copy)).toEqual([incident]);
});

it.each([0, 1, 2])(
  'stores and queues nothing when the disk fills after %i writes',
  async (count) => {
    const account = await createSignedInAccount({ clients: [buildClient()] });
    account.services.keyValueStore.failWritesAfter(count);

    await expect(recordIncident(account)).rejects.toMatchObject({ code: 'storage_failed' });

    expect(await account.incidentStore.listUnsyncedIncidents()).toEqual([]);
    expect(await account.incidentStore.listSessionIncidents(session)).toEqual([]);
  },
);
