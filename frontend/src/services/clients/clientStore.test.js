import { buildClient, buildFinalisedSession, buildSession, CLIENT_ID } from '@test/factories';
import { openSignedInAccount } from '@test/fakes/createSignedInServices';
import { createDevice } from '@test/syncScenarios';

it('lists clients by name, ignoring case and accents', async () => {
  const { clientStore } = await createDevice({ clients: [] });
  for (const name of ['Zoe', 'Émile', 'adam']) await clientStore.saveClient({ name });

  expect((await clientStore.listClients()).map(({ name }) => name)).toEqual([
    'adam',
    'Émile',
    'Zoe',
  ]);
});

it('removes a field that is saved blank', async () => {
  const { clientStore } = await createDevice({ clients: [buildClient({ address: '1 High St' })] });

  expect(await clientStore.saveClient({ id: CLIENT_ID, address: ' ' })).not.toHaveProperty(
    'address',
  );
});

it('advances updatedAt when the clock is behind the stored copy', async () => {
  const clients = [buildClient({ updatedAt: '2099-01-01T00:00:00.000Z' })];
  const { clientStore } = await createDevice({ clients });

  const { updatedAt } = await clientStore.saveClient({ id: CLIENT_ID, name: 'Peggy' });

  expect(updatedAt).toBe('2099-01-01T00:00:00.001Z');
});

it('hides a deleted client that has no sessions', async () => {
  const { clientStore } = await createDevice();

  await clientStore.deleteClient(CLIENT_ID);

  expect(await clientStore.listClients()).toEqual([]);
});

it.each([buildSession(), buildFinalisedSession()])(
  'archives a client with a session that is $status',
  async (session) => {
    const { clientStore } = await createDevice({ sessions: [session] });

    await clientStore.deleteClient(CLIENT_ID);

    expect(await clientStore.getClient(CLIENT_ID)).toMatchObject({ archived: true });
  },
);

it('restores an archived client', async () => {
  const { clientStore } = await createDevice({ clients: [buildClient({ archived: true })] });

  expect(await clientStore.restoreClient(CLIENT_ID)).toMatchObject({ archived: false });
});

it.each([
  [0, 1],
  [1, 1],
  [2, 2],
])('after a kill at write %i of adding a client, holds %i', async (writeCount, expectedCount) => {
  const { clientStore, services } = await createDevice();
  services.keyValueStore.failWritesAfter(writeCount);
  await Promise.allSettled([clientStore.saveClient({ name: 'Tom' })]);

  const restarted = await openSignedInAccount(services);

  expect(await restarted.clientStore.listClients()).toHaveLength(expectedCount);
});

it('rebuilds a missing id list from the records', async () => {
  const { storage, services } = await createDevice();
  await storage.remove('index/clientIds');

  const restarted = await openSignedInAccount(services);

  expect(await restarted.clientStore.listClients()).toMatchObject([{ id: CLIENT_ID }]);
});
