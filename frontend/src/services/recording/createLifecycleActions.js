import { assertSessionAllowed } from '../plans/sessionUsage';

import { createAmendments } from './createAmendments';

import { DomainError } from '@/domain/errors';
import { SALT_BYTE_COUNT, serialiseEvidenceRecord } from '@/domain/evidenceRecord';
import { buildNoShow, buildPastVisit } from '@/domain/manualEntry';
import {
  buildActiveSession,
  buildEndChanges,
  buildFinaliseChanges,
  buildTombstone,
  copyOpenSession,
  parseNotes,
  reviseSession,
} from '@/domain/openSession';
import { listStorageKeys } from '@/domain/sessionFiles';

export function createLifecycleActions(dependencies) {
  const { services, sessionStore, clientStore, incidentStore, deviceId, getUser } = dependencies;
  const { editSession, updateOwnSession, captureLocation, evidenceFiles } = dependencies;
  const { crypto } = services;

  function captureInBackground(id, edge) {
    // A fix that cannot be saved shows as unavailable, with Try again.
    captureLocation(id, edge).catch(() => {});
  }

  async function createSession(buildSession, { clientId, ...details }) {
    const client = await clientStore.getClient(clientId);
    if (!client) throw new DomainError('client_not_found');
    await assertSessionAllowed(sessionStore, getUser());
    const id = crypto.createUuid();
    return sessionStore.createSession(
      buildSession({ id, deviceId, user: getUser(), client, details, nowMs: Date.now() }),
    );
  }

  /** Resolves with an ended session that has typed times and never gets a fix. */
  function addPastVisit(details) {
    return createSession(buildPastVisit, details);
  }

  /** Resolves with an ended session; at the door, its fix follows in the background. */
  async function recordNoShow(details) {
    const session = await createSession(buildNoShow, details);
    if (session.noShow.isAtDoor) captureInBackground(session.id, 'start');
    return session;
  }

  /** Resolves once the session is saved; its start fix follows in the background. */
  async function startSession(details) {
    const session = await createSession(buildActiveSession, details);
    captureInBackground(session.id, 'start');
    return session;
  }

  async function saveNotes(id, text) {
    const notes = parseNotes(text);
    return editSession(id, (session) => (session.notes === notes ? null : { notes }));
  }

  /** Resolves once the end time is saved; the end fix follows in the background. */
  async function endSession(id) {
    let wasActive = false;
    const endedSession = await editSession(id, (session) => {
      wasActive = session.status === 'active';
      return wasActive ? buildEndChanges(session, Date.now()) : null;
    });
    if (wasActive) captureInBackground(id, 'end');
    return endedSession;
  }

  async function sealSession(session, client) {
    const nowMs = Date.now();
    const changes = buildFinaliseChanges(session, {
      user: getUser(),
      client,
      salt: crypto.createRandomHex(SALT_BYTE_COUNT),
      prevHash: await sessionStore.getLastContentHash(),
      nowMs,
    });
    const sealed = reviseSession(session, changes, nowMs);
    return { ...sealed, contentHash: await crypto.hashText(serialiseEvidenceRecord(sealed)) };
  }

  async function amendFinishTime(session, { finishedAt, reason }) {
    if (Date.parse(finishedAt) === Date.parse(session.endAt)) return session;
    const request = { changes: { endAt: finishedAt }, reason };
    const amendments = await createAmendments(session, request, { crypto, user: getUser() });
    return { ...session, amendments };
  }

  /**
   * Locks the record. `correction` (`{finishedAt, reason}`) becomes an amendment in the same write.
   * The store runs one updater at a time, so each `prevHash` is the previous finalisation's hash.
   */
  async function finaliseSession(id, correction) {
    const stored = await sessionStore.getSession(id);
    const client = stored && (await clientStore.getClient(stored.clientId));
    return updateOwnSession(id, async (session) => {
      const sealed = await sealSession(session, client);
      return correction ? amendFinishTime(sealed, correction) : sealed;
    });
  }

  /** An incident needs its session's times and evidence beside it. */
  async function assertDiscardable(session) {
    const incidents = await incidentStore.listSessionIncidents(session);
    if (incidents.length > 0) throw new DomainError('session_has_incident');
  }

  /** Any of the account's devices may discard an open session. */
  async function discardSession(id) {
    let storageKeys = [];
    const tombstone = await sessionStore.updateSession(id, async (session) => {
      await assertDiscardable(session);
      storageKeys = listStorageKeys(session);
      return buildTombstone(session);
    });
    evidenceFiles.releaseFiles(storageKeys);
    return tombstone;
  }

  /** Resolves with a copy of another device's open session, and discards the original. */
  function continueOnThisDevice(id) {
    return sessionStore.replaceSession(id, (session) => ({
      copy: copyOpenSession(session, { deviceId, createUuid: crypto.createUuid }),
      tombstone: buildTombstone(session),
    }));
  }

  return {
    startSession,
    addPastVisit,
    recordNoShow,
    saveNotes,
    endSession,
    finaliseSession,
    assertDiscardable,
    discardSession,
    continueOnThisDevice,
  };
}
