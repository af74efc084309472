import { addSession } from './addSession';
import { addClient, createAccount } from './createAccount';

import { buildSessionWorker } from '@/domain/providers';

export async function inviteWorker(admin, email) {
  return (await admin.api.post('/provider/invitations', { email })).data;
}

/** Takes the fields of `addSession`; `clientIndex` counts the provider's clients. */
export function addTeamSession(admin, member, { clientIndex = 0, ...fields } = {}) {
  const client = admin.clients[clientIndex];
  const worker = buildSessionWorker(member.user, client.providerId);
  return addSession(member, { client, worker, ...fields });
}

async function refreshUser(account) {
  account.user = (await account.api.get('/me')).data;
}

async function addWorker(stack, admin, { sessions = [], ...profile }) {
  const { sector } = admin.user;
  const worker = await createAccount(stack, { plan: 'free', sector, ...profile });
  const invitation = await inviteWorker(admin, worker.email);
  await worker.api.post(`/invitations/${invitation.id}/accept`);
  await refreshUser(worker);

  for (const session of sessions) await addTeamSession(admin, worker, session);
  return worker;
}

/**
 * Creates a provider through the API. `clients` are the provider's. Each of `workers` is the fields
 * of an account, with `sessions` for `addTeamSession`. Any other field belongs to the admin.
 *
 * @returns {Promise<{admin, workers}>} Accounts, as `createAccount` returns them.
 */
export async function createTeam(
  stack,
  {
    provider = { name: 'Banksia Supports', abn: '51824753556' },
    clients = [],
    workers = [],
    ...profile
  } = {},
) {
  const admin = await createAccount(stack, { name: 'Ruth Okafor', plan: 'provider', ...profile });
  const { id: providerId } = (await admin.api.post('/provider', provider)).data;
  await refreshUser(admin);
  for (const client of clients) await addClient(admin, { ...client, providerId });

  return {
    admin,
    workers: await Promise.all(workers.map((worker) => addWorker(stack, admin, worker))),
  };
}
