import canonicalize from 'canonicalize';

import { DomainError } from './errors';
import {
  getIncidentScheme,
  HARM_LEVELS,
  INCIDENT_DETAIL_FIELDS,
  INCIDENT_TYPES,
} from './incidents';
import { omitAbsentFields, pickPresentFields } from './objects';
import { parseOptionalText, parseRequiredText } from './textFields';
import { getDeviceUtcOffsetMin, parseOffsetTime, toInstant } from './time';

export const INCIDENT_FORMAT_VERSION = 1;
export const MAX_INCIDENTS_PER_SESSION = 100;
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MAX_DETAIL_LENGTH = 2000;

// An update inherits these from its incident.
const SUBJECT_FIELDS = [
  'sessionId',
  'sessionStartAt',
  'clientId',
  'clientName',
  'fundingType',
  'scheme',
  'occurredAt',
  'occurredUtcOffsetMin',
];

const TEXT_FIELDS = ['id', 'clientName', 'workerName', 'scheme', 'type', 'description'];

const HASHED_FIELDS = [
  ...SUBJECT_FIELDS,
  ...INCIDENT_DETAIL_FIELDS,
  'formatVersion',
  'id',
  'parentId',
  'salt',
  'workerId',
  'workerName',
  'type',
  'recordedAt',
  'recordedUtcOffsetMin',
  'description',
  'harmLevel',
  'hasPoliceGrounds',
];

/** The text whose SHA-256 is the incident's `contentHash`. */
export function serialiseIncident(incident) {
  return canonicalize(pickPresentFields(incident, HASHED_FIELDS));
}

export function isAttestationForIncident(attestation, incident) {
  return (
    attestation.type === 'incident' &&
    attestation.incidentId === incident.id &&
    attestation.sessionId === incident.sessionId &&
    attestation.workerId === incident.workerId &&
    attestation.contentHash === incident.contentHash
  );
}

/** Whether a copy from the server, which may have been tampered with, can be shown at all. */
export function isDisplayableIncident(incident) {
  const hasTime = (name) =>
    !Number.isNaN(Date.parse(incident[`${name}At`])) &&
    Math.abs(incident[`${name}UtcOffsetMin`]) <= 24 * 60;
  const details = Object.values(pickPresentFields(incident, INCIDENT_DETAIL_FIELDS));
  const texts = [...TEXT_FIELDS.map((name) => incident[name]), ...details];
  return ['occurred', 'recorded'].every(hasTime) && texts.every((text) => typeof text === 'string');
}

/** The subject of a new incident. `occurredTime` is a local time with its offset. */
export function buildIncidentSubject(session, { sector, occurredTime, nowMs }) {
  const { instant, utcOffsetMin } = parseOffsetTime(occurredTime);
  if (Date.parse(instant) > nowMs) throw new DomainError('incident_in_future');
  return {
    sessionId: session.id,
    sessionStartAt: session.startAt,
    clientId: session.clientId,
    clientName: session.client.name,
    fundingType: session.client.fundingType,
    scheme: getIncidentScheme(session.client.fundingType, sector),
    occurredAt: instant,
    occurredUtcOffsetMin: utcOffsetMin,
  };
}

export function buildUpdateSubject(parent) {
  return { ...pickPresentFields(parent, SUBJECT_FIELDS), parentId: parent.id };
}

/** Validates `answers`, which are as typed, and returns the record without its hash. */
export function buildIncidentRecord(subject, answers, { id, salt, user, nowMs }) {
  const { type, harmLevel } = answers;
  if (!INCIDENT_TYPES[subject.scheme].includes(type) || !HARM_LEVELS.includes(harmLevel)) {
    throw new DomainError('incident_incomplete');
  }
  const details = INCIDENT_DETAIL_FIELDS.map((name) => [
    name,
    parseOptionalText(answers[name] ?? '', MAX_DETAIL_LENGTH),
  ]);
  return omitAbsentFields({
    ...subject,
    ...Object.fromEntries(details),
    formatVersion: INCIDENT_FORMAT_VERSION,
    id,
    salt,
    workerId: user.id,
    workerName: user.name,
    recordedAt: toInstant(nowMs),
    recordedUtcOffsetMin: getDeviceUtcOffsetMin(nowMs),
    type,
    harmLevel,
    hasPoliceGrounds: Boolean(answers.hasPoliceGrounds),
    description: parseRequiredText(
      answers.description,
      MAX_DESCRIPTION_LENGTH,
      'incident_incomplete',
    ),
  });
}
