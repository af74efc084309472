import { buildClient, CLIENT_ID } from '@test/factories';
import { createSignedInAccount } from '@test/fakes/createSignedInServices';

it('records, syncs and verifies a visit', async () => {
  const { recorder, syncEngine, sessionStore, verifier } = await createSignedInAccount({
    clients: [buildClient({ syncState: 'local' })],
  });
  const { id } = await recorder.startSession({ clientId: CLIENT_ID, serviceType: 'Meals' });
  await recorder.endSession(id);
  await recorder.finaliseSession(id);

  await syncEngine.syncNow();

  const session = await sessionStore.getSession(id);
  expect(session.syncState).toBe('synced');
  expect(await verifier.verifyServerCopy(session)).toMatchObject({ status: 'verified' });
});
