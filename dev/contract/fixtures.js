import { randomUUID } from 'node:crypto';

import { test as baseTest } from '@playwright/test';

import { createApiClient, receiveSignInCode } from '../seed/apiClient';
import { createUniqueEmail } from '../seed/createAccount';
import { putFile } from '../seed/evidenceFiles';

import { SERVER_STARTERS } from './servers';

import { buildClient } from '@test/factories';

export { expect } from '@playwright/test';

/** Resolves for every status, with only `{status, headers, data}`. */
export function createContractClient(server, token) {
  const api = createApiClient(server.apiUrl, token);
  api.defaults.validateStatus = null;
  api.interceptors.response.use(({ status, headers, data }) => ({ status, headers, data }));
  return api;
}

export function requestCode(server, email) {
  return receiveSignInCode(server.mailSink, email, () =>
    createContractClient(server).post('/auth/request-code', { email }),
  );
}

export function verifyCode(server, email, code) {
  return createContractClient(server).post('/auth/verify', { email, code });
}

/** `ids` are the overrides that make a factory's session this account's. */
async function signUp(server) {
  const email = createUniqueEmail();
  const { token, user } = (await verifyCode(server, email, await requestCode(server, email))).data;
  const api = createContractClient(server, token);
  const client = buildClient({ id: randomUUID(), ownerId: user.id });
  await server.storeClient(api, client);

  return {
    api,
    email,
    ids: { workerId: user.id, clientId: client.id },
    putSession: (session, headers) => api.put(`/sessions/${session.id}`, session, { headers }),
    pullSessions: async (params) => (await api.get('/sessions', { params })).data,
    putFile: (bytes, storageKey) => putFile(api, bytes, storageKey),
  };
}

export function buildRefusal(status, code) {
  return { status, data: { code, message: baseTest.expect.any(String) } };
}

export const test = baseTest.extend({
  serverKind: ['memory', { option: true, scope: 'worker' }],

  server: [
    async ({ serverKind }, provide) => {
      const server = await SERVER_STARTERS[serverKind]();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  account: async ({ server }, provide) => provide(await signUp(server)),
  otherAccount: async ({ server }, provide) => provide(await signUp(server)),
});
