import { createAppError } from '../errors';

import {
  createResponseError,
  createUnexpectedResponseError,
  isJsonObject,
  throwNetworkError,
} from './apiErrors';

export const REQUEST_TIMEOUT_MS = 20_000;
export const FILE_TIMEOUT_MS = 300_000;

/**
 * Sends requests as one account. `getToken` returns `null` while the account has no token;
 * `onTokenRejected` receives the token that the server answered with `invalid_token`.
 */
export function createTransport({ httpClient, apiUrl, getToken, onTokenRejected }) {
  function createHeaders(token) {
    return {
      'X-Device-Time': new Date().toISOString(),
      ...(token && { Authorization: `Bearer ${token}` }),
    };
  }

  /**
   * Calls `transfer({url, headers})`, which resolves with `{status, body, headers}`, and returns
   * the body if `isExpected(body, status)`. File transfers use it directly, since they are native.
   */
  async function send(transfer, { url, isExpected, isPublic = false }) {
    const token = isPublic ? null : getToken();
    if (!isPublic && !token) {
      throw createAppError('invalid_token', 'The account has no token.', { status: 401 });
    }

    const response = await transfer({ url: apiUrl + url, headers: createHeaders(token) });

    if (response.status >= 300) {
      const error = createResponseError(response);
      if (token && error.code === 'invalid_token') onTokenRejected(token);
      throw error;
    }
    if (!isExpected(response.body, response.status)) {
      throw createUnexpectedResponseError(response.status);
    }
    return response.body;
  }

  /** Takes axios's request options, and resolves with the response body. */
  function request({ url, isExpected = isObjectOrNoContent, isPublic, ...options }) {
    async function transfer(target) {
      const { status, data, headers } = await httpClient
        .request({
          timeout: REQUEST_TIMEOUT_MS,
          validateStatus: null,
          ...options,
          ...target,
        })
        .catch(throwNetworkError);
      return { status, body: data, headers };
    }
    return send(transfer, { url, isExpected, isPublic });
  }

  return { send, request };
}

function isObjectOrNoContent(body, status) {
  return status === 204 || isJsonObject(body);
}
