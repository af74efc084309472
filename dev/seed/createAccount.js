import { randomUUID } from 'node:crypto';

import { addIncident } from './addIncident';
import { addSession } from './addSession';
import { signInThroughApi } from './apiClient';
import { getDateDaysAgo } from './localTime';

import { getDefaultFundingType } from '@/domain/fundingTypes';

const PLAN_LENGTH_DAYS = 365;

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export function grantPlan(stack, email, plan) {
  return stack.runCli('grant-plan', email, plan, '--until', getDateDaysAgo(-PLAN_LENGTH_DAYS));
}

/** Stores a client and appends it to `account.clients`. */
export async function addClient(account, fields) {
  const client = {
    id: randomUUID(),
    fundingType: getDefaultFundingType(account.user.sector),
    isSelf: false,
    archived: false,
    updatedAt: new Date().toISOString(),
    ...fields,
  };
  const { data } = await account.api.put(`/clients/${client.id}`, client);
  account.clients.push(data);
  return data;
}

/**
 * Signs up through the API and uploads the account's clients and sessions, as a phone would.
 * `sessions` are descriptions for `addSession`, each with an optional `incident` for `addIncident`.
 * Any other field is sent to `PATCH /me`.
 *
 * @returns {Promise<{email, token, api, user, deviceId, clients, sessions}>}
 */
export async function createAccount(
  stack,
  { email = createUniqueEmail(), plan = 'pro', clients = [], sessions = [], ...profile } = {},
) {
  const { token, api } = await signInThroughApi(stack, email);
  if (plan !== 'free') await grantPlan(stack, email, plan);
  const { data: user } = await api.patch('/me', {
    name: 'Priya Sharma',
    sector: 'aged_care',
    role: 'worker',
    ...profile,
  });

  const account = { email, token, api, user, deviceId: randomUUID(), clients: [], sessions: [] };
  for (const client of clients) await addClient(account, client);
  for (const { incident, ...description } of sessions) {
    const session = await addSession(account, description);
    if (incident) await addIncident(account, session, incident);
  }
  return account;
}
