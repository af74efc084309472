import { randomUUID } from 'node:crypto';

import { createAccountRoutes } from './fakeAccountRoutes';
import { createBillingRoutes } from './fakeBilling';
import { createExportRoutes } from './fakeExportRoutes';
import { createIncidentRoutes } from './fakeIncidentRoutes';
import { respondWithError } from './fakeResponses';
import { createSessionRoutes } from './fakeSessionRoutes';

const PUBLIC_PATHS = [
  '/auth/request-code',
  '/auth/verify',
  '/attestation-keys',
  '/account-deletions/',
];

/** Returns the path parameters when `request` matches `route`, such as `GET /sessions/:id`. */
function matchRoute(route, { method, path }) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

/** The API in memory. Several fake devices can share one. */
export function createFakeServer() {
  const database = {
    epoch: randomUUID(),
    users: new Map(),
    userIdByToken: new Map(),
    purgedUserIds: new Set(),
    clients: new Map(),
    deletedAtByClientId: new Map(),
    sessions: new Map(),
    incidents: new Map(),
    files: new Map(),
    exportJobs: new Map(),
    changeNumbers: new Map(),
    changeCount: 0,
  };
  const routes = {
    ...createAccountRoutes(database),
    ...createSessionRoutes(database),
    ...createBillingRoutes(database),
    ...createIncidentRoutes(database),
    ...createExportRoutes(database),
  };
  const requests = [];
  let stubs = [];

  function runRoute(request) {
    if (!request.user && !PUBLIC_PATHS.some((path) => request.path.startsWith(path))) {
      return respondWithError(401, 'invalid_token');
    }
    const route = Object.keys(routes).find((candidate) => matchRoute(candidate, request));
    if (!route) return respondWithError(404, 'not_found');
    return routes[route]({ ...request, params: matchRoute(route, request) });
  }

  async function handleRequest(incoming) {
    const token = incoming.headers.Authorization?.replace('Bearer ', '');
    const user = database.users.get(database.userIdByToken.get(token));
    const request = { ...incoming, token, user };
    requests.push(request);

    const stub = stubs.find(({ route }) => matchRoute(route, request));
    if (!stub) return { headers: {}, ...runRoute(request) };
    const params = matchRoute(stub.route, request);
    const response = await stub.handle({ ...request, params }, () => runRoute(request));
    return { status: 200, headers: {}, ...response };
  }

  /**
   * Answers `route` with `{status, body, headers}`, or with what `response(request, runRoute)`
   * returns. The newest stub wins. Returns a function that removes it.
   */
  function stubRoute(route, response) {
    const stub = { route, handle: typeof response === 'function' ? response : () => response };
    stubs = [stub, ...stubs];
    return () => {
      stubs = stubs.filter((other) => other !== stub);
    };
  }

  function listRequests(route) {
    return requests.filter((request) => matchRoute(route, request));
  }

  return { database, requests, handleRequest, stubRoute, listRequests };
}
