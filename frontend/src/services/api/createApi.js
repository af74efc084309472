/** @import { components } from './schema' */
/** @typedef {components['schemas']} Schemas */

import { omitSyncState } from '../storage/syncState';

import { isJsonObject, isList } from './apiErrors';
import { createTransport } from './createTransport';

export const SESSION_PAGE_SIZE = 400;
const SESSION_PAGE_TIMEOUT_MS = 120_000;

function isNoContent(body, status) {
  return status === 204;
}

function isUser(body) {
  return isJsonObject(body) && typeof body.id === 'string';
}

function hasId(expectedId) {
  return (body) => isJsonObject(body) && body.id === expectedId;
}

/**
 * The routes that sign-in and sync use. A feature calls its own routes through `request`.
 * Every function rejects with an Error that has a snake_case `code`.
 */
export function createApi(options) {
  const transport = createTransport(options);
  const { request } = transport;

  return {
    ...transport,

    /** @param {Schemas['CodeRequest']['email']} email */
    requestCode(email) {
      const url = '/auth/request-code';
      const data = { email };
      return request({ method: 'post', url, data, isExpected: isNoContent, isPublic: true });
    },

    /** @returns {Promise<Schemas['SignIn']>} */
    verifyCode(email, code, previousUserId) {
      return request({
        method: 'post',
        url: '/auth/verify',
        data: { email, code, previousUserId },
        isExpected: (body) => isJsonObject(body) && isUser(body.user),
        isPublic: true,
      });
    },

    /** @returns {Promise<Schemas['Token']>} */
    renewToken() {
      const isExpected = (body) => isJsonObject(body) && typeof body.token === 'string';
      return request({ method: 'post', url: '/auth/renew', isExpected });
    },

    revokeToken() {
      return request({ method: 'post', url: '/auth/sign-out', isExpected: isNoContent });
    },

    revokeOtherTokens() {
      return request({ method: 'post', url: '/auth/sign-out-others', isExpected: isNoContent });
    },

    /** @returns {Promise<Schemas['User']>} */
    getProfile() {
      return request({ url: '/me', isExpected: isUser });
    },

    /**
     * @param {Schemas['ProfileUpdate']} changes
     * @returns {Promise<Schemas['User']>}
     */
    patchProfile(changes) {
      return request({ method: 'patch', url: '/me', data: changes, isExpected: isUser });
    },

    /** @returns {Promise<Schemas['Client'][]>} */
    async listClients() {
      return (await request({ url: '/clients', isExpected: isList })).items;
    },

    /**
     * @param {Schemas['ClientUpload']} client
     * @returns {Promise<Schemas['Client']>} The stored copy, which may be newer than `client`.
     */
    putClient(client) {
      const url = `/clients/${client.id}`;
      return request({ method: 'put', url, data: client, isExpected: hasId(client.id) });
    },

    deleteClient({ id, updatedAt }) {
      const url = `/clients/${id}`;
      return request({ method: 'delete', url, params: { updatedAt }, isExpected: isNoContent });
    },

    /** @returns {Promise<Schemas['SessionChangePage']>} */
    listSessionChanges(cursor) {
      return request({
        url: '/sessions',
        params: { since: cursor, limit: SESSION_PAGE_SIZE },
        timeout: SESSION_PAGE_TIMEOUT_MS,
        isExpected: (body) => isList(body) && typeof body.nextCursor === 'string',
      });
    },

    /** @returns {Promise<Schemas['SessionDetail']>} */
    async getSession(sessionId) {
      const session = await request({
        url: `/sessions/${sessionId}`,
        isExpected: hasId(sessionId),
      });
      // With a `syncState`, an edited row would pass for a device copy, which needs no attestation.
      return omitSyncState(session);
    },

    /**
     * @param {Schemas['SessionUpload']} session
     * @returns {Promise<Schemas['Session']>} The stored copy, which may be newer than `session`.
     */
    putSession(session) {
      const url = `/sessions/${session.id}`;
      return request({ method: 'put', url, data: session, isExpected: hasId(session.id) });
    },

    /**
     * @param {Schemas['Amendment']} amendment
     * @returns {Promise<Schemas['Session']>}
     */
    putAmendment(amendment) {
      return request({
        method: 'put',
        url: `/sessions/${amendment.sessionId}/amendments/${amendment.id}`,
        data: amendment,
        isExpected: hasId(amendment.sessionId),
      });
    },

    /** @returns {Promise<Schemas['AttestationKey'][]>} */
    async listAttestationKeys() {
      return (await request({ url: '/attestation-keys', isExpected: isList, isPublic: true }))
        .items;
    },
  };
}
