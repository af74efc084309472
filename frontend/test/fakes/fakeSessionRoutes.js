import { attestationSigner, computeSha256 } from '../factories';

import { respondWith, respondWithError, respondWithList } from './fakeResponses';

import { listStorageKeys } from '@/domain/sessionFiles';
import { isNewer } from '@/services/sync/mergeRules';

/** Stores `session` at the end of `database.sessions`, whose order is the order of changes. */
export function storeSession(database, session) {
  database.changeCount += 1;
  database.sessions.delete(session.id);
  database.sessions.set(session.id, session);
  database.changeNumbers.set(session.id, database.changeCount);
  return session;
}

export function createSessionRoutes(database) {
  function acceptSession(session) {
    const storageKeys = listStorageKeys(session).filter((key) => !database.files.has(key));
    if (storageKeys.length > 0) return respondWithError(409, 'files_missing', { storageKeys });
    const isFinalised = session.status === 'finalised';
    const attestation = isFinalised ? attestationSigner.signAttestation(session) : undefined;
    return respondWith(storeSession(database, { ...session, attestation }));
  }

  function putSession({ body }) {
    const stored = database.sessions.get(body.id);
    if (stored?.contentHash && body.contentHash && stored.contentHash !== body.contentHash) {
      return respondWithError(409, 'session_locked');
    }
    if (stored && !isNewer(body, stored)) return respondWith(stored);
    if (body.status !== 'discarded' && !database.clients.has(body.clientId)) {
      return respondWithError(409, 'client_missing');
    }
    const hasOtherActiveSession = [...database.sessions.values()].some(
      ({ id, workerId, status }) =>
        id !== body.id && workerId === body.workerId && status === 'active',
    );
    if (body.status === 'active' && hasOtherActiveSession) {
      return respondWithError(409, 'active_session_exists');
    }
    const { providerId } = database.clients.get(body.clientId) ?? {};
    return acceptSession({ ...body, providerId, amendments: [] });
  }

  function putAmendment({ params, body }) {
    const stored = database.sessions.get(params.id);
    if (stored.amendments.some(({ id }) => id === body.id)) return respondWith(stored);
    return acceptSession({ ...stored, amendments: [...stored.amendments, body] });
  }

  function listChanges({ query, user }) {
    const [epoch, cursorNumber] = (query.since ?? '').split('.');
    const sinceNumber = epoch === database.epoch ? Number(cursorNumber) : 0;
    const changes = [...database.sessions.values()].filter(
      ({ id, workerId }) => workerId === user.id && database.changeNumbers.get(id) > sinceNumber,
    );
    const items = changes.slice(0, query.limit);
    const lastNumber = database.changeNumbers.get(items.at(-1)?.id) ?? sinceNumber;
    return respondWith({
      items,
      nextCursor: `${database.epoch}.${lastNumber}`,
      hasMore: items.length < changes.length,
      epoch: database.epoch,
    });
  }

  function getSession({ params }) {
    const session = database.sessions.get(params.id);
    if (!session) return respondWithError(404, 'not_found');
    return respondWith({ ...session, integrity: { isIntact: true, problems: [] } });
  }

  function putFile({ params: { storageKey }, body }) {
    if (computeSha256(body) !== storageKey) return respondWithError(422, 'hash_mismatch');
    database.files.set(storageKey, body);
    return respondWith({ storageKey, mime: 'jpeg', sizeBytes: body.length });
  }

  function getFile({ params }) {
    const bytes = database.files.get(params.storageKey);
    return bytes ? respondWith(bytes) : respondWithError(404, 'not_found');
  }

  return {
    'GET /attestation-keys': () => respondWithList([attestationSigner.key]),
    'GET /sessions': listChanges,
    'GET /sessions/:id': getSession,
    'PUT /sessions/:id': putSession,
    'PUT /sessions/:id/amendments/:amendmentId': putAmendment,
    'PUT /files/:storageKey': putFile,
    'GET /sessions/:id/files/:storageKey': getFile,
  };
}
