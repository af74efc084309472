import { isRefusal } from './apiErrors';
import { REQUEST_TIMEOUT_MS } from './createTransport';

import { buildSession } from '@test/factories';
import { respondWithError } from '@test/fakes/fakeResponses';
import { createDevice, PUT_SESSION } from '@test/syncScenarios';

const PORTAL_PAGE = '<html>Sign in to Wi-Fi</html>';

beforeEach(() => jest.useFakeTimers());

it.each([
  ['a Wi-Fi login page', { status: 200, body: PORTAL_PAGE }, 'network_unavailable', false],
  ["a Wi-Fi login page's JSON", { status: 200, body: { ok: true } }, 'network_unavailable', false],
  ["a firewall's 403", { status: 403, body: PORTAL_PAGE }, 'network_unavailable', false],
  ["a proxy's 401", { status: 401, body: PORTAL_PAGE }, 'network_unavailable', false],
  ["a proxy's 502", { status: 502, body: 'Bad Gateway' }, 'server_unavailable', false],
  ["a proxy's 413", { status: 413, body: 'Too Large' }, 'file_too_large', true],
  ["the API's 500", respondWithError(500, 'internal_error'), 'server_unavailable', false],
  ["the API's 429", respondWithError(429, 'rate_limited'), 'rate_limited', false],
  ["the API's 422", respondWithError(422, 'hash_mismatch'), 'hash_mismatch', true],
])('classifies %s', async (_, response, code, isExpectedRefusal) => {
  const { api, server } = await createDevice();
  server.stubRoute(PUT_SESSION, response);

  const error = await api.putSession(buildSession()).catch((rejection) => rejection);

  expect([error.code, isRefusal(error)]).toEqual([code, isExpectedRefusal]);
});

it('does not take a Wi-Fi login page for an empty response', async () => {
  const { api, server } = await createDevice();
  server.stubRoute('DELETE /clients/:id', { body: PORTAL_PAGE });

  await expect(api.deleteClient({ id: 'id' })).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});

it('times out a request that hangs', async () => {
  const { api, server } = await createDevice();
  server.stubRoute('GET /me', () => new Promise(() => {}));

  const [{ reason }] = await Promise.allSettled([
    api.getProfile(),
    jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
  ]);

  expect(reason.code).toBe('network_unavailable');
});

it("sends the device's time at the moment of the request", async () => {
  const { api, server } = await createDevice();
  jest.setSystemTime(new Date('2027-03-01T01:02:03.004Z'));

  await api.getProfile();

  expect(server.requests[0].headers['X-Device-Time']).toBe('2027-03-01T01:02:03.004Z');
});
