import { Agent } from 'node:http';

import axios from 'axios';

import { waitUntil } from '../stack/waitUntil';

/** An axios instance for the stack's API whose errors name the request and the response body. */
export function createApiClient(apiUrl, token) {
  const api = axios.create({
    // A reused connection races the server's 5 s idle timeout, and fails with "socket hang up".
    httpAgent: new Agent({ keepAlive: false }),
    baseURL: apiUrl,
    headers: token && { Authorization: `Bearer ${token}` },
    proxy: false,
  });
  api.interceptors.response.use(undefined, (error) => {
    const { method, url } = error.config;
    error.message += `: ${method} ${url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return api;
}

/** Runs `requestCode` and returns the sign-in code that it causes to be emailed. */
export async function receiveSignInCode(mailSink, email, requestCode) {
  const previousCount = mailSink.listMessages(email).length;
  await requestCode();
  const message = await waitUntil(`a sign-in code reaches ${email}`, () =>
    mailSink
      .listMessages(email)
      .slice(previousCount)
      .find(({ code }) => code),
  );
  return message.code;
}

export async function signInThroughApi({ apiUrl, mailSink }, email) {
  const anonymousApi = createApiClient(apiUrl);
  const code = await receiveSignInCode(mailSink, email, () =>
    anonymousApi.post('/auth/request-code', { email }),
  );
  const { token } = (await anonymousApi.post('/auth/verify', { email, code })).data;
  return { token, api: createApiClient(apiUrl, token) };
}
