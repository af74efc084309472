import { getManualEntry, listLocationEdges } from './entryMode';
import { DomainError } from './errors';
import { buildClientSnapshot, FORMAT_VERSION } from './evidenceRecord';
import { MAX_LENGTH } from './limits';
import { getFix } from './locationFix';
import { omitAbsentFields, pickPresentFields } from './objects';
import { calculateProofScore } from './proofScore';
import { buildSessionWorker } from './providers';
import { sanitiseText } from './text';
import { parseOptionalText, parseRequiredText, requireMaxLength } from './textFields';
import {
  getDeviceTimeZone,
  getDeviceUtcOffsetMin,
  getElapsedMs,
  MINUTE_MS,
  toInstant,
} from './time';

// Network time corrections move a clock by seconds, which is no reason for a flag.
const CLOCK_TOLERANCE_MS = MINUTE_MS;

const TOMBSTONE_FIELDS = [
  'formatVersion',
  'id',
  'clientId',
  'workerId',
  'providerId',
  'deviceId',
  'client',
  'worker',
  'serviceType',
  'timeZone',
  'startAt',
  'startUtcOffsetMin',
  'revision',
  'updatedAt',
  'syncState',
];

export function parseServiceType(text) {
  return parseRequiredText(text, MAX_LENGTH.serviceType, 'service_type_required');
}

/** Notes are not trimmed: the autosave must not change the text under the cursor. */
export function parseNotes(text) {
  return requireMaxLength(sanitiseText(text), MAX_LENGTH.notes);
}

export function buildActiveSession({ id, deviceId, user, client, details, nowMs }) {
  return omitAbsentFields({
    formatVersion: FORMAT_VERSION,
    id,
    deviceId,
    status: 'active',
    clientId: client.id,
    workerId: user.id,
    client: buildClientSnapshot(client),
    worker: buildSessionWorker(user, client.providerId),
    visitingWorkerName: parseOptionalText(details.visitingWorkerName, MAX_LENGTH.name),
    serviceType: parseServiceType(details.serviceType),
    timeZone: getDeviceTimeZone(),
    startAt: toInstant(nowMs),
    startUtcOffsetMin: getDeviceUtcOffsetMin(nowMs),
    notes: '',
    photos: [],
    amendments: [],
    proofScore: 0,
  });
}

/** Applies `changes` (`undefined` removes a field), rescores, and notes a clock that moved back. */
export function reviseSession(session, changes, nowMs) {
  const revised = omitAbsentFields({ ...session, ...changes });
  if (nowMs < Date.parse(session.updatedAt) - CLOCK_TOLERANCE_MS) revised.clockMovedBack = true;
  return { ...revised, proofScore: calculateProofScore(revised) };
}

/** The changes that end a session, with `endAt` kept within 24 hours after `startAt`. */
export function buildEndChanges(session, nowMs) {
  const startMs = Date.parse(session.startAt);
  const endMs = startMs + getElapsedMs(session.startAt, nowMs);
  return {
    status: 'ended',
    endAt: toInstant(endMs),
    endUtcOffsetMin: getDeviceUtcOffsetMin(endMs),
    ...(nowMs < startMs && { clockMovedBack: true }),
  };
}

/** The changes that finalise a session, except `contentHash`. `client` is null once deleted. */
export function buildFinaliseChanges(session, { user, client, salt, prevHash, nowMs }) {
  if (session.status !== 'ended') throw new DomainError('session_not_ended');
  const unexplainedEdges = listLocationEdges(session).filter(
    (edge) => !getFix(session, edge) && !session[`${edge}LocationError`],
  );
  // The booked end of a no-show can be in the future.
  const earliestAt = getManualEntry(session)?.recordedAt ?? session.endAt;
  return {
    ...Object.fromEntries(unexplainedEdges.map((edge) => [`${edge}LocationError`, 'unavailable'])),
    status: 'finalised',
    client: client ? buildClientSnapshot(client) : session.client,
    worker: buildSessionWorker(user, (client ?? session).providerId, session.worker),
    salt,
    prevHash,
    finalisedAt: toInstant(Math.max(nowMs, Date.parse(earliestAt))),
  };
}

/** What remains of a discarded session: no notes, evidence or coordinates. */
export function buildTombstone(session) {
  return {
    ...pickPresentFields(session, TOMBSTONE_FIELDS),
    status: 'discarded',
    notes: '',
    photos: [],
    amendments: [],
    proofScore: 0,
  };
}

/** Everything gets a new id, because the original may still be finalised on its own device. */
export function copyOpenSession(session, { deviceId, createUuid }) {
  const { providerId, syncErrorCode, ...fields } = session;
  const renewId = (item) => item && { ...item, id: createUuid() };
  return omitAbsentFields({
    ...renewId(fields),
    deviceId,
    photos: session.photos.map(renewId),
    signature: renewId(session.signature),
    invoice: renewId(session.invoice),
  });
}
