import { buildClient, buildFinalisedSession, buildUser, USER_ID } from '@test/factories';
import { createSignedInAccount, openSignedInAccount } from '@test/fakes/createSignedInServices';
import { buildReceipt } from '@test/fakes/fakeBilling';
import { respondWithError } from '@test/fakes/fakeResponses';

const POST_RECEIPT = 'POST /billing/receipts';
const FREE_USER = buildUser({ plan: 'free' });
const RECEIPT = buildReceipt('pro');

let account;
let server;

async function syncOnce({ syncEngine }) {
  await syncEngine.start();
  syncEngine.stop();
}

/** Stores a session that the server refuses unless the account has a paid plan. */
async function storePaidSession() {
  const session = buildFinalisedSession();
  server.stubRoute('PUT /sessions/:id', (request, runRoute) =>
    server.database.users.get(USER_ID).plan === 'free'
      ? respondWithError(402, 'plan_limit')
      : runRoute(request),
  );
  await account.sessionStore.mergeSessions([session.id], () => session);
  return session;
}

beforeEach(async () => {
  account = await createSignedInAccount({ user: FREE_USER, clients: [buildClient()] });
  server = account.services.server;
});

it('stores the plan that the server grants', async () => {
  await account.receiptQueue.submitReceipt(RECEIPT);

  expect(account.profileStore.getUser().plan).toBe('pro');
});

it.each([
  [503, 'store_unavailable', 'queued'],
  [409, 'purchase_pending', 'pending'],
])(
  'sends a receipt again after a restart when it got %i %s',
  async (status, code, waitingStatus) => {
    const removeStub = server.stubRoute(POST_RECEIPT, respondWithError(status, code));
    await account.receiptQueue.submitReceipt(RECEIPT);
    removeStub();
    const restarted = await openSignedInAccount(account.services);
    expect(await restarted.receiptQueue.getWaitingStatus()).toBe(waitingStatus);

    await syncOnce(restarted);

    expect(restarted.profileStore.getUser().plan).toBe('pro');
  },
);

it('drops a receipt that the server refuses', async () => {
  server.stubRoute(POST_RECEIPT, respondWithError(422, 'invalid_receipt'));
  await expect(account.receiptQueue.submitReceipt(RECEIPT)).rejects.toThrow('422');

  await syncOnce(account);

  expect(server.listRequests(POST_RECEIPT)).toHaveLength(1);
});

it('does not send an accepted receipt again while the plan lasts', async () => {
  await account.receiptQueue.submitReceipt(RECEIPT);

  await syncOnce(account);

  expect(server.listRequests(POST_RECEIPT)).toHaveLength(1);
});

it('keeps syncing while a receipt cannot be verified', async () => {
  server.stubRoute(POST_RECEIPT, respondWithError(503, 'store_unavailable'));
  await account.receiptQueue.submitReceipt(RECEIPT);

  await syncOnce(account);

  expect(account.syncEngine.getStatus().lastSyncedAt).toBeDefined();
});

it('syncs a refused session once a restored server has the receipt again', async () => {
  await account.receiptQueue.submitReceipt(RECEIPT);
  server.database.users.set(USER_ID, FREE_USER);
  const { id } = await storePaidSession();

  await syncOnce(account);

  expect(await account.sessionStore.getSession(id)).toMatchObject({ syncState: 'synced' });
});
