import { buildUser, CLIENT_ID } from '@test/factories';
import { respondWithError } from '@test/fakes/fakeResponses';
import { createDevice, getSyncState } from '@test/syncScenarios';
import { buildMember, buildProviderClient, PROVIDER, setServerUser } from '@test/teams';

const ADDRESS = '14 Wattle Street';
const PROVIDER_DETAILS = { businessName: PROVIDER.name, abn: PROVIDER.abn };

function createMemberDevice() {
  const client = buildProviderClient({ address: ADDRESS, dob: '1941-03-18', notes: 'Key safe' });
  return createDevice({ user: buildMember(), clients: [client] });
}

function startSession({ recorder }) {
  return recorder.startSession({ clientId: CLIENT_ID, serviceType: 'Meals' });
}

async function finishSession({ recorder }, { id }) {
  await recorder.endSession(id);
  return recorder.finaliseSession(id);
}

function removeFromTeam({ server, syncEngine }) {
  setServerUser(server, buildUser());
  return syncEngine.syncNow();
}

it('seals the provider’s name and ABN into a session with its client', async () => {
  const device = await createMemberDevice();

  const session = await finishSession(device, await startSession(device));

  expect(session.worker).toEqual({ name: 'Priya Sharma', ...PROVIDER_DETAILS });
});

it('removes the provider’s clients when the member leaves', async () => {
  const device = await createMemberDevice();

  await removeFromTeam(device);

  expect(await device.clientStore.listStoredClients()).toEqual([]);
});

it('keeps only an archived stub of a client whose session is still open', async () => {
  const device = await createMemberDevice();
  await startSession(device);

  await removeFromTeam(device);

  const stub = await device.clientStore.getClient(CLIENT_ID);
  expect(stub).toMatchObject({ name: 'Margaret Wilson', archived: true });
  expect([stub.address, stub.dob, stub.notes]).toEqual([undefined, undefined, undefined]);
});

it('syncs a session finalised after the removal under the provider’s name, then drops the stub', async () => {
  const device = await createMemberDevice();
  const session = await startSession(device);
  await removeFromTeam(device);

  const { worker } = await finishSession(device, session);
  await device.syncEngine.syncNow();

  expect(worker).toMatchObject(PROVIDER_DETAILS);
  expect(await getSyncState(device, session)).toBe('synced');
  expect(await device.clientStore.listStoredClients()).toEqual([]);
});

it.each(['forbidden', 'membership_ended'])(
  'drops a former member’s queued client edit after a %s refusal',
  async (code) => {
    const device = await createMemberDevice();
    await device.clientStore.saveClient({ id: CLIENT_ID, notes: 'New key safe' });
    device.server.stubRoute('PUT /clients/:id', respondWithError(403, code));

    await removeFromTeam(device);

    expect(await device.clientStore.listStoredClients()).toEqual([]);
  },
);

it('sends a client that the admin deleted again as the provider’s', async () => {
  const device = await createMemberDevice();
  await finishSession(device, await startSession(device));
  device.server.database.clients.delete(CLIENT_ID);

  await device.syncEngine.syncNow();

  expect(device.server.database.clients.get(CLIENT_ID).providerId).toBe(PROVIDER.id);
});

it('recreates a client that a restore lost as the provider’s, after the device has dropped it', async () => {
  const device = await createMemberDevice();
  await finishSession(device, await startSession(device));
  await device.syncEngine.syncNow();
  await removeFromTeam(device);
  const { database } = device.server;
  [database.clients, database.sessions].forEach((table) => table.clear());
  database.epoch = 'restored';
  const clientsBeforeSync = await device.clientStore.listStoredClients();

  await device.syncEngine.syncNow();

  expect(clientsBeforeSync).toEqual([]);
  expect(database.clients.get(CLIENT_ID).providerId).toBe(PROVIDER.id);
});
