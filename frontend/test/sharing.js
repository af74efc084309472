import { randomUUID } from 'node:crypto';

import { attestSession, buildFinalisedSession, buildUser, CLIENT_ID } from './factories';
import { respondWith, respondWithError, respondWithList } from './fakes/fakeResponses';
import { createFakeServer } from './fakes/fakeServer';

import { omitSyncState } from '@/services/storage/syncState';

export function buildViewer(overrides) {
  const fields = { id: randomUUID(), email: 'amira@example.com', name: 'Amira Haddad' };
  return buildUser({ ...fields, role: 'viewer', plan: 'free', ...overrides });
}

export function buildShare(overrides) {
  return {
    id: randomUUID(),
    clientId: CLIENT_ID,
    viewerEmail: 'amira@example.com',
    role: 'family',
    status: 'active',
    createdAt: '2027-01-05T02:00:00.000Z',
    ...overrides,
  };
}

export function buildSharedClient(overrides) {
  return {
    id: CLIENT_ID,
    name: 'Margaret Wilson',
    fundingType: 'hcp',
    archived: false,
    role: 'coordinator',
    sharedByName: 'Priya Sharma',
    sharedAt: '2027-01-05T02:00:00.000Z',
    ...overrides,
  };
}

/** A finalised session as the server sends it. */
export function buildRemoteSession(overrides) {
  return omitSyncState(attestSession(buildFinalisedSession(overrides)));
}

/** The SessionTotals of one finalised session. */
export function buildTotals(overrides) {
  const counts = { matchCount: 1, finalisedCount: 1, sessionCount: 1 };
  return { ...counts, durationMs: 3_600_000, averageScore: 80, ...overrides };
}

/** Answers `POST /sessions/totals` for one finalised session, which no `fundingTypes` matches. */
export function respondWithTotals({ body }) {
  return respondWith(buildTotals(body.fundingTypes && { matchCount: 0, finalisedCount: 0 }));
}

/**
 * A fake server that answers a viewer from `shared`: `{clients, sessions, fileBytes}`, which a test
 * may change later. A search filters by `clientIds` only.
 */
export function createViewerServer(shared) {
  const server = createFakeServer();
  const isShared = (clientId) => shared.clients.some(({ id }) => id === clientId);
  const forbidden = respondWithError(403, 'forbidden');

  function respondIfReadable(sessionId, getBody) {
    const session = shared.sessions.find(({ id }) => id === sessionId);
    return isShared(session.clientId) ? { body: getBody(session) } : forbidden;
  }

  server.stubRoute('GET /shared-clients', () => respondWithList(shared.clients));
  server.stubRoute('POST /sessions/search', ({ body }) => {
    const { clientIds = shared.clients.map(({ id }) => id) } = body;
    if (!clientIds.every(isShared)) return forbidden;
    return respondWithList(shared.sessions.filter(({ clientId }) => clientIds.includes(clientId)));
  });
  server.stubRoute('POST /sessions/totals', respondWithTotals);
  server.stubRoute('GET /sessions/:id', ({ params }) =>
    respondIfReadable(params.id, (session) => session),
  );
  server.stubRoute('GET /sessions/:id/files/:storageKey', ({ params }) =>
    respondIfReadable(params.id, () => shared.fileBytes),
  );
  return server;
}
